import { parseSyllables } from "@tonada/core/chinese/syllable";
import { syllablePartSchema, type SyllablePart } from "@tonada/core/contract/pronunciation";
import { expect, it } from "vitest";
import { CLASS_NAMES } from "../model/acousticFrames";
import { describeError } from "./describeError";
import { getFinalAdvice } from "./finalAdvice";
import { getInitialAdvice } from "./initialAdvice";
import { getToneAdvice } from "./toneAdvice";

const ADVICE_GETTERS = { tone: getToneAdvice, initial: getInitialAdvice, final: getFinalAdvice };

it.each(syllablePartSchema.options)("has advice for every %s said for another", (part) => {
  const texts = CLASS_NAMES[part].flatMap((expected) =>
    CLASS_NAMES[part]
      .filter((heard) => heard !== expected)
      .map((heard) => ADVICE_GETTERS[part](expected, heard)),
  );
  expect(texts.filter((text) => text === "" || text.includes("undefined"))).toEqual([]);
});

it.each<[string, SyllablePart, string, string]>([
  ["ma2", "tone", "4", "En «má» oímos el cuarto tono en vez del segundo tono. Tu voz bajó"],
  ["ba4", "initial", "p", "En «bà» oímos «pà». Salió demasiado aire."],
  ["zhi1", "initial", "z", "En «zhī» oímos «zī». Para la zh, curva"],
  ["xie4", "initial", "s", "En «xiè» oímos una «s» al inicio. Para la x"],
  ["hao3", "initial", "", "En «hǎo» oímos «ǎo». La h no es muda"],
  ["re4", "initial", "l", "En «rè» oímos «lè». La r no vibra"],
  ["nv3", "final", "u", "En «nǚ» oímos «nǔ». Para la ü"],
  ["qu4", "final", "u", "En «qù» oímos la u española. Tras j, q, x o y, la u escrita es una ü."],
  ["shi4", "final", "i", "En «shì» oímos la i española."],
  ["xin1", "final", "ing", "En «xīn» oímos «xīng». Termina en -n:"],
])("describes %s with its %s heard as “%s”", (pinyin, part, heard, expected) => {
  const [text] = parseSyllables(pinyin).map((syllable) =>
    describeError(syllable, part, { expected: String(syllable[part]), heard }),
  );
  expect(text).toContain(expected);
});
