import type { Point } from "../contract/character";
import { measureDistance, type Polyline } from "./polyline";
import { createStrokeShape, subtractPoints } from "./strokeShape";

/** A stroke's weight is multiplied by this for each stroke drawn after it. */
const RECENCY_DECAY = 0.55;
/** Older strokes have a negligible weight. */
const MAX_SHIFT_COUNT = 6;
/** A stroke this far from the model stroke has a quarter of its weight. */
const INFLUENCE_RADIUS = 600;
/** The weight of the model's own position. Lower follows the learner more closely. */
const MODEL_WEIGHT = 0.7;

/** How far from its model, whose centre is `centroid`, the learner drew a stroke. */
export interface StrokeShift {
  centroid: Point;
  offset: Point;
  weight: number;
}

export function listStrokeShifts(
  earlier: readonly Polyline[],
  medians: readonly Polyline[],
): StrokeShift[] {
  const firstIndex = Math.max(earlier.length - MAX_SHIFT_COUNT, 0);
  return medians.slice(firstIndex, earlier.length).map((median, index, recentMedians) => {
    const { centroid } = createStrokeShape(median);
    const drawn = createStrokeShape(earlier[firstIndex + index] ?? median);
    // A skipped stroke is the median itself, which says nothing about the learner's placement.
    const isSkipped = measureDistance(drawn.centroid, centroid) === 0;
    const weight = isSkipped ? 0 : RECENCY_DECAY ** (recentMedians.length - 1 - index);
    return { centroid, offset: subtractPoints(drawn.centroid, centroid), weight };
  });
}

/** The likely shift of a stroke at `centroid`: recent and nearby `shifts` count most. */
export function estimateOffset(centroid: Point, shifts: readonly StrokeShift[]): Point {
  let sumX = 0;
  let sumY = 0;
  let totalWeight = MODEL_WEIGHT;
  for (const shift of shifts) {
    const relativeDistance = measureDistance(shift.centroid, centroid) / INFLUENCE_RADIUS;
    const weight = shift.weight / (1 + relativeDistance ** 2) ** 2;
    sumX += shift.offset[0] * weight;
    sumY += shift.offset[1] * weight;
    totalWeight += weight;
  }
  return [sumX / totalWeight, sumY / totalWeight];
}
