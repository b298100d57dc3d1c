import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/components/kit/Button";
import { showNotice } from "@/src/components/kit/Notice";
import { recordFact } from "@/src/sync/recordFact";
import { useLearnerState } from "@/src/sync/useLearnerState";

export function AddToReviewButton({ wordId }: { wordId: string }): ReactNode {
  const { t } = useTranslation();
  const isInReview = useLearnerState().cards.some((card) => card.wordId === wordId);
  const addWord = (): void => {
    recordFact({ type: "wordAdded", wordId }).catch(() =>
      showNotice(t("lesson.saveFailed"), "danger"),
    );
  };
  return (
    <Button
      icon={isInReview ? "checkmark" : "add"}
      label={t(isInReview ? "dictionary.inReview" : "dictionary.addToReview")}
      isDisabled={isInReview}
      onPress={addWord}
    />
  );
}
