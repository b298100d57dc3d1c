import type { LessonContent } from "@tonada/core/contract/lesson";
import type { Queryable } from "../database/database";
import { equalsAny, selectFromJson, splitIntoBatches } from "../database/queries";
import { characterParts, lessonVersions, sentences, sentenceWords, type LessonRow } from "./tables";

export interface NewLessonVersion extends Pick<
  LessonRow,
  "id" | "version" | "levelId" | "unitNumber"
> {
  content: LessonContent;
}

const MAX_UNITS_PER_LEVEL = 1000;
/** A lesson's content is tens of kilobytes. */
const VERSION_BATCH_SIZE = 100;

function listSentenceWords(lesson: NewLessonVersion): (typeof sentenceWords.$inferInsert)[] {
  const unitRank = 1 + lesson.levelId * MAX_UNITS_PER_LEVEL + lesson.unitNumber;
  const wordSteps = lesson.content.steps.filter((step) => step.kind === "word");
  return lesson.content.sentences.flatMap(({ id: sentenceId, tokens }) => {
    const wordIds = new Set(tokens.flatMap((token) => token.wordId ?? []));
    return [...wordIds].map((wordId) => {
      const teachesWord = wordSteps.some(
        (step) => step.wordId === wordId && step.sentenceIds.includes(sentenceId),
      );
      return { lessonId: lesson.id, sentenceId, wordId, exampleRank: teachesWord ? 0 : unitRank };
    });
  });
}

async function replaceSentences(
  transaction: Queryable,
  versions: readonly NewLessonVersion[],
): Promise<void> {
  const lessonIds = versions.map(({ id }) => id);
  await transaction.delete(sentences).where(equalsAny(sentences.lessonId, lessonIds));
  const sentenceRows = versions.flatMap(({ id: lessonId, content }) =>
    content.sentences.map((sentence) => ({ ...sentence, lessonId })),
  );
  await transaction
    .insert(sentences)
    .select(selectFromJson(sentences, sentenceRows))
    .onConflictDoNothing();
  await transaction
    .insert(sentenceWords)
    .select(selectFromJson(sentenceWords, versions.flatMap(listSentenceWords)))
    .onConflictDoNothing();
}

function listCharacterParts({
  id: lessonId,
  content,
}: NewLessonVersion): (typeof characterParts.$inferSelect)[] {
  return content.steps.flatMap((step) => {
    if (step.kind !== "handwriting" || step.parts.length === 0) return [];
    const hanzi = [...step.word.simplified][step.characterIndex];
    return hanzi ? { hanzi, lessonId, parts: step.parts } : [];
  });
}

async function replaceCharacterParts(
  transaction: Queryable,
  versions: readonly NewLessonVersion[],
): Promise<void> {
  const lessonIds = versions.map(({ id }) => id);
  await transaction.delete(characterParts).where(equalsAny(characterParts.lessonId, lessonIds));
  await transaction
    .insert(characterParts)
    .select(selectFromJson(characterParts, versions.flatMap(listCharacterParts)))
    .onConflictDoNothing();
}

/**
 * Inserts each version and gives the dictionary its sentences and character parts. The caller sets
 * `lessons.version` and `lessons.published` in the same transaction.
 */
export async function storeLessonVersions(
  transaction: Queryable,
  versions: readonly NewLessonVersion[],
  publishedAt: Date,
): Promise<void> {
  for (const batch of splitIntoBatches(versions, VERSION_BATCH_SIZE)) {
    await transaction
      .insert(lessonVersions)
      .values(
        batch.map(({ id, version, content }) => ({ lessonId: id, version, content, publishedAt })),
      );
    await replaceSentences(transaction, batch);
    await replaceCharacterParts(transaction, batch);
  }
}
