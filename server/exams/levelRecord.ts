import type { ExamOverview } from "@tonada/core/contract/exam";
import { sortBy } from "@tonada/core/course/collections";
import type { ExamGrade } from "@tonada/core/exams/gradeExam";
import { and, avg, count, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { lessons, levels } from "../course/tables";
import type { Queryable } from "../database/database";
import { getFirstRow } from "../database/queries";
import { lessonProgress } from "../sync/tables";
import { findOpenSitting, listGradedSittings, type LearnerLevel } from "./sittingHistory";

const RECENT_SITTING_COUNT = 10;

interface LessonTotals extends Pick<ExamOverview, "lessonCount" | "doneLessonCount"> {
  /** The mean of the done lessons' best scores. */
  lessonAverage: number;
}

/** A learner's lessons and sittings in one level. */
export interface LevelRecord extends Pick<LessonTotals, "lessonAverage"> {
  overview: ExamOverview;
  bestGrade: ExamGrade | undefined;
}

/** Counts published lessons only, so a withdrawn one neither blocks a diploma nor replaces another. */
async function getLessonTotals(
  database: Queryable,
  { userId, levelId }: LearnerLevel,
): Promise<LessonTotals> {
  const isDone = and(eq(lessonProgress.userId, userId), eq(lessonProgress.status, "done"));
  const rows = await database
    .select({
      lessonCount: count(),
      doneLessonCount: count(lessonProgress.lessonId),
      meanScore: avg(lessonProgress.bestScore),
    })
    .from(lessons)
    .leftJoin(lessonProgress, and(eq(lessonProgress.lessonId, lessons.id), isDone))
    .where(and(eq(lessons.levelId, levelId), eq(lessons.published, true)));
  const { meanScore, ...counts } = getFirstRow(rows);
  return { ...counts, lessonAverage: Math.round(Number(meanScore)) };
}

export async function getLevelRecord(
  context: ServerContext,
  learnerLevel: LearnerLevel,
): Promise<LevelRecord> {
  const { database } = context;
  const openSitting = await findOpenSitting(context, learnerLevel);
  const sittings = await listGradedSittings(database, learnerLevel);
  const bestGrade = sortBy(sittings, ({ grade }) => -grade.score)[0]?.grade;
  const { lessonAverage, ...lessonCounts } = await getLessonTotals(database, learnerLevel);
  const [level] = await database.select().from(levels).where(eq(levels.id, learnerLevel.levelId));
  const overview = {
    ...lessonCounts,
    openSittingId: openSitting?.id ?? null,
    recentSittings: sittings.slice(0, RECENT_SITTING_COUNT).map(({ id, grade, startedAt }) => ({
      id,
      score: grade.score,
      startedAt: startedAt.toISOString(),
    })),
    bestScore: bestGrade?.score ?? null,
    isLevelFinished: level?.isFinished ?? false,
  };
  return { overview, bestGrade, lessonAverage };
}
