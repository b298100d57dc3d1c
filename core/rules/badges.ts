import { badgeCodeSchema, type BadgeCode, type Reward, type UserBadge } from "../contract/reward";
import type { LearnerState, Totals } from "../contract/sync";
import { getRank } from "./xp";

export type BadgeMetric = keyof Totals | "longestStreakDays";

type BadgeInput = Pick<LearnerState, "totals" | "longestStreakDays">;

export const BADGE_CRITERIA: Record<BadgeCode, { metric: BadgeMetric; target: number }> = {
  lessons1: { metric: "lessonCount", target: 1 },
  lessons10: { metric: "lessonCount", target: 10 },
  lessons100: { metric: "lessonCount", target: 100 },
  lessons500: { metric: "lessonCount", target: 500 },
  perfectLessons1: { metric: "perfectLessonCount", target: 1 },
  perfectLessons25: { metric: "perfectLessonCount", target: 25 },
  streak3: { metric: "longestStreakDays", target: 3 },
  streak7: { metric: "longestStreakDays", target: 7 },
  streak30: { metric: "longestStreakDays", target: 30 },
  streak100: { metric: "longestStreakDays", target: 100 },
  streak365: { metric: "longestStreakDays", target: 365 },
  words10: { metric: "cardCount", target: 10 },
  words300: { metric: "cardCount", target: 300 },
  words1000: { metric: "cardCount", target: 1000 },
  reviews10: { metric: "reviewCount", target: 10 },
  reviews500: { metric: "reviewCount", target: 500 },
  reviews5000: { metric: "reviewCount", target: 5000 },
  answers50: { metric: "correctAnswerCount", target: 50 },
  answers1000: { metric: "correctAnswerCount", target: 1000 },
  characters1: { metric: "perfectCharacterCount", target: 1 },
  characters100: { metric: "perfectCharacterCount", target: 100 },
  speech1: { metric: "spokenLessonCount", target: 1 },
  speech50: { metric: "spokenLessonCount", target: 50 },
  exams1: { metric: "examCount", target: 1 },
};

/** The learner's value of the badge's metric, capped at its target. */
export function getBadgeProgress(code: BadgeCode, input: BadgeInput): number {
  const { metric, target } = BADGE_CRITERIA[code];
  const value = metric === "longestStreakDays" ? input.longestStreakDays : input.totals[metric];
  return Math.min(value, target);
}

/** Badges are a function of the totals, so that they do not depend on the order of facts. */
export function listEarnedBadges(
  input: BadgeInput,
  previousBadges: readonly UserBadge[],
  now: Date,
): UserBadge[] {
  return badgeCodeSchema.options
    .filter((code) => getBadgeProgress(code, input) === BADGE_CRITERIA[code].target)
    .map(
      (code) =>
        previousBadges.find((badge) => badge.code === code) ?? {
          code,
          earnedAt: now.toISOString(),
        },
    );
}

/** The rank and badges that have not been celebrated yet. The starting rank never is. */
export function listNewRewards({ rank, badges, celebratedRewards }: LearnerState): Reward[] {
  return [rank, ...badges.map(({ code }) => code)].filter(
    (reward) => reward !== getRank(0) && !celebratedRewards.includes(reward),
  );
}

export function mergeCelebratedRewards(previous: Reward[], added: Reward[]): Reward[] {
  return [...new Set([...previous, ...added])].sort();
}
