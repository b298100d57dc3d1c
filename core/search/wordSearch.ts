import { createWordToken } from "../chinese/tokens";
import type { WordSummary } from "../contract/word";
import { sortBy } from "../course/collections";
import { MATCH_RANKS } from "./matchRanks";
import { listSpellings, parseReadingQuery, rankReading } from "./matchReading";
import { listMeaningPhrases, parseSpanishPhrase, rankSpanish } from "./matchSpanish";

function rankHanzi(query: string, hanzi: string): number {
  if (hanzi === query) return MATCH_RANKS.exact;
  if (hanzi.startsWith(query)) return MATCH_RANKS.start;
  if (hanzi.includes(query)) return MATCH_RANKS.inside;
  if (!query.includes(hanzi)) return MATCH_RANKS.none;
  // A pasted sentence finds its words, and then its single characters.
  return hanzi.length > 1 ? MATCH_RANKS.inside : MATCH_RANKS.partial;
}

/** Indexes `words`, and returns a search whose equally good matches keep the order of `words`. */
export function createWordSearch<Word extends WordSummary>(
  words: readonly Word[],
): (searchText: string) => Word[] {
  const entries = words.map((word) => ({
    word,
    spellings: listSpellings(createWordToken(word)),
    phrases: listMeaningPhrases(word.spanishMeanings),
  }));

  return function searchWords(searchText) {
    const hanzi = searchText.normalize("NFKC").replace(/\P{Script=Han}/gu, "");
    const reading = parseReadingQuery(searchText);
    const spanish = parseSpanishPhrase(searchText);
    const matches = entries
      .map(({ word, spellings, phrases }) => ({
        word,
        rank:
          hanzi === ""
            ? Math.min(rankReading(reading, spellings), rankSpanish(spanish, phrases))
            : Math.min(rankHanzi(hanzi, word.simplified), rankHanzi(hanzi, word.traditional)),
      }))
      .filter(({ rank }) => rank !== MATCH_RANKS.none);
    return sortBy(matches, ({ rank }) => rank).map(({ word }) => word);
  };
}
