import { isPunctuation } from "../../chinese/tokens";
import type { RichText, Token } from "../../contract/text";
import { segmentHanzi, type Lexicon } from "../text/lexicon";
import { listProseTokens, resolveProse } from "../text/resolveProse";
import { resolveSentence } from "../text/resolveSentence";
import { HANZI } from "../text/wordSyntax";

// Converts between tokens and the ordinary Chinese that an editor types. A space forces a word boundary.

const HANZI_RUN_PATTERN = new RegExp(`${HANZI}+`, "gu");

// prettier-ignore
const CHINESE_PUNCTUATION: Record<string, string> = {
  ",": "，", ".": "。", "!": "！", "?": "？", ":": "：", ";": "；", "(": "（", ")": "）",
};

/** Unresolved text stays in the result as a token without a reading; see `listUnknownWords`. */
function ignoreError(): void {}

export function listHanzi(text: string): string[] {
  return (text.match(HANZI_RUN_PATTERN) ?? []).flatMap((run) => [...run]);
}

function formatTypedToken(token: Token): string {
  return token.simplified || `{${token.pinyinNumbered}}`;
}

export function formatTypedSentence(tokens: readonly Token[]): string {
  const parts = tokens.map((token, index) => {
    const previous = tokens[index - 1];
    const needsSpace = previous && !isPunctuation(previous) && !isPunctuation(token);
    return (needsSpace ? " " : "") + formatTypedToken(token);
  });
  return parts.join("");
}

export function formatTypedProse(text: RichText): string {
  return text.map((run) => (typeof run === "string" ? run : formatTypedSentence(run))).join("");
}

/** How many leading tokens both lists share. A final 一 or 不 is left out: its tone may change. */
function countCommonTokens(first: readonly Token[], second: readonly Token[]): number {
  const secondTexts = second.map(formatTypedToken);
  const mismatchIndex = first.findIndex(
    (token, index) => formatTypedToken(token) !== secondTexts[index],
  );
  const count = mismatchIndex === -1 ? first.length : mismatchIndex;
  const areEqual = count === first.length && count === second.length;
  return !areEqual && /^[一不]$/.test(secondTexts[count - 1] ?? "") ? count - 1 : count;
}

/** Words before and after the edited part keep the reading that was chosen for them. */
function keepChosenReadings(tokens: readonly Token[], previous: readonly Token[]): Token[] {
  const prefixCount = countCommonTokens(tokens, previous);
  const suffixCount = countCommonTokens(
    tokens.slice(prefixCount).reverse(),
    previous.slice(prefixCount).reverse(),
  );
  return [
    ...previous.slice(0, prefixCount),
    ...tokens.slice(prefixCount, tokens.length - suffixCount),
    ...previous.slice(previous.length - suffixCount),
  ];
}

function getDefaultKey(hanzi: string, lexicon: Lexicon): string {
  if (lexicon.tokensByKey.has(hanzi)) return hanzi;
  return lexicon.entriesByHanzi.get(hanzi)?.[0]?.key ?? hanzi;
}

/** `previous` is the value of the same field before the edit. */
export function resolveTypedSentence(
  text: string,
  previous: readonly Token[],
  lexicon: Lexicon,
): Token[] {
  const keys = text
    .replace(/[,.!?:;()]/g, (mark) => CHINESE_PUNCTUATION[mark] ?? mark)
    .replace(HANZI_RUN_PATTERN, (run) => {
      const runKeys = segmentHanzi(run, lexicon).map((hanzi) => getDefaultKey(hanzi, lexicon));
      return ` ${runKeys.join(" ")} `;
    });
  return keepChosenReadings(resolveSentence(keys, lexicon, ignoreError), previous);
}

/** `tokens` has one token for each of `listProseTokens(text)`. */
export function replaceProseTokens(text: RichText, tokens: readonly Token[]): RichText {
  const remaining = [...tokens];
  return text.map((run) => (typeof run === "string" ? run : remaining.splice(0, run.length)));
}

export function resolveTypedProse(text: string, previous: RichText, lexicon: Lexicon): RichText {
  const runs = resolveProse(text, { lexicon, topicWords: [], report: ignoreError });
  const tokens = keepChosenReadings(listProseTokens(runs), listProseTokens(previous));
  return replaceProseTokens(runs, tokens);
}

/** Separate words or characters, which need not be in the lexicon and keep their own tones. */
export function resolveTypedWords(
  text: string,
  previous: readonly Token[],
  lexicon: Lexicon,
): Token[] {
  const runs = text.match(HANZI_RUN_PATTERN) ?? [];
  const tokens = runs.flatMap((run) => listProseTokens(resolveTypedProse(run, [], lexicon)));
  return keepChosenReadings(tokens, previous);
}

/** The parts of a sentence that are neither words with a reading nor punctuation. */
export function listUnknownWords(tokens: readonly Token[]): string[] {
  return tokens
    .filter((token) => token.pinyinNumbered === "" && !isPunctuation(token))
    .map((token) => token.simplified);
}
