import { createWordToken } from "../../chinese/tokens";
import type { Step } from "../../contract/step";
import type { Word } from "../../contract/word";
import { getChildId } from "../ids";
import { splitCharacters } from "../text/lexicon";

type TaughtWord = Pick<
  Word,
  "id" | "simplified" | "traditional" | "pinyinNumbered" | "spanishMeanings"
>;

interface WordStepsInput {
  /** The id of the word step, from which the other steps' ids derive. */
  id: string;
  word: TaughtWord;
  sentenceIds: string[];
  newCharacterIndexes: readonly number[];
}

/**
 * For each of `words`, which must be in course order, the indexes of the characters that no earlier
 * word has. A known character with a new traditional form (发 as 髮) counts as new.
 */
export function indexNewCharacters(words: readonly TaughtWord[]): Map<string, number[]> {
  const seenForms = new Set<string>();
  const indexesByWordId = new Map<string, number[]>();
  for (const word of words) {
    const indexes: number[] = [];
    splitCharacters(createWordToken(word)).forEach(({ simplified, traditional }, index) => {
      if (!seenForms.has(simplified + traditional)) indexes.push(index);
      seenForms.add(simplified + traditional);
    });
    indexesByWordId.set(word.id, indexes);
  }
  return indexesByWordId;
}

/** The word's explanation, its pronunciation, and the tracing of each new character. */
export function buildWordSteps(input: WordStepsInput): Step[] {
  const { id, word, sentenceIds, newCharacterIndexes } = input;
  const token = createWordToken(word);
  const spanish = word.spanishMeanings.join("; ");
  const handwritingSteps = newCharacterIndexes.map((characterIndex): Step => ({
    id: getChildId(id, `handwriting/${characterIndex}`),
    kind: "handwriting",
    word: token,
    characterIndex,
    spanish,
    fromMemory: false,
    parts: [],
    memoryAid: [],
  }));
  return [
    { id, kind: "word", wordId: word.id, sentenceIds },
    {
      id: getChildId(id, "pronunciation"),
      kind: "pronunciation",
      tokens: [token],
      spanish,
      wordId: word.id,
      sentenceId: null,
    },
    ...handwritingSteps,
  ];
}
