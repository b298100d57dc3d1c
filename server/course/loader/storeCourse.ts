import type { CompiledCourse } from "@tonada/core/course/compiledCourse";
import { and, isNotNull, isNull, not, sql, type SQL } from "drizzle-orm";
import type { Queryable } from "../../database/database";
import { ADVISORY_LOCK_KEYS } from "../../database/locks";
import { equalsAny } from "../../database/queries";
import { lessons, levels, words } from "../tables";
import { mergeLessonOrder, storeLessonPositions } from "./lessonPositions";
import { storeLessons } from "./storeLessons";
import { storeWords } from "./storeWords";

/** Serializes changes to the course across processes until `transaction` ends. */
export async function lockCourse(transaction: Queryable): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS.course})`);
}

function listIds(rows: readonly { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

function isRemovedFromSource(
  table: typeof lessons | typeof words,
  sourceIds: string[],
): SQL | undefined {
  return and(
    isNotNull(table.sourceHash),
    isNull(table.editedAt),
    not(equalsAny(table.id, sourceIds)),
  );
}

/** Nothing is deleted: a removed lesson is withdrawn, and a removed word leaves its level. */
async function withdrawRemovedRows(transaction: Queryable, course: CompiledCourse): Promise<void> {
  await transaction
    .update(lessons)
    .set({ published: false, sourceHash: null })
    .where(isRemovedFromSource(lessons, listIds(course.lessons)));
  await transaction
    .update(words)
    .set({ levelId: null, sourceHash: null })
    .where(isRemovedFromSource(words, listIds(course.words)));
}

/** Makes the tables match `course`, except for editors' work. Returns the count of new versions. */
export async function storeCourse(
  transaction: Queryable,
  course: CompiledCourse,
  now: Date,
): Promise<number> {
  for (const level of course.levels) {
    await transaction
      .insert(levels)
      .values(level)
      .onConflictDoUpdate({ target: levels.id, set: level });
  }
  await storeWords(transaction, course.words);

  const previousIds = new Set(listIds(await transaction.select({ id: lessons.id }).from(lessons)));
  const versionCount = await storeLessons(transaction, course.lessons, now);
  // A file with a problem may compile to fewer lessons, and a typo must not withdraw them.
  if (course.problems.length === 0) await withdrawRemovedRows(transaction, course);

  const storedLessons = await transaction
    .select({ id: lessons.id, levelId: lessons.levelId, isMoved: lessons.isMoved })
    .from(lessons)
    .orderBy(lessons.position);
  for (const level of course.levels) {
    const lessonIds = mergeLessonOrder(
      storedLessons.filter(({ id, levelId }) => levelId === level.id && previousIds.has(id)),
      listIds(course.lessons.filter(({ levelId }) => levelId === level.id)),
    );
    await storeLessonPositions(transaction, lessonIds);
  }
  return versionCount;
}
