import type { ExamAnswers } from "@tonada/core/contract/exam";
import { gradeExam, isPassingScore, listAcceptedHanzi } from "@tonada/core/exams/gradeExam";
import { addSeconds } from "date-fns/addSeconds";
import { min } from "date-fns/min";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import { findCharacters } from "../course/characters";
import { getFirstRow } from "../database/queries";
import { requireLevelAccess } from "../entitlements/entitlements";
import { ApiError } from "../http/ApiError";
import { awardXp } from "../sync/updateLearner";
import { lockUser } from "../users/lockUser";
import { examSittings, type ExamSittingRow } from "./tables";

/** Lets the answers that the app sends at the deadline arrive. */
const LATENCY_ALLOWANCE_SEC = 30;

function isOverdue({ endsAt }: ExamSittingRow, now: Date): boolean {
  return now > addSeconds(endsAt, LATENCY_ALLOWANCE_SEC);
}

/** Grades the saved answers, once. The first pass of a level awards its XP. */
export function gradeSitting(
  { database, clock }: ServerContext,
  { id, userId }: ExamSittingRow,
): Promise<ExamSittingRow> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const sitting = getFirstRow(
      await transaction.select().from(examSittings).where(eq(examSittings.id, id)).for("update"),
    );
    if (sitting.grade) return sitting;

    const { tasks, answers, levelId } = sitting;
    const characters = await findCharacters(
      transaction,
      tasks.flatMap(({ item }) => listAcceptedHanzi(item)),
    );
    const grade = gradeExam(tasks, answers, characters);
    await transaction.update(examSittings).set({ grade }).where(eq(examSittings.id, id));
    if (isPassingScore(grade.score)) {
      // An abandoned sitting is graded only when it is next read, which can be days later.
      const earnedAt = min([clock.now(), sitting.endsAt]);
      await awardXp(
        transaction,
        userId,
        { source: "exam", key: String(levelId) },
        clock.now(),
        earnedAt,
      );
    }
    return { ...sitting, grade };
  });
}

export async function gradeIfOverdue(
  context: ServerContext,
  sitting: ExamSittingRow,
): Promise<ExamSittingRow> {
  const needsGrade = !sitting.grade && isOverdue(sitting, context.clock.now());
  return needsGrade ? gradeSitting(context, sitting) : sitting;
}

/** Throws a 404 for another user's sitting, and a 403 without the Premium that its level needs. */
export async function getSitting(
  context: ServerContext,
  userId: string,
  sittingId: string,
): Promise<ExamSittingRow> {
  const [sitting] = await context.database
    .select()
    .from(examSittings)
    .where(and(eq(examSittings.id, sittingId), eq(examSittings.userId, userId)));
  if (!sitting) throw new ApiError(404, "sitting_not_found", "No encontramos ese examen.");
  await requireLevelAccess(context, userId, sitting.levelId);
  return gradeIfOverdue(context, sitting);
}

/** Merges `answers` into the saved ones. False, with nothing saved, if the sitting is graded. */
export async function saveAnswers(
  { database }: ServerContext,
  { id }: ExamSittingRow,
  answers: ExamAnswers,
): Promise<boolean> {
  const updatedRows = await database
    .update(examSittings)
    .set({ answers: sql`${examSittings.answers} || ${JSON.stringify(answers)}::jsonb` })
    .where(and(eq(examSittings.id, id), isNull(examSittings.grade)))
    .returning({ id: examSittings.id });
  return updatedRows.length > 0;
}
