import { expect, it } from "vitest";
import { SAMPLE_RATE } from "../audio/decodeSpeech";
import { runAcousticModel } from "../model/runAcousticModel";
import { hasSpeech } from "./hasSpeech";

function createBeep(frequencyHz: number): Float32Array {
  return Float32Array.from({ length: SAMPLE_RATE }, (_, index) => {
    const timeSec = index / SAMPLE_RATE;
    return timeSec > 0.3 && timeSec < 0.7 ? 0.3 * Math.sin(2 * Math.PI * frequencyHz * timeSec) : 0;
  });
}

it.each([220, 440, 880])("does not take a beep of %i Hz for speech", async (frequencyHz) => {
  const samples = createBeep(frequencyHz);
  expect(hasSpeech(samples, await runAcousticModel(samples))).toBe(false);
});
