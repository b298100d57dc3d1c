import type { ReviewCard } from "@tonada/core/contract/sync";
import type { Token } from "@tonada/core/contract/text";
import { getWordStrength } from "@tonada/core/practice/statistics";
import { useShallow } from "zustand/react/shallow";
import { usePreferences } from "@/src/settings/preferences";
import { useSyncStore } from "@/src/sync/syncSession";

/** Every text on screen asks about the same list of cards, so it is indexed once. */
const masteredIdsByCards = new WeakMap<ReviewCard[], Set<string | null>>();

function getMasteredWordIds(cards: ReviewCard[]): Set<string | null> {
  const wordIds =
    masteredIdsByCards.get(cards) ??
    new Set(
      cards.filter((card) => getWordStrength(card) === "mastered").map(({ wordId }) => wordId),
    );
  masteredIdsByCards.set(cards, wordIds);
  return wordIds;
}

/** For each token, whether the learner's display preferences hide its reading. */
export function useHiddenReadings(tokens: readonly Token[]): boolean[] {
  const showsReading = usePreferences((preferences) => preferences.showsReading);
  const fadesReading = usePreferences((preferences) => preferences.fadesReading);
  return useSyncStore(
    useShallow(({ learnerState }) =>
      tokens.map(
        ({ wordId }) =>
          !showsReading || (fadesReading && getMasteredWordIds(learnerState.cards).has(wordId)),
      ),
    ),
  );
}
