import { parseSyllables, type Syllable, type Tone } from "./syllable";

export const COMBINING_TONE_MARKS: Record<Tone, string> = {
  1: "\u0304",
  2: "\u0301",
  3: "\u030c",
  4: "\u0300",
  5: "",
};

/** The mark goes on a or e, on the o of ou, and otherwise on the last vowel. */
const MARKED_VOWEL_PATTERN = /[ae]|o(?=u)|[iouü](?![aeiouü])/;

export function formatPinyinSyllable(syllable: Syllable): string {
  const marked = syllable.base
    .replace("v", "ü")
    .replace(MARKED_VOWEL_PATTERN, `$&${COMBINING_TONE_MARKS[syllable.tone]}`)
    .normalize("NFC");
  const cased = syllable.isCapitalized ? marked.charAt(0).toUpperCase() + marked.slice(1) : marked;
  return syllable.hasErhua ? `${cased}r` : cased;
}

/** What is written before the syllable at `syllableIndex` of the word `hanzi`. */
export function getPinyinSeparator(
  syllable: Syllable,
  syllableIndex: number,
  hanzi: string,
): string {
  if (syllableIndex === 0) return "";
  if (syllable.isCapitalized) return " ";
  if (syllableIndex === 1 && hanzi.startsWith("第")) return "-";
  return /^[aeo]/.test(syllable.base) ? "'" : "";
}

export function formatWordPinyin(pinyinNumbered: string, hanzi = ""): string {
  return parseSyllables(pinyinNumbered)
    .map(
      (syllable, index) =>
        getPinyinSeparator(syllable, index, hanzi) + formatPinyinSyllable(syllable),
    )
    .join("");
}
