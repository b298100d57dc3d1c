import { z } from "zod";
import { defineEndpoint } from "../endpoint";
import { lessonBundleSchema, lessonSummarySchema, skillSchema } from "../lesson";
import { levelIdParamSchema, levelIdSchema } from "../level";
import { defineDocumentEndpoints, documentStatusesSchema } from "./document";
import { draftStepSchema, lessonDraftSchema, titleSchema } from "./lessonDraft";

const MAX_NEW_LESSON_WORDS = 8;

const lessonIdSchema = z.uuid().toLowerCase();
const lessonParamsSchema = z.object({ id: lessonIdSchema });
const unitNumberSchema = z.int().min(1).max(999);
const stepsResponseSchema = z.object({ steps: z.array(draftStepSchema) });

export const lessonDocumentEndpoints = defineDocumentEndpoints(
  "lesson",
  lessonIdSchema,
  lessonDraftSchema,
);

const editorLessonSchema = lessonSummarySchema.extend(documentStatusesSchema.shape);
export type EditorLesson = z.infer<typeof editorLessonSchema>;

export const listEditorLessonsEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/lessons",
  summary: "List the lessons of one level or of all in course order, drafts included",
  access: "editor",
  query: z.object({ levelId: levelIdParamSchema.optional() }),
  response: z.object({ lessons: z.array(editorLessonSchema) }),
});

export const newLessonSchema = z.object({
  levelId: levelIdSchema,
  unitNumber: unitNumberSchema,
  /** Used only when the level has no unit with `unitNumber` yet. */
  unitTitle: titleSchema,
  title: titleSchema,
  traditionalTitle: titleSchema,
  skill: skillSchema,
  wordIds: z
    .array(z.uuid())
    .max(MAX_NEW_LESSON_WORDS, `Elige hasta ${MAX_NEW_LESSON_WORDS} palabras.`),
});
export type NewLesson = z.infer<typeof newLessonSchema>;

export const createLessonEndpoint = defineEndpoint({
  method: "POST",
  path: "/editor/lessons",
  summary: "Create a draft at the end of a unit, with steps and games for the given words",
  access: "editor",
  body: newLessonSchema,
  response: z.object({ id: z.uuid() }),
});

export const generateWordStepsEndpoint = defineEndpoint({
  method: "POST",
  path: "/editor/lessons/:id/word-steps",
  summary: "Generate the steps that teach a word in this lesson. Stores nothing",
  access: "editor",
  params: lessonParamsSchema,
  body: z.object({ wordId: z.uuid() }),
  response: stepsResponseSchema,
});

export const generateExercisesEndpoint = defineEndpoint({
  method: "POST",
  path: "/editor/lessons/:id/exercises",
  summary: "Generate a draft's sentence to say and its six games. Stores nothing",
  access: "editor",
  params: lessonParamsSchema,
  body: lessonDraftSchema,
  response: stepsResponseSchema,
});

export const previewLessonEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/lessons/:id/preview",
  summary: "Read a lesson's draft in the form that learners get",
  access: "editor",
  params: lessonParamsSchema,
  response: lessonBundleSchema,
});

export const moveLessonEndpoint = defineEndpoint({
  method: "PUT",
  path: "/editor/lessons/:id/position",
  summary: "Move a lesson to an index of one of its level's units",
  access: "editor",
  params: lessonParamsSchema,
  body: z.object({ unitNumber: unitNumberSchema, index: z.int().min(0).max(999) }),
});

export const renameUnitEndpoint = defineEndpoint({
  method: "PATCH",
  path: "/editor/units",
  summary: "Rename a unit",
  access: "editor",
  body: newLessonSchema.pick({ levelId: true, unitNumber: true, unitTitle: true }),
});
