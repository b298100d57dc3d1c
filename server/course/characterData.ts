import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { isNumberedPinyin } from "@tonada/core/chinese/syllable";
import type { CharacterData } from "@tonada/core/course/characterData";
import { Converter } from "opencc-js/cn2t";
import { pinyin } from "pinyin-pro";
import { STROKE_DATA_DIRECTORY } from "./characters";

function lookUpReading(hanzi: string): string {
  // pinyin-pro numbers the neutral tone 0, and returns a character that it does not know unchanged.
  const reading = pinyin(hanzi, { toneType: "num", v: true }).replace("0", "5");
  return isNumberedPinyin(reading) ? reading : "";
}

function readStrokeCount(hanzi: string): number {
  const json = readFileSync(path.join(STROKE_DATA_DIRECTORY, `${hanzi}.json`), "utf8");
  return (JSON.parse(json) as { strokes: string[] }).strokes.length;
}

export function createCharacterData(): CharacterData {
  const convertToTraditional = Converter({ from: "cn", to: "tw" });
  const strokeFileNames = new Set(readdirSync(STROKE_DATA_DIRECTORY));
  const hasStrokes = (hanzi: string): boolean => strokeFileNames.has(`${hanzi}.json`);
  return {
    lookUpCharacter: (hanzi) => ({
      traditional: convertToTraditional(hanzi),
      pinyinNumbered: lookUpReading(hanzi),
    }),
    hasStrokes,
    countStrokes: (hanzi) => (hasStrokes(hanzi) ? readStrokeCount(hanzi) : 0),
  };
}
