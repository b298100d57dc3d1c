import { z } from "zod";
import { hanziSchema } from "./character";
import { defineEndpoint } from "./endpoint";

export const MAX_COMMENT_LENGTH = 1000;

export const reportCategorySchema = z.enum(
  ["chinese", "spanish", "audio", "strokes", "answer", "other"],
  "Elige qué está mal.",
);
export type ReportCategory = z.infer<typeof reportCategorySchema>;

export const reportSubjectSchema = z.object({
  lessonId: z.uuid().optional(),
  /** A step or an item of the lesson. */
  taskId: z.uuid().optional(),
  wordId: z.uuid().optional(),
  hanzi: hanziSchema.optional(),
});
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

export const reportDetailsSchema = z.object({
  category: reportCategorySchema,
  comment: z
    .string()
    .trim()
    .max(MAX_COMMENT_LENGTH, `El comentario puede tener hasta ${MAX_COMMENT_LENGTH} caracteres.`),
});

export const createReportEndpoint = defineEndpoint({
  method: "POST",
  path: "/reports",
  summary: "Report a mistake in a lesson, a word or a character to the editors",
  access: "learner",
  body: reportSubjectSchema
    .extend(reportDetailsSchema.shape)
    .refine(
      ({ lessonId, wordId, hanzi }) => lessonId ?? wordId ?? hanzi,
      "Indica la lección, la palabra o el carácter que tiene el error.",
    ),
});
