import { parseSyllables } from "@tonada/core/chinese/syllable";
import type { Cue } from "@tonada/core/contract/media";
import { decodeSpeech, SAMPLE_RATE } from "./audio/decodeSpeech";
import { runAcousticModel } from "./model/runAcousticModel";
import type { SpeechInput } from "./scoreRecording";
import { alignSyllables } from "./scoring/alignSyllables";
import { findCues } from "./scoring/findCues";

export interface AlignmentInput extends SpeechInput {
  /** Where the Mandarin starts, such as the end of a video's Spanish segment. */
  startSec?: number;
  /** Other pinyin that the file may hold, such as the other readings of its hanzi. */
  otherReadings?: readonly string[];
}

/** The model's memory use grows with the square of the duration. */
const MAX_SEARCH_SEC = 40;

/**
 * Returns one cue a syllable for each time that `pinyin` is spoken, timed from the file's start.
 * Empty when the file has no audio, says something else, or fits one of `otherReadings` better.
 */
export async function alignRecording({
  content,
  pinyin,
  startSec = 0,
  otherReadings = [],
}: AlignmentInput): Promise<Cue[]> {
  const decoded = await decodeSpeech(content, startSec + MAX_SEARCH_SEC);
  const samples = decoded.slice(Math.round(startSec * SAMPLE_RATE));
  if (samples.length === 0) return [];
  const frames = await runAcousticModel(samples);
  const measureFit = (reading: string): number =>
    alignSyllables(frames, parseSyllables(reading)).score;
  if (otherReadings.some((reading) => measureFit(reading) > measureFit(pinyin))) return [];

  const addOffset = (timeSec: number): number => Math.round(1000 * (startSec + timeSec)) / 1000;
  return findCues(frames, parseSyllables(pinyin)).map((cue) => ({
    ...cue,
    startSec: addOffset(cue.startSec),
    endSec: addOffset(cue.endSec),
  }));
}
