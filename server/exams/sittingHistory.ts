import type { ExamGrade } from "@tonada/core/exams/gradeExam";
import { and, desc, eq, isNull, type SQL } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Queryable } from "../database/database";
import { gradeIfOverdue } from "./sittings";
import { examSittings, type ExamSittingRow } from "./tables";

export type LearnerLevel = Pick<ExamSittingRow, "userId" | "levelId">;

export interface GradedSitting extends Pick<ExamSittingRow, "id" | "startedAt"> {
  grade: ExamGrade;
}

function matchSittings({ userId, levelId }: LearnerLevel): SQL | undefined {
  return and(eq(examSittings.userId, userId), eq(examSittings.levelId, levelId));
}

export async function findUngradedSitting(
  database: Queryable,
  learnerLevel: LearnerLevel,
): Promise<ExamSittingRow | undefined> {
  const [sitting] = await database
    .select()
    .from(examSittings)
    .where(and(matchSittings(learnerLevel), isNull(examSittings.grade)));
  return sitting;
}

/** The sitting that still takes answers. An overdue one is graded instead of returned. */
export async function findOpenSitting(
  context: ServerContext,
  learnerLevel: LearnerLevel,
): Promise<ExamSittingRow | undefined> {
  const ungraded = await findUngradedSitting(context.database, learnerLevel);
  const sitting = ungraded && (await gradeIfOverdue(context, ungraded));
  return sitting?.grade ? undefined : sitting;
}

/** Newest first. */
export async function listGradedSittings(
  database: Queryable,
  learnerLevel: LearnerLevel,
): Promise<GradedSitting[]> {
  const rows = await database
    .select({ id: examSittings.id, startedAt: examSittings.startedAt, grade: examSittings.grade })
    .from(examSittings)
    .where(matchSittings(learnerLevel))
    .orderBy(desc(examSittings.startedAt));
  return rows.flatMap(({ grade, ...columns }) => (grade ? { ...columns, grade } : []));
}

export async function listLatestTopics(
  database: Queryable,
  learnerLevel: LearnerLevel,
): Promise<Set<string>> {
  const [latest] = await database
    .select({ tasks: examSittings.tasks })
    .from(examSittings)
    .where(matchSittings(learnerLevel))
    .orderBy(desc(examSittings.startedAt))
    .limit(1);
  return new Set(latest?.tasks.map(({ topic }) => topic));
}
