import { getWeekEnd, getWeekStartDate, isWeekFinal } from "@tonada/core/rules/calendar";
import { indexByKey } from "@tonada/core/rules/learnerState";
import { and, eq, lt, max } from "drizzle-orm";
import { getCountryBoard, getGlobalWeekBoard } from "../leaderboards/boards";
import {
  listRankingEntries,
  replaceRankingEntries,
  type RankingEntry,
} from "../leaderboards/rankingEntries";
import type { LearnerUpdate } from "./LearnerUpdate";
import { xpEvents } from "./tables";
import { sumXpChanges, type XpChanges } from "./xpEvents";

interface WeeklyChange {
  board: string;
  xp: number;
  reachedAt: Date;
}

/** A week's total is reached at its last XP event. */
async function findLastEventTime(
  { transaction, user, now }: LearnerUpdate,
  weekStartDate: string,
): Promise<Date> {
  const [row] = await transaction
    .select({ createdAt: max(xpEvents.createdAt) })
    .from(xpEvents)
    .where(and(eq(xpEvents.userId, user.id), lt(xpEvents.createdAt, getWeekEnd(weekStartDate))));
  return row?.createdAt ?? now;
}

async function listWeeklyChanges(
  update: LearnerUpdate,
  xpChanges: XpChanges,
): Promise<WeeklyChange[]> {
  const { country } = update.user;
  const xpByWeek = sumXpChanges(xpChanges, (event) => getWeekStartDate(event.createdAt));
  const changes: WeeklyChange[] = [];
  for (const [weekStartDate, xp] of xpByWeek) {
    if (isWeekFinal(weekStartDate, update.now)) continue;
    const board = getGlobalWeekBoard(weekStartDate);
    const reachedAt = await findLastEventTime(update, weekStartDate);
    changes.push({ board, xp, reachedAt });
    if (country) changes.push({ board: getCountryBoard(board, country), xp, reachedAt });
  }
  return changes;
}

function isRankedAhead(entry: RankingEntry, other: RankingEntry): boolean {
  return entry.score === other.score
    ? entry.reachedAt < other.reachedAt
    : entry.score > other.score;
}

export async function saveRankings(update: LearnerUpdate, xpChanges: XpChanges): Promise<void> {
  const { transaction, user, lessonScores } = update;
  const weeklyChanges = await listWeeklyChanges(update, xpChanges);
  const boards = [...weeklyChanges, ...lessonScores].map(({ board }) => board);
  if (boards.length === 0) return;

  const storedEntries = await listRankingEntries(transaction, user.id, boards);
  const entries: Map<string, RankingEntry> = indexByKey(storedEntries, "board");
  for (const { board, xp, reachedAt } of weeklyChanges) {
    const score = (entries.get(board)?.score ?? 0) + xp;
    if (score > 0) entries.set(board, { board, score, reachedAt });
    else entries.delete(board);
  }
  for (const entry of lessonScores) {
    const bestEntry = entries.get(entry.board);
    if (bestEntry === undefined || isRankedAhead(entry, bestEntry)) entries.set(entry.board, entry);
  }
  await replaceRankingEntries(transaction, user.id, storedEntries, [...entries.values()]);
}
