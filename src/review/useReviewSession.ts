import type { Fact, Rating } from "@tonada/core/contract/fact";
import type { ReviewCard } from "@tonada/core/contract/sync";
import {
  advanceReviewQueue,
  createReviewQueue,
  type ReviewQueueEntry,
} from "@tonada/core/rules/reviewQueue";
import { useRef, useState } from "react";
import { createFact, enqueueFact, showStorageFailure } from "@/src/sync/recordFact";

export interface RatedCard {
  /** As it was before the rating. */
  card: ReviewCard;
  rating: Rating;
  fact: Fact;
  previousQueue: ReviewQueueEntry[];
}

export interface ReviewSession {
  queue: ReviewQueueEntry[];
  ratedCards: RatedCard[];
  rateCard: (rating: Rating) => void;
  /** Moves on without changing the first card's schedule. */
  skipCard: () => void;
  undoLastRating: () => void;
}

function recordUndo({ card, fact: ratingFact }: RatedCard): Promise<void> {
  const { id: ratingId, at, timeZone } = ratingFact;
  return enqueueFact({
    fact: createFact({ type: "ratingUndone", wordId: card.wordId, ratingId }),
    outcome: { undo: { previousCard: card, ratedAt: { at, timeZone } } },
  });
}

/** One sitting, made of the cards that are due when the hook mounts. */
export function useReviewSession(dueCards: readonly ReviewCard[]): ReviewSession {
  const [queue, setQueue] = useState(() => createReviewQueue(dueCards));
  const [ratedCards, setRatedCards] = useState<RatedCard[]>([]);
  const isSavingRef = useRef(false);

  /** Ignores the second tap of a double tap. */
  const saveOnce = (save: () => Promise<void>): void => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    void save()
      .catch(showStorageFailure)
      .finally(() => (isSavingRef.current = false));
  };

  const rateCard = async (rating: Rating): Promise<void> => {
    const card = queue[0]?.card;
    if (!card) return;
    const fact = createFact({ type: "cardRated", wordId: card.wordId, rating });
    await enqueueFact({ fact, outcome: {} });
    setRatedCards([...ratedCards, { card, rating, fact, previousQueue: queue }]);
    setQueue(advanceReviewQueue(queue, rating));
  };

  const undoLastRating = async (): Promise<void> => {
    const lastRatedCard = ratedCards.at(-1);
    if (!lastRatedCard) return;
    await recordUndo(lastRatedCard);
    setRatedCards(ratedCards.slice(0, -1));
    setQueue(lastRatedCard.previousQueue);
  };

  return {
    queue,
    ratedCards,
    rateCard: (rating) => saveOnce(() => rateCard(rating)),
    skipCard: () => setQueue(queue.slice(1)),
    undoLastRating: () => saveOnce(undoLastRating),
  };
}
