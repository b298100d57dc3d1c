import type { LessonSummary } from "@tonada/core/contract/lesson";
import { listSavedLessons } from "@tonada/core/practice/practiceRecords";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/src/components/kit/IconButton";
import { recordFact, showStorageFailure } from "@/src/sync/recordFact";
import { useLearnerState } from "@/src/sync/useLearnerState";

export function SaveLessonButton({
  lesson,
}: {
  lesson: Pick<LessonSummary, "id" | "levelId">;
}): ReactNode {
  const { t } = useTranslation();
  const { id: lessonId, levelId } = lesson;
  const isSaved = listSavedLessons(useLearnerState().practiceRecords).some(
    ({ key }) => key === lessonId,
  );
  const toggleSaved = (): void => {
    recordFact({ type: "lessonSaved", lessonId, levelId, isSaved: !isSaved }).catch(
      showStorageFailure,
    );
  };
  return (
    <IconButton
      icon={isSaved ? "bookmark" : "bookmark-outline"}
      accessibilityLabel={t(isSaved ? "practice.saved.remove" : "practice.saved.save")}
      onPress={toggleSaved}
    />
  );
}
