import { describe, expect, it } from "vitest";
import { calculateStreak, getCurrentStreakDays } from "./streak";

describe("calculateStreak", () => {
  it("finds the last and the longest run in unordered dates", () => {
    const dates = ["2026-03-05", "2026-02-28", "2026-03-04", "2026-03-01", "2026-02-27"];
    expect(calculateStreak(dates.map((date) => ({ date, xp: 10 })))).toEqual({
      streakDays: 2,
      longestStreakDays: 3,
      lastStudyDate: "2026-03-05",
    });
  });

  it("skips a date whose XP was taken back", () => {
    expect(calculateStreak([{ date: "2026-03-05", xp: 0 }]).lastStudyDate).toBeNull();
  });
});

describe("getCurrentStreakDays", () => {
  it.each([
    ["2026-03-05", 4],
    ["2026-03-06", 4],
    ["2026-03-07", 0],
  ])("on %s is %i after studying through 2026-03-05", (today, expected) => {
    expect(getCurrentStreakDays({ streakDays: 4, lastStudyDate: "2026-03-05" }, today)).toBe(
      expected,
    );
  });
});
