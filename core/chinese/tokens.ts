import type { RichText, Token } from "../contract/text";
import type { Script } from "../contract/user";
import type { Word } from "../contract/word";
import { formatWordPinyin } from "./pinyin";
import { parseSyllables, type Syllable } from "./syllable";

type WordForms = Pick<Word, "id" | "simplified" | "traditional" | "pinyinNumbered">;

export function createWordToken({ id, simplified, traditional, pinyinNumbered }: WordForms): Token {
  return { wordId: id, simplified, traditional, pinyinNumbered };
}

export function createPinyinToken(pinyinNumbered: string): Token {
  return { wordId: null, simplified: "", traditional: "", pinyinNumbered };
}

/** Drawn as it is in either script, with no reading. */
export function createHanziToken(hanzi: string): Token {
  return { wordId: null, simplified: hanzi, traditional: hanzi, pinyinNumbered: "" };
}

export function isPunctuation(token: Token): boolean {
  return /^\p{P}+$/u.test(token.simplified);
}

export function listSyllables(tokens: readonly Token[]): Syllable[] {
  return tokens.flatMap((token) => parseSyllables(token.pinyinNumbered));
}

/** The hanzi of `tokens`. Bare pinyin, which has none, is written with tone marks. */
export function formatTokens(tokens: readonly Token[], script: Script): string {
  const separator = tokens.some((token) => token[script] === "") ? " " : "";
  return tokens
    .map((token) => token[script] || formatWordPinyin(token.pinyinNumbered))
    .join(separator);
}

export function formatRichText(text: RichText, script: Script): string {
  return text.map((run) => (typeof run === "string" ? run : formatTokens(run, script))).join("");
}
