import { parseSyllables } from "@tonada/core/chinese/syllable";
import { MAX_RECORDING_SEC } from "@tonada/core/contract/pronunciation";
import { decodeSpeech } from "./audio/decodeSpeech";
import { runAcousticModel } from "./model/runAcousticModel";
import type { SpeechInput } from "./scoreRecording";
import { alignSyllables } from "./scoring/alignSyllables";
import { extractPitchCurve, type PitchCurve } from "./scoring/pitchCurve";

export interface PitchInput extends SpeechInput {
  /** The speaker's median pitch, when it is known from more than this recording. */
  referenceHz?: number;
}

/** Undefined when `content` has no voice. */
export async function measurePitch(input: PitchInput): Promise<PitchCurve | undefined> {
  const samples = await decodeSpeech(input.content, MAX_RECORDING_SEC);
  if (samples.length === 0) return undefined;
  const frames = await runAcousticModel(samples);
  const { syllables } = alignSyllables(frames, parseSyllables(input.pinyin));
  const curve = extractPitchCurve(frames.pitchHz, syllables, input.referenceHz);
  return curve.some((value) => value !== null) ? curve : undefined;
}
