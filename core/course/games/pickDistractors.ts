import { DISTRACTOR_COUNT, type WordItemContext } from "./itemFactory";
import type { PoolWord } from "./wordPool";

type WordFilter = (word: PoolWord) => boolean;

interface DistractorRules {
  /** Whether two words may not be options of the same item. */
  areConflicting: (first: PoolWord, second: PoolWord) => boolean;
  /** What makes a wrong option tempting in this kind of item. */
  isPlausible: WordFilter;
  isAllowed?: WordFilter;
}

function hasSameLength(first: PoolWord, second: PoolWord): boolean {
  return first.simplified.length === second.simplified.length;
}

/** From the most to the least demanding. */
function listPreferences(
  answer: PoolWord,
  isPlausible: WordFilter,
  context: WordItemContext,
): WordFilter[] {
  const isTaught: WordFilter = (word) => word.courseOrder <= context.lastTaughtOrder;
  const isSimilar: WordFilter = (word) =>
    word.partOfSpeech === answer.partOfSpeech && hasSameLength(word, answer);
  const isIdeal: WordFilter = (word) => isTaught(word) && isSimilar(word) && isPlausible(word);
  return [
    (word) => word.levelId === answer.levelId && isIdeal(word),
    isIdeal,
    (word) => isTaught(word) && isPlausible(word),
    (word) => isTaught(word) && isSimilar(word),
    (word) => isTaught(word) && hasSameLength(word, answer),
    isSimilar,
    () => true,
  ];
}

/** Picks up to three wrong options that conflict neither with `answer` nor with each other. */
export function pickDistractors(
  answer: PoolWord,
  { areConflicting, isPlausible, isAllowed = () => true }: DistractorRules,
  context: WordItemContext,
): PoolWord[] {
  const options = [answer];
  const canAdd: WordFilter = (word) =>
    options.every((option) => !areConflicting(option, word)) && isAllowed(word);

  // With no other focus word among the options, the answer would be the only one just seen.
  const isPair = context.focusWords.length === 2;
  const focusWord = context.random
    .shuffle(context.focusWords)
    .find((word) => (isPlausible(word) || (isPair && hasSameLength(word, answer))) && canAdd(word));
  if (focusWord && context.focusWords.includes(answer)) options.push(focusWord);

  const words = context.pool.syllabusWords;
  const startIndex = context.random.pickIndex(words.length);
  for (const isPreferred of listPreferences(answer, isPlausible, context)) {
    for (let offset = 0; offset < words.length && options.length <= DISTRACTOR_COUNT; offset += 1) {
      const word = words[(startIndex + offset) % words.length];
      if (!word || (word.levelId ?? 0) > context.levelId) continue;
      if (isPreferred(word) && canAdd(word)) options.push(word);
    }
  }
  return options.slice(1);
}
