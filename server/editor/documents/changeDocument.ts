import type {
  ChangeRequest,
  DocumentChange,
  EditorDocument,
} from "@tonada/core/contract/editor/document";
import { and, eq } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import { lockCourse } from "../../course/loader/storeCourse";
import type { Queryable } from "../../database/database";
import { ApiError } from "../../http/ApiError";
import { documentRevisions, documents } from "../tables";
import { isDocument, listHistory } from "./documentRows";
import type { DocumentType } from "./DocumentType";
import {
  loadDocumentState,
  readDocument,
  requireContent,
  type DocumentState,
} from "./readDocument";
import { recordRevisions, type Authorship, type NewRevision } from "./recordRevisions";

type ChangeResult<Content> = Pick<NewRevision<Content>, "content" | "isDraft" | "reviewStatus">;

/** Takes the course lock. Throws a 409 if the document has changed since `baseRevision`. */
async function lockDocument<Content>(
  transaction: Queryable,
  type: DocumentType<Content>,
  id: string,
  baseRevision: number,
): Promise<DocumentState<Content>> {
  await lockCourse(transaction);
  const state = await loadDocumentState(transaction, type, id);
  if (state.revision === baseRevision) return state;
  const [latest] = await listHistory(transaction, type.kind, id);
  const message = `${latest?.editorName ?? "Otra persona"} guardó un cambio mientras editabas.`;
  throw new ApiError(409, "edit_conflict", message);
}

async function getRevisionContent<Content>(
  database: Queryable,
  { kind }: DocumentType<Content>,
  id: string,
  revision: number,
): Promise<Content> {
  const [row] = await database
    .select({ content: documentRevisions.content })
    .from(documentRevisions)
    .where(and(isDocument(documentRevisions, kind, id), eq(documentRevisions.revision, revision)));
  if (!row) throw new ApiError(404, "revision_not_found", "Esa versión no está en el historial.");
  return row.content as Content;
}

async function applyChange<Content>(
  transaction: Queryable,
  type: DocumentType<Content>,
  state: DocumentState<Content>,
  change: DocumentChange<Content>,
  now: Date,
): Promise<ChangeResult<Content>> {
  const { id, stored } = state;
  const replaceContent = (content: Content): ChangeResult<Content> => ({
    content,
    isDraft: !isDeepStrictEqual(content, stored?.content),
  });
  if (change.action === "save") return replaceContent(change.content);

  const content = requireContent(state);
  if (change.action === "restore") {
    return replaceContent(await getRevisionContent(transaction, type, id, change.revision));
  }
  if (change.action === "review") {
    return { content, isDraft: state.draft !== null, reviewStatus: change.reviewStatus };
  }
  if (change.action === "publish") {
    const messages = (await type.listProblems(transaction, id, content)).map(
      ({ message }) => message,
    );
    if (messages.length > 0) throw new ApiError(422, "not_publishable", messages.join("\n"));
    await type.publish(transaction, id, content, now);
    return { content, isDraft: false };
  }

  if (!stored?.published) throw new ApiError(409, "not_published", "No hay una versión publicada.");
  if (change.action === "discard") return replaceContent(stored.content);
  await type.withdraw(transaction, id, now);
  return { content, isDraft: true };
}

export function changeDocument<Content>(
  database: Queryable,
  type: DocumentType<Content>,
  id: string,
  { baseRevision, change, note }: ChangeRequest<Content>,
  authorship: Authorship,
): Promise<EditorDocument<Content>> {
  return database.transaction(async (transaction) => {
    const previous = await lockDocument(transaction, type, id, baseRevision);
    const result = await applyChange(transaction, type, previous, change, authorship.now);
    const revision = { ...result, previous, action: change.action, note };
    await recordRevisions(transaction, type, [revision], authorship);
    // Read under the lock, so that the reply never carries another editor's revision number.
    return readDocument(transaction, type, id);
  });
}

export function deleteDocument<Content>(
  database: Queryable,
  type: DocumentType<Content>,
  id: string,
  baseRevision: number,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const { stored } = await lockDocument(transaction, type, id, baseRevision);
    if (stored) {
      throw new ApiError(409, "already_published", "Lo que ya se publicó no se elimina: retíralo.");
    }
    await transaction.delete(documentRevisions).where(isDocument(documentRevisions, type.kind, id));
    await transaction.delete(documents).where(isDocument(documents, type.kind, id));
    await type.deleteUnpublished?.(transaction, id);
  });
}
