import classes from "./classes.json";

export const FRAMES_PER_SEC = 50;

export type OutputName = keyof typeof classes;

/** The class names of each output, in the model's column order. Tones are "1" to "5". */
export const CLASS_NAMES: Record<OutputName, readonly string[]> = classes;

/** For each frame: where it is in its syllable (`state`), and that syllable's three parts. */
export interface AcousticFrames {
  frameCount: number;
  /** One track for each of the output's `CLASS_NAMES`, with one value a frame. */
  logProbabilities: Record<OutputName, Float32Array[]>;
  /** 0 where there is no voice. */
  pitchHz: Float32Array;
}

/** From `startFrame` up to, but not including, `endFrame`. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

export function getDurationSec({ startFrame, endFrame }: FrameRange): number {
  return (endFrame - startFrame) / FRAMES_PER_SEC;
}

export function getTimeRange(range: FrameRange): { startSec: number; endSec: number } {
  return { startSec: range.startFrame / FRAMES_PER_SEC, endSec: range.endFrame / FRAMES_PER_SEC };
}

export function getLogProbabilities(
  frames: AcousticFrames,
  output: OutputName,
  className: string,
): Float32Array {
  const track = frames.logProbabilities[output][CLASS_NAMES[output].indexOf(className)];
  if (!track) throw new Error(`Output "${output}" has no class "${className}"`);
  return track;
}
