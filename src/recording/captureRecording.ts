import { MAX_RECORDING_SEC, MIN_RECORDING_SEC } from "@tonada/core/contract/pronunciation";
import type { AudioRecorder, RecordingOptions } from "expo-audio";
import { configureAudioSession } from "@/src/media/audioSession";
import { stopPlayback } from "@/src/media/playSegments";

const POLL_INTERVAL_MS = 60;
/** Recorded after the release, because learners let go during their last syllable. */
const TAIL_MS = 200;
const MAX_HOLD_MS = MAX_RECORDING_SEC * 1000 - TAIL_MS - POLL_INTERVAL_MS;
/** Levels in dBFS that the meter shows as empty and as full. */
const METER_FLOOR_DB = -55;
const METER_CEILING_DB = -10;

interface CaptureOptions {
  recordingOptions: RecordingOptions;
  stopSignal: AbortSignal;
  /** `level` is from 0 to 1. */
  onProgress: (level: number, elapsedMs: number) => void;
}

export interface Capture {
  uri: string;
  isTooShort: boolean;
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function readLevel(recorder: AudioRecorder): number {
  const { metering = METER_FLOOR_DB } = recorder.getStatus();
  const level = (metering - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB);
  return Math.min(Math.max(level, 0), 1);
}

/** Returns how long the button was held, in milliseconds. */
async function recordUntilStopped(
  recorder: AudioRecorder,
  { stopSignal, onProgress }: CaptureOptions,
): Promise<number> {
  try {
    // Also after an early release: only a started recorder can stop and free the microphone.
    recorder.record();
    const startMs = Date.now();
    let elapsedMs = 0;
    while (!stopSignal.aborted && elapsedMs < MAX_HOLD_MS) {
      onProgress(readLevel(recorder), elapsedMs);
      await sleep(POLL_INTERVAL_MS);
      elapsedMs = Date.now() - startMs;
    }
    await sleep(TAIL_MS);
    return elapsedMs;
  } finally {
    // Android's `record` throws if the microphone is busy, and cannot be prepared again until `stop`.
    await recorder.stop();
  }
}

/** Records until `stopSignal` aborts or the time limit is reached. */
export async function captureRecording(
  recorder: AudioRecorder,
  options: CaptureOptions,
): Promise<Capture> {
  stopPlayback();
  await configureAudioSession("recording");
  try {
    // Without options, iOS would overwrite the previous recording's file.
    await recorder.prepareToRecordAsync(options.recordingOptions);
    const heldMs = await recordUntilStopped(recorder, options);
    if (!recorder.uri) throw new Error("recorder.uri is empty after stop()");
    return { uri: recorder.uri, isTooShort: heldMs < MIN_RECORDING_SEC * 1000 };
  } finally {
    await configureAudioSession("playback");
  }
}
