import { listRecordingKeys } from "@tonada/core/chinese/playbackPlan";
import type { LessonBundle, LessonContent } from "@tonada/core/contract/lesson";
import type { Word } from "@tonada/core/contract/word";
import { collectReferences } from "@tonada/core/course/contentReferences";
import type { Queryable } from "../database/database";
import type { PublishedLesson } from "./lessons";
import { findRecordings, listWordRecordingKeys } from "./recordings";
import { findWordRows, serializeWords } from "./words";

/** The taught words with their explanations, and every word that the content or they mention. */
async function listLessonWords(database: Queryable, content: LessonContent): Promise<Word[]> {
  const taughtIds = content.steps.flatMap((step) => (step.kind === "word" ? step.wordId : []));
  const taughtRows = await findWordRows(database, taughtIds);
  const explanations = new Map(taughtRows.map((row) => [row.id, row.explanation]));
  const { wordIds } = collectReferences([content, taughtRows]);
  const words = await serializeWords(database, await findWordRows(database, wordIds));
  return words.map((word) => ({ ...word, explanation: explanations.get(word.id) }));
}

/** Adds the words and recordings that the app needs to run the lesson offline. */
export async function buildLessonBundle(
  database: Queryable,
  { summary, content }: PublishedLesson,
): Promise<LessonBundle> {
  const { steps, sentences, games } = content;
  const words = await listLessonWords(database, content);
  const recordings = await findRecordings(database, [
    ...sentences.map(({ id }) => id),
    ...words.flatMap(listWordRecordingKeys),
    ...collectReferences(content).tokenRuns.flatMap(listRecordingKeys),
  ]);
  return { lesson: { ...summary, steps }, sentences, games, words, recordings };
}
