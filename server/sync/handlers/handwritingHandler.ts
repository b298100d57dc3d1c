import type { FactOfType } from "@tonada/core/contract/fact";
import { scoreStrokes } from "@tonada/core/rules/lessonScore";
import { addHandwritingToTotals } from "@tonada/core/rules/totals";
import type { LearnerUpdate } from "../LearnerUpdate";
import { handwritingAttempts } from "../tables";

export async function handleHandwritingAttempted(
  { transaction, user, summary }: LearnerUpdate,
  { id, at, hanzi, strokeResults }: FactOfType<"handwritingAttempted">,
): Promise<void> {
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
