import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { countrySchema } from "./user";

export const LEADERBOARD_SIZE = 50;

export const leaderboardEntrySchema = z.object({
  position: z.int(),
  /** Null, like `country`, until the learner finishes Onboarding. */
  displayName: z.string().nullable(),
  country: countrySchema.nullable(),
  /** The week's XP, or the best score in the lesson. */
  score: z.int(),
  isMe: z.boolean(),
});
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

export const leaderboardSchema = z.object({
  /** The first `LEADERBOARD_SIZE` entries, then the caller's own if it ranks lower. */
  entries: z.array(leaderboardEntrySchema),
  participantCount: z.int(),
  /** The end of the week. Null for a lesson. */
  resetsAt: z.iso.datetime().nullable(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const getLeaderboardEndpoint = defineEndpoint({
  method: "GET",
  path: "/leaderboard",
  summary: "Read the weekly XP ranking, or a lesson's ranking, with the caller's own position",
  access: "learner",
  query: z.object({
    scope: z.enum(["weekly", "lesson"]).default("weekly"),
    /** For `weekly`. Empty or absent means all countries. */
    country: countrySchema.or(z.literal("")).optional(),
    week: z.enum(["current", "previous"]).default("current"),
    /** Required for `lesson`. */
    lessonId: z.uuid().optional(),
  }),
  response: leaderboardSchema,
});
export type LeaderboardQuery = z.input<typeof getLeaderboardEndpoint.query>;
