import type { Point } from "@tonada/core/contract/character";
import {
  interpolatePoint,
  measureDistance,
  slicePolyline,
  type Polyline,
} from "@tonada/core/handwriting/polyline";
import { unsafeUniformIntDistribution, type RandomGenerator } from "pure-rand";

const MAX_STEP_LENGTH = 16;
const SCRIBBLE_WAYPOINT_COUNT = 10;

export type CaseKind = "right" | "next" | "reversed" | "half" | "tap" | "scribble";

/** Adds points between key points, as a touch screen would report them. */
export function densifyPolyline(polyline: Polyline): Point[] {
  return polyline.flatMap((end, index) => {
    const start = polyline[index - 1];
    if (!start) return [end];
    const stepCount = Math.ceil(measureDistance(start, end) / MAX_STEP_LENGTH);
    return Array.from({ length: stepCount }, (_item, stepIndex) =>
      interpolatePoint(start, end, (stepIndex + 1) / stepCount),
    );
  });
}

function createScribble(stroke: Polyline, generator: RandomGenerator): Point[] {
  const pickCoordinate = (axis: 0 | 1): number => {
    const values = stroke.map((point) => Math.round(point[axis]));
    return unsafeUniformIntDistribution(Math.min(...values), Math.max(...values), generator);
  };
  return densifyPolyline(
    Array.from({ length: SCRIBBLE_WAYPOINT_COUNT }, () => [pickCoordinate(0), pickCoordinate(1)]),
  );
}

/** A right stroke and the wrong ones made from it. A character's last stroke has no `next`. */
export function createStrokeCases(
  stroke: Polyline,
  nextStroke: Polyline | undefined,
  generator: RandomGenerator,
): Record<CaseKind, Polyline | undefined> {
  const half = slicePolyline(stroke, 0.5);
  const [middleX, middleY] = half.at(-1) ?? [0, 0];
  return {
    right: stroke,
    next: nextStroke,
    reversed: stroke.toReversed(),
    half,
    tap: [0, 1, 2].map((offset) => [middleX + offset, middleY + offset]),
    scribble: createScribble(stroke, generator),
  };
}
