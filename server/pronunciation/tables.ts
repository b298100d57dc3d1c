import type { PronunciationAttempt } from "@tonada/core/contract/pronunciation";
import { index, integer, json, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "../users/tables";

export const pronunciationAttempts = pgTable(
  "pronunciation_attempts",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    targetText: text().notNull(),
    /** A private file of the media store. */
    fileName: text().notNull(),
    syllableScores: json().$type<PronunciationAttempt["syllableScores"]>().notNull(),
    overall: integer().notNull(),
    userPitch: json().$type<PronunciationAttempt["userPitch"]>().notNull(),
    nativePitch: json().$type<PronunciationAttempt["nativePitch"]>().notNull(),
    nativePitchSource: text().$type<PronunciationAttempt["nativePitchSource"]>().notNull(),
    coachText: text().notNull(),
    corrections: json().$type<PronunciationAttempt["corrections"]>().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index("pronunciation_attempts_user_index").on(table.userId, table.createdAt)],
);
