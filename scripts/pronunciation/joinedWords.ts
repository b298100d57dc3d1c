// No list has marked boundaries, so lone syllables are joined into words whose boundaries are known.
import { parseSyllables } from "@tonada/core/chinese/syllable";
import type { TimeRange } from "@tonada/core/contract/editor/studio";
import { groupBy, listIndexes } from "@tonada/core/course/collections";
import { createRandom } from "@tonada/core/course/random";
import { splitIntoBatches } from "@tonada/server/database/queries";
import { decodeSpeech, SAMPLE_RATE } from "@tonada/server/pronunciation/audio/decodeSpeech";
import { readFile } from "node:fs/promises";
import { readClipList, type Clip } from "./clipList";

export interface JoinedWord {
  pinyin: string;
  samples: Float32Array;
  expectedCues: TimeRange[];
}

export const CUE_TOLERANCE_SEC = 0.08;

const SYLLABLES_PER_WORD = 2;
const REPETITION_COUNT = 2;
/** 26 dB below the syllable's peak. */
const AUDIBLE_AMPLITUDE = 0.05;
const PAUSE = new Array<number>(0.6 * SAMPLE_RATE).fill(0);

async function readAudibleSamples(clip: Clip): Promise<number[]> {
  const decoded = await decodeSpeech(await readFile(clip.path));
  const peak = decoded.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const samples = Array.from(decoded, (sample) => sample / peak);
  const isAudible = (sample: number): boolean => Math.abs(sample) > AUDIBLE_AMPLITUDE;
  return samples.slice(samples.findIndex(isAudible), samples.findLastIndex(isAudible));
}

/** For each set of the list, the clips of `wordCount` random words. The same on every run. */
export function drawWords(listPath: string, wordCount: number): [string, Clip[][]][] {
  const clips = readClipList(listPath).filter((clip) => parseSyllables(clip.pinyin).length === 1);
  return [...groupBy(clips, (clip) => clip.set)].map(([setName, setClips]) => {
    const shuffledClips = createRandom("5eed").shuffle(setClips);
    return [setName, splitIntoBatches(shuffledClips, SYLLABLES_PER_WORD).slice(0, wordCount)];
  });
}

/** The word twice, with a pause before, between and after. */
export async function joinWord(clips: readonly Clip[]): Promise<JoinedWord> {
  const syllables = await Promise.all(clips.map(readAudibleSamples));
  const expectedCues: TimeRange[] = [];
  let samples = PAUSE;
  for (const piece of listIndexes(REPETITION_COUNT).flatMap(() => [...syllables, PAUSE])) {
    const startSec = samples.length / SAMPLE_RATE;
    samples = samples.concat(piece);
    if (piece !== PAUSE) expectedCues.push({ startSec, endSec: samples.length / SAMPLE_RATE });
  }
  const pinyin = clips.map((clip) => clip.pinyin).join(" ");
  return { pinyin, samples: Float32Array.from(samples), expectedCues };
}
