import { expect, it } from "vitest";
import { centerPitchCurve, extractPitchCurve, POINTS_PER_SYLLABLE } from "./pitchCurve";

const RISING_HZ = [100, 105, 110, 116, 122, 128, 135];

function extractSyllableCurve(pitchHz: number[]) {
  const range = { startFrame: 0, endFrame: pitchHz.length };
  return centerPitchCurve(extractPitchCurve(Float32Array.from(pitchHz), [range]));
}

it("gives a low and a high voice the same curve", () => {
  const highCurve = extractSyllableCurve(RISING_HZ.map((hertz) => 2 * hertz));
  expect(highCurve).toEqual(extractSyllableCurve(RISING_HZ));
});

it("measures in semitones", () => {
  const curve = extractSyllableCurve([100, 119, 141, 168, 200]);
  expect([curve.at(0), curve.at(-1)]).toEqual([-6, 6]);
});

it("leaves a gap where there is no voice", () => {
  expect(extractSyllableCurve([0, 0, 0, ...RISING_HZ]).slice(0, 4)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

it("drops frames that jump by an octave", () => {
  const curve = extractSyllableCurve([200, 200, 200, 200, 200, 100, 100]);
  expect(new Set(curve)).toEqual(new Set([0, null]));
});

it("keeps both sides of a creaky stretch", () => {
  const curve = extractSyllableCurve([200, 190, 180, 85, 70, 185, 200, 215]);
  expect([curve.at(0), curve.at(10), curve.at(-1)].map((value) => value !== null)).toEqual([
    true,
    false,
    true,
  ]);
});

it("keeps the points of a skipped syllable, so that later ones stay aligned", () => {
  expect(extractSyllableCurve([])).toEqual(new Array(POINTS_PER_SYLLABLE).fill(null));
});
