// Compares the aligner's cues with the known boundaries of joined words.
import { alignRecording } from "@tonada/server/pronunciation/alignRecording";
import { SAMPLE_RATE } from "@tonada/server/pronunciation/audio/decodeSpeech";
import { computeMean } from "@tonada/server/pronunciation/statistics";
import { runMain, StartupError } from "@tonada/server/startup";
import { encodeWav } from "../../test/support/encodeWav";
import { CUE_TOLERANCE_SEC, drawWords, joinWord, type JoinedWord } from "./joinedWords";

const WORD_COUNT = 100;

/** For each expected cue, whether its start and its end are both within the tolerance. */
async function checkWord({ pinyin, samples, expectedCues }: JoinedWord): Promise<boolean[]> {
  const cues = await alignRecording({ content: encodeWav(samples, SAMPLE_RATE), pinyin });
  return expectedCues.map((expected, index) =>
    (["startSec", "endSec"] as const).every(
      (edge) => Math.abs(expected[edge] - (cues[index]?.[edge] ?? Infinity)) <= CUE_TOLERANCE_SEC,
    ),
  );
}

await runMain(async () => {
  const listPath = process.argv[2];
  if (!listPath) throw new StartupError("Usage: npm run eval:cues -- <list.tsv>");
  for (const [setName, words] of drawWords(listPath, WORD_COUNT)) {
    const outcomes: boolean[] = [];
    for (const clips of words) outcomes.push(...(await checkWord(await joinWord(clips))));
    const percent = (100 * computeMean(outcomes.map(Number))).toFixed(1);
    console.log(`${setName}: ${percent}% of ${outcomes.length} cues within ${CUE_TOLERANCE_SEC} s`);
  }
});
