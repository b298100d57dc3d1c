import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/components/kit/Button";
import type { ReviewSession } from "@/src/review/useReviewSession";

export function UndoButton({ session }: { session: ReviewSession }): ReactNode {
  const { t } = useTranslation();
  if (session.ratedCards.length === 0) return null;
  return (
    <Button
      variant="secondary"
      icon="arrow-undo-outline"
      label={t("review.undo")}
      onPress={session.undoLastRating}
    />
  );
}
