import type { SectionScore } from "@tonada/core/contract/exam";
import { integer, jsonb, pgTable, text, timestamp, unique, uuid } from "drizzle-orm/pg-core";
import { users } from "../users/tables";

export const diplomas = pgTable(
  "diplomas",
  {
    id: uuid().primaryKey().defaultRandom(),
    serial: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    levelId: integer().notNull(),
    fullName: text().notNull(),
    average: integer().notNull(),
    examScore: integer().notNull(),
    sectionScores: jsonb().$type<SectionScore[]>().notNull(),
    /** The PDF, a private file of the media store. */
    fileName: text().notNull(),
    issuedAt: timestamp({ withTimezone: true }).notNull(),
    /** The learner's zone at issue, in which the printed date is read. */
    timeZone: text().notNull(),
  },
  (table) => [unique("diplomas_user_level_unique").on(table.userId, table.levelId)],
);
export type DiplomaRow = typeof diplomas.$inferSelect;
