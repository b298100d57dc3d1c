import { isPunctuation, listSyllables } from "../../chinese/tokens";
import type { Step } from "../../contract/step";
import type { Sentence, Token } from "../../contract/text";
import { sortBy } from "../collections";
import { getChildId } from "../ids";

export const MAX_SPOKEN_SYLLABLES = 20;

/** In syllables of distance from the ideal length. */
const UNKNOWN_WORD_PENALTY = 6;
const SINGLE_WORD_PENALTY = 20;

interface SentenceSpeechInput {
  lessonId: string;
  levelId: number;
  sentences: readonly Sentence[];
  isKnown: (token: Token) => boolean;
}

/** Picks the sentence to say: known words only if possible, and longer at each level. */
export function buildSentenceSpeech(input: SentenceSpeechInput): Step | null {
  const idealSyllableCount = 4 + 2 * input.levelId;
  const candidates = input.sentences.filter(
    ({ tokens }) => listSyllables(tokens).length <= MAX_SPOKEN_SYLLABLES,
  );
  const [sentence] = sortBy(candidates, ({ tokens }) => {
    const words = tokens.filter((token) => !isPunctuation(token));
    return (
      Math.abs(listSyllables(tokens).length - idealSyllableCount) +
      words.filter((word) => !input.isKnown(word)).length * UNKNOWN_WORD_PENALTY +
      (words.length === 1 ? SINGLE_WORD_PENALTY : 0)
    );
  });
  if (!sentence) return null;
  return {
    id: getChildId(input.lessonId, "sentenceSpeech"),
    kind: "pronunciation",
    tokens: sentence.tokens,
    spanish: sentence.spanish,
    wordId: null,
    sentenceId: sentence.id,
  };
}
