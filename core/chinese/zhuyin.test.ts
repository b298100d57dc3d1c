import { expect, test } from "vitest";
import { SYLLABLE_TABLE } from "./syllableTable";
import { formatWordZhuyin } from "./zhuyin";

test.each([
  ["shi2", "ㄕˊ"],
  ["zong3", "ㄗㄨㄥˇ"],
  ["yue4", "ㄩㄝˋ"],
  ["jiu3", "ㄐㄧㄡˇ"],
  ["jun1", "ㄐㄩㄣ"],
  ["ma5", "˙ㄇㄚ"],
  ["na3 r5", "ㄋㄚˇㄦ"],
])("formats %s as %s", (pinyinNumbered, expected) => {
  expect(formatWordZhuyin(pinyinNumbered)).toBe(expected);
});

test("gives every syllable a distinct spelling", () => {
  const spellings = [...SYLLABLE_TABLE.keys()].map((base) => formatWordZhuyin(`${base}1`));
  expect(new Set(spellings).size).toBe(SYLLABLE_TABLE.size);
});
