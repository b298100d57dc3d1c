import { describe, expect, it } from "vitest";
import { getRank, getRankProgress } from "./xp";

describe("getRank", () => {
  it.each([
    [499, "semilla"],
    [500, "brote"],
    [2000, "bambu"],
    [14_999, "grulla"],
    [15_000, "dragon"],
  ])("ranks %i XP as %s", (xp, expected) => {
    expect(getRank(xp)).toBe(expected);
  });
});

describe("getRankProgress", () => {
  it("measures from the current rank's threshold", () => {
    expect(getRankProgress(1250)).toEqual({ nextRank: "bambu", remainingXp: 750, fraction: 0.5 });
  });

  it("is null at the highest rank", () => {
    expect(getRankProgress(15_000)).toBeNull();
  });
});
