import { useQuery } from "@tanstack/react-query";
import type { WordSummary } from "@tonada/core/contract/word";
import { uniqueBy } from "@tonada/core/course/collections";
import {
  listLearnerCharacters,
  type LearnerCharacter,
} from "@tonada/core/practice/writingPractice";
import { useEffect, useMemo } from "react";
import { listLoadedLessons } from "@/src/api/lessons";
import { learnerWordsQuery } from "@/src/api/words";
import type { QueryState } from "@/src/components/kit/QueryView";
import { usePreferences } from "@/src/settings/preferences";
import { useLearnerState, usePendingFactCount } from "@/src/sync/useLearnerState";

/** The words that have a review card. Until a new card syncs, its word comes from the open lessons. */
export function useLearnerWords(): QueryState<WordSummary[]> {
  const { cards } = useLearnerState();
  const { data: syncedWords, error, isFetching, refetch } = useQuery(learnerWordsQuery);
  const isSynced = usePendingFactCount() === 0;
  const isOutdated = isSynced && syncedWords !== undefined && syncedWords.length < cards.length;
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, cards, refetch]);

  const data = useMemo(() => {
    if (!syncedWords) return undefined;
    const wordIds = new Set(cards.map(({ wordId }) => wordId));
    const lessonWords = listLoadedLessons().flatMap(({ words }) => words);
    return uniqueBy([...syncedWords, ...lessonWords], ({ id }) => id).filter(({ id }) =>
      wordIds.has(id),
    );
  }, [syncedWords, cards]);
  return { data, error, isFetching, refetch };
}

/** In the current script, the most in need of practice first. */
export function useLearnerCharacters(): QueryState<LearnerCharacter[]> {
  const { data: words, ...queryState } = useLearnerWords();
  const { practiceRecords } = useLearnerState();
  const script = usePreferences((preferences) => preferences.script);
  const data = useMemo(
    () => words && listLearnerCharacters(words, practiceRecords, script),
    [words, practiceRecords, script],
  );
  return { ...queryState, data };
}
