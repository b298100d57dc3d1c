import type { TimeRange } from "@tonada/core/contract/editor/studio";
import { listIndexes } from "@tonada/core/course/collections";
import { SAMPLE_RATE } from "../../pronunciation/audio/decodeSpeech";

const WAVEFORM_LEVELS_PER_SEC = 100;

/** A window is a whole number of video frames, so a cut between windows keeps sound and picture in sync. */
const WINDOWS_PER_SEC = 10;
const MIN_PAUSE_WINDOW_COUNT = 3;
/** A shorter sound is a click, such as the key that starts the recording. */
const MIN_UTTERANCE_WINDOW_COUNT = 2;

/** -54 dBFS. */
const MIN_SPEECH_LEVEL = 0.002;
const NOISE_QUANTILE = 0.1;
const SPEECH_TO_NOISE_RATIO = 2.5;
/** The speech threshold stays between 30 and 20 dB under the loudest window. */
const THRESHOLD_TO_PEAK_RATIOS = { min: 0.03, max: 0.1 };

/** The root mean square of each whole window. */
function measureLevels(samples: Float32Array, windowsPerSec: number): number[] {
  const windowLength = SAMPLE_RATE / windowsPerSec;
  return listIndexes(Math.floor(samples.length / windowLength)).map((index) => {
    const window = samples.subarray(index * windowLength, (index + 1) * windowLength);
    return Math.sqrt(window.reduce((sum, sample) => sum + sample ** 2, 0) / windowLength);
  });
}

function computeSpeechThreshold(levels: readonly number[]): number {
  const sortedLevels = levels.toSorted((first, second) => first - second);
  const peak = sortedLevels.at(-1) ?? 0;
  const noise = sortedLevels[Math.floor(NOISE_QUANTILE * levels.length)] ?? 0;
  const { min, max } = THRESHOLD_TO_PEAK_RATIOS;
  return Math.max(
    MIN_SPEECH_LEVEL,
    min * peak,
    Math.min(max * peak, SPEECH_TO_NOISE_RATIO * noise),
  );
}

/** The stretches of sound between pauses. Empty for silence. */
export function findUtterances(samples: Float32Array): TimeRange[] {
  const levels = measureLevels(samples, WINDOWS_PER_SEC);
  const threshold = computeSpeechThreshold(levels);
  const runs: { startIndex: number; endIndex: number }[] = [];
  for (const [index, level] of levels.entries()) {
    if (level < threshold) continue;
    const lastRun = runs.at(-1);
    if (lastRun && index - lastRun.endIndex < MIN_PAUSE_WINDOW_COUNT) lastRun.endIndex = index + 1;
    else runs.push({ startIndex: index, endIndex: index + 1 });
  }
  return runs
    .filter((run) => run.endIndex - run.startIndex >= MIN_UTTERANCE_WINDOW_COUNT)
    .map((run) => ({
      startSec: run.startIndex / WINDOWS_PER_SEC,
      endSec: run.endIndex / WINDOWS_PER_SEC,
    }));
}

/** From 0 to 100. The square root makes weak consonants visible. */
export function computeWaveform(samples: Float32Array): number[] {
  const levels = measureLevels(samples, WAVEFORM_LEVELS_PER_SEC);
  const peak = levels.reduce((max, level) => Math.max(max, level), MIN_SPEECH_LEVEL);
  return levels.map((level) => Math.round(100 * Math.sqrt(level / peak)));
}
