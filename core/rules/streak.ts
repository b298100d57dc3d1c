import type { LearnerState, StudyDay } from "../contract/sync";
import { addDaysToDate } from "./calendar";

export type Streak = Pick<LearnerState, "streakDays" | "longestStreakDays" | "lastStudyDate">;

/** `streakDays` is the run of dates that ends at `lastStudyDate`, however long ago that is. */
export function calculateStreak(studyDays: readonly StudyDay[]): Streak {
  const dates = studyDays.filter((day) => day.xp > 0).map((day) => day.date);
  const streak: Streak = { streakDays: 0, longestStreakDays: 0, lastStudyDate: null };
  for (const date of dates.sort()) {
    const isConsecutive = streak.lastStudyDate === addDaysToDate(date, -1);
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
