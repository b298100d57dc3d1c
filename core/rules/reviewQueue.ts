import type { Rating } from "../contract/fact";
import type { ReviewCard } from "../contract/sync";
import { isCardDue } from "./scheduler";

export const REVIEW_SESSION_SIZE = 20;
/** A card counts as still being learned until its interval reaches this. */
const LEARNED_INTERVAL_DAYS = 7;

export type CardStage = "new" | "learning" | "review";

export interface ReviewQueueEntry {
  card: ReviewCard;
  /** True for the second showing of a card rated Again, which does not change its schedule. */
  isRepeat: boolean;
}

/** Most overdue first. */
export function listDueCards(cards: readonly ReviewCard[], now: Date): ReviewCard[] {
  return cards
    .filter((card) => isCardDue(card, now))
    .sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
}

export function createReviewQueue(dueCards: readonly ReviewCard[]): ReviewQueueEntry[] {
  return dueCards.slice(0, REVIEW_SESSION_SIZE).map((card) => ({ card, isRepeat: false }));
}

/** The queue after its first entry is given `rating`. */
export function advanceReviewQueue(
  queue: readonly ReviewQueueEntry[],
  rating: Rating,
): ReviewQueueEntry[] {
  const [current, ...remaining] = queue;
  if (current === undefined || current.isRepeat || rating !== "again") return remaining;
  return [...remaining, { card: current.card, isRepeat: true }];
}

export function getCardStage({ card, isRepeat }: ReviewQueueEntry): CardStage {
  if (isRepeat) return "learning";
  if (card.reps === 0) return "new";
  return card.intervalDays < LEARNED_INTERVAL_DAYS ? "learning" : "review";
}
