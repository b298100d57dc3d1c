import fc from "fast-check";
import { expect, test } from "vitest";
import { parsePinyin } from "./parsePinyin";
import { formatWordPinyin } from "./pinyin";
import { isNumberedPinyin } from "./syllable";
import { SYLLABLE_TABLE } from "./syllableTable";

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 2000 };
const baseArbitrary = fc.constantFrom(...SYLLABLE_TABLE.keys());

test.each([
  ["nǐ hǎo", "你好", "ni3 hao3"],
  ["nǐhǎo", "你好", "ni3 hao3"],
  ["ni3hao3", "你好", "ni3 hao3"],
  ["NI3 HAO3", "你好", "ni3 hao3"],
  ["nĭ hăo", "你好", "ni3 hao3"],
  ["nǐhǎo".normalize("NFD"), "你好", "ni3 hao3"],
  ["Zhōngguó", "中国", "Zhong1 guo2"],
  ["māma", "妈妈", "ma1 ma5"],
  ["ma1 ma0", "妈妈", "ma1 ma5"],
  ["de", "的", "de5"],
  ["nǚ'ér", "女儿", "nv3 er2"],
  ["nǚér", "女儿", "nv3 er2"],
  ["nu:3er2", "女儿", "nv3 er2"],
  ["lüè", "略", "lve4"],
  ["Xī’ān", "西安", "Xi1 an1"],
  ["fǎngǎn", "反感", "fan3 gan3"],
  ["fāng'àn", "方案", "fang1 an4"],
  ["dì-yī", "第一", "di4 yi1"],
  ["nǎr", "哪儿", "na3 r5"],
  ["nar3", "哪儿", "na3 r5"],
  ["zher4", "这儿", "zhe4 r5"],
  ["na3 r5", "哪儿", "na3 r5"],
])("parses %s for %s as %s", (text, hanzi, expected) => {
  expect(parsePinyin(text, hanzi)).toBe(expected);
});

test.each([
  ["nihao", "你好"],
  ["hao", "好"],
  ["nǐ", "你好"],
  ["hǎo3", "好"],
  ["hao6", "好"],
  ["hola1", "好"],
  ["", "好"],
])("rejects %j for %s", (text, hanzi) => {
  expect(parsePinyin(text, hanzi)).toBeNull();
});

test("rejects an ambiguous text that is longer than any word", () => {
  expect(parsePinyin(`mā${"xian".repeat(60)}x`, "先".repeat(90))).toBeNull();
});

test("reads back the tone marks of any word", () => {
  const syllable = fc.tuple(baseArbitrary, fc.integer({ min: 1, max: 4 }));
  const property = fc.property(fc.array(syllable, { minLength: 1, maxLength: 8 }), (syllables) => {
    const numbered = syllables.map(([base, tone]) => base + tone).join(" ");
    expect(parsePinyin(formatWordPinyin(numbered), "字".repeat(syllables.length))).toBe(numbered);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("returns null or valid numbered pinyin for any text", () => {
  const fragment = fc.oneof(
    baseArbitrary,
    fc.constantFrom(..."0123456 '-:rRüǚā\u0301\u0306"),
    fc.string({ unit: "binary", maxLength: 2 }),
  );
  const property = fc.property(
    fc.array(fragment, { maxLength: 5 }),
    fc.nat(3),
    (fragments, count) => {
      const result = parsePinyin(fragments.join(""), "字".repeat(count));
      return result === null || isNumberedPinyin(result);
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50_000 });
});
