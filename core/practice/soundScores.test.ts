import { expect, it } from "vitest";
import type { SoundScore } from "../contract/sound";
import { calculateSoundScores, findWeakestSound, type ScoredSyllable } from "./soundScores";

function buildSyllable(syllable: string, tone = 90): ScoredSyllable {
  return { syllable, tone, initial: 70, final: 80 };
}

function listScores(attempt: ScoredSyllable[], kind: SoundScore["kind"]) {
  const sounds = calculateSoundScores([attempt]).filter((sound) => sound.kind === kind);
  return sounds.map(({ id, score }) => [id, score]);
}

it("scores a syllable's final, initial and tone separately", () => {
  expect(calculateSoundScores([[buildSyllable("qu4")]])).toMatchObject([
    { kind: "final", id: "v", score: 80 },
    { kind: "initial", id: "q", score: 70 },
    { kind: "tone", id: "4", score: 90, trend: null },
  ]);
});

it("scores neighbouring tones as a pair, unless the first is neutral", () => {
  const attempt = [buildSyllable("ma1", 100), buildSyllable("ma5", 50), buildSyllable("hao3")];
  expect(listScores(attempt, "tonePair")).toEqual([["15", 75]]);
});

it("leaves a sandhi syllable out of the third tone", () => {
  expect(listScores([buildSyllable("ni3", 10), buildSyllable("hao3", 90)], "tone")).toEqual([
    ["3", 90],
  ]);
});

it("compares the newer attempts with the older ones", () => {
  const attempts = [90, 80, 50, 40].map((tone) => [buildSyllable("ma2", tone)]);
  expect(calculateSoundScores(attempts).at(-1)).toMatchObject({ id: "2", score: 85, trend: 40 });
});

it("takes a habit for weaker than a single slip", () => {
  const slip: SoundScore = { kind: "initial", id: "b", score: 30, trend: null, sampleCount: 1 };
  const habit: SoundScore = { kind: "tone", id: "2", score: 45, trend: 0, sampleCount: 12 };
  expect(findWeakestSound([slip, habit])).toBe(habit);
});
