import { useTranslation } from "react-i18next";
import { formatLongDate } from "@/src/i18n/formatDate";
import { useLearnerState } from "@/src/sync/useLearnerState";

/** What to say when no card is due. */
export function useNextReviewText(): { title: string; message: string } {
  const { t } = useTranslation();
  const [nextDueAt] = useLearnerState()
    .cards.map((card) => card.dueAt)
    .sort();
  if (nextDueAt === undefined)
    return { title: t("review.noCardsTitle"), message: t("review.noCards") };
  return {
    title: t("review.upToDate"),
    message: t("review.nextDue", { date: formatLongDate(nextDueAt) }),
  };
}
