import { z } from "zod";
import { defineEndpoint, idParamsSchema } from "./endpoint";
import { choiceItemSchema, orderItemSchema } from "./game";
import { levelIdParamSchema, levelIdSchema } from "./level";
import { tokenSchema, tokensSchema } from "./text";

export const MAX_ANSWER_STROKE_COUNT = 40;
export const ANSWER_STROKE_POINT_COUNT = 24;

export const examSectionSchema = z.enum([
  "listening",
  "reading",
  "writing",
  "tones",
  "pinyin",
  "strokes",
]);
export type ExamSection = z.infer<typeof examSectionSchema>;

const handwritingItemSchema = choiceItemSchema
  .pick({ instruction: true, prompt: true, explanation: true })
  .extend({ kind: z.literal("handwriting"), character: tokenSchema });
export type HandwritingItem = z.infer<typeof handwritingItemSchema>;

/** The text that a question is about, or no lines. `speaker` is empty for narration. */
const passageSchema = z.array(z.object({ speaker: tokensSchema, tokens: tokensSchema }));
export type Passage = z.infer<typeof passageSchema>;

/** An item with its answer key. The client gets one only after the sitting is graded. */
const examTaskSchema = z.object({
  section: examSectionSchema,
  lessonId: z.uuid(),
  passage: passageSchema,
  item: z.discriminatedUnion("kind", [choiceItemSchema, orderItemSchema, handwritingItemSchema]),
});
export type ExamTask = z.infer<typeof examTaskSchema>;
export type ExamItem = ExamTask["item"];

const VISIBLE_FIELDS = { kind: true, instruction: true, prompt: true } as const;

/** A task as the client gets it while the sitting is open. */
const examQuestionSchema = z.object({
  section: examSectionSchema,
  passage: passageSchema,
  item: z.discriminatedUnion("kind", [
    choiceItemSchema.pick({ ...VISIBLE_FIELDS, options: true }),
    orderItemSchema.pick({ ...VISIBLE_FIELDS, prefix: true, suffix: true, tiles: true }),
    handwritingItemSchema.pick(VISIBLE_FIELDS),
  ]),
});
export type ExamQuestion = z.infer<typeof examQuestionSchema>;

/** A finger may leave the 1024 grid. */
const coordinateSchema = z.int().min(-100_000).max(100_000);

/** `indexes` holds the chosen option or the tiles' order, and `strokes` a written character. */
const examAnswerSchema = z.object({
  indexes: z.array(z.int().min(0).max(11)).max(12).optional(),
  strokes: z
    .array(
      z
        .array(z.tuple([coordinateSchema, coordinateSchema]))
        .min(1)
        .max(ANSWER_STROKE_POINT_COUNT),
    )
    .max(MAX_ANSWER_STROKE_COUNT)
    .optional(),
});
export type ExamAnswer = z.infer<typeof examAnswerSchema>;

/** By question index, from 0 to 199. */
const examAnswersSchema = z.record(z.string().regex(/^(\d|[1-9]\d|1\d\d)$/), examAnswerSchema);
export type ExamAnswers = z.infer<typeof examAnswersSchema>;

export const sectionScoreSchema = z.object({
  section: examSectionSchema,
  correctCount: z.int(),
  questionCount: z.int(),
  score: z.int(),
});
export type SectionScore = z.infer<typeof sectionScoreSchema>;

const examResultSchema = z.object({
  score: z.int(),
  sectionScores: z.array(sectionScoreSchema),
  misses: z.array(examTaskSchema.extend({ questionIndex: z.int() })),
});
export type ExamResult = z.infer<typeof examResultSchema>;
export type ExamMiss = ExamResult["misses"][number];

const examSittingSchema = z.object({
  id: z.uuid(),
  levelId: levelIdSchema,
  /** By the server's clock, at the time of the response. */
  remainingSec: z.int(),
  questions: z.array(examQuestionSchema),
  answers: examAnswersSchema,
  /** Null while the sitting is open. */
  result: examResultSchema.nullable(),
});
export type ExamSitting = z.infer<typeof examSittingSchema>;

const examOverviewSchema = z.object({
  openSittingId: z.uuid().nullable(),
  /** The latest graded sittings, newest first. */
  recentSittings: z.array(z.object({ id: z.uuid(), score: z.int(), startedAt: z.iso.datetime() })),
  /** Over all sittings. Null before the first one is graded. */
  bestScore: z.int().nullable(),
  lessonCount: z.int(),
  doneLessonCount: z.int(),
  isLevelFinished: z.boolean(),
});
export type ExamOverview = z.infer<typeof examOverviewSchema>;

export const getExamOverviewEndpoint = defineEndpoint({
  method: "GET",
  path: "/exams/:levelId",
  summary: "Read the user's sittings of a level's exam and their progress toward its diploma",
  access: "learner",
  params: z.object({ levelId: levelIdParamSchema }),
  response: examOverviewSchema,
});

export const startSittingEndpoint = defineEndpoint({
  method: "POST",
  path: "/exam-sittings",
  summary: "Start a sitting of a level's exam, or return the open one",
  access: "learner",
  body: z.object({ levelId: levelIdSchema }),
  response: examSittingSchema,
});

export const getSittingEndpoint = defineEndpoint({
  method: "GET",
  path: "/exam-sittings/:id",
  summary: "Read a sitting. One whose time has run out is graded first",
  access: "learner",
  params: idParamsSchema,
  response: examSittingSchema,
});

export const saveExamAnswersEndpoint = defineEndpoint({
  method: "PATCH",
  path: "/exam-sittings/:id/answers",
  summary: "Add or replace answers. 409 once the sitting has ended",
  access: "learner",
  params: idParamsSchema,
  body: z.object({ answers: examAnswersSchema }),
});

export const finishSittingEndpoint = defineEndpoint({
  method: "POST",
  path: "/exam-sittings/:id/result",
  summary: "Grade a sitting. `answers` are ignored if it has already ended",
  access: "learner",
  params: idParamsSchema,
  body: z.object({ answers: examAnswersSchema.default({}) }),
  response: examSittingSchema,
});

const indexParamSchema = z.coerce.number<number>().int().min(0).max(199);

export const getExamAudioEndpoint = defineEndpoint({
  method: "GET",
  path: "/exam-sittings/:id/audio/:questionIndex/:clipIndex",
  summary: "Download a clip of a listening question. The sitting's random id authorizes it",
  access: "public",
  params: idParamsSchema.extend({ questionIndex: indexParamSchema, clipIndex: indexParamSchema }),
});
