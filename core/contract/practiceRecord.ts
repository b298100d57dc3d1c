import { z } from "zod";
import { levelIdSchema } from "./level";

/** Covers the lessons from `firstLevelId` to `levelId`, and the days before `examDate`. */
export const examPlanSchema = z
  .object({
    firstLevelId: levelIdSchema,
    levelId: levelIdSchema,
    startDate: z.iso.date(),
    examDate: z.iso.date("Elige la fecha del examen."),
  })
  .refine((plan) => plan.examDate > plan.startDate, "Elige una fecha posterior a hoy.")
  .refine(
    (plan) => plan.firstLevelId <= plan.levelId,
    "El plan no puede empezar después del nivel del examen.",
  );
export type ExamPlan = z.infer<typeof examPlanSchema>;

const recordFields = { key: z.string(), changedAt: z.iso.datetime(), factId: z.uuid() };

/** A value that the latest fact about its `key` sets. */
export const practiceRecordSchema = z.discriminatedUnion("kind", [
  /** `key` is the item's id. */
  z.object({
    ...recordFields,
    kind: z.literal("mistake"),
    lessonId: z.uuid(),
    levelId: levelIdSchema,
    isOpen: z.boolean(),
  }),
  /** `key` is the lesson's id. */
  z.object({
    ...recordFields,
    kind: z.literal("savedLesson"),
    levelId: levelIdSchema,
    isSaved: z.boolean(),
  }),
  /** `key` is the character. */
  z.object({ ...recordFields, kind: z.literal("character"), score: z.int() }),
  z.object({ ...recordFields, kind: z.literal("examPlan"), plan: examPlanSchema.nullable() }),
]);
export type PracticeRecord = z.infer<typeof practiceRecordSchema>;
export type RecordOfKind<Kind extends PracticeRecord["kind"]> = Extract<
  PracticeRecord,
  { kind: Kind }
>;
