import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { useTranslation } from "react-i18next";
import { useNow } from "@/src/clock/useNow";
import { useLearnerState } from "@/src/sync/useLearnerState";

/** What to say when no card is due. */
export function useNextReviewText(): { title: string; message: string } {
  const { t } = useTranslation();
  const now = useNow();
  const { cards } = useLearnerState();
  const [nextDueAt] = cards.map((card) => card.dueAt).sort();
  if (nextDueAt === undefined) {
    return { title: t("review.noCardsTitle"), message: t("review.noCards") };
  }
  const count = differenceInCalendarDays(nextDueAt, now);
  return { title: t("review.upToDate"), message: t("review.nextDue", { count }) };
}
