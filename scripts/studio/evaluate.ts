// Sends joined words through the studio's processing, as a browser's take with room noise after
// another part, and compares the cues of the encoded video with the known syllable starts.
import type { TakePart } from "@tonada/core/contract/editor/studio";
import { SAMPLE_RATE } from "@tonada/server/pronunciation/audio/decodeSpeech";
import { SpeechPool } from "@tonada/server/pronunciation/SpeechPool";
import { computeMedian } from "@tonada/server/pronunciation/statistics";
import { parseSettings, settingsSchema } from "@tonada/server/settings";
import { runMain, StartupError } from "@tonada/server/startup";
import { analyzeRender } from "@tonada/server/studio/processing/analyzeRender";
import {
  joinSegments,
  sumDurations,
  type Segment,
} from "@tonada/server/studio/processing/encoding";
import { withTemporaryDirectory } from "@tonada/server/studio/processing/ffmpeg";
import { inspectTake } from "@tonada/server/studio/processing/inspectTake";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import pMap from "p-map";
import { encodeWav } from "../../test/support/encodeWav";
import { createSpeechWav, synthesizeRoomNoise } from "../../test/support/syntheticSpeech";
import { createVideo } from "../../test/support/takeFiles";
import {
  CUE_TOLERANCE_SEC,
  drawWords,
  joinWord,
  type JoinedWord,
} from "../pronunciation/joinedWords";

const WORD_COUNT = 30;
const CONCURRENCY = 3;
const SPEECH_GAIN = 0.4;
const NOISE_GAIN = 0.1;

const settings = parseSettings(
  settingsSchema.pick({ FFMPEG_PATH: true, FFPROBE_PATH: true }),
  process.env,
);
const context = { settings, speechPool: new SpeechPool(1) };

async function storeTake(directory: string, part: TakePart, wav: Uint8Array): Promise<Segment> {
  const filePath = path.join(directory, part);
  await writeFile(filePath, await createVideo(wav, "browserWebm"));
  return { filePath, ...(await inspectTake(settings, filePath, part)) };
}

/** The error of each cue's start, in seconds. Infinite for a cue that is missing. */
function measureErrors(
  firstPart: Segment,
  { pinyin, samples, expectedCues }: JoinedWord,
): Promise<number[]> {
  const noise = synthesizeRoomNoise(Math.ceil(samples.length / SAMPLE_RATE));
  const mix = samples.map(
    (sample, index) => SPEECH_GAIN * sample + NOISE_GAIN * (noise[index] ?? 0),
  );
  return withTemporaryDirectory(async (directory) => {
    const nativePart = await storeTake(directory, "native", encodeWav(mix, SAMPLE_RATE));
    const outputPath = path.join(directory, "render.mp4");
    await joinSegments(settings, [firstPart, nativePart], "video", outputPath);
    const nativeStartSec = sumDurations([firstPart]);
    const { cues } = await analyzeRender(context, outputPath, pinyin, nativeStartSec);
    const offsetSec = nativeStartSec - nativePart.startSec;
    return expectedCues.map(({ startSec }, index) =>
      Math.abs(offsetSec + startSec - (cues[index]?.startSec ?? Infinity)),
    );
  });
}

function printErrors(name: string, errorsSec: number[]): void {
  const hitCount = errorsSec.filter((errorSec) => errorSec <= CUE_TOLERANCE_SEC).length;
  const percent = ((100 * hitCount) / errorsSec.length).toFixed(1);
  const medianMs = Math.round(1000 * computeMedian(errorsSec));
  const missingCount = errorsSec.filter((errorSec) => errorSec === Infinity).length;
  console.log(
    `${name}: ${percent}% of ${errorsSec.length} cues start within ${CUE_TOLERANCE_SEC} s; ` +
      `median error ${medianMs} ms; ${missingCount} missing`,
  );
}

await runMain(async () => {
  const [listPath, ...setNames] = process.argv.slice(2);
  if (!listPath) throw new StartupError("Usage: npm run eval:studio -- <list.tsv> [set…]");
  await withTemporaryDirectory(async (directory) => {
    const firstPart = await storeTake(directory, "spanish", createSpeechWav("ma1"));
    const allErrorsSec: number[] = [];
    for (const [setName, words] of drawWords(listPath, WORD_COUNT)) {
      if (setNames.length > 0 && !setNames.includes(setName)) continue;
      const errorsSec = await pMap(
        words,
        async (clips) => measureErrors(firstPart, await joinWord(clips)),
        {
          concurrency: CONCURRENCY,
        },
      );
      printErrors(setName, errorsSec.flat());
      allErrorsSec.push(...errorsSec.flat());
    }
    printErrors("all", allErrorsSec);
  });
  await context.speechPool.close();
});
