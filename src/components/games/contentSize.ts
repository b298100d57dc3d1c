import { listSyllables } from "@tonada/core/chinese/tokens";
import type { ItemContent } from "@tonada/core/contract/game";

const MAX_COMPACT_SYLLABLE_COUNT = 3;

/** Whether the content fits half of a small phone's width. */
export function isCompactContent(content: ItemContent): boolean {
  if (content.kind === "prose") return false;
  return (
    !("tokens" in content) || listSyllables(content.tokens).length <= MAX_COMPACT_SYLLABLE_COUNT
  );
}
