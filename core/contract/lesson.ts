import { z } from "zod";
import { defineEndpoint, idParamsSchema } from "./endpoint";
import { gameSchema } from "./game";
import { levelIdParamSchema, levelIdSchema } from "./level";
import { recordingIndexSchema } from "./media";
import { stepSchema } from "./step";
import { sentenceSchema, tokensSchema } from "./text";
import { wordSchema } from "./word";

export const skillSchema = z.enum(["vocab", "grammar", "reading", "writing"]);
export type Skill = z.infer<typeof skillSchema>;

export const lessonSummarySchema = z.object({
  id: z.uuid(),
  levelId: levelIdSchema,
  /** Position in the level, from 1. */
  order: z.int(),
  title: z.string(),
  /** `title` with its hanzi, if it has any, in the traditional script. */
  traditionalTitle: z.string(),
  skill: skillSchema,
  published: z.boolean(),
  version: z.int(),
  unitNumber: z.int(),
  unitTitle: z.string(),
  /** The words or characters that the lesson teaches, for lists. */
  previewWords: tokensSchema,
});
export type LessonSummary = z.infer<typeof lessonSummarySchema>;

export const lessonSchema = lessonSummarySchema.extend({ steps: z.array(stepSchema) });
export type Lesson = z.infer<typeof lessonSchema>;

/** The immutable part of a published lesson version, by which answers are graded. */
export const lessonContentSchema = z.object({
  steps: z.array(stepSchema).max(100),
  sentences: z.array(sentenceSchema).max(200),
  games: z.array(gameSchema).max(20),
});
export type LessonContent = z.infer<typeof lessonContentSchema>;

/** `words` has every word that the lesson mentions, and `recordings` all that it can play. */
export const lessonBundleSchema = lessonContentSchema.omit({ steps: true }).extend({
  lesson: lessonSchema,
  words: z.array(wordSchema),
  recordings: recordingIndexSchema,
});
export type LessonBundle = z.infer<typeof lessonBundleSchema>;

export const listLessonsEndpoint = defineEndpoint({
  method: "GET",
  path: "/lessons",
  summary: "List all published lessons of a level, without steps",
  access: "learner",
  query: z.object({ levelId: levelIdParamSchema }),
  response: z.object({ lessons: z.array(lessonSummarySchema) }),
});

export const getLessonEndpoint = defineEndpoint({
  method: "GET",
  path: "/lessons/:id",
  summary: "Read a lesson with its material. 403 without the Premium that it needs",
  access: "learner",
  params: idParamsSchema,
  response: lessonBundleSchema,
});
