import { parsePinyin } from "@tonada/core/chinese/parsePinyin";
import { createWordToken } from "@tonada/core/chinese/tokens";
import { wordHanziSchema, type WordDraft } from "@tonada/core/contract/editor/word";
import type { ImportRow } from "@tonada/core/contract/editor/wordSheet";
import type { CharacterData } from "@tonada/core/course/characterData";
import { groupBy } from "@tonada/core/course/collections";
import { createLexicon, type Lexicon } from "@tonada/core/course/text/lexicon";
import { randomUUID } from "node:crypto";
import type { Queryable } from "../../database/database";
import { loadCharacterData } from "../characters";
import { indexDocumentRows } from "../documents/documentRows";
import { buildDocumentState, type DocumentState } from "../documents/readDocument";
import type { DocumentRow } from "../tables";
import { checkWord } from "../words/wordDocument";
import { convertToStoredWord, listPublishedWords, type PublishedWord } from "../words/wordRows";
import { COLUMN_NAMES, COLUMNS, formatWordCells, type WordCells } from "./columns";
import { parseWordCells } from "./parseWordCells";
import type { SheetRow } from "./readWordSheet";

export interface WordChange {
  previous: DocumentState<WordDraft>;
  content: WordDraft;
}

export interface ImportPlan {
  changes: WordChange[];
  /** The rows that change a word or have errors. */
  rows: ImportRow[];
}

interface ImportContext {
  wordsById: Map<string, PublishedWord>;
  wordsByHanzi: Map<string, PublishedWord[]>;
  documentRows: Map<string, DocumentRow>;
  lexicon: Lexicon;
  characterData: CharacterData;
}

async function loadImportContext(database: Queryable): Promise<ImportContext> {
  const words = await listPublishedWords(database);
  const characterData = await loadCharacterData(database);
  const entries = words.map((word) => ({ key: word.key, token: createWordToken(word) }));
  return {
    wordsById: new Map(words.map((word) => [word.id, word])),
    wordsByHanzi: groupBy(words, (word) => word.simplified),
    documentRows: await indexDocumentRows(database, "word"),
    lexicon: createLexicon(entries, characterData.lookUpCharacter),
    characterData,
  };
}

/** The words that a row may be about: the one with its id, or else those with its hanzi and reading. */
function listMatches(cells: WordCells, context: ImportContext): PublishedWord[] {
  if (cells.id !== "") return [context.wordsById.get(cells.id.toLowerCase()) ?? []].flat();
  const homographs = context.wordsByHanzi.get(cells.simplified) ?? [];
  if (cells.pinyinNumbered === "") return homographs;
  const reading = parsePinyin(cells.pinyinNumbered, cells.simplified)?.toLowerCase();
  return homographs.filter((word) => word.pinyinNumbered.toLowerCase() === reading);
}

function findCellsError({ cells, hasExtraCells }: SheetRow): string | null {
  if (hasExtraCells) {
    return "La fila tiene más celdas que el encabezado. Pon entre comillas el texto que lleve el separador.";
  }
  if (/^\?+$/.test(cells.simplified)) {
    return "Los caracteres chinos se perdieron al guardar. Usa «CSV UTF-8» o un libro (.xlsx).";
  }
  const [issue] = wordHanziSchema.safeParse(cells.simplified).error?.issues ?? [];
  return issue ? `${COLUMN_NAMES.simplified}: ${issue.message}` : null;
}

function planRow(row: SheetRow, context: ImportContext): WordChange | { errors: string[] } {
  const cellsError = findCellsError(row);
  if (cellsError) return { errors: [cellsError] };
  const [match, ...otherMatches] = listMatches(row.cells, context);
  if (otherMatches.length > 0) {
    return {
      errors: ["Hay varias palabras así. Indica el pinyin, o el Id que trae la exportación."],
    };
  }
  if (!match && row.cells.id !== "") {
    return { errors: ["Ninguna palabra publicada tiene ese Id. Déjalo vacío para crear una."] };
  }

  const id = match?.id ?? randomUUID();
  const stored = match ? convertToStoredWord(match) : null;
  const result = parseWordCells(row.cells, stored?.content ?? null, context.lexicon);
  if ("errors" in result) return result;
  return {
    previous: buildDocumentState(id, stored, context.documentRows.get(id)),
    content: result.word,
  };
}

function describeChange({ previous: { stored }, content }: WordChange): string[] {
  const before = stored && formatWordCells("", stored.content);
  const after = formatWordCells("", content);
  return COLUMNS.filter((column) => after[column] !== (before?.[column] ?? "")).map((column) => {
    const oldValue = before?.[column] ? `${before[column]} → ` : "";
    return `${COLUMN_NAMES[column]}: ${oldValue}${after[column]}`;
  });
}

function checkChange({ previous, content }: WordChange, context: ImportContext): string[] {
  if (previous.draft)
    return ["La palabra tiene cambios sin publicar. Publícalos o descártalos antes."];
  const homographs = context.wordsByHanzi.get(content.simplified) ?? [];
  const otherWords = homographs.filter(({ id }) => id !== previous.id);
  return checkWord(content, otherWords, context.characterData);
}

/** Equal for two rows that are about the same stored word, or that create the same word. */
function getChangeKey({ previous, content }: WordChange): string {
  if (previous.stored) return previous.id;
  return [content.simplified, content.pinyinNumbered, content.partOfSpeech].join();
}

export async function planWordImport(
  database: Queryable,
  sheetRows: readonly SheetRow[],
): Promise<ImportPlan> {
  const context = await loadImportContext(database);
  const plan: ImportPlan = { changes: [], rows: [] };
  const rowNumbersByKey = new Map<string, number>();

  for (const sheetRow of sheetRows) {
    const row = { rowNumber: sheetRow.rowNumber, simplified: sheetRow.cells.simplified };
    const change = planRow(sheetRow, context);
    if ("errors" in change) {
      plan.rows.push({ ...row, outcome: "failed", details: change.errors });
      continue;
    }
    const details = describeChange(change);
    const errors = details.length > 0 ? checkChange(change, context) : [];
    const firstRowNumber = rowNumbersByKey.get(getChangeKey(change));
    if (firstRowNumber) errors.push(`La palabra ya está en la fila ${firstRowNumber}.`);
    else rowNumbersByKey.set(getChangeKey(change), row.rowNumber);

    if (errors.length > 0) {
      plan.rows.push({ ...row, outcome: "failed", details: errors });
    } else if (details.length > 0) {
      plan.rows.push({ ...row, outcome: change.previous.stored ? "updated" : "created", details });
      plan.changes.push(change);
    }
  }
  return plan;
}
