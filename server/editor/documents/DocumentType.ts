import type { DocumentProblem } from "@tonada/core/contract/editor/document";
import type { Queryable } from "../../database/database";
import type { DocumentKind } from "../tables";

/** What the learners' tables hold of a document. */
export interface StoredDocument<Content> {
  content: Content;
  /** False after a withdrawal. */
  published: boolean;
  sourceHash: string | null;
}

/** What differs between lessons, words and characters in the editing workflow. */
export interface DocumentType<Content> {
  kind: DocumentKind;
  /** Null for a document that was never published. */
  findStored(database: Queryable, id: string): Promise<StoredDocument<Content> | null>;
  listProblems(database: Queryable, id: string, content: Content): Promise<DocumentProblem[]>;
  /** Spanish phrases for the history. */
  describeChanges(before: Content, after: Content): string[];
  publish(transaction: Queryable, id: string, content: Content, now: Date): Promise<void>;
  withdraw(transaction: Queryable, id: string, now: Date): Promise<void>;
  /** Removes whatever else was created for a document that was never published. */
  deleteUnpublished?(transaction: Queryable, id: string): Promise<void>;
}
