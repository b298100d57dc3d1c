import { GRID_SIZE, measureDistance } from "./polyline";
import {
  measureAlignment,
  measureMeanDistance,
  measureTortuosity,
  projectVector,
  reverseShape,
  subtractPoints,
  takeFirstHalf,
  translateShape,
  type StrokeShape,
} from "./strokeShape";

export type FitFault = "direction" | "length" | "position";

/** Higher is looser for both. */
export interface FitLimits {
  /** Of the mean distance between paired points. */
  maxDistance: number;
  /** Of the share of the model stroke that is missing. */
  maxShortfall: number;
}

export const TRACING_LIMITS: FitLimits = { maxDistance: 0.12 * GRID_SIZE, maxShortfall: 0.27 };
export const MEMORY_LIMITS: FitLimits = { maxDistance: 0.22 * GRID_SIZE, maxShortfall: 0.425 };

/** Lower is looser. Writers slant dots freely, so a dot may turn almost 90 degrees. */
const MIN_ALIGNMENT = 0.4;
const MIN_DOT_ALIGNMENT = 0.1;
const MAX_DOT_LENGTH = 230;

/** Added to lengths before they are compared. Higher is looser on short strokes. */
const LENGTH_PADDING = 45;
/** Lower is looser on a stroke that lacks the model's final turn. */
const FIRST_HALF_WEIGHT = 0.5;
/** Both are relative to the model stroke. Higher is looser. */
const MAX_LENGTH_RATIO = 3;
const MAX_TORTUOSITY_RATIO = 1.4;

/** The weights of form and direction in a mismatch, beside position's weight of 1. */
const FORM_WEIGHT = 0.7;
const DIRECTION_WEIGHT = 450;

function hasWrongDirection(drawn: StrokeShape, model: StrokeShape): boolean {
  const alignment = measureAlignment(drawn, model);
  const minAlignment = model.length < MAX_DOT_LENGTH ? MIN_DOT_ALIGNMENT : MIN_ALIGNMENT;
  return alignment < minAlignment || alignment < measureAlignment(reverseShape(drawn), model);
}

/**
 * The share of `model` that `drawn` lacks. An unfinished stroke differs from a small but whole one in
 * that it stops before the end and follows the direction of the first half, so both add to it.
 */
function measureShortfall(drawn: StrokeShape, model: StrokeShape): number {
  const missingLength = model.length - drawn.length;
  const axis = subtractPoints(model.end, model.start);
  const distanceToEnd = projectVector(subtractPoints(model.end, drawn.end), axis);
  const missingShare = (2 * missingLength + distanceToEnd) / 3 / (model.length + LENGTH_PADDING);
  const firstHalfBias =
    measureAlignment(drawn, takeFirstHalf(model)) - measureAlignment(drawn, model);
  return missingShare + FIRST_HALF_WEIGHT * firstHalfBias;
}

function hasWrongLength(drawn: StrokeShape, model: StrokeShape, limits: FitLimits): boolean {
  return (
    measureShortfall(drawn, model) > limits.maxShortfall ||
    drawn.length + LENGTH_PADDING > (model.length + LENGTH_PADDING) * MAX_LENGTH_RATIO ||
    measureTortuosity(drawn) > measureTortuosity(model) * MAX_TORTUOSITY_RATIO
  );
}

/** Returns null when `drawn` is an acceptable `model`. */
export function findFitFault(
  drawn: StrokeShape,
  model: StrokeShape,
  limits: FitLimits,
): FitFault | null {
  const isNearModel =
    measureDistance(drawn.centroid, model.centroid) < limits.maxDistance ||
    measureDistance(drawn.start, model.start) < limits.maxDistance;
  if (!isNearModel) return "position";
  // A reversed or partial stroke also has a large mean distance, so those faults are named first.
  if (hasWrongDirection(drawn, model)) return "direction";
  if (hasWrongLength(drawn, model, limits)) return "length";
  return measureMeanDistance(drawn, model) < limits.maxDistance ? null : "position";
}

/** Ranks model strokes by how much `drawn` differs from them. 0 is a perfect trace. */
export function measureMismatch(drawn: StrokeShape, model: StrokeShape): number {
  const centeredModel = translateShape(model, subtractPoints(drawn.centroid, model.centroid));
  return (
    measureDistance(drawn.centroid, model.centroid) +
    FORM_WEIGHT * measureMeanDistance(drawn, centeredModel) +
    DIRECTION_WEIGHT * (1 - measureAlignment(drawn, model))
  );
}
