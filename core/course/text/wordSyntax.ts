import { isNumberedPinyin } from "../../chinese/syllable";
import { applyWrittenToneChanges } from "../../chinese/writtenTones";
import type { Token } from "../../contract/text";

/** Receives a Spanish message for the person who wrote the text. */
export type ReportError = (message: string) => void;

/** Regular expression sources. Hanzi include radicals and the CJK Strokes block. */
export const HANZI = String.raw`[\p{Script=Han}\u31c0-\u31e3]`;
export const LABEL = String.raw`:[\p{Script=Latin}\d]+`;
export const PUNCTUATION = "……|——|[，。！？、；：（）《》“”‘’]";

export const KEY_PATTERN = new RegExp(`^${HANZI}+(${LABEL})?$`, "u");

export interface Override {
  pinyinNumbered?: string;
  traditional?: string;
}

export interface ResolvedWord {
  token: Token;
  hasExplicitReading: boolean;
}

/** Separates the syllables of `dong1xi1` with single spaces. */
export function normalizeReading(text: string): string {
  return text
    .replaceAll("ü", "v")
    .replace(/(\d)\s*/g, "$1 ")
    .trim();
}

/** Parses the text between the parentheses of `发(fa4,髮)`. */
export function parseOverride(text: string): Override {
  const override: Override = {};
  for (const part of text.split(",").map((value) => value.trim())) {
    if (KEY_PATTERN.test(part)) override.traditional = part;
    else if (part !== "") override.pinyinNumbered = normalizeReading(part);
  }
  return override;
}

export function applyOverride(token: Token, override: Override, report: ReportError): ResolvedWord {
  const { pinyinNumbered, traditional } = override;
  const characterCount = [...token.simplified].length;
  const isReadingValid =
    pinyinNumbered === undefined ||
    (isNumberedPinyin(pinyinNumbered) && pinyinNumbered.split(" ").length === characterCount);
  const isFormValid = traditional === undefined || [...traditional].length === characterCount;
  if (isReadingValid && isFormValid) {
    return { token: { ...token, ...override }, hasExplicitReading: pinyinNumbered !== undefined };
  }
  report(
    `El paréntesis de ${token.simplified} necesita una sílaba con número de tono, o una forma ` +
      "tradicional, por cada carácter: 发(fa4,髮).",
  );
  return { token, hasExplicitReading: false };
}

/** Punctuation, or text that could not be resolved. */
export function createLiteralWord(text: string): ResolvedWord {
  const token = { wordId: null, simplified: text, traditional: text, pinyinNumbered: "" };
  return { token, hasExplicitReading: false };
}

/** Applies the tone changes of 一 and 不 to the words without an explicit reading. */
export function joinWords(words: readonly ResolvedWord[]): Token[] {
  const fixedIndexes = words.flatMap((word, index) => (word.hasExplicitReading ? [index] : []));
  return applyWrittenToneChanges(
    words.map((word) => word.token),
    new Set(fixedIndexes),
  );
}
