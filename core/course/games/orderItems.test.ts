import { expect, test } from "vitest";
import { buildSentence, formatContent, listSeededContexts } from "../../../test/support/realCourse";
import { formatTokens } from "../../chinese/tokens";
import { isAnswerCorrect } from "../../rules/answers";
import { buildSentenceOrderItem, findBestLayout } from "./orderItems";

function buildItem([chinese, ...alternatives]: string[], context = listSeededContexts()[0]) {
  const alternativeOrders = alternatives.map((text) => buildSentence(text).tokens);
  const sentence = { ...buildSentence(chinese), alternativeOrders };
  return buildSentenceOrderItem(sentence, findBestLayout(sentence, context), context);
}

/** Each accepted order, with the tiles in square brackets. */
function listAcceptedTexts(...texts: string[]): string[] {
  const { prefix, suffix, tiles, acceptedOrders } = buildItem(texts);
  return acceptedOrders.map((order) => {
    const tileText = order.map((index) => formatContent(tiles[index])).join(" ");
    return `${formatTokens(prefix, "simplified")}[${tileText}]${formatTokens(suffix, "simplified")}`;
  });
}

test.each([
  ["我 今天 很 忙", ["[我 今天 很 忙]", "[今天 我 很 忙]"]],
  ["今天 我 很 忙", ["[今天 我 很 忙]", "[我 今天 很 忙]"]],
  ["我 妈妈 下午 三 点:hora 来", ["[我妈妈 下午三点 来]", "[下午三点 我妈妈 来]"]],
])("accepts the time on either side of the subject in %s", (text, expected) => {
  expect(listAcceptedTexts(text)).toEqual(expected);
});

test("accepts a declared order", () => {
  expect(listAcceptedTexts("很 高兴 认识 你", "认识 你 很 高兴")).toEqual([
    "[很 高兴 认识 你]",
    "[认识 你 很 高兴]",
  ]);
});

test("accepts identical tiles in either position", () => {
  expect(listAcceptedTexts("你 忙 不 忙")).toEqual(["[你 忙 不 忙]", "[你 忙 不 忙]"]);
});

test.each([
  ["the members of a list", "我 喜欢 茶 和 咖啡", "[我 喜欢 茶和 咖啡]"],
  ["a leading sentence adverb", "其实 我 很 忙", "其实[我 很 忙]"],
  ["a sentence adverb after the subject", "我 其实 很 忙", "[我其实 很 忙]"],
  ["a definite object", "你 认识 那个 人 吗", "你[认识 那个 人 吗]"],
  ["the members of a correlative pair", "菜 又 便宜 又 好吃", "[菜又便宜 又 好吃]"],
  ["a question about the date", "昨天 星期 几", "[昨天 星期 几]"],
  ["another clause", "你好，我 是 学生。", "你好，[我 是 学生]。"],
  ["a time word that modifies a noun", "今天 的 菜 很 好吃", "[今天的 菜 很 好吃]"],
])("leaves one position for %s", (_, text, expected) => {
  expect(listAcceptedTexts(text)).toEqual([expected]);
});

test("makes at most six tiles from a long clause", () => {
  const item = buildItem(["我 哥哥 也 非常 喜欢 吃 妈妈 做 的 中国 菜"]);
  expect(item.tiles).toHaveLength(6);
});

test("never starts solved", () => {
  for (const context of listSeededContexts()) {
    expect(isAnswerCorrect(buildItem(["我 今天 来"], context), [0, 1, 2])).toBe(false);
  }
});
