import type { LessonProgress } from "@tonada/core/contract/sync";
import { mergeLessonProgress } from "@tonada/core/rules/lessonProgress";
import { addProgressToTotals } from "@tonada/core/rules/totals";
import { and, eq, gt } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { getSyncedColumns, type LearnerUpdate } from "./LearnerUpdate";
import { lessonProgress, type LessonProgressRow } from "./tables";

function serializeProgress(row: LessonProgressRow): LessonProgress {
  return {
    lessonId: row.lessonId,
    levelId: row.levelId,
    status: row.status,
    bestScore: row.bestScore,
    hasPassedSpeech: row.hasPassedSpeech,
    completedAt: row.completedAt?.toISOString() ?? null,
    lastStudiedAt: row.lastStudiedAt.toISOString(),
  };
}

/** With `since`, only the lessons changed after that revision. */
export async function listLessonProgress(
  database: Queryable,
  userId: string,
  since = 0,
): Promise<LessonProgress[]> {
  const rows = await database
    .select()
    .from(lessonProgress)
    .where(and(eq(lessonProgress.userId, userId), gt(lessonProgress.revision, since)));
  return rows.map(serializeProgress);
}

export async function addLessonProgress(
  update: LearnerUpdate,
  progress: LessonProgress,
): Promise<void> {
  const { transaction, user, summary } = update;
  const [storedRow] = await transaction
    .select()
    .from(lessonProgress)
    .where(and(eq(lessonProgress.userId, user.id), eq(lessonProgress.lessonId, progress.lessonId)));
  const previous = storedRow && serializeProgress(storedRow);
  const next = mergeLessonProgress(previous, progress);
  summary.totals = addProgressToTotals(summary.totals, previous, next);

  const row: LessonProgressRow = {
    ...next,
    ...getSyncedColumns(update),
    completedAt: next.completedAt === null ? null : new Date(next.completedAt),
    lastStudiedAt: new Date(next.lastStudiedAt),
  };
  await transaction
    .insert(lessonProgress)
    .values(row)
    .onConflictDoUpdate({ target: [lessonProgress.userId, lessonProgress.lessonId], set: row });
}
