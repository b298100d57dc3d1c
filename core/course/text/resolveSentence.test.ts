import { expect, test } from "vitest";
import { buildSentence } from "../../../test/support/realCourse";
import { formatWordPinyin } from "../../chinese/pinyin";
import { formatTokens, listSyllables } from "../../chinese/tokens";

function formatReading(text: string): string {
  return buildSentence(text)
    .tokens.map((token) => formatWordPinyin(token.pinyinNumbered, token.simplified))
    .join(" ");
}

test.each([
  ["银行 行:xing2", "yínháng xíng"],
  ["长:zhang3 大 长:chang2", "zhǎng dà cháng"],
  ["觉得 睡觉", "juéde shuìjiào"],
  ["不用 一起 第一", "búyòng yìqǐ dì-yī"],
  ["不 是", "bú shì"],
  ["你好", "nǐhǎo"],
  ["一(yi1) 班", "yī bān"],
  ["东西(dong1xi1)", "dōngxī"],
])("reads %s as %s", (text, expected) => {
  expect(formatReading(text)).toBe(expected);
});

test.each([
  ["不断 发展", "不斷發展"],
  ["头发", "頭髮"],
  ["一 个", "一個"],
  ["干净", "乾淨"],
  ["干:gan4 什么", "幹什麼"],
  ["发(fa4,髮)", "髮"],
])("writes %s as %s in the traditional script", (text, expected) => {
  expect(formatTokens(buildSentence(text).tokens, "traditional")).toBe(expected);
});

test.each([
  ["这儿 呢", 2],
  ["有点儿 冷", 3],
  ["女儿", 2],
])("counts the syllables of %s", (text, expected) => {
  expect(listSyllables(buildSentence(text).tokens)).toHaveLength(expected);
});

test.each([
  ["他 还 没 来", "Indica la entrada: 还:hai2 o 还:huan2"],
  ["我喜欢猫", "¿Quisiste escribir «我 喜欢 猫»?"],
  ["你好!", "Usa la puntuación china"],
  ["东西(dong1)", "por cada carácter"],
  ["{nihao}", "no es pinyin con números"],
])("explains what is wrong with %s", (text, expected) => {
  expect(() => buildSentence(text)).toThrow(expected);
});
