import type { Token } from "../contract/text";

export interface ContentReferences {
  wordIds: Set<string>;
  /** Every sentence, prompt, option, tile and run of Chinese in prose. */
  tokenRuns: Token[][];
}

function isToken(value: unknown): value is Token {
  return (
    typeof value === "object" && value !== null && "wordId" in value && "pinyinNumbered" in value
  );
}

/** Traverses any JSON value, so that a new kind of step or item needs no change here. */
export function collectReferences(content: unknown): ContentReferences {
  const references: ContentReferences = { wordIds: new Set(), tokenRuns: [] };
  const visitValue = (value: unknown): void => {
    if (typeof value !== "object" || value === null) return;
    if ("wordId" in value && typeof value.wordId === "string") references.wordIds.add(value.wordId);
    if (Array.isArray(value) && isToken(value[0])) references.tokenRuns.push(value);
    Object.values(value).forEach(visitValue);
  };
  visitValue(content);
  return references;
}
