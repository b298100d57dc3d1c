import type { CompiledLesson } from "@tonada/core/course/compiledCourse";
import { sql } from "drizzle-orm";
import type { Queryable } from "../../database/database";
import { buildUpsertSet, getFirstRow, splitIntoBatches } from "../../database/queries";
import { hashContent } from "../../hashing";
import { storeLessonVersions } from "../storeLessonVersions";
import { lessons } from "../tables";

/** Publishes a version of each new or changed lesson that no editor has edited. Returns their count. */
export async function storeLessons(
  transaction: Queryable,
  compiledLessons: readonly CompiledLesson[],
  now: Date,
): Promise<number> {
  // The row locks make a concurrent edit wait. They do not block learners' progress.
  const storedRows = await transaction.select().from(lessons).for("no key update");
  const storedById = new Map(storedRows.map((row) => [row.id, row]));

  // `order` is left out of the hash, so that moving a lesson makes no new version.
  const changes = compiledLessons.flatMap(({ key, order, content, ...summary }) => {
    const stored = storedById.get(summary.id);
    const sourceHash = hashContent(JSON.stringify([summary, content]));
    if (stored?.editedAt || stored?.sourceHash === sourceHash) return [];
    const version = (stored?.version ?? 0) + 1;
    const row = {
      ...summary,
      sourceKey: key,
      sourceHash,
      version,
      published: true,
      position: order,
    };
    return [{ row, content }];
  });

  for (const batch of splitIntoBatches(changes.map(({ row }) => row))) {
    const set = { ...buildUpsertSet(getFirstRow(batch)), position: sql`${lessons.position}` };
    await transaction.insert(lessons).values(batch).onConflictDoUpdate({ target: lessons.id, set });
  }
  const versions = changes.map(({ row, content }) => ({ ...row, content }));
  await storeLessonVersions(transaction, versions, now);
  return changes.length;
}
