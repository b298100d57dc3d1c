import type { UseQueryOptions } from "@tanstack/react-query";
import { getDictionaryEntryEndpoint, type DictionaryEntry } from "@tonada/core/contract/word";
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
    return { word, sentences: examples.slice(0, MAX_LESSON_EXAMPLE_COUNT), recordings };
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
