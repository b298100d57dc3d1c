import { daysInWeek } from "date-fns/constants";
import type { ReviewCard, StudyDay } from "../contract/sync";
import { listIndexes } from "../course/collections";
import { addDaysToDate, getStartOfLocalDate, getWeekStartDate } from "../rules/calendar";
import { indexByKey } from "../rules/learnerState";
import { getCardStage } from "../rules/reviewQueue";

/** A word is mastered once its review interval reaches this. */
const MASTERED_INTERVAL_DAYS = 21;

export const WORD_STRENGTHS = ["new", "learning", "review", "mastered"] as const;

export function getWordStrength(card: ReviewCard): (typeof WORD_STRENGTHS)[number] {
  if (card.intervalDays >= MASTERED_INTERVAL_DAYS) return "mastered";
  return getCardStage({ card, isRepeat: false });
}

/** The last `weekCount` weeks, each from its Monday. The last one ends at `today`. */
export function listStudyWeeks(
  studyDays: readonly StudyDay[],
  today: string,
  weekCount: number,
): StudyDay[][] {
  const daysByDate = indexByKey(studyDays, "date");
  const firstDate = addDaysToDate(getWeekStartDate(new Date(today)), (1 - weekCount) * daysInWeek);
  return listIndexes(weekCount).map((weekIndex) =>
    listIndexes(daysInWeek)
      .map((dayIndex) => addDaysToDate(firstDate, weekIndex * daysInWeek + dayIndex))
      .filter((date) => date <= today)
      .map((date) => daysByDate.get(date) ?? { date, xp: 0 }),
  );
}

export interface ForecastWeek {
  startDate: string;
  cardCount: number;
}

/** The cards whose next review is in each seven days from `today`. Overdue ones are in the first. */
export function forecastReviews(
  cards: readonly Pick<ReviewCard, "dueAt">[],
  today: string,
  timeZone: string,
  weekCount: number,
): ForecastWeek[] {
  const dueTimes = cards.map(({ dueAt }) => Date.parse(dueAt));
  return listIndexes(weekCount).map((weekIndex) => {
    const startDate = addDaysToDate(today, weekIndex * daysInWeek);
    const startTime =
      weekIndex === 0 ? -Infinity : getStartOfLocalDate(startDate, timeZone).getTime();
    const endTime = getStartOfLocalDate(addDaysToDate(startDate, daysInWeek), timeZone).getTime();
    return {
      startDate,
      cardCount: dueTimes.filter((time) => time >= startTime && time < endTime).length,
    };
  });
}
