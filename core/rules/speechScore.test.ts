import { expect, it } from "vitest";
import { computeOverallScore } from "./speechScore";

const PERFECT = { tone: 100, initial: 100, final: 100, fluency: 100, rhythm: 100 };

it.each([
  ["tone", 65],
  ["initial", 80],
  ["final", 80],
  ["fluency", 85],
  ["rhythm", 90],
])("scores a syllable whose %s is 0 as %d", (criterion, expected) => {
  expect(computeOverallScore([{ ...PERFECT, [criterion]: 0 }])).toBe(expected);
});

it("takes the mean across syllables", () => {
  expect(computeOverallScore([PERFECT, { ...PERFECT, initial: 0 }])).toBe(90);
});
