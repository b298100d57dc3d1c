import type { ExamAnswers } from "@tonada/core/contract/exam";
import type { DrawnTask } from "@tonada/core/exams/drawExam";
import type { ExamGrade } from "@tonada/core/exams/gradeExam";
import { index, integer, json, jsonb, pgTable, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "../users/tables";

export const examSittings = pgTable(
  "exam_sittings",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    levelId: integer().notNull(),
    /** With their answer keys, so that a later change to a lesson does not affect the sitting. */
    tasks: json().$type<DrawnTask[]>().notNull(),
    answers: jsonb().$type<ExamAnswers>().notNull().default({}),
    startedAt: timestamp({ withTimezone: true }).notNull(),
    endsAt: timestamp({ withTimezone: true }).notNull(),
    /** Null while the sitting is open. */
    grade: jsonb().$type<ExamGrade>(),
  },
  (table) => [index("exam_sittings_user_index").on(table.userId, table.levelId, table.startedAt)],
);
export type ExamSittingRow = typeof examSittings.$inferSelect;
