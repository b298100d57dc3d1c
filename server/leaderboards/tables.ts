import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../users/tables";

/** Changed only through `rankingEntries.ts`, which keeps `rankingBuckets` synchronized. */
export const rankingEntries = pgTable(
  "ranking_entries",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** A key of `boards.ts`. */
    board: text().notNull(),
    score: integer().notNull(),
    reachedAt: timestamp({ withTimezone: true }).notNull(),
    sortKey: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ name: "ranking_entries_pk", columns: [table.userId, table.board] }),
    index("ranking_entries_order_index").on(
      table.board,
      table.sortKey,
      table.reachedAt,
      table.userId,
    ),
  ],
);
export type RankingEntryRow = typeof rankingEntries.$inferSelect;

/** The number of a board's entries in each range of sort keys; see `sortKeys.ts`. */
export const rankingBuckets = pgTable(
  "ranking_buckets",
  {
    board: text().notNull(),
    depth: integer().notNull(),
    startKey: bigint({ mode: "number" }).notNull(),
    entryCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ name: "ranking_buckets_pk", columns: [table.board, table.depth, table.startKey] }),
  ],
);
