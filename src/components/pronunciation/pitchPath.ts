import type { Point } from "@tonada/core/contract/character";

export type PitchCurve = readonly (number | null)[];

/** The least range of the vertical axis, so that a level tone's small wobble still looks level. */
const MIN_RANGE_SEMITONES = 12;
const MARGIN_SEMITONES = 3;

export interface PitchAxis {
  center: number;
  range: number;
}

export function fitPitchAxis(curves: readonly PitchCurve[]): PitchAxis {
  const values = curves.flat().filter((value) => value !== null);
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  const range = Math.max(max - min + MARGIN_SEMITONES, MIN_RANGE_SEMITONES);
  return { center: (min + max) / 2, range };
}

/** SVG path data for `curve` in a box of `[width, height]`, with a gap wherever there is no voice. */
export function formatPitchPath(
  curve: PitchCurve,
  axis: PitchAxis,
  [width, height]: Point,
): string {
  return curve
    .map((semitones, index) => {
      if (semitones === null) return "";
      const x = ((index + 0.5) / curve.length) * width;
      const y = (0.5 - (semitones - axis.center) / axis.range) * height;
      const command = typeof curve[index - 1] === "number" ? "L" : "M";
      return `${command}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join("");
}
