import { expect, it } from "vitest";
import { resampleAudio } from "./resample";

function createSine(frequencyHz: number, sampleRate: number): Float32Array {
  return new Float32Array(sampleRate / 10).map((_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
}

/** Ignores the edges, where the filter reads past the input. */
function findPeak(samples: Float32Array): number {
  return Math.max(...samples.slice(100, -100).map(Math.abs));
}

it.each([8000, 22_050, 44_100, 48_000])("keeps a 1 kHz tone sampled at %d Hz", (inputRate) => {
  const output = resampleAudio(createSine(1000, inputRate), inputRate, 16_000);
  const errors = createSine(1000, 16_000).map((expected, index) => expected - (output[index] ?? 0));
  expect(findPeak(errors)).toBeLessThan(0.01);
});

it("removes a tone that would alias", () => {
  expect(findPeak(resampleAudio(createSine(11_000, 48_000), 48_000, 16_000))).toBeLessThan(0.01);
});
