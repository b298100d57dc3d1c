// Import this module dynamically: its dictionaries take memory that only editors need.
import { isNumberedPinyin } from "@tonada/core/chinese/syllable";
import type { Token } from "@tonada/core/contract/text";
import { readdirSync } from "node:fs";
import { Converter } from "opencc-js/cn2t";
import { pinyin } from "pinyin-pro";
import { createCharacterData } from "../course/characterData";
import { STROKE_DATA_DIRECTORY } from "../course/characters";

export type WordForms = Pick<Token, "traditional" | "pinyinNumbered">;

/** A final 儿 is the erhua suffix, except where it means "child". */
const ERHUA_PATTERN = /[^女婴幼孤胎少健宠男育]儿$/;

const convertToTraditional = Converter({ from: "cn", to: "tw" });

export const characterData = createCharacterData();

/** The reading is empty when pinyin-pro does not know some character. */
export function proposeWordForms(simplified: string): WordForms {
  // pinyin-pro numbers the neutral tone 0.
  const reading = pinyin(simplified, { toneType: "num", v: true }).replaceAll("0", "5");
  const numbered = ERHUA_PATTERN.test(simplified) ? reading.replace(/er\d$/, "r5") : reading;
  return {
    traditional: convertToTraditional(simplified),
    pinyinNumbered: isNumberedPinyin(numbered) ? numbered : "",
  };
}

export function indexCharacterForms(): Record<string, WordForms> {
  const characters = readdirSync(STROKE_DATA_DIRECTORY).flatMap(
    (fileName) => /^(.)\.json$/u.exec(fileName)?.[1] ?? [],
  );
  return Object.fromEntries(
    characters.map((hanzi) => [hanzi, characterData.lookUpCharacter(hanzi)]),
  );
}
