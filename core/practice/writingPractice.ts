import { createWordToken } from "../chinese/tokens";
import { hanziSchema } from "../contract/character";
import type { LessonBundle } from "../contract/lesson";
import type { PracticeRecord } from "../contract/practiceRecord";
import type { StepOfKind } from "../contract/step";
import type { Script } from "../contract/user";
import type { WordSummary } from "../contract/word";
import { sortBy, uniqueBy } from "../course/collections";
import { listTaughtWords } from "../course/taughtWords";
import { listLessonItems } from "../rules/answers";
import { indexByKey } from "../rules/learnerState";
import { LESSON_PASS_SCORE } from "../rules/lessonScore";
import { listRecords } from "./practiceRecords";

export const WRITING_SESSION_SIZE = 6;
/** For the sheet of a lesson that teaches no word or character of its own. */
const MAX_BORROWED_WORD_COUNT = 6;

/** A character in one script, with the word that prompts it. */
export interface WordCharacter extends Pick<
  StepOfKind<"handwriting">,
  "word" | "characterIndex" | "spanish"
> {
  hanzi: string;
}

export interface LearnerCharacter extends WordCharacter {
  /** Of the latest attempt. Null for a character that was never written. */
  score: number | null;
}

function splitWords(words: readonly WordSummary[], script: Script): WordCharacter[] {
  return words.flatMap((word) =>
    [...word[script]].map((hanzi, characterIndex) => ({
      hanzi,
      word: createWordToken(word),
      characterIndex,
      spanish: word.spanishMeanings.join("; "),
    })),
  );
}

function keepDistinctHanzi(characters: readonly WordCharacter[]): WordCharacter[] {
  return uniqueBy(characters, ({ hanzi }) => hanzi).filter(
    ({ hanzi }) => hanziSchema.safeParse(hanzi).success,
  );
}

/** The characters of `words`: the lowest score first, and among equals the one written longest ago. */
export function listLearnerCharacters(
  words: readonly WordSummary[],
  records: readonly PracticeRecord[],
  script: Script,
): LearnerCharacter[] {
  const attempts = indexByKey(listRecords(records, "character"), "key");
  const characters = keepDistinctHanzi(splitWords(words, script)).map((character) => ({
    ...character,
    score: attempts.get(character.hanzi)?.score ?? null,
  }));
  const oldestFirst = sortBy(characters, ({ hanzi }) =>
    new Date(attempts.get(hanzi)?.changedAt ?? 0).getTime(),
  );
  // A character that was never written comes after the failed ones.
  return sortBy(oldestFirst, ({ score }) => score ?? LESSON_PASS_SCORE);
}

export function createHandwritingStep(
  { hanzi, word, characterIndex, spanish }: WordCharacter,
  { fromMemory }: { fromMemory: boolean },
): StepOfKind<"handwriting"> {
  return {
    id: hanzi,
    kind: "handwriting",
    word,
    characterIndex,
    spanish,
    fromMemory,
    parts: [],
    memoryAid: [],
  };
}

/** What the lesson teaches or has the learner write; failing that, the words that it practises. */
export function listSheetCharacters(bundle: LessonBundle, script: Script): WordCharacter[] {
  const { lesson, games, words } = bundle;
  const writtenCharacters = lesson.steps
    .filter((step) => step.kind === "handwriting")
    .map((step) => ({ ...step, hanzi: [...step.word[script]][step.characterIndex] ?? "" }));
  const ownCharacters = [...splitWords(listTaughtWords(bundle), script), ...writtenCharacters];
  if (ownCharacters.length > 0) return keepDistinctHanzi(ownCharacters);

  const testedIds = listLessonItems({ steps: lesson.steps, games }).map(({ wordId }) => wordId);
  const testedFirst = sortBy(words, ({ id }) => (testedIds.includes(id) ? 0 : 1));
  return keepDistinctHanzi(splitWords(testedFirst.slice(0, MAX_BORROWED_WORD_COUNT), script));
}
