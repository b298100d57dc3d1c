import { expect, test } from "vitest";
import { buildSentence, lexicon, throwError } from "../../../test/support/realCourse";
import { formatRichText } from "../../chinese/tokens";
import { listProseTokens, resolveProse } from "./resolveProse";

function resolveText(text: string, topicKeys = "") {
  const topicWords = buildSentence(topicKeys).tokens;
  return resolveProse(text, { lexicon, topicWords, report: throwError });
}

test.each([
  ["the longest match", "我不是老师", "", "我 wo3, 不 bu2, 是 shi4, 老師 lao3 shi1"],
  ["the earliest entry", "还", "", "還 hai2"],
  ["the lesson's entry", "还", "还:huan2", "還 huan2"],
  ["a label after unspaced hanzi", "我还:huan2", "", "我 wo3, 還 huan2"],
  ["a character's reading in the lesson's word", "行", "银行", "行 hang2"],
  ["a character's form in the lesson's word", "发", "头发", "髮 fa4"],
  ["an override", "发(fa4,髮)", "", "髮 fa4"],
  ["a character of a lexicon word", "师", "", "師 shi1"],
  ["a character of no lexicon word", "鹦", "", "鸚 ying1"],
  ["a component", "亻", "", "亻 "],
  ["pinyin", "{ni2hao3}", "", " ni2 hao3"],
])("resolves %s", (_, text, topicKeys, expected) => {
  const tokens = listProseTokens(resolveText(`Mira ${text} aquí.`, topicKeys));
  expect(tokens.map((token) => `${token.traditional} ${token.pinyinNumbered}`).join(", ")).toBe(
    expected,
  );
});

test("keeps Spanish colons and parentheses as text", () => {
  const text = "没(有): lo contrario de 有 (tener).";
  expect(formatRichText(resolveText(text), "simplified")).toBe(text);
});

test("reports an unknown label", () => {
  expect(() => resolveText("还:hai4")).toThrow("还:hai2 o 还:huan2");
});
