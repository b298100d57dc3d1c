import { estimateOffset, listStrokeShifts, type StrokeShift } from "./placement";
import { measureDistance, measureLength, type Polyline } from "./polyline";
import {
  findFitFault,
  measureMismatch,
  MEMORY_LIMITS,
  TRACING_LIMITS,
  type FitFault,
} from "./strokeFit";
import { createStrokeShape, subtractPoints, translateShape, type StrokeShape } from "./strokeShape";

/** Anything shorter is a tap. */
export const MIN_STROKE_LENGTH = 20;
/** A path this many times longer than its resampled form is a zigzag. Higher is looser. */
const MAX_ROUGHNESS = 2;

/**
 * A later stroke fits clearly better under this share of the expected one's mismatch. Lower is
 * looser. Drawing the very next stroke is the usual error, so it needs less evidence.
 */
const NEXT_MISMATCH_RATIO = 0.78;
const LATER_MISMATCH_RATIO = 0.55;
/** Subtracted from the expected stroke's mismatch first. Higher is looser. */
const ORDER_MISMATCH_MARGIN = 12;

export type StrokeFault = "order" | FitFault;
export type StrokeVerdict = { passed: true; fault: null } | { passed: false; fault: StrokeFault };

/** Points are `[x, y]` on a 1024 grid with y down. */
export interface StrokeInput {
  drawn: Polyline;
  /** The character's model strokes, in writing order. */
  medians: readonly Polyline[];
  /** One accepted stroke per finished model stroke; the median itself for a skipped one. */
  earlier: readonly Polyline[];
  fromMemory: boolean;
}

/** The later strokes, moved by `shifts`, that `drawn` fits clearly better than `expected`. */
function listBetterFits(
  drawn: StrokeShape,
  expected: StrokeShape,
  laterModels: readonly StrokeShape[],
  shifts: readonly StrokeShift[],
): StrokeShape[] {
  const expectedMismatch = measureMismatch(drawn, expected) - ORDER_MISMATCH_MARGIN;
  const betterFits: StrokeShape[] = [];
  for (const [index, model] of laterModels.entries()) {
    const maxMismatch =
      expectedMismatch * (index === 0 ? NEXT_MISMATCH_RATIO : LATER_MISMATCH_RATIO);
    const offset = estimateOffset(model.centroid, shifts);
    // A mismatch is at least the distance between centroids, which rules most strokes out cheaply.
    if (measureDistance(subtractPoints(drawn.centroid, offset), model.centroid) >= maxMismatch)
      continue;
    const shiftedModel = translateShape(model, offset);
    if (measureMismatch(drawn, shiftedModel) < maxMismatch) betterFits.push(shiftedModel);
  }
  return betterFits;
}

function findFault({ drawn, medians, earlier, fromMemory }: StrokeInput): StrokeFault | null {
  const [expected, ...laterModels] = medians.slice(earlier.length).map(createStrokeShape);
  if (!expected) return "order";
  const shape = createStrokeShape(drawn);
  if (shape.length < MIN_STROKE_LENGTH) return "length";
  if (measureLength(drawn) > shape.length * MAX_ROUGHNESS) return "length";

  const shifts = listStrokeShifts(earlier, medians);
  const shiftedExpected = translateShape(expected, estimateOffset(expected.centroid, shifts));
  const limits = fromMemory ? MEMORY_LIMITS : TRACING_LIMITS;
  const fitFault = findFitFault(shape, fromMemory ? shiftedExpected : expected, limits);

  const betterFits = listBetterFits(shape, shiftedExpected, laterModels, shifts);
  // A stroke that fails anyway keeps its own fault, unless it would pass as the later stroke.
  const isOutOfOrder = betterFits.some((model) => !fitFault || !findFitFault(shape, model, limits));
  return isOutOfOrder ? "order" : fitFault;
}

/** Judges `drawn` against the expected stroke, `medians[earlier.length]`. */
export function judgeStroke(input: StrokeInput): StrokeVerdict {
  const fault = findFault(input);
  return fault ? { passed: false, fault } : { passed: true, fault };
}
