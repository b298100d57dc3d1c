import ExcelJS from "exceljs";
import { isUtf8 } from "node:buffer";
import { readFile } from "node:fs/promises";
import Papa from "papaparse";
import { ApiError } from "../../http/ApiError";
import { cleanCell, COLUMN_NAMES, COLUMNS, findColumn, type WordCells } from "./columns";

export interface SheetRow {
  rowNumber: number;
  cells: WordCells;
  /** Text to the right of the last header, which usually means that the columns are shifted. */
  hasExtraCells: boolean;
}

export interface WordSheet {
  rows: SheetRow[];
  ignoredColumns: string[];
}

type Table = { rowNumber: number; values: string[] }[];

const MAX_ROW_COUNT = 10_000;
const MAX_CELL_LENGTH = 5000;
const ZIP_SIGNATURE = "PK\x03\x04";
/** A title above the header misleads Papa Parse's own guess, so each delimiter is tried. */
const DELIMITERS = [";", ",", "\t", "|"];

function createFileError(message: string, cause?: unknown): ApiError {
  return new ApiError(400, "invalid_sheet", message, { cause });
}

function findHeaderIndex(table: Table): number {
  return table.findIndex(({ values }) => {
    const columns = new Set(values.flatMap((value) => findColumn(value) ?? []));
    return columns.has("simplified") && columns.size > 1;
  });
}

async function readXlsxTable(filePath: string): Promise<Table> {
  const workbook = await new ExcelJS.Workbook().xlsx.readFile(filePath).catch((cause: unknown) => {
    throw createFileError("El archivo está dañado o no es un libro de Excel (.xlsx).", cause);
  });
  const tables = workbook.worksheets.map((worksheet) => {
    const table: Table = [];
    worksheet.eachRow((row, rowNumber) => {
      const cells = Array.from({ length: row.cellCount }, (_, index) => row.getCell(index + 1));
      // `text` throws for an empty merged cell.
      table.push({
        rowNumber,
        values: cells.map((cell) => (cell.value === null ? "" : String(cell.text))),
      });
    });
    return table;
  });
  const [table = [], ...otherTables] = tables.filter(
    (candidate) => findHeaderIndex(candidate) >= 0,
  );
  if (otherTables.length > 0) {
    throw createFileError("El libro tiene varias hojas con palabras. Júntalas en una sola.");
  }
  return table;
}

function readCsvTable(content: Buffer): Table {
  if (!isUtf8(content) || content.includes(0)) {
    throw createFileError(
      "El archivo no está en UTF-8. En Excel, guárdalo como «CSV UTF-8» o como libro (.xlsx).",
    );
  }
  const text = content.toString().replace(/\r\n?/g, "\n");
  for (const delimiter of DELIMITERS) {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
    const table = data.map((values, index) => ({ rowNumber: index + 1, values }));
    if (findHeaderIndex(table) < 0) continue;
    const [error] = errors;
    if (error)
      throw createFileError(`La fila ${(error.row ?? 0) + 1} tiene comillas mal cerradas.`);
    return table;
  }
  return [];
}

function checkTableSize(body: Table): void {
  if (body.length === 0) throw createFileError("El archivo no tiene filas bajo los encabezados.");
  if (body.length > MAX_ROW_COUNT) {
    throw createFileError(`El archivo puede tener hasta ${MAX_ROW_COUNT} filas.`);
  }
  const longRow = body.find(({ values }) => values.some(({ length }) => length > MAX_CELL_LENGTH));
  if (longRow) {
    throw createFileError(
      `La fila ${longRow.rowNumber} tiene una celda de más de ${MAX_CELL_LENGTH} caracteres.`,
    );
  }
}

/** Reads a CSV or XLSX file. Throws a 400 that names the cause if no row can be read. */
export async function readWordSheet(filePath: string): Promise<WordSheet> {
  const content = await readFile(filePath);
  const isXlsx = content.toString("latin1", 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const table = isXlsx ? await readXlsxTable(filePath) : readCsvTable(content);

  const [header, ...body] = table
    .slice(findHeaderIndex(table))
    .map(({ rowNumber, values }) => ({ rowNumber, values: values.map(cleanCell) }))
    .filter(({ values }) => values.some(Boolean));
  if (!header) {
    throw createFileError(
      "No encontramos la fila de encabezados. Necesita «Simplificado» y otra columna, como «Significados».",
    );
  }
  checkTableSize(body);

  const columns = header.values.map(findColumn);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeated) throw createFileError(`La columna «${COLUMN_NAMES[repeated]}» está dos veces.`);

  const columnCount = header.values.findLastIndex(Boolean) + 1;
  const rows = body.map(({ rowNumber, values }) => {
    const entries = COLUMNS.map((column) => [column, values[columns.indexOf(column)] ?? ""]);
    const hasExtraCells = values.slice(columnCount).some(Boolean);
    return { rowNumber, cells: Object.fromEntries(entries) as WordCells, hasExtraCells };
  });
  return { rows, ignoredColumns: header.values.filter((value) => value && !findColumn(value)) };
}
