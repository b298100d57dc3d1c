import { syllablePartSchema } from "@tonada/core/contract/pronunciation";
import { groupBy } from "@tonada/core/course/collections";
import { decodeSpeech } from "@tonada/server/pronunciation/audio/decodeSpeech";
import { computeMean, computeMedian } from "@tonada/server/pronunciation/statistics";
import { runMain, StartupError } from "@tonada/server/startup";
import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import { transcodeAudio } from "../../test/support/transcodeAudio";
import { addNoise } from "./addNoise";
import { readClipList, type Clip } from "./clipList";
import { computeErrorRates, measureClip, type ClipResult } from "./measureClip";

const USAGE = "Usage: npm run eval:pronunciation -- <list.tsv> [--snr <dB>] [--aac] [--sweep]";
const SWEEP_SHIFTS = [-1.5, -1, -0.5, 0, 0.5, 1, 1.5];

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { snr: { type: "string" }, aac: { type: "boolean" }, sweep: { type: "boolean" } },
});

async function loadSamples(clip: Clip): Promise<Float32Array> {
  const content = await readFile(clip.path);
  const samples = await decodeSpeech(options.aac ? await transcodeAudio(content, "m4a") : content);
  if (samples.length === 0) throw new StartupError(`Cannot decode ${clip.path}`);
  return options.snr ? addNoise(samples, Number(options.snr)) : samples;
}

function formatPercent(rate: number): string {
  return (100 * rate).toFixed(1);
}

function formatErrors(results: readonly ClipResult[], shift = 0): Record<string, string> {
  return Object.fromEntries(
    syllablePartSchema.options.map((part) => {
      const { error, falseAlarms, misses } = computeErrorRates(results, part, shift);
      const rates = [falseAlarms, misses].map(formatPercent).join(" / ");
      return [part, `${formatPercent(error)}% (${rates})`];
    }),
  );
}

function summarizeSet(results: readonly ClipResult[]): Record<string, string | number> {
  return {
    clips: results.length,
    ...formatErrors(results),
    passed: `${formatPercent(computeMean(results.map((result) => Number(result.isPassed))))}%`,
    uncorrected: `${formatPercent(computeMean(results.map((result) => Number(result.isUncorrected))))}%`,
    "median score": computeMedian(results.map((result) => result.overall)),
  };
}

await runMain(async () => {
  const [listPath] = positionals;
  if (!listPath) throw new StartupError(USAGE);
  const summaries: Record<string, object> = {};
  for (const [setName, clips] of groupBy(readClipList(listPath), (clip) => clip.set)) {
    console.log(`Scoring ${clips.length} clips of ${setName}`);
    const results: ClipResult[] = [];
    for (const clip of clips) results.push(await measureClip(await loadSamples(clip), clip.pinyin));
    summaries[setName] = summarizeSet(results);
    if (options.sweep) {
      console.table(SWEEP_SHIFTS.map((shift) => ({ shift, ...formatErrors(results, shift) })));
    }
  }
  console.log("Error (right parts under 60 / changed parts at 60 or more)");
  console.table(summaries);
});
