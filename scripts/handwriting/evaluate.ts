import { readFileSync } from "node:fs";
import { hanziSchema, pointSchema } from "@tonada/core/contract/character";
import { judgeStroke } from "@tonada/core/handwriting/judgeStroke";
import type { Polyline } from "@tonada/core/handwriting/polyline";
import { xoroshiro128plus, type RandomGenerator } from "pure-rand";
import { z } from "zod";
import { readMedians } from "./readMedians";
import { createStrokeCases, densifyPolyline, type CaseKind } from "./strokeCases";

/** Samples of every other source are freehand, and are judged as written from memory. */
const TRACED_SOURCE = "tomoe-zh_CN";

const TARGETS: { kind: CaseKind; minPercent: number }[] = [
  { kind: "right", minPercent: 99 },
  { kind: "next", minPercent: 99.5 },
  { kind: "reversed", minPercent: 99.5 },
  { kind: "half", minPercent: 80 },
  { kind: "tap", minPercent: 99.9 },
  { kind: "scribble", minPercent: 99.9 },
];

const sampleSchema = z.object({
  hanzi: hanziSchema,
  source: z.string(),
  strokes: z.array(z.array(pointSchema).min(1)),
});
type Sample = z.infer<typeof sampleSchema>;

interface CaseResult {
  sample: Sample;
  kind: CaseKind;
  isJudgedCorrectly: boolean;
}

async function judgeSample(sample: Sample, generator: RandomGenerator): Promise<CaseResult[]> {
  const medians = await readMedians(sample.hanzi);
  const strokes = sample.strokes.map(densifyPolyline);
  const earlier: Polyline[] = [];
  const isAccepted = (drawn: Polyline): boolean =>
    judgeStroke({ drawn, medians, earlier, fromMemory: sample.source !== TRACED_SOURCE }).passed;

  const results: CaseResult[] = [];
  for (const [index, stroke] of strokes.entries()) {
    const cases = createStrokeCases(stroke, strokes[index + 1], generator);
    for (const { kind } of TARGETS) {
      const drawn = cases[kind];
      if (!drawn) continue;
      results.push({ sample, kind, isJudgedCorrectly: isAccepted(drawn) === (kind === "right") });
    }
    // As in the app, the median replaces a stroke that was not accepted.
    earlier.push(isAccepted(stroke) ? stroke : (medians[index] ?? stroke));
  }
  return results;
}

function calculatePercent(results: readonly CaseResult[], kind: CaseKind): number {
  const resultsOfKind = results.filter((result) => result.kind === kind);
  const correctCount = resultsOfKind.filter((result) => result.isJudgedCorrectly).length;
  return (100 * correctCount) / resultsOfKind.length;
}

function summarizeResults(results: readonly CaseResult[]): Record<string, number> {
  const percents = TARGETS.map(({ kind }) => [
    kind,
    Number(calculatePercent(results, kind).toFixed(2)),
  ]);
  const strokeCount = results.filter((result) => result.kind === "right").length;
  return { strokes: strokeCount, ...Object.fromEntries(percents) };
}

/** The judge's thresholds are tuned only on characters with an even code point. */
function isTuningSample({ hanzi }: Sample): boolean {
  return hanzi.charCodeAt(0) % 2 === 0;
}

function printResults(results: readonly CaseResult[]): void {
  const summarizeWhere = (isIncluded: (sample: Sample) => boolean): Record<string, number> =>
    summarizeResults(results.filter(({ sample }) => isIncluded(sample)));
  const sources = [...new Set(results.map(({ sample }) => sample.source))];
  console.log("Percent of right strokes accepted, and of each kind of wrong stroke refused:");
  console.table({
    all: summarizeResults(results),
    "tuning characters": summarizeWhere(isTuningSample),
    "held-out characters": summarizeWhere((sample) => !isTuningSample(sample)),
    ...Object.fromEntries(
      sources.map((source) => [source, summarizeWhere((sample) => sample.source === source)]),
    ),
  });
}

const samplesPath = process.argv[2];
if (!samplesPath) {
  console.error("Usage: npm run eval:handwriting -- <samples.jsonl>");
  process.exit(2);
}

const generator = xoroshiro128plus(1);
const results: CaseResult[] = [];
for (const line of readFileSync(samplesPath, "utf8").trim().split("\n")) {
  results.push(...(await judgeSample(sampleSchema.parse(JSON.parse(line)), generator)));
}

printResults(results);
for (const { kind, minPercent } of TARGETS) {
  if (calculatePercent(results, kind) >= minPercent) continue;
  console.error(`"${kind}" is under its target of ${minPercent}%`);
  process.exitCode = 1;
}
