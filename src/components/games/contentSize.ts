import { isPunctuation, listSyllables } from "@tonada/core/chinese/tokens";
import type { ItemContent } from "@tonada/core/contract/game";
import type { Token } from "@tonada/core/contract/text";

const MAX_COMPACT_SYLLABLE_COUNT = 3;

/** An exam sends some hanzi without their reading. Each is one syllable. */
function countSyllables(tokens: readonly Token[]): number {
  const hanziWithoutReading = tokens
    .filter((token) => token.pinyinNumbered === "" && !isPunctuation(token))
    .flatMap((token) => [...token.simplified]);
  return listSyllables(tokens).length + hanziWithoutReading.length;
}

/** Whether the content fits half of a small phone's width. */
export function isCompactContent(content: ItemContent): boolean {
  if (content.kind === "prose") return false;
  return !("tokens" in content) || countSyllables(content.tokens) <= MAX_COMPACT_SYLLABLE_COUNT;
}
