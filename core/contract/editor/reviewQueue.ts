import { z } from "zod";
import { defineEndpoint, idParamsSchema } from "../endpoint";
import { lessonSummarySchema } from "../lesson";
import { levelIdParamSchema } from "../level";
import { recordingSchema } from "../media";
import { reportCategorySchema } from "../report";
import { tokenSchema } from "../text";
import { noteSchema } from "./document";

export const REPORT_PAGE_SIZE = 30;

export const reportStatusSchema = z.enum(["open", "inReview", "resolved", "dismissed"]);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

/** A learner's report, or a doubtful recording, which has a `recording` and no `reporterName`. */
const reportSchema = z.object({
  id: z.uuid(),
  category: reportCategorySchema,
  comment: z.string(),
  reporterName: z.string().nullable(),
  lesson: lessonSummarySchema.pick({ id: true, levelId: true, title: true }).nullable(),
  taskId: z.uuid().nullable(),
  word: tokenSchema.nullable(),
  hanzi: z.string().nullable(),
  recording: recordingSchema.nullable(),
  status: reportStatusSchema,
  note: z.string(),
  createdAt: z.iso.datetime(),
});
export type Report = z.infer<typeof reportSchema>;

export const listReportsEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/reports",
  summary: "List one page of the review queue, newest first",
  access: "editor",
  query: z.object({
    status: reportStatusSchema.default("open"),
    levelId: levelIdParamSchema.optional(),
    pageIndex: z.coerce.number<number>().int().min(0).max(100_000).default(0),
  }),
  response: z.object({
    reports: z.array(reportSchema),
    countsByStatus: z.partialRecord(reportStatusSchema, z.int()),
  }),
});

export const updateReportEndpoint = defineEndpoint({
  method: "PATCH",
  path: "/editor/reports/:id",
  summary: "Change a report's status and note. 409 when its status is no longer baseStatus",
  access: "editor",
  params: idParamsSchema,
  body: z.object({ baseStatus: reportStatusSchema, status: reportStatusSchema, note: noteSchema }),
});
