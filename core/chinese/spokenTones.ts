import type { Token } from "../contract/text";
import { formatNumberedPinyin, parseSyllables, type Syllable } from "./syllable";

function raiseThirdTone(syllable?: Syllable, next?: Syllable): void {
  if (syllable?.tone === 3 && next?.tone === 3) syllable.tone = 2;
}

/**
 * Applies third-tone sandhi, which is spoken but not written: a third tone before another one rises.
 * It applies inside each word first and then between words, and never across punctuation, so
 * 我很好 is wó hén hǎo and 买水果 is mǎi shuíguǒ. A token that does not change is returned as it is.
 */
export function applySpokenToneChanges(tokens: readonly Token[]): Token[] {
  const words = tokens.map((token) => parseSyllables(token.pinyinNumbered));
  for (const syllables of words) {
    syllables.forEach((syllable, index) => raiseThirdTone(syllable, syllables[index + 1]));
  }
  words.forEach((syllables, index) => raiseThirdTone(syllables.at(-1), words[index + 1]?.[0]));

  return tokens.map((token, index) => {
    const pinyinNumbered = formatNumberedPinyin(words[index] ?? []);
    return pinyinNumbered === token.pinyinNumbered.toLowerCase()
      ? token
      : { ...token, pinyinNumbered };
  });
}

export function hasSpokenToneChange(tokens: readonly Token[]): boolean {
  return applySpokenToneChanges(tokens).some((token, index) => token !== tokens[index]);
}
