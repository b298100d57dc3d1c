import type { GradableLesson } from "@tonada/core/rules/pendingFacts";
import type { Queryable } from "../database/database";
import type { RankingEntry } from "../leaderboards/rankingEntries";
import type { UserRow } from "../users/tables";
import type { LearnerSummaryRow, XpEventRow } from "./tables";

/** One transaction's changes to one learner. Fact handlers add to it; `updateLearner` saves it. */
export interface LearnerUpdate {
  transaction: Queryable;
  now: Date;
  /** Changed in place. */
  user: UserRow;
  /** Changed in place. Its `revision` is the one that this update creates. */
  summary: LearnerSummaryRow;
  /** By event id. Null takes the event back if it exists. */
  xpEvents: Map<string, XpEventRow | null>;
  /** The earliest first due time of each word that is added. */
  addedWords: Map<string, Date>;
  ratedWordIds: Set<string>;
  lessonScores: RankingEntry[];
  /** By lesson id and version. */
  lessonCache: Map<string, GradableLesson>;
}

/** The columns that mark a row as this learner's and as changed by this update. */
export function getSyncedColumns({ summary }: LearnerUpdate): { userId: string; revision: number } {
  return { userId: summary.userId, revision: summary.revision };
}
