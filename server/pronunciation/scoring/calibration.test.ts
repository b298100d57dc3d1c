import { expect, it } from "vitest";
import { convertMarginToScore, isCertainError } from "./calibration";

it.each([
  [-Infinity, 0],
  [0, 60],
  [Infinity, 100],
])("converts a margin of %d to a score of %d", (margin, expected) => {
  expect(convertMarginToScore(margin)).toBe(expected);
});

it("needs more evidence of an error in a long sentence than in a lone syllable", () => {
  expect([isCertainError("tone", -1.5, 1), isCertainError("tone", -1.5, 20)]).toEqual([
    true,
    false,
  ]);
});
