import { expect, test } from "vitest";
import type { EditorLesson } from "../../contract/editor/lesson";
import { findMoveTarget, listUnits } from "./units";

const lessons = [
  { levelId: 1, unitNumber: 1 },
  { levelId: 1, unitNumber: 1 },
  { levelId: 1, unitNumber: 2 },
  { levelId: 2, unitNumber: 2 },
] as EditorLesson[];

test.each([
  ["within its unit", 0, 1, { unitNumber: 1, index: 1 }],
  ["to the start of the next unit", 1, 1, { unitNumber: 2, index: 0 }],
  ["to the end of the previous unit", 2, -1, { unitNumber: 1, index: 2 }],
  ["nowhere before the first lesson", 0, -1, null],
  ["nowhere past the end of its level", 2, 1, null],
] as const)("a lesson moves %s", (_description, lessonIndex, offset, expected) => {
  expect(findMoveTarget(listUnits(lessons), lessons[lessonIndex]!, offset)).toEqual(expected);
});
