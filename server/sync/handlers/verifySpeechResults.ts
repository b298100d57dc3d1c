import { formatNumberedPinyin } from "@tonada/core/chinese/syllable";
import { listSyllables } from "@tonada/core/chinese/tokens";
import type { RunResults } from "@tonada/core/contract/fact";
import type { Step } from "@tonada/core/contract/step";
import { and, eq } from "drizzle-orm";
import { equalsAny } from "../../database/queries";
import { pronunciationAttempts } from "../../pronunciation/tables";
import type { LearnerUpdate } from "../LearnerUpdate";

type SpeechResults = RunResults["speechResults"];

/**
 * Replaces each claimed score with that of the stored attempt. A step counts as skipped unless its
 * attempt is the learner's own and was scored against the step's pinyin.
 */
export async function verifySpeechResults(
  { transaction, user }: LearnerUpdate,
  steps: readonly Step[],
  claimedResults: SpeechResults,
): Promise<SpeechResults> {
  const attemptIds = Object.values(claimedResults).map(({ attemptId }) => attemptId);
  const attempts = await transaction
    .select()
    .from(pronunciationAttempts)
    .where(
      and(
        eq(pronunciationAttempts.userId, user.id),
        equalsAny(pronunciationAttempts.id, attemptIds),
      ),
    );

  const results: SpeechResults = {};
  for (const step of steps) {
    const attempt = attempts.find(({ id }) => id === claimedResults[step.id]?.attemptId);
    if (step.kind !== "pronunciation" || attempt === undefined) continue;
    const scoredPinyin = attempt.syllableScores.map(({ syllable }) => syllable).join(" ");
    if (scoredPinyin !== formatNumberedPinyin(listSyllables(step.tokens))) continue;
    results[step.id] = { attemptId: attempt.id, overall: attempt.overall };
  }
  return results;
}
