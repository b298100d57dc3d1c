import { createWordPool, type WordPool } from "@tonada/core/course/games/wordPool";
import { createWordSearch } from "@tonada/core/search/wordSearch";
import { eq, sql } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { getFirstRow } from "../database/queries";
import { words, type WordRow } from "./tables";

/** The published words, indexed in memory. */
export interface WordIndex {
  /** In course order. */
  rows: WordRow[];
  searchRows: (searchText: string) => WordRow[];
  pool: WordPool;
}

const cachedIndexes = new WeakMap<Queryable, { checksum: string | null; index: WordIndex }>();

/** `xmin` is the transaction that last wrote a row, so any process's write changes the sum. */
async function readWordsChecksum(database: Queryable): Promise<string | null> {
  const rows = await database
    .select({ checksum: sql<string | null>`sum(xmin::text::bigint)` })
    .from(words);
  return getFirstRow(rows).checksum;
}

/** Rebuilt only when the words have changed. */
export async function loadWordIndex(database: Queryable): Promise<WordIndex> {
  const checksum = await readWordsChecksum(database);
  const cached = cachedIndexes.get(database);
  if (cached?.checksum === checksum) return cached.index;

  const rows = await database
    .select()
    .from(words)
    .where(eq(words.published, true))
    .orderBy(words.courseOrder, words.id);
  const index = { rows, searchRows: createWordSearch(rows), pool: createWordPool(rows) };
  cachedIndexes.set(database, { checksum, index });
  return index;
}
