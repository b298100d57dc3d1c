import type { SheetFormat } from "@tonada/core/contract/editor/wordSheet";
import ExcelJS from "exceljs";
import Papa from "papaparse";
import type { WordRow } from "../../course/tables";
import { COLUMN_NAMES, COLUMNS, formatWordCells, type Column } from "./columns";

/** Without it, Excel does not read a CSV file as UTF-8. */
const BYTE_ORDER_MARK = "\ufeff";
/** Excel's Text format, in which a cell is never evaluated, not even after it is edited. */
const TEXT_FORMAT = "@";

const DEFAULT_COLUMN_WIDTH = 16;
const COLUMN_WIDTHS: Partial<Record<Column, number>> = {
  spanishMeanings: 40,
  explanation: 80,
  id: 38,
};

async function writeXlsx(table: string[][]): Promise<Buffer> {
  const workbook = new ExcelJS.Workbook();
  const worksheet = workbook.addWorksheet("Palabras", { views: [{ state: "frozen", ySplit: 1 }] });
  worksheet.columns = COLUMNS.map((column) => ({
    width: COLUMN_WIDTHS[column] ?? DEFAULT_COLUMN_WIDTH,
    style: { numFmt: TEXT_FORMAT },
  }));
  worksheet.addRows(table);
  worksheet.getRow(1).font = { bold: true };
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export async function writeWordSheet(
  words: readonly WordRow[],
  format: SheetFormat,
): Promise<Buffer> {
  const rows = [COLUMN_NAMES, ...words.map((word) => formatWordCells(word.id, word))];
  const table = rows.map((cells) => COLUMNS.map((column) => cells[column]));
  if (format === "xlsx") return writeXlsx(table);
  return Buffer.from(
    BYTE_ORDER_MARK + Papa.unparse(table, { delimiter: ";", escapeFormulae: true }),
  );
}
