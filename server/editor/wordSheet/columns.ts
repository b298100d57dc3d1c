import type { WordDraft } from "@tonada/core/contract/editor/word";
import { foldText } from "@tonada/core/course/editing/foldText";
import { formatTypedProse, formatTypedSentence } from "@tonada/core/course/editing/typedText";
import { WORD_FIELD_NAMES } from "../words/wordDocument";

export type Column = "id" | Exclude<keyof WordDraft, "synonymIds">;

/** A column that the file lacks reads as an empty cell. */
export type WordCells = Record<Column, string>;

export const COLUMN_NAMES: Record<Column, string> = { ...WORD_FIELD_NAMES, id: "Id" };

/** Other headers that people give each column, as `foldText` returns them. In the export's order. */
const COLUMN_ALIASES: Record<Column, string[]> = {
  simplified: ["hanzi", "chino", "palabra", "simplificados", "caracteres"],
  traditional: ["tradicionales"],
  pinyinNumbered: ["lectura", "pronunciacion"],
  spanishMeanings: ["significado", "espanol", "traduccion"],
  partOfSpeech: ["categoriagramatical"],
  levelId: ["hsk", "nivelhsk"],
  measureWords: ["clasificador"],
  explanation: [],
  id: [],
};

export const COLUMNS = Object.keys(COLUMN_ALIASES) as Column[];

export function findColumn(header: string): Column | undefined {
  const name = foldText(header);
  return COLUMNS.find(
    (column) => foldText(COLUMN_NAMES[column]) === name || COLUMN_ALIASES[column].includes(name),
  );
}

/** A Chinese keyboard types these in their full-width form. */
const FULL_WIDTH_PATTERN = /[０-９Ａ-Ｚａ-ｚ]/g;
/** Control and format characters, except the joiner inside an emoji. */
const INVISIBLE_PATTERN = /(?!\u200d)[\p{Cf}\p{Cc}]/gu;

/** Removes invisible characters, extra white space and the apostrophe that escapes a formula. */
export function cleanCell(text: string): string {
  return text
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize("NFKC"))
    .replace(INVISIBLE_PATTERN, "")
    .trim()
    .replace(/^'(?=[=+\-@])/, "");
}

export const EXTRA_LEVEL_NAME = "extra";

export function formatWordCells(id: string, word: WordDraft): WordCells {
  return {
    id,
    simplified: word.simplified,
    traditional: word.traditional,
    pinyinNumbered: word.pinyinNumbered,
    spanishMeanings: cleanCell(word.spanishMeanings.join("; ")),
    partOfSpeech: word.partOfSpeech,
    levelId: String(word.levelId ?? EXTRA_LEVEL_NAME),
    measureWords: formatTypedSentence(word.measureWords),
    explanation: cleanCell(formatTypedProse(word.explanation)),
  };
}
