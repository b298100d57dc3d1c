import type { FactOfType } from "@tonada/core/contract/fact";
import { eq } from "drizzle-orm";
import { words } from "../../course/tables";
import { ApiError } from "../../http/ApiError";
import type { LearnerUpdate } from "../LearnerUpdate";
import { addReviewCard } from "../reviewCards";

async function requireWord({ transaction }: LearnerUpdate, wordId: string): Promise<void> {
  const wordCount = await transaction.$count(words, eq(words.id, wordId));
  if (wordCount === 0) throw new ApiError(404, "word_not_found", "No encontramos esa palabra.");
}

export async function handleWordAdded(
  update: LearnerUpdate,
  fact: FactOfType<"wordAdded">,
): Promise<void> {
  await requireWord(update, fact.wordId);
  addReviewCard(update, fact.wordId, fact);
}

/** The stored fact takes effect when the card is replayed. */
export async function handleRatingFact(
  update: LearnerUpdate,
  fact: FactOfType<"cardRated" | "ratingUndone">,
): Promise<void> {
  await requireWord(update, fact.wordId);
  update.ratedWordIds.add(fact.wordId);
}
