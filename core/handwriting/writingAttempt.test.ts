import { expect, it } from "vitest";
import { readMedians } from "../../scripts/handwriting/readMedians";
import type { Polyline } from "./polyline";
import {
  EMPTY_ATTEMPT,
  listStrokeResults,
  showHint,
  submitStroke,
  type WritingAttempt,
} from "./writingAttempt";

const medians = await readMedians("人");
const [firstStroke, secondStroke] = medians;

function submitStrokes(strokes: Polyline[], initialAttempt = EMPTY_ATTEMPT): WritingAttempt {
  return strokes.reduce(
    (attempt, drawn) => submitStroke(attempt, drawn, medians, false),
    initialAttempt,
  );
}

it("counts only strokes that pass at the first try", () => {
  const attempt = submitStrokes([secondStroke, firstStroke, secondStroke]);
  expect(listStrokeResults(attempt)).toEqual([false, true]);
});

it("stays on the stroke and hints it after two misses", () => {
  const attempt = submitStrokes([secondStroke, secondStroke]);
  expect(attempt).toMatchObject({ finishedStrokes: [], isHinted: true });
});

it("replaces the stroke with its median after three misses", () => {
  expect(submitStrokes([secondStroke, secondStroke, secondStroke])).toEqual({
    ...EMPTY_ATTEMPT,
    finishedStrokes: [{ points: firstStroke, outcome: "skipped" }],
  });
});

it("does not count a hinted stroke as a first try", () => {
  const attempt = submitStrokes(medians, showHint(EMPTY_ATTEMPT));
  expect(listStrokeResults(attempt)).toEqual([false, true]);
});
