import { judgeStroke, type StrokeFault } from "./judgeStroke";
import type { Polyline } from "./polyline";

const MAX_MISS_COUNT = 3;

export interface FinishedStroke {
  points: Polyline;
  outcome: "firstTry" | "retried" | "skipped";
}

/** One pass over a character. The other fields describe the stroke after `finishedStrokes`. */
export interface WritingAttempt {
  finishedStrokes: readonly FinishedStroke[];
  misses: readonly { drawn: Polyline; fault: StrokeFault }[];
  isHinted: boolean;
}

export const EMPTY_ATTEMPT: WritingAttempt = { finishedStrokes: [], misses: [], isHinted: false };

function finishStroke(attempt: WritingAttempt, stroke: FinishedStroke): WritingAttempt {
  return { ...EMPTY_ATTEMPT, finishedStrokes: [...attempt.finishedStrokes, stroke] };
}

/** Shows the expected stroke, which then no longer counts as a first try. */
export function showHint(attempt: WritingAttempt): WritingAttempt {
  return { ...attempt, isHinted: true };
}

export function skipStroke(attempt: WritingAttempt, medians: readonly Polyline[]): WritingAttempt {
  const median = medians[attempt.finishedStrokes.length];
  return median ? finishStroke(attempt, { points: median, outcome: "skipped" }) : attempt;
}

/** Judges `drawn`. A miss shows the hint, and the third miss skips the stroke. */
export function submitStroke(
  attempt: WritingAttempt,
  drawn: Polyline,
  medians: readonly Polyline[],
  fromMemory: boolean,
): WritingAttempt {
  const earlier = attempt.finishedStrokes.map((stroke) => stroke.points);
  const { fault } = judgeStroke({ drawn, medians, earlier, fromMemory });
  if (!fault) {
    const outcome = attempt.isHinted ? "retried" : "firstTry";
    return finishStroke(attempt, { points: drawn, outcome });
  }
  const misses = [...attempt.misses, { drawn, fault }];
  if (misses.length === MAX_MISS_COUNT) return skipStroke(attempt, medians);
  return showHint({ ...attempt, misses });
}

export function listStrokeResults({ finishedStrokes }: WritingAttempt): boolean[] {
  return finishedStrokes.map((stroke) => stroke.outcome === "firstTry");
}
