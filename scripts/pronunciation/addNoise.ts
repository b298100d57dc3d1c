import { createNoiseSource } from "../../test/support/syntheticSpeech";

/** Adds white noise, `snrDb` below the mean power of `samples`. The same input gets the same noise. */
export function addNoise(samples: Float32Array, snrDb: number): Float32Array {
  const power = samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length;
  // Uniform noise from -a to a has a power of a² / 3.
  const amplitude = Math.sqrt((3 * power) / 10 ** (snrDb / 10));
  const drawNoise = createNoiseSource();
  return samples.map((sample) => sample + amplitude * drawNoise());
}
