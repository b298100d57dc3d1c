import { getSyllableRecordingKey } from "@tonada/core/chinese/playbackPlan";
import { TONES } from "@tonada/core/chinese/syllable";
import { SYLLABLE_TABLE } from "@tonada/core/chinese/syllableTable";
import type { EndpointResponse } from "@tonada/core/contract/endpoint";
import type { Sentence } from "@tonada/core/contract/text";
import {
  wordSummarySchema,
  type DictionaryEntry,
  type getSyllableEndpoint,
} from "@tonada/core/contract/word";
import { uniqueBy } from "@tonada/core/course/collections";
import { listRelatedWords } from "@tonada/core/search/relatedWords";
import { and, eq, sql } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { equalsAny, getFirstRow } from "../database/queries";
import { ApiError } from "../http/ApiError";
import { findRecordings, listSentenceRecordingKeys, listWordRecordingKeys } from "./recordings";
import { characterParts, lessons, sentences, sentenceWords, words } from "./tables";
import { loadWordIndex } from "./wordIndex";
import { findWordRows, serializeWords } from "./words";

const MAX_EXAMPLE_SENTENCES = 4;
const MAX_WORDS_PER_TONE = 6;

export async function listExampleSentences(
  database: Queryable,
  wordId: string,
): Promise<Sentence[]> {
  const rows = await database
    .select({ id: sentences.id, tokens: sentences.tokens, spanish: sentences.spanish })
    .from(sentenceWords)
    .innerJoin(lessons, eq(lessons.id, sentenceWords.lessonId))
    .innerJoin(
      sentences,
      and(
        eq(sentences.lessonId, sentenceWords.lessonId),
        eq(sentences.id, sentenceWords.sentenceId),
      ),
    )
    .where(and(eq(sentenceWords.wordId, wordId), eq(lessons.published, true)))
    .orderBy(sentenceWords.exampleRank, sentenceWords.sentenceId)
    .limit(MAX_EXAMPLE_SENTENCES);
  // Two lessons may have the same sentence.
  return uniqueBy(rows, (row) => row.id);
}

/** From the earliest published lesson that explains each character of `simplified`. */
async function findCharacterParts(
  database: Queryable,
  simplified: string,
): Promise<DictionaryEntry["characterParts"]> {
  const characters = [...new Set(simplified)];
  const rows = await database
    .select({ hanzi: characterParts.hanzi, parts: characterParts.parts })
    .from(characterParts)
    .innerJoin(lessons, eq(lessons.id, characterParts.lessonId))
    .where(and(equalsAny(characterParts.hanzi, characters), eq(lessons.published, true)))
    .orderBy(lessons.levelId, lessons.position);
  return characters.flatMap((hanzi) => rows.find((row) => row.hanzi === hanzi) ?? []);
}

export async function getDictionaryEntry(
  database: Queryable,
  wordId: string,
): Promise<DictionaryEntry> {
  const [row] = await findWordRows(database, [wordId]);
  if (!row) throw new ApiError(404, "word_not_found", "No encontramos esa palabra.");
  const word = getFirstRow(await serializeWords(database, [row]));
  const examples = await listExampleSentences(database, wordId);
  const keys = [...listWordRecordingKeys(word), ...examples.flatMap(listSentenceRecordingKeys)];
  const relatedRows = listRelatedWords(row, (await loadWordIndex(database)).rows);
  return {
    word,
    sentences: examples,
    characterParts: await findCharacterParts(database, word.simplified),
    relatedWords: relatedRows.map((relatedRow) => wordSummarySchema.parse(relatedRow)),
    recordings: await findRecordings(database, keys),
  };
}

/** `base` is toneless pinyin. The words are the course's earliest ones for each tone. */
export async function getSyllableEntry(
  database: Queryable,
  base: string,
): Promise<EndpointResponse<typeof getSyllableEndpoint>> {
  if (!SYLLABLE_TABLE.has(base))
    throw new ApiError(404, "syllable_not_found", "Esa sílaba no existe.");
  const rows = await database
    .select()
    .from(words)
    .where(and(eq(words.published, true), sql`${words.pinyinNumbered} ~* ${`(^| )${base}[1-5]`}`))
    .orderBy(words.courseOrder);
  const exampleRows = TONES.flatMap((tone) =>
    rows
      .filter((row) => row.pinyinNumbered.toLowerCase().split(" ").includes(`${base}${tone}`))
      .slice(0, MAX_WORDS_PER_TONE),
  );
  const examples = await serializeWords(database, [...new Set(exampleRows)]);
  const keys = [
    ...TONES.map((tone) => getSyllableRecordingKey({ base, tone })),
    ...examples.flatMap(listWordRecordingKeys),
  ];
  return { words: examples, recordings: await findRecordings(database, keys) };
}
