import type { NewLesson } from "@tonada/core/contract/editor/lesson";
import { and, eq, ne } from "drizzle-orm";
import { storeLessonPositions } from "../../course/loader/lessonPositions";
import { lockCourse } from "../../course/loader/storeCourse";
import { lessons, type LessonRow } from "../../course/tables";
import type { Queryable } from "../../database/database";
import { ApiError } from "../../http/ApiError";
import { getStoredLesson } from "./lessonRows";

type Unit = Pick<NewLesson, "levelId" | "unitNumber" | "unitTitle">;

function createUnitNotFoundError(): ApiError {
  return new ApiError(404, "unit_not_found", "Esa unidad no existe en este nivel.");
}

/** A unit has no row of its own: it is the lessons that share its number. */
export async function findUnitTitle(
  database: Queryable,
  levelId: number,
  unitNumber: number,
): Promise<string | undefined> {
  const [lesson] = await database
    .select({ unitTitle: lessons.unitTitle })
    .from(lessons)
    .where(and(eq(lessons.levelId, levelId), eq(lessons.unitNumber, unitNumber)))
    .limit(1);
  return lesson?.unitTitle;
}

/** Sorts `lesson` at `index` of its unit, or last if the unit has fewer lessons. */
export async function positionLesson(
  transaction: Queryable,
  lesson: Pick<LessonRow, "id" | "levelId" | "unitNumber">,
  index: number,
): Promise<void> {
  const others = await transaction
    .select({ id: lessons.id, unitNumber: lessons.unitNumber })
    .from(lessons)
    .where(and(eq(lessons.levelId, lesson.levelId), ne(lessons.id, lesson.id)))
    .orderBy(lessons.position);
  const earlierCount = others.filter(({ unitNumber }) => unitNumber < lesson.unitNumber).length;
  const unitSize = others.filter(({ unitNumber }) => unitNumber === lesson.unitNumber).length;
  const lessonIds = others.map(({ id }) => id);
  lessonIds.splice(earlierCount + Math.min(index, unitSize), 0, lesson.id);
  await storeLessonPositions(transaction, lessonIds);
}

export function moveLesson(
  database: Queryable,
  id: string,
  { unitNumber, index }: { unitNumber: number; index: number },
  now: Date,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockCourse(transaction);
    const lesson = await getStoredLesson(transaction, id);
    const unitTitle = await findUnitTitle(transaction, lesson.levelId, unitNumber);
    if (unitTitle === undefined) throw createUnitNotFoundError();
    // The loader would put the lesson back in the unit of its course file.
    const editedAt = unitNumber === lesson.unitNumber ? lesson.editedAt : now;
    await transaction
      .update(lessons)
      .set({ unitNumber, unitTitle, editedAt, isMoved: true })
      .where(eq(lessons.id, id));
    await positionLesson(transaction, { ...lesson, unitNumber }, index);
  });
}

export function renameUnit(database: Queryable, unit: Unit, now: Date): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockCourse(transaction);
    const { rowCount } = await transaction
      .update(lessons)
      .set({ unitTitle: unit.unitTitle, editedAt: now })
      .where(and(eq(lessons.levelId, unit.levelId), eq(lessons.unitNumber, unit.unitNumber)));
    if (rowCount === 0) throw createUnitNotFoundError();
  });
}
