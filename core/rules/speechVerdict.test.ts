import { expect, it } from "vitest";
import { getSpeechVerdict } from "./speechVerdict";

const WRONG_INITIAL = { syllableIndex: 0, part: "initial" } as const;

it.each([
  { overall: 79, corrections: [], expected: "notPassed" },
  { overall: 80, corrections: [], expected: "passed" },
  { overall: 84, corrections: [WRONG_INITIAL], expected: "passedWithErrors" },
])("gives $expected for an overall score of $overall", ({ expected, ...attempt }) => {
  expect(getSpeechVerdict(attempt)).toBe(expected);
});
