import { formatWordZhuyin } from "@tonada/core/chinese/zhuyin";
import type { EditorWord, WordDraft } from "@tonada/core/contract/editor/word";
import type { CompiledWord } from "@tonada/core/course/compiledCourse";
import { and, eq, inArray, max, sql } from "drizzle-orm";
import { lessons, sentenceWords, words, type LessonRow, type WordRow } from "../../course/tables";
import type { Queryable } from "../../database/database";
import { buildUpsertSet, getFirstRow, splitIntoBatches } from "../../database/queries";
import { getStatuses, indexDocumentRows } from "../documents/documentRows";
import type { StoredDocument } from "../documents/DocumentType";

/** A word that an editor created has no key in the course files, so its id serves as its label. */
function getWordKey({
  id,
  simplified,
  sourceKey,
}: Pick<WordRow, "id" | "simplified" | "sourceKey">): string {
  return sourceKey ?? `${simplified}:${id.slice(0, 4)}`;
}

export function convertToStoredWord(row: WordRow): StoredDocument<WordDraft> {
  const content = {
    simplified: row.simplified,
    traditional: row.traditional,
    pinyinNumbered: row.pinyinNumbered,
    spanishMeanings: row.spanishMeanings,
    partOfSpeech: row.partOfSpeech,
    levelId: row.levelId,
    measureWords: row.measureWords,
    explanation: row.explanation,
    synonymIds: row.synonymIds,
  };
  return { content, published: row.published, sourceHash: row.sourceHash };
}

export type PublishedWord = WordRow & Pick<CompiledWord, "key">;

/** In course order. */
export async function listPublishedWords(database: Queryable): Promise<PublishedWord[]> {
  const rows = await database
    .select()
    .from(words)
    .where(eq(words.published, true))
    .orderBy(words.courseOrder, words.id);
  return rows.map((row) => ({ ...row, key: getWordKey(row) }));
}

export async function listEditorWords(database: Queryable): Promise<EditorWord[]> {
  const documentRows = await indexDocumentRows(database, "word");
  const storedRows = await database.select().from(words).orderBy(words.courseOrder, words.id);
  const storedIds = new Set(storedRows.map(({ id }) => id));

  const summarizeWord = (id: string, word: WordDraft, stored: WordRow | null): EditorWord => {
    const { simplified, traditional, pinyinNumbered, spanishMeanings, levelId } = word;
    const key = getWordKey({ id, simplified, sourceKey: stored?.sourceKey ?? null });
    const statuses = getStatuses(stored, documentRows.get(id));
    return {
      id,
      key,
      simplified,
      traditional,
      pinyinNumbered,
      spanishMeanings,
      levelId,
      ...statuses,
    };
  };
  const newWords = [...documentRows.values()]
    .filter(({ documentId }) => !storedIds.has(documentId))
    .map(({ documentId, draft }) => summarizeWord(documentId, draft as WordDraft, null));
  return [...newWords, ...storedRows.map((row) => summarizeWord(row.id, row, row))];
}

export function listWordLessons(
  database: Queryable,
  wordId: string,
): Promise<Pick<LessonRow, "id" | "levelId" | "title">[]> {
  const lessonIds = database
    .select({ id: sentenceWords.lessonId })
    .from(sentenceWords)
    .where(eq(sentenceWords.wordId, wordId));
  return database
    .select({ id: lessons.id, levelId: lessons.levelId, title: lessons.title })
    .from(lessons)
    .where(and(eq(lessons.published, true), inArray(lessons.id, lessonIds)))
    .orderBy(lessons.levelId, lessons.position);
}

/** A new word sorts with the last one of its level. A stored word keeps its position. */
export async function publishWords(
  transaction: Queryable,
  entries: readonly { id: string; content: WordDraft }[],
  now: Date,
): Promise<void> {
  const levelEnds = await transaction
    .select({ levelId: words.levelId, courseOrder: max(words.courseOrder).mapWith(Number) })
    .from(words)
    .groupBy(words.levelId);
  const courseEnd = Math.max(0, ...levelEnds.map(({ courseOrder }) => courseOrder));
  const rows = entries.map(({ id, content }) => ({
    ...content,
    id,
    zhuyin: formatWordZhuyin(content.pinyinNumbered),
    courseOrder:
      levelEnds.find(({ levelId }) => levelId === content.levelId)?.courseOrder ?? courseEnd,
    published: true,
    editedAt: now,
  }));
  for (const batch of splitIntoBatches(rows)) {
    const set = { ...buildUpsertSet(getFirstRow(batch)), courseOrder: sql`${words.courseOrder}` };
    await transaction.insert(words).values(batch).onConflictDoUpdate({ target: words.id, set });
  }
}
