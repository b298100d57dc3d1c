import { z } from "zod";
import { resolveTimeZone } from "../rules/calendar";
import { hanziSchema } from "./character";
import { answerSchema } from "./game";
import { levelIdSchema } from "./level";
import { examPlanSchema } from "./practiceRecord";
import { rewardSchema } from "./reward";
import { preferencesSchema } from "./user";

export const ratingSchema = z.enum(["again", "hard", "good", "easy"]);
export type Rating = z.infer<typeof ratingSchema>;

/** Lowercase, as PostgreSQL returns it. */
const idSchema = z.uuid().toLowerCase();

const factFields = {
  id: idSchema,
  at: z.iso.datetime({ offset: true }),
  timeZone: z
    .string()
    .max(64)
    .transform(resolveTimeZone)
    .pipe(z.string("La zona horaria no existe.")),
};

const runFields = { runId: idSchema, lessonId: idSchema, lessonVersion: z.int32().positive() };

const answerFields = { ...runFields, itemId: idSchema, answer: answerSchema };
const lessonFields = { lessonId: idSchema, levelId: levelIdSchema };

/** One entry per model stroke: true when it passed at the first try. */
const strokeResultsSchema = z.array(z.boolean()).min(1).max(64);

const MAX_RUN_RESULTS = 1000;

/** All that a lesson's score is worked out from, so that it needs no other fact to have arrived. */
export const runResultsSchema = z
  .object({
    /** By item id. */
    firstAnswers: z.record(idSchema, answerSchema),
    /** By step id. */
    strokeResults: z.record(idSchema, strokeResultsSchema),
    /** The best attempt by step id. The server reads `overall` from its own copy of the attempt. */
    speechResults: z.record(
      idSchema,
      z.object({ attemptId: idSchema, overall: z.int().min(0).max(100) }),
    ),
  })
  .refine(
    (results) => Object.values(results).flatMap(Object.keys).length <= MAX_RUN_RESULTS,
    `Una lección puede tener hasta ${MAX_RUN_RESULTS} resultados.`,
  );
export type RunResults = z.infer<typeof runResultsSchema>;

export const factSchema = z.discriminatedUnion("type", [
  z.object({ ...factFields, ...answerFields, type: z.literal("gameAnswered") }),
  /** An answer to a lesson's item in mixed practice, whose session is the run. */
  z.object({ ...factFields, ...answerFields, type: z.literal("itemPractised") }),
  z.object({
    ...factFields,
    ...lessonFields,
    type: z.literal("mistakeDismissed"),
    itemId: idSchema,
  }),
  z.object({
    ...factFields,
    ...lessonFields,
    type: z.literal("lessonSaved"),
    isSaved: z.boolean(),
  }),
  z.object({ ...factFields, type: z.literal("examPlanSet"), plan: examPlanSchema.nullable() }),
  z.object({
    ...factFields,
    ...runFields,
    type: z.literal("lessonFinished"),
    results: runResultsSchema,
  }),
  z.object({
    ...factFields,
    type: z.literal("handwritingAttempted"),
    hanzi: hanziSchema,
    strokeResults: strokeResultsSchema,
  }),
  z.object({ ...factFields, type: z.literal("cardRated"), wordId: idSchema, rating: ratingSchema }),
  z.object({
    ...factFields,
    type: z.literal("ratingUndone"),
    wordId: idSchema,
    ratingId: idSchema,
  }),
  z.object({ ...factFields, type: z.literal("wordAdded"), wordId: idSchema }),
  z.object({
    ...factFields,
    type: z.literal("preferenceSet"),
    preferences: preferencesSchema.partial(),
  }),
  z.object({
    ...factFields,
    type: z.literal("rewardsCelebrated"),
    rewards: z.array(rewardSchema).min(1).max(100),
  }),
]);
export type Fact = z.infer<typeof factSchema>;
export type FactType = Fact["type"];
export type FactOfType<Type extends FactType> = Extract<Fact, { type: Type }>;

/** A fact as a screen reports it, before it is given its id, time and time zone. */
export type FactDraft = {
  [Type in FactType]: Omit<FactOfType<Type>, keyof typeof factFields>;
}[FactType];
