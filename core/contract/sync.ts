import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { levelIdSchema } from "./level";
import { practiceRecordSchema } from "./practiceRecord";
import { rewardSchema, userBadgeSchema } from "./reward";
import { preferencesSchema, rankSchema } from "./user";

export const MAX_SYNC_ITEMS = 1000;

export const reviewCardSchema = z.object({
  wordId: z.uuid(),
  /** Always a whole number of hundredths. */
  ease: z.number(),
  intervalDays: z.int(),
  dueAt: z.iso.datetime(),
  reps: z.int(),
  lapses: z.int(),
  /** The `cardRated` fact that set this schedule. Null for a new card. */
  lastRatingId: z.uuid().nullable(),
});
export type ReviewCard = z.infer<typeof reviewCardSchema>;

export const lessonProgressSchema = z.object({
  lessonId: z.uuid(),
  levelId: levelIdSchema,
  status: z.enum(["in_progress", "done"]),
  bestScore: z.int(),
  hasPassedSpeech: z.boolean(),
  completedAt: z.iso.datetime().nullable(),
  lastStudiedAt: z.iso.datetime(),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

/** The XP of one local date. It is 0 when the date's only rating was undone. */
export const studyDaySchema = z.object({ date: z.iso.date(), xp: z.int() });
export type StudyDay = z.infer<typeof studyDaySchema>;

export const totalsSchema = z.object({
  cardCount: z.int(),
  reviewCount: z.int(),
  correctAnswerCount: z.int(),
  lessonCount: z.int(),
  perfectLessonCount: z.int(),
  spokenLessonCount: z.int(),
  perfectCharacterCount: z.int(),
  examCount: z.int(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** In a reply to `since`, the lists from `cards` on hold only the entries that changed. */
export const learnerStateSchema = z.object({
  /** The `since` of the next request. */
  revision: z.int(),
  xp: z.int(),
  rank: rankSchema,
  streakDays: z.int(),
  longestStreakDays: z.int(),
  lastStudyDate: z.iso.date().nullable(),
  totals: totalsSchema,
  badges: z.array(userBadgeSchema),
  celebratedRewards: z.array(rewardSchema),
  cards: z.array(reviewCardSchema),
  progress: z.array(lessonProgressSchema),
  studyDays: z.array(studyDaySchema),
  practiceRecords: z.array(practiceRecordSchema),
});
export type LearnerState = z.infer<typeof learnerStateSchema>;

/** `status` is an HTTP code: 200 for a stored fact, also a repeated one, and 4xx for a refusal. */
export const factResultSchema = z.object({
  id: z.string(),
  status: z.int(),
  message: z.string().optional(),
});
export type FactResult = z.infer<typeof factResultSchema>;

export const syncResponseSchema = z.object({
  results: z.array(factResultSchema),
  state: learnerStateSchema,
  /** False when `state` is complete: `since` was absent, or ahead of a restored database. */
  isPartial: z.boolean(),
  preferences: preferencesSchema,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const syncEndpoint = defineEndpoint({
  method: "POST",
  path: "/sync",
  summary: "Store study facts and read the learner's state",
  access: "learner",
  body: z.object({
    /** Each item is checked against `factSchema` separately, so that a bad one fails alone. */
    items: z
      .array(z.looseObject({ id: z.string().max(100).catch("") }))
      .max(MAX_SYNC_ITEMS, `Se pueden enviar hasta ${MAX_SYNC_ITEMS} elementos a la vez.`),
    since: z.int32().nonnegative().optional(),
    /** The account that recorded `items`. The batch gets 409 when the token is another's. */
    userId: z.uuid().optional(),
  }),
  response: syncResponseSchema,
});
export type SyncRequest = z.infer<typeof syncEndpoint.body>;
