import type { LearnerState } from "@tonada/core/contract/sync";
import { EMPTY_TOTALS } from "@tonada/core/rules/totals";
import { eq } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { serializeUser } from "../users/account";
import { lockUser } from "../users/lockUser";
import type { UserRow } from "../users/tables";
import { listLessonProgress } from "./lessonProgress";
import { listPracticeRecords } from "./practiceRecords";
import { listReviewCards } from "./reviewCards";
import { listStudyDays } from "./studyDays";
import { learnerSummaries, type LearnerSummaryRow } from "./tables";

export interface LockedLearner {
  transaction: Queryable;
  user: UserRow;
  summary: LearnerSummaryRow;
}

/** No other transaction changes the learner until `transaction` ends. */
export async function lockLearner(transaction: Queryable, userId: string): Promise<LockedLearner> {
  const user = await lockUser(transaction, userId);
  const [storedSummary] = await transaction
    .select()
    .from(learnerSummaries)
    .where(eq(learnerSummaries.userId, userId));
  const summary = storedSummary ?? {
    userId,
    revision: 0,
    longestStreakDays: 0,
    totals: { ...EMPTY_TOTALS },
    badges: [],
    celebratedRewards: [],
  };
  return { transaction, user, summary };
}

/** The lists hold what changed after the revision `since`; 0 gives the whole state. */
export async function readLearnerState(
  { transaction, user, summary }: LockedLearner,
  since: number,
  now: Date,
): Promise<LearnerState> {
  const { xp, rank, streakDays, lastStudyDate } = serializeUser(user, now);
  return {
    revision: summary.revision,
    xp,
    rank,
    streakDays,
    longestStreakDays: summary.longestStreakDays,
    lastStudyDate,
    totals: summary.totals,
    badges: summary.badges,
    celebratedRewards: summary.celebratedRewards,
    cards: await listReviewCards(transaction, user.id, since),
    progress: await listLessonProgress(transaction, user.id, since),
    studyDays: await listStudyDays(transaction, user.id, since),
    practiceRecords: await listPracticeRecords(transaction, user.id, since),
  };
}
