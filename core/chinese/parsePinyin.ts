import { COMBINING_TONE_MARKS } from "./pinyin";
import { isNumberedPinyin, NEUTRAL_TONE, TONES } from "./syllable";
import { SYLLABLE_TABLE } from "./syllableTable";

/** `zhuang`, a combining mark and a digit. */
const MAX_SYLLABLE_LENGTH = 8;
/** The longest token. It bounds the backtracking, which is exponential in the syllable count. */
const MAX_SYLLABLE_COUNT = 20;
const TONE_MARK_PATTERN = /[\u0304\u0301\u030c\u0300]/g;
const TONE_PATTERN = /[\u0304\u0301\u030c\u0300\d]/;

/** The only words whose pinyin has no tone mark at all. In any other, the tones are missing. */
const NEUTRAL_WORD_PATTERN = /^(a|ba|bei|de|guo|la|le|ma|me|men|ne|tou|wa|ya|zhe|zi)$/i;

/** Decomposes the marks, and unifies the spellings of ü, the third tone, separators and erhua. */
function normalizeSpelling(text: string): string {
  const isAllCapitals = text === text.toUpperCase();
  return (isAllCapitals ? text.toLowerCase() : text)
    .normalize("NFKD")
    .replace(/u[\u0308:]/g, "v")
    .replaceAll("ɑ", "a")
    .replaceAll("\u0306", COMBINING_TONE_MARKS[3])
    .replace(/[\s'’·-]+/g, " ")
    .replace(/(\d) ?/g, "$1 ")
    .replace(/\b(?!er\d)([a-z]+)r(\d)/gi, "$1$2 r5")
    .trim();
}

/** The numbered form of one normalized syllable, or null if `text` is not one. */
function parseSyllable(text: string): string | null {
  const marks = text.match(TONE_MARK_PATTERN) ?? [];
  const [, base = "", digit = ""] =
    /^([A-Za-z][a-z]*)([0-5]?)$/.exec(text.replace(TONE_MARK_PATTERN, "")) ?? [];
  if (!/^[a-z]/i.test(text) || marks.length + digit.length > 1) return null;

  const markedTone = TONES.find((tone) => COMBINING_TONE_MARKS[tone] === marks[0]);
  const numbered = `${base}${markedTone ?? (Number(digit) || NEUTRAL_TONE)}`;
  return SYLLABLE_TABLE.has(base.toLowerCase()) || numbered === "r5" ? numbered : null;
}

/** With `requiresApostrophe`, a syllable that starts with a, e or o must follow a separator. */
function splitSyllables(text: string, count: number, requiresApostrophe: boolean): string[] | null {
  if (count === 0) return text === "" ? [] : null;
  for (let length = Math.min(text.length, MAX_SYLLABLE_LENGTH); length > 0; length -= 1) {
    const syllable = parseSyllable(text.slice(0, length));
    const rest = text.slice(length);
    if (!syllable || (requiresApostrophe && /^[aeo]/.test(rest))) continue;
    const otherSyllables = splitSyllables(rest.trimStart(), count - 1, requiresApostrophe);
    if (otherSyllables) return [syllable, ...otherSyllables];
  }
  return null;
}

/**
 * Converts pinyin as people type it (`nǐhǎo`, `ni3hao3`, `nu:3`) to numbered pinyin. Null unless it
 * has one syllable, or an erhua r, for each character of `hanzi`.
 */
export function parsePinyin(text: string, hanzi: string): string | null {
  const spelling = normalizeSpelling(text);
  if (!TONE_PATTERN.test(spelling) && !NEUTRAL_WORD_PATTERN.test(spelling)) return null;
  const count = [...hanzi].length;
  if (count > MAX_SYLLABLE_COUNT) return null;
  const syllables = splitSyllables(spelling, count, true) ?? splitSyllables(spelling, count, false);
  const numbered = syllables?.join(" ") ?? "";
  // An erhua r needs a syllable before it.
  return isNumberedPinyin(numbered) ? numbered : null;
}
