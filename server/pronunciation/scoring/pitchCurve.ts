import type { Tone } from "@tonada/core/chinese/syllable";
import { listIndexes } from "@tonada/core/course/collections";
import type { FrameRange } from "../model/acousticFrames";
import { computeMedian } from "../statistics";

/** Semitones, with `POINTS_PER_SYLLABLE` points for each syllable. Null where there is no voice. */
export type PitchCurve = (number | null)[];

export const POINTS_PER_SYLLABLE = 20;

/** No voice moves this far in one frame, so a larger step is creak or an octave error. */
const MAX_STEP_SEMITONES = 3.5;
/** The same limit across a gap of any length. */
const MAX_GAP_SEMITONES = 7;
const MAX_DISTANCE_FROM_MEDIAN_SEMITONES = 15;

const TEXTBOOK_SEMITONES: Record<Tone, number[]> = {
  1: [4, 4],
  2: [-1, -1, 1.5, 4.5],
  3: [-2, -5, -6, -4],
  4: [5, 3, -1, -5],
  5: [-1, -2],
};

/** Resamples `values` to `POINTS_PER_SYLLABLE` points, and never bridges a gap. */
function interpolatePoints(values: Readonly<PitchCurve>): PitchCurve {
  return listIndexes(POINTS_PER_SYLLABLE).map((point) => {
    const position = (point * (values.length - 1)) / (POINTS_PER_SYLLABLE - 1);
    const before = values[Math.floor(position)] ?? null;
    const after = values[Math.ceil(position)] ?? null;
    if (before === null || after === null) return values[Math.round(position)] ?? null;
    return before + (after - before) * (position % 1);
  });
}

interface TrackPoint {
  frame: number;
  semitones: number;
}

function isReachable(from: TrackPoint, to: TrackPoint): boolean {
  const maxChange = Math.min(MAX_STEP_SEMITONES * (to.frame - from.frame), MAX_GAP_SEMITONES);
  return Math.abs(to.semitones - from.semitones) <= maxChange;
}

function findLongestTrack(tracks: readonly TrackPoint[][]): TrackPoint[] {
  return tracks.reduce((longest, track) => (track.length > longest.length ? track : longest), []);
}

/** Keeps the longest subsequence of `values` that a voice could produce. */
function removePitchJumps(values: Readonly<PitchCurve>): PitchCurve {
  // Each track lists its latest point first.
  const tracks: [TrackPoint, ...TrackPoint[]][] = [];
  for (const [frame, semitones] of values.entries()) {
    if (semitones === null) continue;
    const point = { frame, semitones };
    tracks.push([point, ...findLongestTrack(tracks.filter(([last]) => isReachable(last, point)))]);
  }
  const keptFrames = new Set(findLongestTrack(tracks).map(({ frame }) => frame));
  return values.map((value, frame) => (keptFrames.has(frame) ? value : null));
}

/** The pitch of each of `syllables` relative to `referenceHz`, by default their median pitch. */
export function extractPitchCurve(
  pitchHz: Float32Array,
  syllables: readonly FrameRange[],
  referenceHz?: number,
): PitchCurve {
  const tracks = syllables.map((range) => [...pitchHz.subarray(range.startFrame, range.endFrame)]);
  const medianHz = computeMedian(tracks.flat().filter((hertz) => hertz > 0));
  const convertToSemitones = (hertz: number): number | null => {
    const isPlausible =
      hertz > 0 && Math.abs(12 * Math.log2(hertz / medianHz)) <= MAX_DISTANCE_FROM_MEDIAN_SEMITONES;
    return isPlausible ? 12 * Math.log2(hertz / (referenceHz ?? medianHz)) : null;
  };
  return tracks.flatMap((track) =>
    interpolatePoints(removePitchJumps(track.map(convertToSemitones))),
  );
}

export function createTextbookCurve(spokenTones: readonly Tone[]): PitchCurve {
  return spokenTones.flatMap((tone) => interpolatePoints(TEXTBOOK_SEMITONES[tone]));
}

/** Moves the median to 0, so that two voices overlay, and rounds to a tenth of a semitone. */
export function centerPitchCurve(curve: Readonly<PitchCurve>): PitchCurve {
  const median = computeMedian(curve.filter((value) => value !== null));
  return curve.map((value) => (value === null ? null : Math.round(10 * (value - median)) / 10));
}
