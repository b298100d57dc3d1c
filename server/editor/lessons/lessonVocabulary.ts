import { and, eq, lte, ne } from "drizzle-orm";
import { lessons, sentenceWords, type LessonRow } from "../../course/tables";
import type { Queryable } from "../../database/database";
import { listPublishedWords, type PublishedWord } from "../words/wordRows";

/** The course's words as seen from one lesson, without those that it teaches itself. */
export interface LessonVocabulary {
  wordsById: Map<string, PublishedWord>;
  taughtBeforeLesson: PublishedWord[];
  taughtByEndOfUnit: PublishedWord[];
}

/** The example rank of a sentence that was written to teach its word. */
export const TEACHING_EXAMPLE_RANK = 0;

export async function loadLessonVocabulary(
  database: Queryable,
  lesson: LessonRow,
): Promise<LessonVocabulary> {
  const words = await listPublishedWords(database);
  const wordsById = new Map(words.map((word) => [word.id, word]));
  const { levelId, unitNumber, position } = lessons;
  const taughtWordRows = await database
    .selectDistinct({ wordId: sentenceWords.wordId, levelId, unitNumber, position })
    .from(sentenceWords)
    .innerJoin(lessons, eq(lessons.id, sentenceWords.lessonId))
    .where(
      and(
        eq(sentenceWords.exampleRank, TEACHING_EXAMPLE_RANK),
        eq(lessons.published, true),
        lte(levelId, lesson.levelId),
        ne(lessons.id, lesson.id),
      ),
    );

  const listWordsTaughtUpTo = (sortKey: "position" | "unitNumber"): PublishedWord[] =>
    taughtWordRows
      .filter(
        (teaching) => teaching.levelId < lesson.levelId || teaching[sortKey] <= lesson[sortKey],
      )
      .flatMap(({ wordId }) => wordsById.get(wordId) ?? []);
  return {
    wordsById,
    taughtBeforeLesson: listWordsTaughtUpTo("position"),
    taughtByEndOfUnit: listWordsTaughtUpTo("unitNumber"),
  };
}
