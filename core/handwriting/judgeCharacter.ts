import type { Point } from "../contract/character";
import { judgeStroke } from "./judgeStroke";
import { interpolatePoint, measureDistance, type Polyline } from "./polyline";

/** The share of strokes that must pass. Lower is looser. */
const MIN_PASSED_STROKE_RATIO = 0.85;

function measureBounds(strokes: readonly Polyline[]): { center: Point; diagonal: number } {
  const xs = strokes.flat().map(([x]) => x);
  const ys = strokes.flat().map(([, y]) => y);
  const min: Point = [Math.min(...xs), Math.min(...ys)];
  const max: Point = [Math.max(...xs), Math.max(...ys)];
  return { center: interpolatePoint(min, max, 0.5), diagonal: measureDistance(min, max) };
}

/** Scales and moves the drawing onto the model, because neither size nor position is graded. */
function fitToModel(strokes: readonly Polyline[], medians: readonly Polyline[]): Polyline[] {
  const source = measureBounds(strokes);
  const target = measureBounds(medians);
  const scale = target.diagonal / Math.max(source.diagonal, 1);
  return strokes.map((stroke) =>
    stroke.map(([x, y]): Point => [
      target.center[0] + (x - source.center[0]) * scale,
      target.center[1] + (y - source.center[1]) * scale,
    ]),
  );
}

/** Judges a whole character that was written with no model and no feedback between strokes. */
export function isCharacterCorrect(
  strokes: readonly Polyline[],
  medians: readonly Polyline[],
): boolean {
  if (strokes.length === 0 || strokes.length !== medians.length) return false;
  const fitted = fitToModel(strokes, medians);
  const passedStrokes = fitted.filter(
    (drawn, index) =>
      judgeStroke({ drawn, medians, earlier: fitted.slice(0, index), fromMemory: true }).passed,
  );
  return passedStrokes.length >= medians.length * MIN_PASSED_STROKE_RATIO;
}
