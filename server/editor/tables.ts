import type { ReviewStatus, Revision } from "@tonada/core/contract/editor/document";
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../users/tables";

export type DocumentKind = "lesson" | "word" | "character";

const documentKeyColumns = {
  kind: text().$type<DocumentKind>().notNull(),
  /** A lesson's or a word's id, or a character. */
  documentId: text().notNull(),
};

/** A document has a row here from its first change by an editor. Learners' reads never use it. */
export const documents = pgTable(
  "documents",
  {
    ...documentKeyColumns,
    revision: integer().notNull(),
    /** Null when there are no unpublished changes. */
    draft: jsonb(),
    reviewStatus: text().$type<ReviewStatus>().notNull(),
    /** The source hash at the last change. If the loader stores another text, the review is void. */
    sourceHash: text(),
  },
  (table) => [primaryKey({ name: "documents_pk", columns: [table.kind, table.documentId] })],
);
export type DocumentRow = typeof documents.$inferSelect;

/** Insert-only. Each row has the whole content after its change, so that it can be restored. */
export const documentRevisions = pgTable(
  "document_revisions",
  {
    ...documentKeyColumns,
    revision: integer().notNull(),
    action: text().$type<Revision["action"]>().notNull(),
    content: jsonb().notNull(),
    changes: jsonb().$type<string[]>().notNull(),
    note: text().notNull(),
    reviewStatus: text().$type<ReviewStatus>().notNull(),
    /** The history belongs to the course, so it outlives the editor's account. */
    editorId: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({
      name: "document_revisions_pk",
      columns: [table.kind, table.documentId, table.revision],
    }),
    index("document_revisions_editor_index").on(table.editorId),
  ],
);
