import type { CompiledWord } from "@tonada/core/course/compiledCourse";
import { isNull } from "drizzle-orm";
import type { Queryable } from "../../database/database";
import { buildUpsertSet, getFirstRow, splitIntoBatches } from "../../database/queries";
import { hashContent } from "../../hashing";
import { words } from "../tables";

/** Inserts new words, and updates the changed ones that no editor has edited. */
export async function storeWords(
  transaction: Queryable,
  compiledWords: readonly CompiledWord[],
): Promise<void> {
  const storedRows = await transaction.select({ sourceHash: words.sourceHash }).from(words);
  const storedHashes = new Set(storedRows.map((row) => row.sourceHash));
  const changedRows = compiledWords
    .map(({ key, ...word }) => ({
      ...word,
      sourceKey: key,
      sourceHash: hashContent(JSON.stringify(word)),
    }))
    .filter((row) => !storedHashes.has(row.sourceHash));

  for (const batch of splitIntoBatches(changedRows)) {
    await transaction
      .insert(words)
      .values(batch)
      .onConflictDoUpdate({
        target: words.id,
        set: buildUpsertSet(getFirstRow(batch)),
        setWhere: isNull(words.editedAt),
      });
  }
}
