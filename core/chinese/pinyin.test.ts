import { expect, test } from "vitest";
import { formatWordPinyin } from "./pinyin";

test.each([
  ["nv3", "nǚ"],
  ["lve4", "lüè"],
  ["ju4", "jù"],
  ["liu2", "liú"],
  ["gui4", "guì"],
  ["gou3", "gǒu"],
  ["xiong2", "xióng"],
  ["xi1 an1", "xī'ān"],
  ["xie4 xie5", "xièxie"],
  ["na3 r5", "nǎr"],
  ["Ou1 zhou1", "Ōuzhōu"],
  ["Li3 Ming2", "Lǐ Míng"],
])("formats %s as %s", (pinyinNumbered, expected) => {
  expect(formatWordPinyin(pinyinNumbered)).toBe(expected);
});

test("hyphenates an ordinal", () => {
  expect(formatWordPinyin("di4 yi1", "第一")).toBe("dì-yī");
});
