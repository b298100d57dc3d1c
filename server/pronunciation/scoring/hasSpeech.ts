import { SAMPLE_RATE } from "../audio/decodeSpeech";
import { FRAMES_PER_SEC, getLogProbabilities, type AcousticFrames } from "../model/acousticFrames";

const MIN_SPEECH_SEC = 0.08;
const MAX_SILENCE_PROBABILITY = 0.2;
/**
 * In dB full scale. The model ignores gain, so it could hear syllables in a faint background.
 * Creaky voice has no pitch, and counts where it is louder than a breath.
 */
const MIN_LEVEL_DB = { voiced: -55, unvoiced: -32 };
/** Speech rises and falls by more than this. A hum does not. */
const MIN_LEVEL_RANGE_DB = 4;

function measureLevelDb(samples: Float32Array, frame: number): number {
  const length = SAMPLE_RATE / FRAMES_PER_SEC;
  const window = samples.subarray(frame * length, (frame + 1) * length);
  return 10 * Math.log10(window.reduce((total, sample) => total + sample ** 2, 0) / length);
}

export function hasSpeech(samples: Float32Array, frames: AcousticFrames): boolean {
  const silence = getLogProbabilities(frames, "state", "silence");
  const levelsDb = silence.map((_value, frame) => measureLevelDb(samples, frame));
  const speechLevelsDb = levelsDb.filter(
    (levelDb, frame) =>
      levelDb > MIN_LEVEL_DB[frames.pitchHz[frame] ? "voiced" : "unvoiced"] &&
      Math.exp(silence[frame] ?? 0) < MAX_SILENCE_PROBABILITY,
  );
  return (
    speechLevelsDb.length >= MIN_SPEECH_SEC * FRAMES_PER_SEC &&
    Math.max(...speechLevelsDb) - Math.min(...levelsDb) >= MIN_LEVEL_RANGE_DB
  );
}
