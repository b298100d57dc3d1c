import { z } from "zod";
import { defineEndpoint } from "../endpoint";
import { levelIdParamSchema } from "../level";

export const sheetFormatSchema = z.enum(["xlsx", "csv"]);
export type SheetFormat = z.infer<typeof sheetFormatSchema>;

const importRowSchema = z.object({
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: z.int(),
  simplified: z.string(),
  outcome: z.enum(["created", "updated", "failed"]),
  /** In Spanish: each changed column with its values, or each error. */
  details: z.array(z.string()),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importReportSchema = z.object({
  rows: z.array(importRowSchema),
  unchangedCount: z.int(),
  ignoredColumns: z.array(z.string()),
  /** Identifies these changes, so that the import applies exactly what the dry run listed. */
  fingerprint: z.string(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const checkWordImportEndpoint = defineEndpoint({
  method: "POST",
  path: "/editor/word-sheet/dry-run",
  summary: "List by row what importing a CSV or XLSX file would change, and its errors",
  access: "editor",
  fileField: "file",
  response: importReportSchema,
});

export const importWordsEndpoint = defineEndpoint({
  method: "POST",
  path: "/editor/word-sheet",
  summary: "Publish all of a file's words or none. 409 when the dry run is outdated",
  access: "editor",
  fileField: "file",
  body: z.object({ fingerprint: z.string().max(64) }),
  response: importReportSchema,
});

export const exportWordsEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/word-sheet",
  summary: "Download the published words of one level or of all",
  access: "editor",
  query: z.object({ format: sheetFormatSchema, levelId: levelIdParamSchema.optional() }),
});
