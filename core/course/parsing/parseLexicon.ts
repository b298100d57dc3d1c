import { isNumberedPinyin } from "../../chinese/syllable";
import { partOfSpeechSchema, type PartOfSpeech } from "../../contract/word";
import type { SourceLocation } from "../compiledCourse";
import { KEY_PATTERN } from "../text/wordSyntax";
import {
  getKeyHanzi,
  listSourceLines,
  splitColumns,
  splitMeanings,
  splitWords,
  type ReportProblem,
  type SourceFile,
  type SourceLine,
} from "./sourceLines";

export interface WordSource {
  location: SourceLocation;
  key: string;
  simplified: string;
  traditional: string;
  pinyinNumbered: string;
  partOfSpeech: PartOfSpeech;
  /** Null for an extra. */
  levelId: number | null;
  /** Empty for a syllabus word, whose meanings are in its lesson. */
  meanings: string[];
}

/** Returns the word, or the message of the line's problem. */
function parseWordLine(
  { location, text }: SourceLine,
  levelId: number | null,
): WordSource | string {
  const columns = splitColumns(text);
  const [key = "", traditional = "", reading = "", category = "", meanings = ""] = columns;
  if (columns.length !== (levelId === null ? 5 : 4) || columns.includes("")) {
    const lastColumn = levelId === null ? " | significados" : "";
    return `La línea debe ser «clave | tradicional | pinyin | categoría${lastColumn}».`;
  }
  if (!KEY_PATTERN.test(key)) return `«${key}» no es una clave válida, como 好 o 还:huan2.`;
  if (!isNumberedPinyin(reading)) return `«${reading}» no es pinyin con números, como «ni3 hao3».`;

  const partOfSpeech = partOfSpeechSchema.options.find((option) => option === category);
  if (!partOfSpeech) {
    return `«${category}» no es una categoría. Usa ${partOfSpeechSchema.options.join(", ")}.`;
  }
  const simplified = getKeyHanzi(key);
  const syllables = splitWords(reading);
  if ([simplified, traditional].some((hanzi) => [...hanzi].length !== syllables.length)) {
    return `${key} necesita un carácter tradicional y una sílaba por cada carácter.`;
  }
  return {
    location,
    key,
    simplified,
    traditional,
    pinyinNumbered: syllables.join(" "),
    partOfSpeech,
    levelId,
    meanings: splitMeanings(meanings),
  };
}

/** Parses a level's lexicon, or a file of extras when `levelId` is null. */
export function parseLexicon(
  file: SourceFile,
  levelId: number | null,
  report: ReportProblem,
): WordSource[] {
  return listSourceLines(file).flatMap((line) => {
    const result = parseWordLine(line, levelId);
    if (typeof result !== "string") return [result];
    report(line.location, result);
    return [];
  });
}
