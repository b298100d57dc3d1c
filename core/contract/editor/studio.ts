import { z } from "zod";
import { defineEndpoint, idParamsSchema } from "../endpoint";
import { levelIdParamSchema, levelIdSchema } from "../level";
import { cueSchema } from "../media";
import { richTextSchema, tokensSchema } from "../text";

// A subject is a word or a sentence. A take is a file that a teacher recorded for it, and a render
// is the video or audio that FFmpeg makes from takes.

export const MAX_TAKE_MEGABYTES = 500;
export const MAX_TAKE_BYTES = MAX_TAKE_MEGABYTES * 1024 * 1024;
export const MAX_TAKE_SEC = 180;
export const STUDIO_PAGE_SIZE = 20;

/** `whole` is one video with both parts. `audio` is for a render without a picture. */
const takePartSchema = z.enum(["spanish", "native", "whole", "audio"]);
export type TakePart = z.infer<typeof takePartSchema>;

const renderKindSchema = z.enum(["video", "audio"]);
export type RenderKind = z.infer<typeof renderKindSchema>;

const renderStatusSchema = z.enum([
  "queued",
  "processing",
  "failed",
  "draft",
  "published",
  "withdrawn",
]);
export type RenderStatus = z.infer<typeof renderStatusSchema>;

export const studioQueueSchema = z.enum(["video", "wordAudio", "sentenceAudio"]);
export type StudioQueue = z.infer<typeof studioQueueSchema>;

export const studioStageSchema = z.enum([
  "pending",
  "lacksSpanish",
  "lacksNative",
  "review",
  "published",
  "all",
]);
export type StudioStage = z.infer<typeof studioStageSchema>;

const timeRangeSchema = cueSchema.pick({ startSec: true, endSec: true });
export type TimeRange = z.infer<typeof timeRangeSchema>;

/** `cues` has one range a syllable, for each repetition. `spanishEndSec` is 0 for audio. */
const timingSchema = z.object({
  spanishEndSec: z.number().nonnegative(),
  cues: z.array(timeRangeSchema).max(500),
});
export type Timing = z.infer<typeof timingSchema>;

const subjectSchema = z.object({
  id: z.uuid(),
  type: z.enum(["word", "sentence"]),
  tokens: tokensSchema,
  spanish: z.string(),
  explanation: richTextSchema,
  levelId: levelIdSchema.nullable(),
});
export type Subject = z.infer<typeof subjectSchema>;

/** `editorName` is null when the account is deleted. */
const lastChangeSchema = z.object({
  editorName: z.string().nullable(),
  updatedAt: z.iso.datetime(),
});
export type LastChange = z.infer<typeof lastChangeSchema>;

const takeSchema = lastChangeSchema.extend({ part: takePartSchema });
export type Take = z.infer<typeof takeSchema>;

const renderSummarySchema = z.object({
  id: z.uuid(),
  status: renderStatusSchema,
  /** From 0 to 1. */
  progress: z.number(),
  revision: z.int(),
  hasCues: z.boolean(),
});
export type RenderSummary = z.infer<typeof renderSummarySchema>;

const renderFileSchema = z.object({
  url: z.string(),
  posterUrl: z.string().nullable(),
  byteCount: z.int(),
  durationSec: z.number(),
  /** Evenly spaced sound levels over the whole duration, from 0 to 100. */
  waveform: z.array(z.int()),
});
export type RenderFile = z.infer<typeof renderFileSchema>;

const renderSchema = renderSummarySchema.extend({
  ...lastChangeSchema.shape,
  /** Null until processing succeeds. */
  file: renderFileSchema.nullable(),
  timing: timingSchema,
});
export type Render = z.infer<typeof renderSchema>;

const subjectDetailSchema = z.object({
  subject: subjectSchema,
  takes: z.array(takeSchema),
  /** Newest first. */
  renders: z.array(renderSchema),
});
export type SubjectDetail = z.infer<typeof subjectDetailSchema>;

const queueItemSchema = z.object({
  subject: subjectSchema,
  parts: z.array(takePartSchema),
  /** Newest first. */
  renders: z.array(renderSummarySchema),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

const renderChangeSchema = z.discriminatedUnion("action", [
  z.object({ action: z.literal("save"), timing: timingSchema }),
  z.object({ action: z.literal("publish"), timing: timingSchema.optional() }),
  z.object({ action: z.literal(["withdraw", "discard", "retry"]) }),
]);
export type RenderChange = z.infer<typeof renderChangeSchema>;

export const getStudioStatusEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/studio",
  summary: "List the programs that the studio needs and the server lacks",
  access: "editor",
  response: z.object({ missingPrograms: z.array(z.string()) }),
});

export const listStudioQueueEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/studio/subjects",
  summary: "List one page of a studio queue in course order, optionally after the subject afterId",
  access: "editor",
  query: z.object({
    queue: studioQueueSchema.default("video"),
    stage: studioStageSchema.default("pending"),
    levelId: levelIdParamSchema.optional(),
    q: z.string().trim().max(100, "La búsqueda puede tener hasta 100 caracteres.").optional(),
    afterId: z.uuid().optional(),
    pageIndex: z.coerce.number<number>().int().min(0).max(100_000).default(0),
  }),
  response: z.object({
    items: z.array(queueItemSchema),
    countsByStage: z.partialRecord(studioStageSchema, z.int()),
  }),
});

export const getSubjectEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/studio/subjects/:id",
  summary: "Read a word or sentence with its takes and renders of one kind",
  access: "editor",
  params: idParamsSchema,
  query: z.object({ kind: renderKindSchema }),
  response: subjectDetailSchema,
});

export const uploadTakeEndpoint = defineEndpoint({
  method: "PUT",
  path: "/editor/studio/subjects/:id/takes/:part",
  summary: "Store a take, and queue a render when no part is missing. 422 for an unusable file",
  access: "editor",
  params: idParamsSchema.extend({ part: takePartSchema }),
  fileField: "file",
});

export const changeRenderEndpoint = defineEndpoint({
  method: "POST",
  path: "/editor/studio/renders/:id/changes",
  summary:
    "Retime, publish, withdraw, discard or retry a render. 409 when baseRevision is outdated",
  access: "editor",
  params: idParamsSchema,
  body: z.object({ baseRevision: z.int32().nonnegative(), change: renderChangeSchema }),
});
