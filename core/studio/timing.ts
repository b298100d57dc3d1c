import type { TimeRange, Timing } from "../contract/editor/studio";
import { listIndexes } from "../course/collections";

const MIN_CUE_SEC = 0.03;
const NEW_CUE_SEC = 0.4;

/** A point of a `Timing` that an editor can drag. */
export type Marker = { edge: "spanishEndSec" } | { edge: keyof TimeRange; cueIndex: number };

export function roundToMilliseconds(timeSec: number): number {
  return Math.round(timeSec * 1000) / 1000;
}

function clampTime(timeSec: number, minSec: number, maxSec: number): number {
  return roundToMilliseconds(Math.max(minSec, Math.min(maxSec, timeSec)));
}

/** The index, in the word, of the syllable that sounds at `timeSec`. Null between cues. */
export function findCuedSyllableIndex(
  cues: readonly TimeRange[],
  syllableCount: number,
  timeSec: number,
): number | null {
  const cueIndex = cues.findIndex((cue) => cue.startSec <= timeSec && timeSec < cue.endSec);
  return cueIndex === -1 ? null : cueIndex % syllableCount;
}

/** A Spanish message, or null when `timing` can be published. */
export function findTimingProblem(
  { spanishEndSec, cues }: Timing,
  syllableCount: number,
  durationSec: number,
): string | null {
  if (cues.length === 0 || cues.length % syllableCount !== 0) {
    return "Cada sílaba necesita su marca. Añade las marcas o repite la toma.";
  }
  const isOrdered = cues.every(
    ({ startSec, endSec }, index) =>
      startSec >= (cues[index - 1]?.endSec ?? spanishEndSec) &&
      startSec < endSec &&
      endSec <= durationSec,
  );
  return isOrdered ? null : "Las marcas deben ir en orden y dentro de la parte en chino.";
}

/** A marker stops at its neighbours. A cue's start carries along the cue end that it touches. */
export function moveMarker(
  timing: Timing,
  marker: Marker,
  timeSec: number,
  durationSec: number,
): Timing {
  if (marker.edge === "spanishEndSec") {
    const maxSec = timing.cues[0]?.startSec ?? durationSec;
    return { ...timing, spanishEndSec: clampTime(timeSec, 0, maxSec) };
  }
  const cues = timing.cues.map((cue) => ({ ...cue }));
  const [previous, cue, next] = [-1, 0, 1].map((offset) => cues[marker.cueIndex + offset]);
  if (!cue) return timing;

  if (marker.edge === "endSec") {
    const maxSec = next?.startSec ?? durationSec;
    cue.endSec = clampTime(timeSec, Math.min(cue.startSec + MIN_CUE_SEC, maxSec), maxSec);
  } else if (previous?.endSec === cue.startSec) {
    cue.startSec = clampTime(timeSec, previous.startSec + MIN_CUE_SEC, cue.endSec - MIN_CUE_SEC);
    previous.endSec = cue.startSec;
  } else {
    const minSec = previous?.endSec ?? timing.spanishEndSec;
    cue.startSec = clampTime(timeSec, minSec, cue.endSec - MIN_CUE_SEC);
  }
  return { ...timing, cues };
}

/** Appends evenly spaced cues. Null when they do not fit after the last cue. */
export function addRepetition(
  timing: Timing,
  syllableCount: number,
  durationSec: number,
): Timing | null {
  const startSec = timing.cues.at(-1)?.endSec ?? timing.spanishEndSec;
  const cueSec = Math.min(NEW_CUE_SEC, (durationSec - startSec) / syllableCount);
  if (cueSec < MIN_CUE_SEC) return null;
  const newCues = listIndexes(syllableCount).map((index) => ({
    startSec: roundToMilliseconds(startSec + index * cueSec),
    endSec: roundToMilliseconds(startSec + (index + 1) * cueSec),
  }));
  return { ...timing, cues: [...timing.cues, ...newCues] };
}

export function removeRepetition(
  timing: Timing,
  syllableCount: number,
  repetitionIndex: number,
): Timing {
  const cues = timing.cues.filter(
    (_, cueIndex) => Math.floor(cueIndex / syllableCount) !== repetitionIndex,
  );
  return { ...timing, cues };
}
