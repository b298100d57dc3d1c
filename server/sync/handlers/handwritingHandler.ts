import type { FactOfType } from "@tonada/core/contract/fact";
import { scoreStrokes } from "@tonada/core/rules/lessonScore";
import { addHandwritingToTotals } from "@tonada/core/rules/totals";
import type { LearnerUpdate } from "../LearnerUpdate";
import { storePracticeRecord } from "../practiceRecords";
import { handwritingAttempts } from "../tables";

export async function handleHandwritingAttempted(
  update: LearnerUpdate,
  fact: FactOfType<"handwritingAttempted">,
): Promise<void> {
  const { transaction, user, summary } = update;
  const { id, at, hanzi, strokeResults } = fact;
  await storePracticeRecord(update, fact);
  await transaction.insert(handwritingAttempts).values({
    id,
    userId: user.id,
    hanzi,
    strokeResults,
    score: scoreStrokes(strokeResults),
    createdAt: new Date(at),
  });
  summary.totals = addHandwritingToTotals(summary.totals, strokeResults);
}
