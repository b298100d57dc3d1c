import type { Token } from "../contract/text";
import { parseSyllables } from "./syllable";

/** 一 keeps its first tone as an ordinal, a digit, or the end of a number: 第一, 一二三, 十一. */
const NUMBER_BEFORE_PATTERN = /^(第|星期|周|初|[零一二三四五六七八九十])$|之$/;
const NUMBER_AFTER_PATTERN = /^([零一二三四五六七八九十]|月|月份|号|楼|年级)$/;

function getChangedReading(token: Token, previous?: Token, next?: Token): string {
  const nextTone = parseSyllables(next?.pinyinNumbered ?? "")[0]?.tone;
  if (!next || nextTone === undefined) return token.pinyinNumbered;

  // Between two copies of a verb both are unstressed: 是不是, 看一看.
  const isReduplication = previous?.simplified === next.simplified;
  if (token.simplified === "不") {
    if (isReduplication) return "bu5";
    return nextTone === 4 ? "bu2" : "bu4";
  }
  if (
    NUMBER_BEFORE_PATTERN.test(previous?.simplified ?? "") ||
    NUMBER_AFTER_PATTERN.test(next.simplified)
  ) {
    return "yi1";
  }
  if (isReduplication) return "yi5";
  // The only neutral syllable that follows 一 is 个, whose underlying tone is 4.
  return nextTone >= 4 ? "yi2" : "yi4";
}

/**
 * Applies the tone changes that are written, those of the words 一 and 不.
 * Tokens at `fixedIndexes` have an explicit reading and keep it.
 */
export function applyWrittenToneChanges(
  tokens: readonly Token[],
  fixedIndexes: ReadonlySet<number> = new Set(),
): Token[] {
  return tokens.map((token, index) => {
    if (fixedIndexes.has(index) || !/^[一不]$/.test(token.simplified)) return token;
    // In 一个一个 or 不对不对 the whole phrase repeats, so the word before is no context.
    const isRepeatedPhrase =
      tokens[index - 2]?.simplified === token.simplified &&
      tokens[index - 1]?.simplified === tokens[index + 1]?.simplified;
    const previous = isRepeatedPhrase ? undefined : tokens[index - 1];
    return { ...token, pinyinNumbered: getChangedReading(token, previous, tokens[index + 1]) };
  });
}
