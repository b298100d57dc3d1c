import { expect, test } from "vitest";
import { buildSentence, formatContent, listSeededContexts } from "../../../test/support/realCourse";
import { buildBlankItem } from "./blankItems";

function listOptions(chinese: string, spanish: string, answerKey: string, otherKey: string) {
  const sentence = buildSentence(chinese, spanish);
  const blankIndex = chinese.split(" ").indexOf(answerKey);
  return listSeededContexts(answerKey, otherKey).flatMap(
    (context) => buildBlankItem(sentence, blankIndex, context).options,
  );
}

test("offers the lesson's other word when the translation rules it out", () => {
  expect(listOptions("我 买 茶", "Compro té.", "买", "卖").map(formatContent)).toContain("卖");
});

test.each([
  ["我 有 三 本 书", "Tengo tres libros.", "本", "个"],
  ["你 是 老师", "Eres profesor.", "你", "您"],
  ["他 是 老师 吗", "¿Es profesor?", "吗", "吧"],
  ["他 很 忙", "Está ocupado.", "很", "真"],
  ["我 会 来", "Vendré.", "会", "能"],
  ["我 想 去", "Me apetece ir.", "想", "要"],
  ["我 和 他 去", "Vamos los dos.", "和", "跟"],
  ["我 喜欢 猫", "Me gustan los gatos, no los perros.", "猫", "狗"],
])("in %s (%s), never sets %s against %s", (chinese, spanish, answerKey, otherKey) => {
  const options = listOptions(chinese, spanish, answerKey, otherKey);
  expect(options.map(formatContent)).not.toContain(otherKey);
});

test("offers only fourth tones after bú", () => {
  const options = listOptions("我 不 去", "No voy.", "去", "吃");
  const tones = options.map((option) => option.tokens[0].pinyinNumbered.match(/\d/)[0]);
  expect(new Set(tones)).toEqual(new Set(["4"]));
});

test("makes no item from a sentence of one word", () => {
  const [context] = listSeededContexts();
  expect(buildBlankItem(buildSentence("你好！", "¡Hola!"), 0, context)).toBeNull();
});
