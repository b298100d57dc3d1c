// No list has hand-marked boundaries, so this joins lone syllables into words whose boundaries are
// known, says each word twice, and compares the cues with those boundaries.
import { parseSyllables } from "@tonada/core/chinese/syllable";
import { groupBy, listIndexes } from "@tonada/core/course/collections";
import { createRandom } from "@tonada/core/course/random";
import { alignRecording } from "@tonada/server/pronunciation/alignRecording";
import { decodeSpeech, SAMPLE_RATE } from "@tonada/server/pronunciation/audio/decodeSpeech";
import { computeMean } from "@tonada/server/pronunciation/statistics";
import { runMain, StartupError } from "@tonada/server/startup";
import { readFile } from "node:fs/promises";
import { encodeWav } from "../../test/support/encodeWav";
import { readClipList, type Clip } from "./clipList";

const TOLERANCE_SEC = 0.08;
const WORD_COUNT = 100;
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

/** For each expected cue, whether its start and its end are both within the tolerance. */
async function checkWord(clips: readonly Clip[]): Promise<boolean[]> {
  const syllables = await Promise.all(clips.map(readAudibleSamples));
  const expectedCues: { startSec: number; endSec: number }[] = [];
  let samples = PAUSE;
  for (const piece of listIndexes(REPETITION_COUNT).flatMap(() => [...syllables, PAUSE])) {
    const startSec = samples.length / SAMPLE_RATE;
    samples = samples.concat(piece);
    if (piece !== PAUSE) expectedCues.push({ startSec, endSec: samples.length / SAMPLE_RATE });
  }
  const content = encodeWav(Float32Array.from(samples), SAMPLE_RATE);
  const cues = await alignRecording({
    content,
    pinyin: clips.map((clip) => clip.pinyin).join(" "),
  });
  return expectedCues.map((expected, index) =>
    (["startSec", "endSec"] as const).every(
      (edge) => Math.abs(expected[edge] - (cues[index]?.[edge] ?? Infinity)) <= TOLERANCE_SEC,
    ),
  );
}

await runMain(async () => {
  const listPath = process.argv[2];
  if (!listPath) throw new StartupError("Usage: npm run eval:cues -- <list.tsv>");
  const clips = readClipList(listPath).filter((clip) => parseSyllables(clip.pinyin).length === 1);
  for (const [setName, setClips] of groupBy(clips, (clip) => clip.set)) {
    const shuffled = createRandom("5eed")
      .shuffle(setClips)
      .slice(0, 2 * WORD_COUNT);
    const outcomes: boolean[] = [];
    while (shuffled.length > 0) outcomes.push(...(await checkWord(shuffled.splice(0, 2))));
    const percent = (100 * computeMean(outcomes.map(Number))).toFixed(1);
    console.log(`${setName}: ${percent}% of ${outcomes.length} cues within ${TOLERANCE_SEC} s`);
  }
});
