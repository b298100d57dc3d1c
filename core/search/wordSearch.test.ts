import { describe, expect, it } from "vitest";
import { getWord, words } from "../../test/support/realCourse";
import { formatWordPinyin } from "../chinese/pinyin";
import { listRelatedWords } from "./relatedWords";
import { createWordSearch } from "./wordSearch";

const searchWords = createWordSearch(words);
const searchHanzi = (text: string) => searchWords(text).map(({ simplified }) => simplified);

describe("search", () => {
  const SEARCHES_BY_FIRST_RESULT = {
    谢谢: [
      "谢谢",
      "謝謝",
      "xiexie",
      "XIE XIE",
      "xièxie",
      "xie4xie5",
      "xie4xie4",
      "xie4 xie0",
      "ｘｉｅｘｉｅ",
      "ㄒㄧㄝˋ ˙ㄒㄧㄝ",
      "ㄒㄧㄝˋㄒㄧㄝ˙",
      "ㄒㄧㄝㄒㄧㄝ",
      "¡Gracias!",
    ],
    女: ["nv", "nü", "nu:3", "nǚ", "NÜ", "ㄋㄩˇ"],
    你好: ["ni2hao3", "nĭhăo", "niha", "hola"],
    哪儿: ["nar3", "nǎr", "na3 r5", "na3er"],
    去: ["qv4", "qù"],
    茶: ["té"],
    年: ["año", "ano"],
    电话: ["teléfono", "TELEFONO"],
  };
  const cases = Object.entries(SEARCHES_BY_FIRST_RESULT).flatMap(([expected, texts]) =>
    texts.map((text) => [text, expected]),
  );

  it.each(cases)("for %s puts %s first", (text, expected) => {
    expect(searchHanzi(text)[0]).toBe(expected);
  });

  it.each(["xie4", "xiè"])("for %s finds the syllable in that tone only", (text) => {
    expect(searchHanzi(text)).toContain("谢谢");
    expect(searchHanzi(text)).not.toContain("写");
  });

  it("finds ü by u", () => {
    expect(searchHanzi("nuer")).toContain("女儿");
  });

  it("does not find u by ü", () => {
    expect(searchHanzi("lv4")).not.toContain("路");
  });

  it("puts an exact match before a word that is taught earlier", () => {
    expect(searchHanzi("电")[0]).toBe("电");
  });

  it("puts the earliest of several exact matches first", () => {
    expect(searchHanzi("shi")[0]).toBe("是");
  });

  it("finds the words of a pasted sentence", () => {
    expect(searchHanzi("我喜欢你。")).toEqual(expect.arrayContaining(["我", "喜欢", "你"]));
  });

  it.each(["%", "'", "\u0301", "˙", "😀", "zzzz"])("finds nothing for %j", (text) => {
    expect(searchHanzi(text)).toEqual([]);
  });

  it("finds a sample of words by their printed pinyin and zhuyin", () => {
    const sample = words.filter((_, index) => index % 20 === 0);
    const missedWords = sample.filter((word) =>
      [formatWordPinyin(word.pinyinNumbered), word.zhuyin].some(
        (text) => !searchWords(text).includes(word),
      ),
    );
    expect(missedWords).toEqual([]);
  });
});

describe("related words", () => {
  const listRelatedHanzi = (key: string) =>
    listRelatedWords(getWord(key), words).map(({ simplified }) => simplified);

  it("start with the words inside the word", () => {
    expect(listRelatedHanzi("火车").slice(0, 2).sort()).toEqual(["火", "车"]);
  });

  it("leave out a character that only looks the same when simplified", () => {
    expect(listRelatedHanzi("头发")).not.toContain("发现");
  });
});
