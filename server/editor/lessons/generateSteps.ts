import type { DraftStep, LessonDraft } from "@tonada/core/contract/editor/lessonDraft";
import { findSpeechProblem } from "@tonada/core/course/checks/checkBlock";
import { generateExercises } from "@tonada/core/course/editing/generateExercises";
import { convertToDraft } from "@tonada/core/course/editing/lessonDraft";
import { createWordPool } from "@tonada/core/course/games/wordPool";
import { buildWordSteps, indexNewCharacters } from "@tonada/core/course/lessons/buildWordSteps";
import { randomUUID } from "node:crypto";
import { listExampleSentences } from "../../course/dictionary";
import type { Queryable } from "../../database/database";
import { ApiError } from "../../http/ApiError";
import { loadCharacterData } from "../characters";
import { buildContent, type StoredLesson } from "./lessonRows";
import { loadLessonVocabulary } from "./lessonVocabulary";

const EXAMPLE_COUNT = 2;

/** The steps that teach each word, with the examples that the course already has of it. */
export async function generateWordSteps(
  database: Queryable,
  lesson: StoredLesson,
  wordIds: readonly string[],
): Promise<DraftStep[]> {
  const { wordsById, taughtBeforeLesson } = await loadLessonVocabulary(database, lesson);
  const words = [...new Set(wordIds)].map((id) => {
    const word = wordsById.get(id);
    if (word) return word;
    throw new ApiError(404, "word_not_found", "Alguna de esas palabras no está publicada.");
  });
  const earlierWords = taughtBeforeLesson.filter((word) => !words.includes(word));
  const newCharacterIndexesByWordId = indexNewCharacters([...earlierWords, ...words]);

  const draftSteps: DraftStep[] = [];
  for (const word of words) {
    const examples = await listExampleSentences(database, word.id);
    const sentences = examples
      .filter(({ tokens }) => !findSpeechProblem(tokens))
      .slice(0, EXAMPLE_COUNT);
    const steps = buildWordSteps({
      id: randomUUID(),
      word,
      sentenceIds: sentences.map(({ id }) => id),
      newCharacterIndexes: newCharacterIndexesByWordId.get(word.id) ?? [],
    });
    draftSteps.push(...convertToDraft({ steps, sentences, games: [] }).steps);
  }
  return draftSteps;
}

export async function generateExerciseSteps(
  database: Queryable,
  lesson: StoredLesson,
  draft: LessonDraft,
): Promise<DraftStep[]> {
  const { wordsById, taughtBeforeLesson } = await loadLessonVocabulary(database, lesson);
  return generateExercises(buildContent(lesson, draft), {
    lessonId: lesson.id,
    levelId: lesson.levelId,
    skill: draft.skill,
    // The course numbers its words from 1 in teaching order. The highest number would be wrong
    // as soon as an editor teaches one word early.
    lastTaughtOrder: new Set(taughtBeforeLesson.filter((word) => word.sourceKey !== null)).size,
    pool: createWordPool([...wordsById.values()]),
    characterData: await loadCharacterData(database),
  });
}
