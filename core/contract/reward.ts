import { z } from "zod";
import { rankSchema } from "./user";

// prettier-ignore
export const badgeCodeSchema = z.enum([
  "lessons1", "lessons10", "lessons100", "lessons500",
  "perfectLessons1", "perfectLessons25",
  "streak3", "streak7", "streak30", "streak100", "streak365",
  "words10", "words300", "words1000",
  "reviews10", "reviews500", "reviews5000",
  "answers50", "answers1000",
  "characters1", "characters100",
  "speech1", "speech50",
  "exams1",
]);
export type BadgeCode = z.infer<typeof badgeCodeSchema>;

export const userBadgeSchema = z.object({ code: badgeCodeSchema, earnedAt: z.iso.datetime() });
export type UserBadge = z.infer<typeof userBadgeSchema>;

/** Something that is celebrated once: a badge or a rank. */
export const rewardSchema = z.enum([...badgeCodeSchema.options, ...rankSchema.options]);
export type Reward = z.infer<typeof rewardSchema>;
