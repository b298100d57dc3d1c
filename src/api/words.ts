import { keepPreviousData, queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import {
  getDictionaryEntryEndpoint,
  listLearnerWordsEndpoint,
  listWordsEndpoint,
  type DictionaryEntry,
  type Word,
} from "@tonada/core/contract/word";
import { callEndpoint } from "./client";
import { listLoadedLessons } from "./lessons";
import { callDownloadableEndpoint } from "./storedResponses";

const MAX_LESSON_EXAMPLE_COUNT = 3;

function findEntryInLoadedLessons(wordId: string): DictionaryEntry | undefined {
  for (const { words, sentences, recordings } of listLoadedLessons()) {
    const word = words.find((candidate) => candidate.id === wordId);
    if (!word) continue;
    const examples = sentences.filter(({ tokens }) =>
      tokens.some((token) => token.wordId === wordId),
    );
    return {
      word,
      sentences: examples.slice(0, MAX_LESSON_EXAMPLE_COUNT),
      recordings,
      characterParts: [],
      relatedWords: [],
    };
  }
  return undefined;
}

export function getDictionaryEntryQuery(wordId: string): UseQueryOptions<DictionaryEntry> {
  return {
    queryKey: ["word", wordId],
    queryFn: () => callDownloadableEndpoint(getDictionaryEntryEndpoint, { params: { id: wordId } }),
    // The open lesson already holds the word, so its card opens at once, also offline.
    initialData: () => findEntryInLoadedLessons(wordId),
    initialDataUpdatedAt: 0,
  };
}

export function getWordSearchQuery(searchText: string): UseQueryOptions<Word[]> {
  return {
    queryKey: ["wordSearch", searchText],
    queryFn: async ({ signal }) =>
      (await callEndpoint(listWordsEndpoint, { query: { q: searchText } }, { signal })).words,
    placeholderData: keepPreviousData,
    // Every keystroke is a query, and each would leave a file on the device.
    persister: undefined,
  };
}

export const learnerWordsQuery = queryOptions({
  queryKey: ["learnerWords"],
  queryFn: async () => (await callEndpoint(listLearnerWordsEndpoint, {})).words,
  // The list can be large, so `useLearnerWords` refetches it only when it lacks a card's word.
  staleTime: Infinity,
});
