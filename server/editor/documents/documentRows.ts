import type {
  DocumentStatus,
  DocumentStatuses,
  Revision,
} from "@tonada/core/contract/editor/document";
import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import type { Queryable } from "../../database/database";
import { users } from "../../users/tables";
import { documentRevisions, documents, type DocumentKind, type DocumentRow } from "../tables";
import type { StoredDocument } from "./DocumentType";

type Publication = Omit<StoredDocument<unknown>, "content">;

export function isDocument(
  table: typeof documents | typeof documentRevisions,
  kind: DocumentKind,
  id: string,
): SQL | undefined {
  return and(eq(table.kind, kind), eq(table.documentId, id));
}

/** The rows of the documents that editors have changed, by document id. */
export async function indexDocumentRows(
  database: Queryable,
  kind: DocumentKind,
): Promise<Map<string, DocumentRow>> {
  const rows = await database.select().from(documents).where(eq(documents.kind, kind));
  return new Map(rows.map((row) => [row.documentId, row]));
}

function getStatus(stored: Publication | null, row: DocumentRow | undefined): DocumentStatus {
  if (!stored) return "draft";
  if (!stored.published) return "withdrawn";
  return row?.draft ? "changed" : "published";
}

export function getStatuses(
  stored: Publication | null,
  row: DocumentRow | undefined,
): DocumentStatuses {
  const isReviewValid = row && row.sourceHash === (stored?.sourceHash ?? null);
  return {
    status: getStatus(stored, row),
    reviewStatus: isReviewValid ? row.reviewStatus : "pending",
  };
}

/** Newest first. */
export async function listHistory(
  database: Queryable,
  kind: DocumentKind,
  id: string,
): Promise<Revision[]> {
  const { revision, action, changes, note, reviewStatus, createdAt } = documentRevisions;
  const editorName = sql<string | null>`coalesce(${users.displayName}, ${users.email})`;
  const rows = await database
    .select({ revision, action, changes, note, reviewStatus, createdAt, editorName })
    .from(documentRevisions)
    .leftJoin(users, eq(users.id, documentRevisions.editorId))
    .where(isDocument(documentRevisions, kind, id))
    .orderBy(desc(revision));
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
