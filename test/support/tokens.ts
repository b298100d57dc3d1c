import type { Token } from "@tonada/core/contract/text";

/** Builds tokens from `"hanzi pinyin"` pairs. Each word's id is its hanzi. */
export function buildTokens(...words: string[]): Token[] {
  return words.map((word) => {
    const [hanzi = "", ...syllables] = word.split(" ");
    const wordId = syllables.length > 0 ? hanzi : null;
    return { wordId, simplified: hanzi, traditional: hanzi, pinyinNumbered: syllables.join(" ") };
  });
}
