import { describe, expect, it } from "vitest";
import type { UserBadge } from "../contract/reward";
import type { LearnerState } from "../contract/sync";
import { listNewRewards, listEarnedBadges } from "./badges";
import { EMPTY_LEARNER_STATE } from "./learnerState";

const streakBadge: UserBadge = { code: "streak3", earnedAt: "2026-03-03T10:00:00.000Z" };

describe("listEarnedBadges", () => {
  it("dates a new badge now and keeps the date of an older one", () => {
    const now = new Date("2026-03-07T10:00:00Z");
    const input = { ...EMPTY_LEARNER_STATE, longestStreakDays: 7 };
    expect(listEarnedBadges(input, [streakBadge], now)).toEqual([
      streakBadge,
      { code: "streak7", earnedAt: now.toISOString() },
    ]);
  });
});

describe("listNewRewards", () => {
  const state: LearnerState = { ...EMPTY_LEARNER_STATE, rank: "brote", badges: [streakBadge] };

  it("finds nothing for a new learner", () => {
    expect(listNewRewards(EMPTY_LEARNER_STATE)).toEqual([]);
  });

  it("finds a new rank and badge", () => {
    expect(listNewRewards(state)).toEqual(["brote", "streak3"]);
  });

  it("omits what was celebrated", () => {
    const celebratedState: LearnerState = { ...state, celebratedRewards: ["brote", "streak3"] };
    expect(listNewRewards(celebratedState)).toEqual([]);
  });
});
