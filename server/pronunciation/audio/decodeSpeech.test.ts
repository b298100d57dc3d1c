import { spawnSync } from "node:child_process";
import { expect, it } from "vitest";
import { createSpeechWav } from "../../../test/support/syntheticSpeech";
import { transcodeAudio } from "../../../test/support/transcodeAudio";
import { decodeSpeech, SAMPLE_RATE } from "./decodeSpeech";

const HAS_FFMPEG = spawnSync("ffmpeg", ["-version"]).status === 0;
// Long enough to be decoded in several chunks.
const DURATION_SEC = 14;
const WAV = createSpeechWav("ni2 hao3", { syllableSec: DURATION_SEC / 2, silenceSec: 0 });

it.runIf(HAS_FFMPEG).each(["m4a", "webm", "opus", "ogg", "mp3", "wav"] as const)(
  "decodes a whole %s file",
  async (extension) => {
    const samples = await decodeSpeech(await transcodeAudio(WAV, extension));
    expect(Math.abs(samples.length / SAMPLE_RATE - DURATION_SEC)).toBeLessThan(0.1);
  },
);

it("stops at maxDurationSec", async () => {
  expect(await decodeSpeech(WAV, 2)).toHaveLength(2 * SAMPLE_RATE);
});

it("returns no samples for a WAV file whose sample rate is 1 Hz", async () => {
  const content = Buffer.from(WAV);
  content.writeUInt32LE(1, 24);
  expect(await decodeSpeech(content)).toHaveLength(0);
});
