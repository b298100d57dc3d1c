import { getWordRecordingKey } from "@tonada/core/chinese/playbackPlan";
import type { Word } from "@tonada/core/contract/word";
import { and, eq, type SQL } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { equalsAny } from "../database/queries";
import { findRecordings } from "./recordings";
import { words, type WordRow } from "./tables";
import { loadWordIndex } from "./wordIndex";

const MAX_SEARCH_RESULTS = 50;

/** Adds `audioUrl`, and leaves out the explanation, which is paid content. */
export async function serializeWords(
  database: Queryable,
  rows: readonly WordRow[],
): Promise<Word[]> {
  const getKey = (row: WordRow): string => getWordRecordingKey(row.id, row.pinyinNumbered);
  const recordings = await findRecordings(database, rows.map(getKey));
  return rows.map((row) => ({
    id: row.id,
    simplified: row.simplified,
    traditional: row.traditional,
    pinyinNumbered: row.pinyinNumbered,
    zhuyin: row.zhuyin,
    spanishMeanings: row.spanishMeanings,
    partOfSpeech: row.partOfSpeech,
    measureWords: row.measureWords,
    levelId: row.levelId,
    videoId: row.videoId,
    audioUrl: recordings[getKey(row)]?.url ?? null,
  }));
}

/** In course order. Unknown ids are ignored. */
export async function findWordRows(database: Queryable, ids: Iterable<string>): Promise<WordRow[]> {
  return database
    .select()
    .from(words)
    .where(equalsAny(words.id, [...ids]))
    .orderBy(words.courseOrder);
}

function isListed(levelId: number | undefined): SQL | undefined {
  const isInLevel = levelId === undefined ? undefined : eq(words.levelId, levelId);
  return and(eq(words.published, true), isInLevel);
}

/** In course order. Without `levelId`, the whole lexicon with its extras. */
export async function listWords(database: Queryable, levelId?: number): Promise<Word[]> {
  const rows = await database
    .select()
    .from(words)
    .where(isListed(levelId))
    .orderBy(words.courseOrder);
  return serializeWords(database, rows);
}

/** The best matches first, and among equals the word that the course teaches first. */
export async function searchWords(
  database: Queryable,
  searchText: string,
  levelId?: number,
): Promise<Word[]> {
  const { searchRows } = await loadWordIndex(database);
  const rows = searchRows(searchText).filter(
    (row) => levelId === undefined || row.levelId === levelId,
  );
  return serializeWords(database, rows.slice(0, MAX_SEARCH_RESULTS));
}
