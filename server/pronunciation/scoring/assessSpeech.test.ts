import { parseSyllables } from "@tonada/core/chinese/syllable";
import { PART_PASS_SCORE, syllablePartSchema } from "@tonada/core/contract/pronunciation";
import { describe, expect, it } from "vitest";
import { buildFrames } from "../../../test/support/acousticFrames";
import { assessSpeech } from "./assessSpeech";

function assessPinyin(spoken: string, target: string) {
  return assessSpeech(buildFrames(spoken), parseSyllables(target));
}

function listWrongParts(spoken: string, target: string): string[] {
  return assessPinyin(spoken, target).syllableScores.flatMap((score) =>
    syllablePartSchema.options
      .filter((part) => score[part] < PART_PASS_SCORE)
      .map((part) => `${score.syllable} ${part}`),
  );
}

function listScores(spoken: string, target: string, criterion: "fluency" | "rhythm"): number[] {
  return assessPinyin(spoken, target).syllableScores.map((score) => score[criterion]);
}

describe("sounds", () => {
  it.each([
    ["ba4", "pa4", "pa4 initial"],
    ["ban1", "bang1", "bang1 final"],
    ["ma2", "ma3", "ma3 tone"],
    ["zi1", "zhi1", "zhi1 initial"],
    ["hai4", "ai4", "ai4 initial"],
    ["wo3 shi4 lao3 si1", "wo3 shi4 lao3 shi1", "shi1 initial"],
  ])("%s said for %s loses only on %s", (spoken, target, expected) => {
    expect(listWrongParts(spoken, target)).toEqual([expected]);
  });

  it("lowers only a skipped syllable", () => {
    const { syllableScores } = assessPinyin("_ wo3 lao3 shi1 _", "wo3 shi4 lao3 shi1");
    const lowestScores = syllableScores.map(({ tone, initial, final, fluency, rhythm }) =>
      Math.min(tone, initial, final, fluency, rhythm),
    );
    expect(lowestScores.map((score) => score > 95)).toEqual([true, false, true, true]);
  });

  it("fails another phrase", () => {
    expect(assessPinyin("xie4 xie5", "ni3 hao3").overall).toBeLessThan(40);
  });
});

describe("third-tone sandhi", () => {
  it.each([
    ["ni2 hao3", "ni3 hao3"],
    ["ni3 _ hao3", "ni3 hao3"],
    ["wo2 hen2 hao3", "wo3 hen3 hao3"],
    ["wo3 hen2 hao3", "wo3 hen3 hao3"],
    ["na2 li5", "na3 li5"],
  ])("accepts %s for %s", (spoken, target) => {
    expect(listWrongParts(spoken, target)).toEqual([]);
  });

  it.each([
    ["ni3 hao3", "ni3 hao3", "ni3 tone"],
    ["wo3 hen3 hao3", "wo3 hen3 hao3", "hen3 tone"],
    ["ni2 hao2", "ni3 hao3", "hao3 tone"],
    ["wo2 men5", "wo3 men5", "wo3 tone"],
  ])("refuses %s for %s", (spoken, target, expected) => {
    expect(listWrongParts(spoken, target)).toEqual([expected]);
  });
});

describe("erhua", () => {
  it("accepts a final that lost its -n", () => {
    expect(listWrongParts("dia3", "dian3 r5")).toEqual([]);
  });

  it("does not count the r as a restart", () => {
    expect(listScores("na3 er5:6", "na3 r5", "fluency")).toEqual([100]);
  });
});

describe("timing", () => {
  it("gives slow, even speech the full score", () => {
    expect(assessPinyin("ta1:40 _:25 shi4:40 _:25 ren2:40", "ta1 shi4 ren2").overall).toBe(100);
  });

  it("locates a syllable between long silences", () => {
    const [score] = assessPinyin("_:200 ma1:20 _:200", "ma1").syllableScores;
    expect(score).toMatchObject({ startSec: 4, endSec: 4.4, fluency: 100 });
  });

  it.each([
    ["a long pause", "ta1 _:90 shi4 ren2"],
    ["a restart", "ta1 si4 shi4 ren2"],
  ])("lowers the fluency of the syllable after %s", (_name, spoken) => {
    const scores = listScores(spoken, "ta1 shi4 ren2", "fluency");
    expect(scores.map((score) => score < 75)).toEqual([false, true, false]);
  });

  it("lowers the rhythm of a drawn-out neutral syllable", () => {
    const scores = listScores("ta1 de5:35 shu1", "ta1 de5 shu1", "rhythm");
    expect(scores.map((score) => score < 60)).toEqual([false, true, false]);
  });

  it("lowers the rhythm of a lone syllable that is far longer than a native's", () => {
    expect(listScores("ma1:120", "ma1", "rhythm")[0]).toBeLessThan(60);
  });
});

describe("the coach", () => {
  it("names the syllable, what was heard and the fix", () => {
    expect(assessPinyin("ba4", "pa4")).toMatchObject({
      coachText: "En «pà» oímos «bà». Suelta un soplo de aire tras la p, como al apagar una vela.",
      corrections: [{ syllableIndex: 0, part: "initial" }],
    });
  });

  it("names at most two errors", () => {
    expect(assessPinyin("da1 ba4 gan4", "ta1 pa4 kan4").corrections).toHaveLength(2);
  });

  it.each([
    ["ni2 hao3", "ni3 hao3", "¡Excelente!"],
    ["ni3 hao3", "ni3 hao3", "Ante otro tercer tono"],
    ["ni2 hao4 _ wo3 jiao4", "ni3 hao3 wo3 jiao4", "en vez del tercer tono"],
    ["xie4 xie5", "ni3 hao3", "frase distinta"],
    ["ban4", "pang4", "Termina en -ng"],
    ["wo3 lao3 shi1", "wo3 shi4 lao3 shi1", "No oímos «shì»"],
    ["wo3", "wo3 shi4 lao3 shi1", "Solo oímos una parte"],
    ["ta1 _:90 shi4 ren2", "ta1 shi4 ren2", "sin detenerte en «shì»"],
  ])("answers %s for %s with “%s”", (spoken, target, expected) => {
    expect(assessPinyin(spoken, target).coachText).toContain(expected);
  });
});
