import {
  LEADERBOARD_SIZE,
  type Leaderboard,
  type LeaderboardEntry,
} from "@tonada/core/contract/leaderboard";
import { and, between, eq, gte, lt, or, sql, sum, type SQL } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { users, type UserRow } from "../users/tables";
import { listRankingEntries } from "./rankingEntries";
import { listBucketStartKeys } from "./sortKeys";
import { rankingBuckets, rankingEntries, type RankingEntryRow } from "./tables";

const ORDER_COLUMNS = [rankingEntries.sortKey, rankingEntries.reachedAt, rankingEntries.userId];

async function sumBuckets(
  database: Queryable,
  board: string,
  condition: SQL | undefined,
): Promise<number> {
  const [row] = await database
    .select({ total: sum(rankingBuckets.entryCount) })
    .from(rankingBuckets)
    .where(and(eq(rankingBuckets.board, board), condition));
  return Number(row?.total ?? 0);
}

async function getPosition(database: Queryable, entry: RankingEntryRow): Promise<number> {
  const startKeys = listBucketStartKeys(entry.sortKey);
  const earlierSiblingBuckets = startKeys.map((startKey, depth) =>
    and(
      eq(rankingBuckets.depth, depth),
      gte(rankingBuckets.startKey, startKeys[depth - 1] ?? Number.MIN_SAFE_INTEGER),
      lt(rankingBuckets.startKey, startKey),
    ),
  );
  const countInEarlierBuckets = await sumBuckets(
    database,
    entry.board,
    or(...earlierSiblingBuckets),
  );
  const countInOwnBucket = await database.$count(
    rankingEntries,
    and(
      eq(rankingEntries.board, entry.board),
      between(rankingEntries.sortKey, Math.max(...startKeys), entry.sortKey),
      sql`${ORDER_COLUMNS} <= ${[entry.sortKey, entry.reachedAt, entry.userId]}`,
    ),
  );
  return countInEarlierBuckets + countInOwnBucket;
}

async function listTopEntries(
  database: Queryable,
  board: string,
  callerId: string,
): Promise<LeaderboardEntry[]> {
  const rows = await database
    .select({
      userId: users.id,
      displayName: users.displayName,
      country: users.country,
      score: rankingEntries.score,
    })
    .from(rankingEntries)
    .innerJoin(users, eq(users.id, rankingEntries.userId))
    .where(eq(rankingEntries.board, board))
    .orderBy(...ORDER_COLUMNS)
    .limit(LEADERBOARD_SIZE);
  return rows.map(({ userId, ...row }, index) => ({
    ...row,
    position: index + 1,
    isMe: userId === callerId,
  }));
}

async function findOwnEntry(
  database: Queryable,
  board: string,
  { id, displayName, country }: UserRow,
): Promise<LeaderboardEntry | null> {
  const [entry] = await listRankingEntries(database, id, [board]);
  if (entry === undefined) return null;
  const position = await getPosition(database, entry);
  return { displayName, country, score: entry.score, position, isMe: true };
}

export async function readLeaderboard(
  database: Queryable,
  board: string,
  caller: UserRow,
): Promise<Omit<Leaderboard, "resetsAt">> {
  const topEntries = await listTopEntries(database, board, caller.id);
  const isCallerListed = topEntries.some((entry) => entry.isMe);
  const ownEntry = isCallerListed ? null : await findOwnEntry(database, board, caller);
  return {
    entries: ownEntry ? [...topEntries, ownEntry] : topEntries,
    participantCount: await sumBuckets(database, board, eq(rankingBuckets.depth, 0)),
  };
}
