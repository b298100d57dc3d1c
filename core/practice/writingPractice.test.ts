import { expect, it } from "vitest";
import { buildGradableLesson } from "../../test/support/gradableLesson";
import type { LessonBundle } from "../contract/lesson";
import type { PracticeRecord } from "../contract/practiceRecord";
import { listLearnerCharacters, listSheetCharacters } from "./writingPractice";

const words = [
  { id: "hair", simplified: "头发", traditional: "頭髮", pinyinNumbered: "tou2 fa5" },
  { id: "discover", simplified: "发现", traditional: "發現", pinyinNumbered: "fa1 xian4" },
].map((word) => ({ ...word, spanishMeanings: [word.id], levelId: 3 }));

function buildAttempt(key: string, score: number, changedAt: string): PracticeRecord {
  return { kind: "character", key, score, changedAt, factId: key };
}

function buildBundle(wordIds: string[]): LessonBundle {
  const { steps, games } = buildGradableLesson({ wordIds });
  return { lesson: { steps }, games, words } as LessonBundle;
}

const joinHanzi = (characters: { hanzi: string }[]) =>
  characters.map(({ hanzi }) => hanzi).join("");

it.each([
  ["simplified", "头发现"],
  ["traditional", "頭髮發現"],
] as const)("lists each %s character once", (script, expected) => {
  expect(joinHanzi(listLearnerCharacters(words, [], script))).toBe(expected);
});

it("orders characters by score, and then by age", () => {
  const records = [
    buildAttempt("头", 100, "2027-01-02"),
    buildAttempt("发", 100, "2027-01-01"),
    buildAttempt("现", 50, "2027-01-03"),
  ];
  expect(joinHanzi(listLearnerCharacters(words, records, "simplified"))).toBe("现发头");
});

it("puts the words that a lesson teaches on its sheet", () => {
  expect(joinHanzi(listSheetCharacters(buildBundle(["discover"]), "traditional"))).toBe("發現");
});

it("uses the mentioned words for a lesson that teaches none", () => {
  expect(joinHanzi(listSheetCharacters(buildBundle([]), "simplified"))).toBe("头发现");
});
