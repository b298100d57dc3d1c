import { expect, test } from "vitest";
import { buildTokens } from "../../test/support/tokens";
import { formatWordPinyin } from "./pinyin";
import { applyWrittenToneChanges } from "./writtenTones";

const formatReading = (tokens) =>
  tokens.map((token) => formatWordPinyin(token.pinyinNumbered, token.simplified)).join(" ");

test.each([
  ["bú shì", ["不 bu4", "是 shi4"]],
  ["bù hǎo", ["不 bu4", "好 hao3"]],
  ["shì bu shì", ["是 shi4", "不 bu4", "是 shi4"]],
  ["búyòng", ["不用 bu2 yong4"]],
  ["yìqǐ", ["一起 yi4 qi3"]],
  ["dì-yī cì", ["第一 di4 yi1", "次 ci4"]],
  ["yí gè", ["一 yi1", "个 ge4"]],
  ["yì běn", ["一 yi1", "本 ben3"]],
  ["shí yī gè", ["十 shi2", "一 yi1", "个 ge4"]],
  ["yī yuè", ["一 yi1", "月 yue4"]],
  ["kàn yi kàn", ["看 kan4", "一 yi1", "看 kan4"]],
  ["yí gè yí gè", ["一 yi1", "个 ge4", "一 yi1", "个 ge4"]],
])("writes %s", (expected, words) => {
  expect(formatReading(applyWrittenToneChanges(buildTokens(...words)))).toBe(expected);
});

test("keeps an explicit reading", () => {
  const tokens = applyWrittenToneChanges(buildTokens("一 yi1", "班 ban1"), new Set([0]));
  expect(formatReading(tokens)).toBe("yī bān");
});
