import type { ReviewStatus, Revision } from "@tonada/core/contract/editor/document";
import { isDeepStrictEqual } from "node:util";
import type { Queryable } from "../../database/database";
import { buildUpsertSet, getFirstRow, splitIntoBatches } from "../../database/queries";
import { documentRevisions, documents } from "../tables";
import type { DocumentType } from "./DocumentType";
import type { DocumentState } from "./readDocument";

/** Who makes a change, and when. */
export interface Authorship {
  editorId: string;
  now: Date;
}

export interface NewRevision<Content> {
  previous: DocumentState<Content>;
  action: Revision["action"];
  content: Content;
  /** Whether `content` remains unpublished. */
  isDraft: boolean;
  /** By default, a change of content voids the review. */
  reviewStatus?: ReviewStatus;
  note?: string;
}

interface RevisionRows {
  document: typeof documents.$inferInsert;
  revisions: (typeof documentRevisions.$inferInsert)[];
}

function buildRows<Content>(
  type: DocumentType<Content>,
  { previous, action, content, isDraft, note = "", ...overrides }: NewRevision<Content>,
  { editorId, now }: Authorship,
): RevisionRows {
  const isUnchanged = isDeepStrictEqual(previous.content, content);
  const reviewStatus = overrides.reviewStatus ?? (isUnchanged ? previous.reviewStatus : "pending");
  const common = {
    kind: type.kind,
    documentId: previous.id,
    revision: previous.revision + 1,
    reviewStatus,
  };
  const changes = previous.content === null ? [] : type.describeChanges(previous.content, content);
  const revisions: RevisionRows["revisions"] = [
    { ...common, action, content, changes, note, editorId, createdAt: now },
  ];
  // The first change also stores the loaded text, so that it can be restored.
  if (previous.revision === 0 && previous.content !== null) {
    const original = { content: previous.content, changes: [], note: "", createdAt: now };
    revisions.push({
      ...common,
      ...original,
      revision: 0,
      action: "load",
      reviewStatus: "pending",
    });
  }
  const sourceHash = previous.stored?.sourceHash ?? null;
  return { document: { ...common, sourceHash, draft: isDraft ? content : null }, revisions };
}

/** Adds one revision to each document. The caller holds the course lock. */
export async function recordRevisions<Content>(
  transaction: Queryable,
  type: DocumentType<Content>,
  newRevisions: readonly NewRevision<Content>[],
  authorship: Authorship,
): Promise<void> {
  for (const batch of splitIntoBatches(newRevisions)) {
    const rows = batch.map((revision) => buildRows(type, revision, authorship));
    await transaction
      .insert(documents)
      .values(rows.map((row) => row.document))
      .onConflictDoUpdate({
        target: [documents.kind, documents.documentId],
        set: buildUpsertSet(getFirstRow(rows).document),
      });
    await transaction.insert(documentRevisions).values(rows.flatMap((row) => row.revisions));
  }
}
