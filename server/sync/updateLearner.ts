import { listEarnedBadges } from "@tonada/core/rules/badges";
import { eq } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { users } from "../users/tables";
import { lockLearner, type LockedLearner } from "./learnerState";
import type { LearnerUpdate } from "./LearnerUpdate";
import { saveRankings } from "./rankings";
import { saveReviewCards } from "./reviewCards";
import { saveStudyDays } from "./studyDays";
import { learnerSummaries } from "./tables";
import { addXpEvent, saveXpEvents, type XpReason } from "./xpEvents";

async function saveUpdate(update: LearnerUpdate): Promise<void> {
  const { transaction, user, summary, now } = update;
  await saveReviewCards(update);
  const xpChanges = await saveXpEvents(update);
  await saveStudyDays(update, xpChanges);
  summary.badges = listEarnedBadges(summary, summary.badges, now);
  await transaction.update(users).set(user).where(eq(users.id, user.id));
  await transaction
    .insert(learnerSummaries)
    .values(summary)
    .onConflictDoUpdate({ target: learnerSummaries.userId, set: summary });
  // Last, because it locks rows that other learners' transactions also change.
  await saveRankings(update, xpChanges);
}

/** Runs `collectChanges` and saves them as the learner's next revision. Changes `learner` in place. */
export async function updateLearner<Result>(
  learner: LockedLearner,
  now: Date,
  collectChanges: (update: LearnerUpdate) => Result | Promise<Result>,
): Promise<Result> {
  learner.summary.revision += 1;
  const update: LearnerUpdate = {
    ...learner,
    now,
    xpEvents: new Map(),
    addedWords: new Map(),
    ratedWordIds: new Set(),
    lessonScores: [],
    lessonCache: new Map(),
  };
  const result = await collectChanges(update);
  await saveUpdate(update);
  return result;
}

/**
 * Awards XP for something that happened on the server, once per `reason`: for an exam,
 * `{ source: "exam", key: String(levelId) }`. `database` may be a transaction.
 */
export function awardXp(
  database: Queryable,
  userId: string,
  reason: XpReason,
  now: Date,
  earnedAt = now,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const learner = await lockLearner(transaction, userId);
    const instant = { at: earnedAt.toISOString(), timeZone: learner.user.timeZone };
    await updateLearner(learner, now, (update) => addXpEvent(update, reason, instant));
  });
}
