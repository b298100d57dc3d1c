import { expect, it } from "vitest";
import { matchFileName } from "./matchFileName";

const WORDS = [
  ["你好", "你好", "ni3 hao3", "hola"],
  ["长", "長", "chang2", "largo"],
  ["长", "長", "zhang3", "crecer"],
  ["花", "花", "hua1", "flor"],
  ["花", "花", "hua1", "gastar"],
  ["马", "馬", "ma3", "caballo"],
  ["吗", "嗎", "ma5", "pregunta"],
  ["女儿", "女兒", "nv3 er2", "hija"],
  ["哪儿", "哪兒", "na3 r5", "dónde"],
  ["中国", "中國", "Zhong1 guo2", "China"],
].map(([simplified, traditional, pinyinNumbered, meaning]) => ({
  simplified,
  traditional,
  pinyinNumbered,
  spanishMeanings: [meaning],
}));

it.each([
  ["你好.mov", ["hola"]],
  ["012 你好-es (1).MOV", ["hola"]],
  ["你好 toma2.mp4", ["hola"]],
  ["女兒.mp4", ["hija"]],
  ["ni3hao3_zh.webm", ["hola"]],
  ["NiHao.mp4", ["hola"]],
  ["nǚ'ér.mov".normalize("NFD"), ["hija"]],
  ["nar3.mov", ["dónde"]],
  ["Zhōngguó.mov", ["China"]],
  ["长.mov", ["largo", "crecer"]],
  ["长 cháng.mov", ["largo"]],
  ["花-gastar-es.mov", ["gastar"]],
  ["ma.mov", ["caballo", "pregunta"]],
  ["ma3.mov", ["caballo"]],
  ["ma1.mov", []],
  ["IMG_0042.MOV", []],
  ["0042.MOV", []],
])("matches %s to %j", (fileName, expected) => {
  const { candidates } = matchFileName(fileName, WORDS);
  expect(candidates.flatMap((word) => word.spanishMeanings)).toEqual(expected);
});

it.each([
  ["你好.mov", "whole"],
  ["你好es.mov", "spanish"],
  ["你好 Español.mov".normalize("NFD"), "spanish"],
  ["你好_nativa.webm", "native"],
  ["你好-zh.WAV", "audio"],
])("reads the part of %s as %s", (fileName, expected) => {
  expect(matchFileName(fileName, WORDS).part).toBe(expected);
});
