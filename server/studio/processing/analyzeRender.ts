import { parseSyllables } from "@tonada/core/chinese/syllable";
import { MAX_TAKE_SEC } from "@tonada/core/contract/editor/studio";
import type { Cue } from "@tonada/core/contract/media";
import { VIDEO_PARTS } from "@tonada/core/studio/stages";
import { roundToMilliseconds } from "@tonada/core/studio/timing";
import { decodeSpeech, SAMPLE_RATE } from "../../pronunciation/audio/decodeSpeech";
import type { SpeechPool } from "../../pronunciation/SpeechPool";
import { extractWav, type ProgramPaths } from "./ffmpeg";
import { computeWaveform, findUtterances } from "./soundLevels";

export interface RenderAnalysis {
  durationSec: number;
  waveform: number[];
  spanishEndSec: number;
  /** Empty when the aligner does not hear the text. */
  cues: Cue[];
}

/** How much of a whole video's end is searched for the native part. */
const MAX_NATIVE_PART_SEC = 20;
/** An utterance longer than both limits cannot be the word, even said twice. */
const MIN_SPANISH_UTTERANCE_SEC = 2;
const MIN_SPANISH_SEC_PER_SYLLABLE = 1.2;
/** How long before its first cue the native part of a whole video starts. */
const LEAD_IN_SEC = 0.4;

/**
 * Where to start searching a whole video, best guess first. The explanation quotes the word too, so
 * the first guess is the end of the last utterance that must be Spanish.
 */
function listSearchStarts(samples: Float32Array, syllableCount: number): number[] {
  const earliestSec = Math.max(0, Math.floor(samples.length / SAMPLE_RATE) - MAX_NATIVE_PART_SEC);
  const minSec = Math.max(MIN_SPANISH_UTTERANCE_SEC, syllableCount * MIN_SPANISH_SEC_PER_SYLLABLE);
  const spanishEnds = findUtterances(samples)
    .filter(({ startSec, endSec }) => endSec - startSec > minSec && endSec > earliestSec)
    .map(({ endSec }) => endSec);
  return [...spanishEnds.toReversed(), earliestSec];
}

/** `nativeStartSec` is null for a whole video, in which the aligner finds the native part. */
export async function analyzeRender(
  { settings, speechPool }: { settings: ProgramPaths; speechPool: SpeechPool },
  filePath: string,
  pinyin: string,
  nativeStartSec: number | null,
): Promise<RenderAnalysis> {
  const content = await extractWav(settings, filePath, VIDEO_PARTS.length * MAX_TAKE_SEC);
  const samples = await decodeSpeech(content);
  const durationSec = roundToMilliseconds(samples.length / SAMPLE_RATE);
  const waveform = computeWaveform(samples);

  const searchStarts =
    nativeStartSec === null
      ? listSearchStarts(samples, parseSyllables(pinyin).length)
      : [nativeStartSec];
  for (const startSec of searchStarts) {
    const alignedCues = await speechPool.runTask("alignRecording", { content, pinyin, startSec });
    const [firstCue] = alignedCues;
    if (!firstCue) continue;
    const proposedSec = roundToMilliseconds(Math.max(startSec, firstCue.startSec - LEAD_IN_SEC));
    // The aligner's last frame may end after the last sample.
    const cues = alignedCues.map((cue) => ({ ...cue, endSec: Math.min(cue.endSec, durationSec) }));
    return { durationSec, waveform, spanishEndSec: nativeStartSec ?? proposedSec, cues };
  }
  return { durationSec, waveform, spanishEndSec: searchStarts[0] ?? 0, cues: [] };
}
