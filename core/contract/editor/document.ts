import { z } from "zod";
import type { Endpoint } from "../endpoint";

// A document is a lesson, a word or a character as editors see it: with its draft and its history.

/** `draft` was never published. `changed` is published, with a draft that learners do not see. */
export const documentStatusSchema = z.enum(["draft", "published", "changed", "withdrawn"]);
export type DocumentStatus = z.infer<typeof documentStatusSchema>;

export const reviewStatusSchema = z.enum(["pending", "changesRequested", "approved"]);
export type ReviewStatus = z.infer<typeof reviewStatusSchema>;

export const documentStatusesSchema = z.object({
  status: documentStatusSchema,
  reviewStatus: reviewStatusSchema,
});
export type DocumentStatuses = z.infer<typeof documentStatusesSchema>;

export const MAX_NOTE_LENGTH = 1000;
export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `La nota puede tener hasta ${MAX_NOTE_LENGTH} caracteres.`);

const revisionNumberSchema = z.int32().nonnegative();

/** Revision 0, `load`, is the text that the document had before any editor changed it. */
const revisionSchema = z.object({
  revision: revisionNumberSchema,
  action: z.enum(["load", "save", "restore", "discard", "publish", "withdraw", "review", "import"]),
  /** Null for `load`, and when the editor's account is deleted. */
  editorName: z.string().nullable(),
  /** In Spanish: the fields or steps that changed. */
  changes: z.array(z.string()),
  note: z.string(),
  reviewStatus: reviewStatusSchema,
  createdAt: z.iso.datetime(),
});
export type Revision = z.infer<typeof revisionSchema>;

const problemSchema = z.object({ message: z.string(), stepId: z.uuid().optional() });
export type DocumentProblem = z.infer<typeof problemSchema>;

const documentFieldsSchema = documentStatusesSchema.extend({
  id: z.string(),
  revision: revisionNumberSchema,
  /** What keeps `content` from being published. */
  problems: z.array(problemSchema),
  /** Newest first. */
  history: z.array(revisionSchema),
});

/** `content` is the draft, or the published content when there is no draft. */
export type EditorDocument<Content> = z.infer<typeof documentFieldsSchema> & { content: Content };

const commandSchema = z.discriminatedUnion("action", [
  z.object({ action: z.literal(["publish", "withdraw", "discard"]) }),
  z.object({ action: z.literal("restore"), revision: revisionNumberSchema }),
  z.object({ action: z.literal("review"), reviewStatus: reviewStatusSchema }),
]);
export type DocumentCommand = z.infer<typeof commandSchema>;
export type DocumentChange<Content> = DocumentCommand | { action: "save"; content: Content };

export interface ChangeRequest<Content> {
  /** The revision that the editor was looking at. 0 for a new document. */
  baseRevision: number;
  change: DocumentChange<Content>;
  note?: string;
}

type IdSchema = z.ZodType<string, string>;

interface DocumentEndpoint extends Pick<Endpoint, "method" | "path" | "summary"> {
  access: "editor";
  params: z.ZodObject<{ id: IdSchema }>;
}

const deleteBodySchema = z.object({ baseRevision: revisionNumberSchema });

export interface DocumentEndpoints<Content> {
  get: DocumentEndpoint & { response: z.ZodType<EditorDocument<Content>> };
  change: DocumentEndpoint & {
    body: z.ZodType<ChangeRequest<Content>, ChangeRequest<Content>>;
    response: z.ZodType<EditorDocument<Content>>;
  };
  delete: DocumentEndpoint & { body: typeof deleteBodySchema };
}

export function defineDocumentEndpoints<Content>(
  noun: "lesson" | "word" | "character",
  idSchema: IdSchema,
  contentSchema: z.ZodType<Content, Content>,
): DocumentEndpoints<Content> {
  const path = `/editor/${noun}s/:id`;
  const common = { path, access: "editor", params: z.object({ id: idSchema }) } as const;
  const response = documentFieldsSchema.extend({ content: contentSchema });
  const saveSchema = z.object({ action: z.literal("save"), content: contentSchema });
  return {
    get: {
      ...common,
      method: "GET",
      summary: `Read a ${noun} with its draft, problems and history`,
      response,
    },
    change: {
      ...common,
      method: "POST",
      path: `${path}/revisions`,
      summary: `Change a ${noun}. 409 when baseRevision is outdated, 422 when it cannot be published`,
      body: z.object({
        baseRevision: revisionNumberSchema,
        change: z.discriminatedUnion("action", [saveSchema, commandSchema]),
        note: noteSchema.optional(),
      }),
      response,
    },
    delete: {
      ...common,
      method: "DELETE",
      summary: `Delete a ${noun} that was never published`,
      body: deleteBodySchema,
    },
  };
}
