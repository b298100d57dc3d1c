import type { LessonSummary } from "@tonada/core/contract/lesson";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LessonTitle } from "@/src/components/course/LessonTitle";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";

/** A lesson's title and position, for lists outside the course map. */
export function LessonHeading({ lesson }: { lesson: LessonSummary }): ReactNode {
  const { t } = useTranslation();
  const { levelId, order } = lesson;
  return (
    <Column gap="tight">
      <LessonTitle lesson={lesson} variant="strong" />
      <AppText variant="small">
        {t("practice.lessonPosition", {
          levelId,
          order,
          skill: t(`common.skills.${lesson.skill}`),
        })}
      </AppText>
    </Column>
  );
}
