import { COMBINING_TONE_MARKS } from "../chinese/pinyin";
import { NEUTRAL_TONE, TONES, type Tone } from "../chinese/syllable";
import { formatZhuyinSyllable, ZHUYIN_TONE_SUFFIXES } from "../chinese/zhuyin";
import type { Token } from "../contract/text";
import { uniqueBy } from "../course/collections";
import {
  hasVariableTone,
  listWordSyllables,
  type WordSyllable,
} from "../course/games/wrongReadings";
import { MATCH_RANKS } from "./matchRanks";

/** A word's reading in one notation, without tones or spaces. */
export interface Spelling {
  letters: string;
  /** `letters` with u for ü. */
  plainLetters: string;
  syllableStarts: number[];
  acceptedTonesByLetter: (readonly Tone[])[];
}

/** Typed pinyin or zhuyin. Tones are tied to letters, so it need not be split into syllables. */
export interface ReadingQuery {
  letters: string;
  tones: { letterIndex: number; tone: Tone }[];
  /** The indexes of the letters that follow a space or an apostrophe. */
  breakIndexes: number[];
}

const NOTATIONS: ((syllable: WordSyllable) => string)[] = [
  ({ base, hasErhua }) => (hasErhua ? `${base}r` : base),
  ({ base, hasErhua }) => (hasErhua ? `${base}er` : base),
  (syllable) => formatZhuyinSyllable({ ...syllable, tone: 1 }),
];

/** People type the tones that they hear or that each character has alone: ni2hao3, xie4xie4. */
function listAcceptedTones(
  syllable: WordSyllable,
  index: number,
  word: WordSyllable[],
): readonly Tone[] {
  const isVariable = hasVariableTone(syllable) || syllable.tone === NEUTRAL_TONE;
  if (isVariable && word.length > 1) return TONES;
  if (syllable.tone === 3 && word[index + 1]?.tone === 3) return [2, 3];
  return syllable.hasErhua ? [syllable.tone, NEUTRAL_TONE] : [syllable.tone];
}

export function listSpellings(word: Token): Spelling[] {
  const syllables = listWordSyllables(word);
  const acceptedTones = syllables.map(listAcceptedTones);
  const spellings = NOTATIONS.map((formatSyllable): Spelling => {
    const parts = syllables.map(formatSyllable);
    return {
      letters: parts.join(""),
      plainLetters: parts.join("").replaceAll("v", "u"),
      syllableStarts: parts.map((_, index) => parts.slice(0, index).join("").length),
      acceptedTonesByLetter: parts.flatMap((part, index) =>
        [...part].map(() => acceptedTones[index] ?? []),
      ),
    };
  });
  return uniqueBy(spellings, ({ letters }) => letters);
}

function normalizeReading(text: string): string {
  return (
    text
      // Zhuyin's neutral dot is printed before its syllable, and typed after it.
      .replace(/(^|[\sˊˇˋ])˙(\p{Script=Bopomofo})/gu, "$1$2˙")
      .replace(/[˙0]/g, String(NEUTRAL_TONE))
      .replaceAll("ˉ", "1")
      .normalize("NFKD")
      .toLowerCase()
      .replace(/u[\u0308:]/g, "v")
      .replace(/([jqxy])v/g, "$1u")
      .replaceAll("\u0306", COMBINING_TONE_MARKS[3])
  );
}

export function parseReadingQuery(text: string): ReadingQuery {
  let letters = "";
  const tones: ReadingQuery["tones"] = [];
  const breakIndexes: number[] = [];
  for (const symbol of normalizeReading(text)) {
    const tone = TONES.find((candidate) =>
      [
        String(candidate),
        COMBINING_TONE_MARKS[candidate],
        ZHUYIN_TONE_SUFFIXES[candidate],
      ].includes(symbol),
    );
    if (tone) tones.push({ letterIndex: letters.length - 1, tone });
    else if (/[\s\p{P}]/u.test(symbol)) breakIndexes.push(letters.length);
    else letters += symbol;
  }
  return { letters, tones, breakIndexes };
}

function rankAtSyllable(query: ReadingQuery, spelling: Spelling, start: number): number {
  // A typed u also finds ü, which many keyboards lack. A typed ü finds only ü.
  const hasSameLetters = spelling.letters.startsWith(query.letters, start);
  if (!hasSameLetters && !spelling.plainLetters.startsWith(query.letters, start)) {
    return MATCH_RANKS.none;
  }
  const hasSameTones = query.tones.every(({ letterIndex, tone }) =>
    spelling.acceptedTonesByLetter[start + letterIndex]?.includes(tone),
  );
  if (!hasSameTones) return MATCH_RANKS.none;

  const isSyllableBreak = (queryIndex: number): boolean =>
    [...spelling.syllableStarts, spelling.letters.length].includes(start + queryIndex);
  if (query.letters.length === spelling.letters.length) {
    const isExact = hasSameLetters && query.breakIndexes.every(isSyllableBreak);
    return isExact ? MATCH_RANKS.exact : MATCH_RANKS.close;
  }
  if (isSyllableBreak(query.letters.length)) {
    return start === 0 ? MATCH_RANKS.start : MATCH_RANKS.inside;
  }
  return start === 0 ? MATCH_RANKS.partial : MATCH_RANKS.none;
}

export function rankReading(query: ReadingQuery, spellings: readonly Spelling[]): number {
  let bestRank = MATCH_RANKS.none;
  if (query.letters === "") return bestRank;
  for (const spelling of spellings) {
    if (!spelling.plainLetters.includes(query.letters) && !spelling.letters.includes(query.letters))
      continue;
    for (const start of spelling.syllableStarts) {
      bestRank = Math.min(bestRank, rankAtSyllable(query, spelling, start));
    }
  }
  return bestRank;
}
