import type { ReportStatus } from "@tonada/core/contract/editor/reviewQueue";
import type { ReportCategory } from "@tonada/core/contract/report";
import { index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { lessons, words } from "../course/tables";
import { users } from "../users/tables";

/** The editors' review queue: learners' reports, and doubtful recordings, which have no user. */
export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    category: text().$type<ReportCategory>().notNull(),
    comment: text().notNull(),
    lessonId: uuid().references(() => lessons.id, { onDelete: "cascade" }),
    taskId: uuid(),
    wordId: uuid().references(() => words.id),
    hanzi: text(),
    /** A key of `recordings`. Each recording is queued once. */
    recordingKey: text().unique(),
    status: text().$type<ReportStatus>().notNull().default("open"),
    /** Written by an editor. */
    note: text().notNull().default(""),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    index("reports_status_index").on(table.status, table.createdAt),
    index("reports_user_index").on(table.userId),
  ],
);
