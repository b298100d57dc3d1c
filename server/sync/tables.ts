import type { Fact } from "@tonada/core/contract/fact";
import type { PracticeRecord } from "@tonada/core/contract/practiceRecord";
import type { Reward, UserBadge } from "@tonada/core/contract/reward";
import type { LessonProgress, Totals } from "@tonada/core/contract/sync";
import type { XpSource } from "@tonada/core/rules/xp";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../users/tables";

const ownerColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
};

/** `revision` is the learner's revision that last changed the row, which `since` is compared with. */
const syncedColumns = { ...ownerColumns, revision: integer().notNull() };

/** With `users`' XP and streak, the part of the learner state that every sync returns whole. */
export const learnerSummaries = pgTable(
  "learner_summaries",
  {
    ...syncedColumns,
    longestStreakDays: integer().notNull(),
    totals: jsonb().$type<Totals>().notNull(),
    badges: jsonb().$type<UserBadge[]>().notNull(),
    celebratedRewards: jsonb().$type<Reward[]>().notNull(),
  },
  (table) => [primaryKey({ name: "learner_summaries_pk", columns: [table.userId] })],
);
export type LearnerSummaryRow = typeof learnerSummaries.$inferSelect;

/** Every accepted fact. The key absorbs repeats, and a card is replayed from its word's facts. */
export const facts = pgTable(
  "facts",
  {
    ...ownerColumns,
    id: uuid().notNull(),
    wordId: uuid(),
    fact: jsonb().$type<Fact>().notNull(),
  },
  (table) => [
    primaryKey({ name: "facts_pk", columns: [table.userId, table.id] }),
    index("facts_word_index")
      .on(table.userId, table.wordId)
      .where(sql`word_id is not null`),
  ],
);

export const xpEvents = pgTable(
  "xp_events",
  {
    ...ownerColumns,
    /** Derived from the XpReason, so that its XP is awarded once. */
    id: uuid().notNull(),
    amount: integer().notNull(),
    source: text().$type<XpSource>().notNull(),
    lessonId: uuid(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    localDate: date().notNull(),
  },
  (table) => [
    primaryKey({ name: "xp_events_pk", columns: [table.userId, table.id] }),
    index("xp_events_time_index").on(table.userId, table.createdAt),
  ],
);
export type XpEventRow = typeof xpEvents.$inferSelect;

export const studyDays = pgTable(
  "study_days",
  { ...syncedColumns, date: date().notNull(), xp: integer().notNull() },
  (table) => [
    primaryKey({ name: "study_days_pk", columns: [table.userId, table.date] }),
    index("study_days_revision_index").on(table.userId, table.revision),
  ],
);

export const lessonProgress = pgTable(
  "lesson_progress",
  {
    ...syncedColumns,
    lessonId: uuid().notNull(),
    levelId: integer().notNull(),
    status: text().$type<LessonProgress["status"]>().notNull(),
    bestScore: integer().notNull(),
    hasPassedSpeech: boolean().notNull(),
    completedAt: timestamp({ withTimezone: true }),
    lastStudiedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ name: "lesson_progress_pk", columns: [table.userId, table.lessonId] }),
    index("lesson_progress_revision_index").on(table.userId, table.revision),
  ],
);
export type LessonProgressRow = typeof lessonProgress.$inferSelect;

export const reviewCards = pgTable(
  "review_cards",
  {
    ...syncedColumns,
    wordId: uuid().notNull(),
    /** When the card was due as a new card, which is where its replay starts. */
    firstDueAt: timestamp({ withTimezone: true }).notNull(),
    ease: numeric({ precision: 6, scale: 2, mode: "number" }).notNull(),
    intervalDays: integer().notNull(),
    dueAt: timestamp({ withTimezone: true }).notNull(),
    reps: integer().notNull(),
    lapses: integer().notNull(),
    lastRatingId: uuid(),
  },
  (table) => [
    primaryKey({ name: "review_cards_pk", columns: [table.userId, table.wordId] }),
    index("review_cards_revision_index").on(table.userId, table.revision),
  ],
);
export type ReviewCardRow = typeof reviewCards.$inferSelect;

export const handwritingAttempts = pgTable(
  "handwriting_attempts",
  {
    ...ownerColumns,
    id: uuid().notNull(),
    hanzi: text().notNull(),
    strokeResults: boolean().array().notNull(),
    score: integer().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ name: "handwriting_attempts_pk", columns: [table.userId, table.id] })],
);

export const practiceRecords = pgTable(
  "practice_records",
  { ...syncedColumns, key: text().notNull(), record: jsonb().$type<PracticeRecord>().notNull() },
  (table) => [
    primaryKey({ name: "practice_records_pk", columns: [table.userId, table.key] }),
    index("practice_records_revision_index").on(table.userId, table.revision),
  ],
);
