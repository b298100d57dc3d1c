import { parseSyllables } from "@tonada/core/chinese/syllable";
import { isPunctuation } from "@tonada/core/chinese/tokens";
import type { Token } from "@tonada/core/contract/text";

export interface PositionedToken {
  token: Token;
  tokenIndex: number;
  firstSyllableIndex: number;
}

function isOpeningMark(token: Token | undefined): boolean {
  return /[“‘（《]$/.test(token?.simplified ?? "");
}

/** Groups each word with its punctuation, so that a line never starts with a closing mark. */
export function groupTokens(tokens: readonly Token[]): PositionedToken[][] {
  const groups: PositionedToken[][] = [];
  let firstSyllableIndex = 0;
  tokens.forEach((token, tokenIndex) => {
    const positioned = { token, tokenIndex, firstSyllableIndex };
    const isClosingMark = isPunctuation(token) && !isOpeningMark(token);
    const lastGroup = groups.at(-1);
    if (lastGroup && (isClosingMark || isOpeningMark(tokens[tokenIndex - 1])))
      lastGroup.push(positioned);
    else groups.push([positioned]);
    firstSyllableIndex += parseSyllables(token.pinyinNumbered).length;
  });
  return groups;
}
