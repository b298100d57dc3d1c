import { MATCH_RANKS } from "./matchRanks";

/** Lowercase words, with one space around each so that a substring test finds whole words. */
export interface SpanishPhrase {
  accented: string;
  unaccented: string;
}

export function parseSpanishPhrase(text: string): SpanishPhrase {
  const words =
    text
      .normalize("NFKD")
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const accented = ` ${words.join(" ")} `;
  return { accented, unaccented: accented.replace(/\p{M}/gu, "") };
}

/** Each meaning whole, and each of its alternatives without the notes in parentheses. */
export function listMeaningPhrases(meanings: readonly string[]): SpanishPhrase[] {
  const alternatives = meanings.flatMap((meaning) => meaning.replace(/\(.*?\)/g, "").split(","));
  return [...new Set([...meanings, ...alternatives])].map(parseSpanishPhrase);
}

function rankPhrase(query: SpanishPhrase, { accented, unaccented }: SpanishPhrase): number {
  if (unaccented === query.unaccented) {
    const hasOtherAccents = query.accented !== query.unaccented && query.accented !== accented;
    return hasOtherAccents ? MATCH_RANKS.close : MATCH_RANKS.exact;
  }
  if (unaccented.startsWith(query.unaccented)) return MATCH_RANKS.start;
  if (unaccented.includes(query.unaccented)) return MATCH_RANKS.inside;
  return unaccented.includes(query.unaccented.trimEnd()) ? MATCH_RANKS.partial : MATCH_RANKS.none;
}

export function rankSpanish(query: SpanishPhrase, phrases: readonly SpanishPhrase[]): number {
  if (query.unaccented.trim() === "") return MATCH_RANKS.none;
  return Math.min(...phrases.map((phrase) => rankPhrase(query, phrase)));
}
