import type { StudyDay } from "@tonada/core/contract/sync";
import { calculateStreak, type Streak } from "@tonada/core/rules/streak";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { getSyncedColumns, type LearnerUpdate } from "./LearnerUpdate";
import { studyDays } from "./tables";
import { sumXpChanges, type XpChanges } from "./xpEvents";

/** The study calendar, oldest first. With `since`, only the days changed after that revision. */
export async function listStudyDays(
  database: Queryable,
  userId: string,
  since = 0,
): Promise<StudyDay[]> {
  return database
    .select({ date: studyDays.date, xp: studyDays.xp })
    .from(studyDays)
    .where(and(eq(studyDays.userId, userId), gt(studyDays.revision, since)))
    .orderBy(studyDays.date);
}

/** Reads the whole calendar only when a day is backdated or loses XP. */
async function recalculateStreak(
  { transaction, user, summary }: LearnerUpdate,
  dayChanges: StudyDay[],
): Promise<Streak> {
  const { streakDays, lastStudyDate } = user;
  const changesPast = dayChanges.some(({ date, xp }) => xp <= 0 || date < (lastStudyDate ?? ""));
  if (changesPast) return calculateStreak(await listStudyDays(transaction, user.id));
  const newDays = dayChanges.filter(({ date }) => date !== lastStudyDate);
  const { longestStreakDays } = summary;
  return calculateStreak(newDays, { streakDays, longestStreakDays, lastStudyDate });
}

export async function saveStudyDays(update: LearnerUpdate, changes: XpChanges): Promise<void> {
  const xpByDate = sumXpChanges(changes, (event) => event.localDate);
  const dayChanges = [...xpByDate].map(([date, xp]) => ({ ...getSyncedColumns(update), date, xp }));
  if (dayChanges.length === 0) return;
  await update.transaction
    .insert(studyDays)
    .values(dayChanges)
    .onConflictDoUpdate({
      target: [studyDays.userId, studyDays.date],
      set: { xp: sql`${studyDays.xp} + excluded.xp`, revision: update.summary.revision },
    });

  const streak = await recalculateStreak(update, dayChanges);
  update.user.streakDays = streak.streakDays;
  update.user.lastStudyDate = streak.lastStudyDate;
  update.summary.longestStreakDays = streak.longestStreakDays;
}
