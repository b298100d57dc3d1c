import { isNumberedPinyin } from "@tonada/core/chinese/syllable";
import { readFileSync } from "node:fs";
import path from "node:path";
import Papa from "papaparse";

export interface Clip {
  set: string;
  speaker: string;
  path: string;
  pinyin: string;
}

/** Reads a tab-separated list. Rows with a syllable that the API would refuse are left out. */
export function readClipList(listPath: string): Clip[] {
  const { data } = Papa.parse<Clip>(readFileSync(listPath, "utf8"), {
    delimiter: "\t",
    header: true,
    skipEmptyLines: true,
    // Quotation marks in a transcript are text.
    fastMode: true,
  });
  return data
    .filter((clip) => isNumberedPinyin(clip.pinyin))
    .map((clip) => ({ ...clip, path: path.resolve(path.dirname(listPath), clip.path) }));
}
