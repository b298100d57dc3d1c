import type { LessonSummary } from "@tonada/core/contract/lesson";
import { listLessonStatuses } from "@tonada/core/rules/lessonOrder";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { useLearnerState } from "@/src/sync/useLearnerState";

export function LevelProgress({
  levelId,
  lessons,
}: {
  levelId: number;
  lessons: LessonSummary[];
}): ReactNode {
  const { t } = useTranslation();
  const doneCount = listLessonStatuses(lessons, useLearnerState()).filter(
    (status) => status === "done",
  ).length;
  const fraction = doneCount / Math.max(lessons.length, 1);
  const title = t("course.progressTitle", { levelId });
  return (
    <Column gap="small">
      <AppText variant="cardTitle">{title}</AppText>
      <Row wraps>
        <AppText variant="number">
          {t("common.percent", { percent: Math.floor(fraction * 100) })}
        </AppText>
        <AppText>{t("course.doneLessons", { doneCount, lessonCount: lessons.length })}</AppText>
      </Row>
      <ProgressBar fraction={fraction} accessibilityLabel={title} />
    </Column>
  );
}
