import { isPunctuation } from "../../chinese/tokens";
import { applyWrittenToneChanges } from "../../chinese/writtenTones";
import type { ChoiceItem } from "../../contract/game";
import type { Sentence, Token } from "../../contract/text";
import {
  createChoiceItem,
  createProse,
  MIN_DISTRACTOR_COUNT,
  type WordItemContext,
} from "./itemFactory";
import { pickDistractors } from "./pickDistractors";
import { createStemMatcher } from "./spanishStems";
import { areInterchangeable } from "./wordConflicts";
import type { PoolWord, WordPool } from "./wordPool";

/** Words that fit many gaps without changing the translation. */
const FILLER_WORDS = new Set(["就", "便", "啊", "呀", "个", "可", "就是"]);

/** Used mostly as prepositions, although the syllabus lists another part of speech first. */
const COVERBS = new Set(["把", "比", "往", "向", "离"]);

/** The reading that `previous` has before `word`, which differs by word only for 一 and 不. */
function getReadingBefore(previous: Token | undefined, word: Token): string | undefined {
  return previous && applyWrittenToneChanges([previous, word])[0]?.pinyinNumbered;
}

/** Returns a test of whether a word is plainly wrong in the gap, yet not ruled out by a tone. */
function createGapFilter(
  { tokens, spanish }: Sentence,
  blankIndex: number,
  answer: PoolWord,
  pool: WordPool,
): (word: PoolWord) => boolean {
  const occursInTranslation = createStemMatcher(spanish);
  const measureWords = tokens.flatMap((token) => pool.findWord(token.wordId)?.measureWords ?? []);
  const excludedHanzi = new Set([...tokens, ...measureWords].map((token) => token.simplified));
  const previous = tokens[blankIndex - 1];
  const previousReading = getReadingBefore(previous, answer.token);
  return (word) =>
    !FILLER_WORDS.has(word.simplified) &&
    !excludedHanzi.has(word.simplified) &&
    !occursInTranslation(word.meaningStems) &&
    getReadingBefore(previous, word.token) === previousReading;
}

/** Removes the word at `blankIndex`. Null if it has no entry or is the sentence's only word. */
export function buildBlankItem(
  sentence: Sentence,
  blankIndex: number,
  context: WordItemContext,
): ChoiceItem | null {
  const { tokens, spanish } = sentence;
  const word = context.pool.findWord(tokens[blankIndex]?.wordId ?? null);
  if (!word || tokens.filter((token) => !isPunctuation(token)).length < 2) return null;

  const partOfSpeech = COVERBS.has(word.simplified) ? "preposición" : word.partOfSpeech;
  const rules = {
    areConflicting: areInterchangeable,
    isPlausible: (other: PoolWord) => other.partOfSpeech === partOfSpeech,
    isAllowed: createGapFilter(sentence, blankIndex, word, context.pool),
  };
  const distractors = pickDistractors(word, rules, context);
  if (distractors.length < MIN_DISTRACTOR_COUNT) return null;
  const meanings = word.spanishMeanings.join("; ");
  return createChoiceItem(
    {
      role: `blank/${sentence.id}/${blankIndex}`,
      wordId: word.id,
      instruction: "Completa la frase según su traducción.",
      prompt: [{ kind: "text", tokens, blankIndex }, createProse(spanish)],
      answer: { kind: "text", tokens: [word.token] },
      distractors: distractors.map((other) => ({ kind: "text", tokens: [other.token] })),
      explanation: ["Falta ", [word.token], `, «${meanings}». La frase completa es: `, tokens],
    },
    context,
  );
}
