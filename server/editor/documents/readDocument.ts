import type { DocumentStatuses, EditorDocument } from "@tonada/core/contract/editor/document";
import type { Queryable } from "../../database/database";
import { ApiError } from "../../http/ApiError";
import { documents, type DocumentRow } from "../tables";
import { getStatuses, isDocument, listHistory } from "./documentRows";
import type { DocumentType, StoredDocument } from "./DocumentType";

export interface DocumentState<Content> extends DocumentStatuses {
  id: string;
  revision: number;
  stored: StoredDocument<Content> | null;
  draft: Content | null;
  /** The draft, or else the stored content. Null when the document does not exist yet. */
  content: Content | null;
}

export function buildDocumentState<Content>(
  id: string,
  stored: StoredDocument<Content> | null,
  row: DocumentRow | undefined,
): DocumentState<Content> {
  // A draft is validated by its kind's schema before it is stored.
  const draft = (row?.draft ?? null) as Content | null;
  const content = draft ?? stored?.content ?? null;
  return { id, revision: row?.revision ?? 0, stored, draft, content, ...getStatuses(stored, row) };
}

export async function loadDocumentState<Content>(
  database: Queryable,
  type: DocumentType<Content>,
  id: string,
): Promise<DocumentState<Content>> {
  const [row] = await database
    .select()
    .from(documents)
    .where(isDocument(documents, type.kind, id));
  return buildDocumentState(id, await type.findStored(database, id), row);
}

/** Throws a 404 for a document that does not exist. */
export function requireContent<Content>({ content }: DocumentState<Content>): Content {
  if (content !== null) return content;
  throw new ApiError(404, "document_not_found", "No lo encontramos. Puede que lo hayan eliminado.");
}

export async function readDocument<Content>(
  database: Queryable,
  type: DocumentType<Content>,
  id: string,
): Promise<EditorDocument<Content>> {
  const state = await loadDocumentState(database, type, id);
  const content = requireContent(state);
  return {
    id,
    revision: state.revision,
    status: state.status,
    reviewStatus: state.reviewStatus,
    content,
    problems: await type.listProblems(database, id, content),
    history: await listHistory(database, type.kind, id),
  };
}
