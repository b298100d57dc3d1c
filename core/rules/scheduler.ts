import type { Rating } from "../contract/fact";
import type { ReviewCard } from "../contract/sync";
import { addDaysToDate, getLocalDate, getStartOfLocalDate } from "./calendar";

// Ease is calculated in whole hundredths: in floating point, 25 × 2.2 would round up to 56.
const INITIAL_EASE_HUNDREDTHS = 250;
const MIN_EASE_HUNDREDTHS = 130;
const EASE_CHANGE_HUNDREDTHS: Record<Rating, number> = { again: -20, hard: -15, good: 0, easy: 15 };
const HARD_FACTOR_HUNDREDTHS = 120;
const EASY_BONUS_HUNDREDTHS = 130;

export interface ZonedInstant {
  at: string;
  timeZone: string;
}

export interface RatingEvent extends ZonedInstant {
  id: string;
  rating: Rating;
}

function getEaseHundredths(card: ReviewCard): number {
  return Math.round(card.ease * 100);
}

function calculateDueAt({ at, timeZone }: ZonedInstant, intervalDays: number): string {
  const dueDate = addDaysToDate(getLocalDate(at, timeZone), intervalDays);
  return getStartOfLocalDate(dueDate, timeZone).toISOString();
}

export function createCardDueAt(wordId: string, dueAt: string): ReviewCard {
  return {
    wordId,
    ease: INITIAL_EASE_HUNDREDTHS / 100,
    intervalDays: 1,
    dueAt,
    reps: 0,
    lapses: 0,
    lastRatingId: null,
  };
}

export function createCard(wordId: string, added: ZonedInstant): ReviewCard {
  return createCardDueAt(wordId, calculateDueAt(added, 1));
}

export function isCardDue(card: ReviewCard, now: Date): boolean {
  return Date.parse(card.dueAt) <= now.getTime();
}

/** Uses the ease from before the rating and rounds up, so that an interval never stalls. */
export function calculateNextInterval(card: ReviewCard, rating: Rating): number {
  const goodHundredths = card.intervalDays * getEaseHundredths(card);
  switch (rating) {
    case "again":
      return 1;
    case "hard":
      return Math.ceil((card.intervalDays * HARD_FACTOR_HUNDREDTHS) / 100);
    case "good":
      return Math.ceil(goodHundredths / 100);
    case "easy":
      return Math.ceil((goodHundredths * EASY_BONUS_HUNDREDTHS) / 10_000);
  }
}

/** The card after `event`, or null when the card was not due and so keeps its schedule. */
export function rateCard(card: ReviewCard, event: RatingEvent): ReviewCard | null {
  if (!isCardDue(card, new Date(event.at))) return null;
  const intervalDays = calculateNextInterval(card, event.rating);
  const easeHundredths = getEaseHundredths(card) + EASE_CHANGE_HUNDREDTHS[event.rating];
  return {
    wordId: card.wordId,
    ease: Math.max(MIN_EASE_HUNDREDTHS, easeHundredths) / 100,
    intervalDays,
    dueAt: calculateDueAt(event, intervalDays),
    reps: card.reps + 1,
    lapses: card.lapses + (event.rating === "again" ? 1 : 0),
    lastRatingId: event.id,
  };
}

export interface CardReplay {
  card: ReviewCard;
  /** The ratings that found the card due. Only these earn XP. */
  appliedRatings: RatingEvent[];
}

/** Replays `ratings` by time, so that their order of arrival does not matter. */
export function replayCard(newCard: ReviewCard, ratings: readonly RatingEvent[]): CardReplay {
  const sortedRatings = [...ratings].sort(
    (a, b) => Date.parse(a.at) - Date.parse(b.at) || a.id.localeCompare(b.id),
  );
  const replay: CardReplay = { card: newCard, appliedRatings: [] };
  for (const event of sortedRatings) {
    const ratedCard = rateCard(replay.card, event);
    if (ratedCard === null) continue;
    replay.card = ratedCard;
    replay.appliedRatings.push(event);
  }
  return replay;
}
