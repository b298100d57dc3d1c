import { parsePinyin } from "@tonada/core/chinese/parsePinyin";
import { wordDraftSchema, type WordDraft } from "@tonada/core/contract/editor/word";
import { partOfSpeechSchema } from "@tonada/core/contract/word";
import { foldText } from "@tonada/core/course/editing/foldText";
import { resolveTypedProse, resolveTypedWords } from "@tonada/core/course/editing/typedText";
import { splitMeanings } from "@tonada/core/course/parsing/sourceLines";
import type { Lexicon } from "@tonada/core/course/text/lexicon";
import { proposeWordForms } from "../dictionaries";
import { WORD_FIELD_NAMES } from "../words/wordDocument";
import { EXTRA_LEVEL_NAME, formatWordCells, type Column, type WordCells } from "./columns";

/** Takes `3`, `3,0` and `HSK 3`. NaN for anything else, which the word's schema then rejects. */
function parseLevel(text: string): number | null {
  if (foldText(text) === EXTRA_LEVEL_NAME) return null;
  return Number(/^(?:hsk ?)?(\d+)(?:[.,]0+)?$/i.exec(text)?.[1]);
}

function createNewWord(simplified: string): Partial<WordDraft> {
  const emptyFields = { spanishMeanings: [], measureWords: [], explanation: [], synonymIds: [] };
  return { ...proposeWordForms(simplified), ...emptyFields };
}

/**
 * The word that a row describes, or its errors in Spanish. An empty or unchanged cell keeps the
 * value of `current`, with the readings that an editor chose in it.
 */
export function parseWordCells(
  cells: WordCells,
  current: WordDraft | null,
  lexicon: Lexicon,
): { word: WordDraft } | { errors: string[] } {
  const parsers: Record<Exclude<Column, "id">, (text: string) => unknown> = {
    simplified: (text) => text,
    traditional: (text) => text,
    pinyinNumbered: (text) => parsePinyin(text, cells.simplified) ?? "",
    spanishMeanings: (text) => splitMeanings(text.replaceAll("；", ";")),
    partOfSpeech: (text) =>
      partOfSpeechSchema.options.find((option) => foldText(option) === foldText(text)),
    levelId: parseLevel,
    measureWords: (text) => resolveTypedWords(text, current?.measureWords ?? [], lexicon),
    explanation: (text) => resolveTypedProse(text, current?.explanation ?? [], lexicon),
  };
  const currentCells = current && formatWordCells(cells.id, current);
  const changedFields = (Object.keys(parsers) as (keyof typeof parsers)[])
    .filter((column) => cells[column] !== "" && cells[column] !== currentCells?.[column])
    .map((column) => [column, parsers[column](cells[column])]);

  const base = current ?? createNewWord(cells.simplified);
  const result = wordDraftSchema.safeParse(
    { ...base, ...Object.fromEntries(changedFields) },
    { error: () => "El texto es demasiado largo." },
  );
  if (result.success) return { word: result.data };
  const errors = result.error.issues.map(
    ({ path, message }) => `${WORD_FIELD_NAMES[path[0] as keyof WordDraft]}: ${message}`,
  );
  return { errors };
}
