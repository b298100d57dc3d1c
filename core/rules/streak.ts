import type { LearnerState, StudyDay } from "../contract/sync";
import { addDaysToDate, countDaysBetween } from "./calendar";

export type Streak = Pick<LearnerState, "streakDays" | "longestStreakDays" | "lastStudyDate">;

const NO_STREAK: Streak = { streakDays: 0, longestStreakDays: 0, lastStudyDate: null };

/**
 * `streakDays` is the run of dates that ends at `lastStudyDate`, however long ago that is.
 * `earlierStreak` is the result for the days before all of `studyDays`.
 */
export function calculateStreak(studyDays: readonly StudyDay[], earlierStreak = NO_STREAK): Streak {
  const dates = studyDays.filter((day) => day.xp > 0).map((day) => day.date);
  const streak = { ...earlierStreak };
  for (const date of dates.sort()) {
    const isConsecutive =
      streak.lastStudyDate !== null && countDaysBetween(streak.lastStudyDate, date) === 1;
    streak.streakDays = isConsecutive ? streak.streakDays + 1 : 1;
    streak.longestStreakDays = Math.max(streak.longestStreakDays, streak.streakDays);
    streak.lastStudyDate = date;
  }
  return streak;
}

/** The streak on the local date `today`: 0 once a whole day has passed without XP. */
export function getCurrentStreakDays(
  { streakDays, lastStudyDate }: Pick<Streak, "streakDays" | "lastStudyDate">,
  today: string,
): number {
  return lastStudyDate !== null && lastStudyDate >= addDaysToDate(today, -1) ? streakDays : 0;
}
