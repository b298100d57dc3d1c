import { expect, test } from "vitest";
import { buildSentence, lexicon } from "../../../test/support/realCourse";
import type { Token } from "../../contract/text";
import {
  formatTypedProse,
  formatTypedSentence,
  listUnknownWords,
  resolveTypedProse,
  resolveTypedSentence,
} from "./typedText";

const listReadings = (tokens: Token[]) => tokens.map((token) => token.pinyinNumbered);

test.each([
  ["我们是学生。", "我们 是 学生。"],
  ["你好,老师!", "你好，老师！"],
  ["你 好", "你 好"],
  ["{ni3hao3}", "{ni3 hao3}"],
])("splits %s into %s", (text, expected) => {
  expect(formatTypedSentence(resolveTypedSentence(text, [], lexicon))).toBe(expected);
});

test("a word with several entries starts as the one taught first", () => {
  expect(listReadings(resolveTypedSentence("还", [], lexicon))).toEqual(["hai2"]);
});

test.each(["我还书了", "他还书", "我要还书"])("the edit %s keeps the chosen reading", (text) => {
  const previous = buildSentence("我 还:huan2 书").tokens;
  expect(listReadings(resolveTypedSentence(text, previous, lexicon))).toContain("huan2");
});

test("不 changes its tone when the word after it is edited", () => {
  const previous = buildSentence("不 好").tokens;
  expect(listReadings(resolveTypedSentence("不是", previous, lexicon))).toEqual(["bu2", "shi4"]);
});

test("text that is not in the lexicon is listed as unknown", () => {
  expect(listUnknownWords(resolveTypedSentence("我是Ana，囍。", [], lexicon))).toEqual([
    "Ana",
    "囍",
  ]);
});

test("editing the Spanish of prose keeps the chosen readings", () => {
  const tokens = buildSentence("还:huan2").tokens;
  const previous = [tokens, " es devolver"];
  const edited = resolveTypedProse(`Aquí ${formatTypedProse(previous)}.`, previous, lexicon);
  expect(edited).toEqual(["Aquí ", tokens, " es devolver."]);
});
