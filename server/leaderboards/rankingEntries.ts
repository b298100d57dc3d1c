import type { Country } from "@tonada/core/contract/user";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { equalsAny, splitIntoBatches } from "../database/queries";
import { COUNTRY_BOARD_PREFIX, getCountryBoard, GLOBAL_WEEK_BOARD_PREFIX } from "./boards";
import { calculateSortKey, listBucketStartKeys } from "./sortKeys";
import { rankingBuckets, rankingEntries, type RankingEntryRow } from "./tables";

// Every writer must hold the lock of `lockUser`, and write rankings only once in its transaction.

export type RankingEntry = Pick<RankingEntryRow, "board" | "score" | "reachedAt">;
type BucketRow = typeof rankingBuckets.$inferSelect;

/** Sorted, so that concurrent transactions lock the buckets in one order and cannot deadlock. */
function listBucketChanges(removed: RankingEntryRow[], added: RankingEntryRow[]): BucketRow[] {
  const changes = new Map<string, BucketRow>();
  const countEntry = ({ board, sortKey }: RankingEntryRow, countChange: number): void => {
    for (const [depth, startKey] of listBucketStartKeys(sortKey).entries()) {
      const key = `${board}/${depth}/${startKey}`;
      const entryCount = (changes.get(key)?.entryCount ?? 0) + countChange;
      changes.set(key, { board, depth, startKey, entryCount });
    }
  };
  for (const entry of removed) countEntry(entry, -1);
  for (const entry of added) countEntry(entry, 1);
  return [...changes]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, change]) => change)
    .filter((change) => change.entryCount !== 0);
}

export async function updateRankingBuckets(
  transaction: Queryable,
  removed: RankingEntryRow[],
  added: RankingEntryRow[] = [],
): Promise<void> {
  for (const batch of splitIntoBatches(listBucketChanges(removed, added))) {
    await transaction
      .insert(rankingBuckets)
      .values(batch)
      .onConflictDoUpdate({
        target: [rankingBuckets.board, rankingBuckets.depth, rankingBuckets.startKey],
        set: { entryCount: sql`${rankingBuckets.entryCount} + excluded.entry_count` },
      });
  }
}

function matchUserEntries(userId: string, boards?: string[]): SQL | undefined {
  return and(eq(rankingEntries.userId, userId), boards && equalsAny(rankingEntries.board, boards));
}

/** The user's entries on `boards`, or on every board. */
export async function listRankingEntries(
  database: Queryable,
  userId: string,
  boards?: string[],
): Promise<RankingEntryRow[]> {
  return database.select().from(rankingEntries).where(matchUserEntries(userId, boards));
}

export async function replaceRankingEntries(
  transaction: Queryable,
  userId: string,
  removed: RankingEntryRow[],
  added: RankingEntry[],
): Promise<void> {
  const addedRows = added.map((entry) => ({
    ...entry,
    userId,
    sortKey: calculateSortKey(entry.score, entry.reachedAt),
  }));
  const removedBoards = removed.map(({ board }) => board);
  await transaction.delete(rankingEntries).where(matchUserEntries(userId, removedBoards));
  for (const batch of splitIntoBatches(addedRows))
    await transaction.insert(rankingEntries).values(batch);
  await updateRankingBuckets(transaction, removed, addedRows);
}

export async function moveToCountryBoards(
  transaction: Queryable,
  userId: string,
  country: Country,
): Promise<void> {
  const entries = await listRankingEntries(transaction, userId);
  const removed = entries.filter(({ board }) => board.startsWith(COUNTRY_BOARD_PREFIX));
  const added = entries
    .filter(({ board }) => board.startsWith(GLOBAL_WEEK_BOARD_PREFIX))
    .map((entry) => ({ ...entry, board: getCountryBoard(entry.board, country) }));
  await replaceRankingEntries(transaction, userId, removed, added);
}
