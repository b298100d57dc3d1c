import { parseSyllables } from "@tonada/core/chinese/syllable";
import { MAX_RECORDING_SEC, MIN_RECORDING_SEC } from "@tonada/core/contract/pronunciation";
import { detectAudioFormat, type AudioFormat } from "./audio/audioFormat";
import { decodeSpeech, SAMPLE_RATE } from "./audio/decodeSpeech";
import { runAcousticModel } from "./model/runAcousticModel";
import { assessSpeech, type Assessment } from "./scoring/assessSpeech";
import { hasSpeech } from "./scoring/hasSpeech";

export interface SpeechInput {
  /** An audio or video file. Its format is recognised by content. */
  content: Uint8Array;
  /** Numbered pinyin: `ni3 hao3`. */
  pinyin: string;
}

export type Rejection = "no_speech" | "too_long" | "unsupported_format";

export type ScoringResult =
  { assessment: Assessment; format: AudioFormat } | { rejection: Rejection };

/** A phone stops its recorder a moment after the app's timer fires. */
const MAX_DURATION_SEC = MAX_RECORDING_SEC + 1;
/** Over 500 kbit/s. An m4a file is decoded in one piece, so its size must bound its duration. */
const MAX_M4A_BYTES = 1_100_000;
/** A recorder that is stopped at once leaves a few header bytes, which count as no speech. */
const MAX_EMPTY_FILE_BYTES = 100;

export async function scoreRecording({ content, pinyin }: SpeechInput): Promise<ScoringResult> {
  if (content.length <= MAX_EMPTY_FILE_BYTES) return { rejection: "no_speech" };
  const format = detectAudioFormat(content);
  if (!format) return { rejection: "unsupported_format" };
  if (format === "m4a" && content.length > MAX_M4A_BYTES) return { rejection: "too_long" };

  const samples = await decodeSpeech(content, MAX_DURATION_SEC);
  const durationSec = samples.length / SAMPLE_RATE;
  if (durationSec >= MAX_DURATION_SEC) return { rejection: "too_long" };
  if (durationSec < MIN_RECORDING_SEC) return { rejection: "no_speech" };

  const frames = await runAcousticModel(samples);
  if (!hasSpeech(samples, frames)) return { rejection: "no_speech" };
  return { assessment: assessSpeech(frames, parseSyllables(pinyin)), format };
}
