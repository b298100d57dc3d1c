import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { createNoiseSource } from "../../test/support/syntheticSpeech";

/** Adds white noise, `snrDb` below the mean power of `samples`. The same input gets the same noise. */
export function addNoise(samples: Float32Array, snrDb: number): Float32Array {
  const power = samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length;
  // Uniform noise from -a to a has a power of a² / 3.
  const amplitude = Math.sqrt((3 * power) / 10 ** (snrDb / 10));
  const drawNoise = createNoiseSource();
  return samples.map((sample) => sample + amplitude * drawNoise());
}

/** Returns the file as 64 kbit/s AAC in an m4a container. Needs FFmpeg. */
export async function encodeAac(inputPath: string): Promise<Buffer> {
  const outputPath = path.join(tmpdir(), `${randomUUID()}.m4a`);
  const codecOptions = ["-ac", "1", "-ar", "44100", "-c:a", "aac", "-b:a", "64k"];
  try {
    await promisify(execFile)("ffmpeg", ["-i", inputPath, ...codecOptions, outputPath]);
    return await readFile(outputPath);
  } finally {
    await rm(outputPath, { force: true });
  }
}
