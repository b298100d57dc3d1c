import type { LessonSummary } from "@tonada/core/contract/lesson";
import type { ReactNode } from "react";
import { ProseText } from "@/src/components/chinese/ProseText";
import type { AppTextProps } from "@/src/components/kit/AppText";
import { usePreferences } from "@/src/settings/preferences";

export function useLessonTitle(lesson: LessonSummary): string {
  const script = usePreferences((preferences) => preferences.script);
  return script === "simplified" ? lesson.title : lesson.traditionalTitle;
}

export function LessonTitle({
  lesson,
  ...textProps
}: AppTextProps & { lesson: LessonSummary }): ReactNode {
  // Splitting on a capture group puts the hanzi runs at the odd indexes.
  const text = useLessonTitle(lesson)
    .split(/([\u2e80-\u9fff]+)/)
    .map((run, index) =>
      index % 2 === 0
        ? run
        : [{ wordId: null, simplified: run, traditional: run, pinyinNumbered: "" }],
    );
  return <ProseText text={text} canLookUp={false} {...textProps} />;
}
