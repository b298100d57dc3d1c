import { isNumberedPinyin } from "../../chinese/syllable";
import { createPinyinToken } from "../../chinese/tokens";
import type { Token } from "../../contract/text";
import { describeUnknownKey, type Lexicon } from "./lexicon";
import {
  applyOverride,
  createLiteralWord,
  joinWords,
  normalizeReading,
  parseOverride,
  PUNCTUATION,
  type ReportError,
  type ResolvedWord,
} from "./wordSyntax";

const SENTENCE_PART_PATTERN = new RegExp(
  String.raw`(?<punctuation>${PUNCTUATION}|[…—·])|\{(?<pinyin>[^{}]*)\}|` +
    String.raw`(?<key>[^\s\p{P}]+(?::[^\s\p{P}]+)?)(?:\((?<override>[^()]*)\))?|(?<invalid>\S)`,
  "gu",
);

type SentencePart = Partial<
  Record<"punctuation" | "pinyin" | "key" | "override" | "invalid", string>
>;

function splitSentence(text: string): SentencePart[] {
  return [...text.matchAll(SENTENCE_PART_PATTERN)].map((match) => match.groups ?? {});
}

export function listSentenceKeys(text: string): string[] {
  return splitSentence(text).flatMap(({ key }) => key ?? []);
}

/** Resolves the text between the braces of `{ni3 hao3}`. */
export function resolvePinyin(text: string, report: ReportError): Token {
  const reading = normalizeReading(text);
  if (isNumberedPinyin(reading)) return createPinyinToken(reading);
  report(`«{${text}}» no es pinyin con números de tono, como {ni3 hao3}, {ma5} o {na3 r5}.`);
  return createLiteralWord(text).token;
}

function resolvePart(part: SentencePart, lexicon: Lexicon, report: ReportError): ResolvedWord {
  const { punctuation, pinyin, key, override = "", invalid = "" } = part;
  if (punctuation !== undefined) return createLiteralWord(punctuation);
  if (pinyin !== undefined) {
    return { token: resolvePinyin(pinyin, report), hasExplicitReading: true };
  }
  if (key === undefined) {
    report(`«${invalid}» no puede ir en una frase china. Usa la puntuación china: ，。！？`);
    return createLiteralWord(invalid);
  }
  const token = lexicon.tokensByKey.get(key);
  if (token) return applyOverride(token, parseOverride(override), report);
  report(describeUnknownKey(key, lexicon));
  return createLiteralWord(key);
}

/** Resolves space-separated lexicon keys. Text that is reported becomes a token with no reading. */
export function resolveSentence(text: string, lexicon: Lexicon, report: ReportError): Token[] {
  return joinWords(splitSentence(text).map((part) => resolvePart(part, lexicon, report)));
}
