// These tests need people's voices, which are not in the repository. See docs/pronunciation.md.
import { scorePronunciationEndpoint } from "@tonada/core/contract/pronunciation";
import { resolveProjectPath } from "@tonada/server/paths";
import { alignRecording } from "@tonada/server/pronunciation/alignRecording";
import { decodeSpeech } from "@tonada/server/pronunciation/audio/decodeSpeech";
import { runAcousticModel } from "@tonada/server/pronunciation/model/runAcousticModel";
import { computeMean } from "@tonada/server/pronunciation/statistics";
import { getSyllableSourcePath, getWordSourcePath } from "@tonada/server/voices/collections";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import pMap from "p-map";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { readClipList, type Clip } from "../../scripts/pronunciation/clipList";
import {
  computeErrorRates,
  judgeClip,
  measureClip,
  type ClipResult,
  type ClipVerdict,
} from "../../scripts/pronunciation/measureClip";
import { createLearner } from "../support/learners";
import { startTestServer } from "../support/testServer";

const DEV_LIST_PATH = resolveProjectPath("../shared/speech/dev.tsv");
const VOICES_DIRECTORY = resolveProjectPath("../shared/voices");

const WHOLE_SET_TIMEOUT_MS = 300_000;

const server = await startTestServer();
afterAll(() => server.close());
const learner = await createLearner(server);

function scoreFile(file: Uint8Array, pinyin: string) {
  return learner.call(scorePronunciationEndpoint, { file, body: { targetText: pinyin, pinyin } });
}

function readWordFile(hanzi: string): Buffer {
  return readFileSync(path.join(VOICES_DIRECTORY, getWordSourcePath(hanzi)));
}

function sampleClips(setName: string, interval: number): Clip[] {
  return readClipList(DEV_LIST_PATH).filter(
    (clip, index) => clip.set === setName && index % interval === 0,
  );
}

describe.runIf(existsSync(VOICES_DIRECTORY))("native words", () => {
  it.each([
    ["可以", "ke3 yi3"],
    ["水果", "shui3 guo3"],
    ["谢谢", "xie4 xie5"],
    ["女儿", "nv3 er2"],
    ["有点儿", "you3 dian3 r5"],
  ])("passes %s with no correction", async (hanzi, pinyin) => {
    const attempt = await scoreFile(readWordFile(hanzi), pinyin);
    expect(attempt.overall).toBeGreaterThan(85);
    expect(attempt.corrections).toEqual([]);
  });

  it("finds two syllables in 女儿, which has no erhua", async () => {
    const { syllableScores } = await scoreFile(readWordFile("女儿"), "nv3 er2");
    expect(syllableScores.filter((score) => score.endSec > score.startSec)).toHaveLength(2);
  });

  it("hears bà said for pà", async () => {
    const file = readFileSync(path.join(VOICES_DIRECTORY, getSyllableSourcePath("ba4")));
    const attempt = await scoreFile(file, "pa4");
    expect(attempt.corrections).toEqual([{ syllableIndex: 0, part: "initial" }]);
    expect(attempt.coachText).toContain("En «pà» oímos «bà».");
  });

  it.each([
    ["长", ["chang2", "zhang3"]],
    ["行", ["xing2", "hang2"]],
    ["还", ["hai2", "huan2"]],
  ])("assigns the file of %s to exactly one reading", async (hanzi, otherReadings) => {
    const content = readWordFile(hanzi);
    const cueLists = await pMap(otherReadings, (pinyin) =>
      alignRecording({ content, pinyin, otherReadings }),
    );
    expect(cueLists.flat()).toHaveLength(1);
  });
});

describe.runIf(existsSync(DEV_LIST_PATH))("speakers that the model never heard", () => {
  describe.each(["syllables-slow", "commonvoice"])("all of %s", (setName) => {
    const verdicts: ClipVerdict[] = [];
    beforeAll(async () => {
      for (const clip of sampleClips(setName, 1)) {
        const samples = await decodeSpeech(readFileSync(clip.path));
        verdicts.push(judgeClip(samples, await runAcousticModel(samples), clip.pinyin));
      }
    }, WHOLE_SET_TIMEOUT_MS);

    it("passes at least 90% of the clips", () => {
      expect(
        computeMean(verdicts.map((verdict) => Number(verdict.isPassed))),
      ).toBeGreaterThanOrEqual(0.9);
    });

    it("leaves at least 80% of the clips uncorrected", () => {
      expect(
        computeMean(verdicts.map((verdict) => Number(verdict.isUncorrected))),
      ).toBeGreaterThanOrEqual(0.8);
    });
  });

  // The limits catch a regression on a sample. They are not the targets.
  describe.each([
    {
      setName: "syllables-slow",
      interval: 3,
      maxErrors: { tone: 0.03, initial: 0.06, final: 0.12 },
    },
    { setName: "commonvoice", interval: 6, maxErrors: { tone: 0.11, initial: 0.08, final: 0.13 } },
  ])("$setName", ({ setName, interval, maxErrors }) => {
    let results: ClipResult[];
    beforeAll(async () => {
      results = await pMap(
        sampleClips(setName, interval),
        async (clip) => measureClip(await decodeSpeech(readFileSync(clip.path)), clip.pinyin),
        { concurrency: 1 },
      );
    });

    it.each(["tone", "initial", "final"] as const)(
      "tells a right %s from a changed one",
      (part) => {
        expect(computeErrorRates(results, part).error).toBeLessThan(maxErrors[part]);
      },
    );
  });

  it("fails another sentence and says so", async () => {
    for (const clip of sampleClips("commonvoice", 40)) {
      const attempt = await scoreFile(readFileSync(clip.path), "wo3 hen3 xi3 huan5 he1 ka1 fei1");
      expect(attempt.overall).toBeLessThan(60);
      expect(attempt.coachText).toContain("frase");
    }
  });
});
