import type { Stroke } from "@tonada/core/contract/character";
import type { LessonContent, Skill } from "@tonada/core/contract/lesson";
import type { Cue } from "@tonada/core/contract/media";
import type { RichText, Token } from "@tonada/core/contract/text";
import type { PartOfSpeech } from "@tonada/core/contract/word";
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

/** Rows with these columns are never deleted, because learners' progress refers to them. */
const sourceColumns = {
  /** The key in the course files. Null for a row that an editor created. */
  sourceKey: text(),
  /** A hash of what the loader last stored. Null when the course files do not have the row. */
  sourceHash: text(),
  /** Set by any change that an editor publishes. From then on the loader skips the row. */
  editedAt: timestamp({ withTimezone: true }),
};

/** At most one row: the latest load of the course files. */
export const courseLoads = pgTable("course_loads", {
  fingerprint: text().primaryKey(),
  problemCount: integer().notNull(),
  loadedAt: timestamp({ withTimezone: true }).notNull(),
});

export const levels = pgTable("levels", {
  id: integer().primaryKey(),
  title: text().notNull(),
  isFinished: boolean().notNull(),
});

export const words = pgTable(
  "words",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...sourceColumns,
    simplified: text().notNull(),
    traditional: text().notNull(),
    pinyinNumbered: text().notNull(),
    zhuyin: text().notNull(),
    spanishMeanings: jsonb().$type<string[]>().notNull(),
    partOfSpeech: text().$type<PartOfSpeech>().notNull(),
    measureWords: jsonb().$type<Token[]>().notNull(),
    explanation: jsonb().$type<RichText>().notNull(),
    synonymIds: jsonb().$type<string[]>().notNull(),
    /** Null for an extra, and for a word that was removed from the course files. */
    levelId: integer().references(() => levels.id),
    courseOrder: integer().notNull(),
    /** Set while the word has a published video. */
    videoId: uuid().unique("words_video_id_unique"),
    /** False after a withdrawal. The word is then in no list, and its dictionary card stays open. */
    published: boolean().notNull().default(true),
  },
  (table) => [index("words_level_index").on(table.levelId, table.courseOrder)],
);
export type WordRow = typeof words.$inferSelect;

export const lessons = pgTable(
  "lessons",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...sourceColumns,
    levelId: integer()
      .notNull()
      .references(() => levels.id),
    /** The sort key in the level. The API's `order` is the rank among its published lessons. */
    position: integer().notNull(),
    /** Set when an editor moves the lesson. The loader then keeps it after its predecessor. */
    isMoved: boolean().notNull().default(false),
    title: text().notNull(),
    traditionalTitle: text().notNull(),
    skill: text().$type<Skill>().notNull(),
    unitNumber: integer().notNull(),
    unitTitle: text().notNull(),
    previewWords: jsonb().$type<Token[]>().notNull(),
    /** False before the first publication and after a withdrawal. */
    published: boolean().notNull().default(false),
    /** The latest row of `lessonVersions`, or 0 before the first publication. */
    version: integer().notNull().default(0),
  },
  (table) => [index("lessons_level_index").on(table.levelId, table.published, table.position)],
);
export type LessonRow = typeof lessons.$inferSelect;

/** Insert-only, so that answers to an old download are graded by what it held. */
export const lessonVersions = pgTable(
  "lesson_versions",
  {
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id),
    version: integer().notNull(),
    /** Always read whole, so `json` saves the conversions of `jsonb`. */
    content: json().$type<LessonContent>().notNull(),
    publishedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ name: "lesson_versions_pk", columns: [table.lessonId, table.version] })],
);

/** The sentences of each lesson's latest version. Several lessons may have the same sentence id. */
export const sentences = pgTable(
  "sentences",
  {
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id),
    id: uuid().notNull(),
    tokens: json().$type<Token[]>().notNull(),
    spanish: text().notNull(),
  },
  (table) => [
    primaryKey({ name: "sentences_pk", columns: [table.lessonId, table.id] }),
    index("sentences_id_index").on(table.id),
  ],
);

export const sentenceWords = pgTable(
  "sentence_words",
  {
    lessonId: uuid().notNull(),
    sentenceId: uuid().notNull(),
    wordId: uuid()
      .notNull()
      .references(() => words.id),
    /** The sort key among the word's examples. 0 for a sentence that was written to teach it. */
    exampleRank: integer().notNull(),
  },
  (table) => [
    primaryKey({
      name: "sentence_words_pk",
      columns: [table.lessonId, table.sentenceId, table.wordId],
    }),
    foreignKey({
      name: "sentence_words_sentence_fk",
      columns: [table.lessonId, table.sentenceId],
      foreignColumns: [sentences.lessonId, sentences.id],
    }).onDelete("cascade"),
    index("sentence_words_word_index").on(table.wordId, table.exampleRank),
  ],
);

/** What the handwriting steps of each lesson's latest version say a simplified character is made of. */
export const characterParts = pgTable(
  "character_parts",
  {
    hanzi: text().notNull(),
    lessonId: uuid()
      .notNull()
      .references(() => lessons.id),
    parts: json().$type<RichText>().notNull(),
  },
  (table) => [primaryKey({ name: "character_parts_pk", columns: [table.hanzi, table.lessonId] })],
);

/** Strokes that an editor imported or corrected. They take precedence over hanzi-writer-data. */
export const characters = pgTable("characters", {
  hanzi: text().primaryKey(),
  strokes: jsonb().$type<Stroke[]>().notNull(),
});

export const recordings = pgTable("recordings", {
  /** A sentence id, or a word or syllable key of `core/chinese/playbackPlan`. */
  key: text().primaryKey(),
  /** A public file of the media store. */
  fileName: text().notNull(),
  durationSec: doublePrecision().notNull(),
  byteCount: integer().notNull(),
  cues: jsonb().$type<Cue[]>().notNull().default([]),
  /** The imported file's path in its collection. Null for the school's own recording. */
  sourcePath: text(),
});
export type RecordingRow = typeof recordings.$inferSelect;
