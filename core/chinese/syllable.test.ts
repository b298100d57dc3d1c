import { expect, test } from "vitest";
import { formatNumberedPinyin, isNumberedPinyin, parseSyllables } from "./syllable";

test.each([
  ["这儿呢", "zhe4 r5 ne5", 2],
  ["有点儿冷", "you3 dian3 r5 leng3", 3],
  ["女儿", "nv3 er2", 2],
])("counts the syllables of %s", (_hanzi, pinyinNumbered, expectedCount) => {
  expect(parseSyllables(pinyinNumbered)).toHaveLength(expectedCount);
});

test.each([
  ["zhi1", "zh", "-i"],
  ["quan2", "q", "van"],
  ["dui4", "d", "uei"],
  ["you3", "", "iou"],
])("splits %s into initial and final", (pinyinNumbered, initial, final) => {
  expect(parseSyllables(pinyinNumbered)).toMatchObject([{ initial, final }]);
});

test.each(["", "ni", "ni6", "r5", "bv3", "nǐ", "na3 r5 r5"])("rejects %j", (text) => {
  expect(isNumberedPinyin(text)).toBe(false);
});

test("formats parsed syllables back to their source", () => {
  expect(formatNumberedPinyin(parseSyllables("yi4 dian3 r5"))).toBe("yi4 dian3 r5");
});
