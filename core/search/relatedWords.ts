import type { CompiledWord } from "../course/compiledCourse";

const MAX_RELATED_WORD_COUNT = 8;

type RelatableWord = Pick<CompiledWord, "id" | "traditional" | "synonymIds">;

/**
 * The words inside `word`, its synonyms, and then others that share a character, each in the order
 * of `words`. Traditional forms are compared, because they keep the 发 of 头发 and 发现 apart.
 */
export function listRelatedWords<Word extends RelatableWord>(
  word: RelatableWord,
  words: readonly Word[],
): Word[] {
  const characters = [...word.traditional];
  const otherWords = words.filter(({ id }) => id !== word.id);
  const relatedWords = new Set([
    ...otherWords.filter(({ traditional }) => word.traditional.includes(traditional)),
    ...otherWords.filter(({ id }) => word.synonymIds.includes(id)),
    ...otherWords.filter(({ traditional }) =>
      characters.some((hanzi) => traditional.includes(hanzi)),
    ),
  ]);
  return [...relatedWords].slice(0, MAX_RELATED_WORD_COUNT);
}
