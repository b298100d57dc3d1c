import { eq, sql } from "drizzle-orm";
import type { Queryable } from "../../database/database";
import { lessons, type LessonRow } from "../tables";

/**
 * Returns a level's lesson ids in the order of `sourceIds`. A stored lesson that an editor moved, or
 * that `sourceIds` lacks, stays directly after its predecessor in `storedLessons`.
 */
export function mergeLessonOrder(
  storedLessons: readonly Pick<LessonRow, "id" | "isMoved">[],
  sourceIds: readonly string[],
): string[] {
  const movedIds = new Set(storedLessons.filter(({ isMoved }) => isMoved).map(({ id }) => id));
  const mergedIds = sourceIds.filter((id) => !movedIds.has(id));
  storedLessons.forEach(({ id }, index) => {
    if (mergedIds.includes(id)) return;
    const predecessor = storedLessons[index - 1];
    mergedIds.splice(predecessor ? mergedIds.indexOf(predecessor.id) + 1 : 0, 0, id);
  });
  return mergedIds;
}

/** Sets each lesson's `position` to its 1-based index in `lessonIds`, the lessons of one level. */
export async function storeLessonPositions(
  transaction: Queryable,
  lessonIds: readonly string[],
): Promise<void> {
  await transaction
    .update(lessons)
    .set({ position: sql`ordered.position` })
    .from(sql`unnest(${sql.param(lessonIds)}::uuid[]) with ordinality as ordered(id, position)`)
    .where(eq(lessons.id, sql`ordered.id`));
}
