import {
  checkWordImportEndpoint,
  exportWordsEndpoint,
  importWordsEndpoint,
  type SheetFormat,
} from "@tonada/core/contract/editor/wordSheet";
import type { FastifyInstance } from "fastify";
import { BYTES_PER_MEGABYTE } from "../../http/readUpload";
import { registerEndpoint } from "../../http/registerEndpoint";
import { listPublishedWords } from "../words/wordRows";

const UPLOAD_OPTIONS = { maxFileBytes: 5 * BYTES_PER_MEGABYTE };

const CONTENT_TYPES: Record<SheetFormat, string> = {
  csv: "text/csv; charset=utf-8",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

/** The handlers import their modules on first use, which keeps ExcelJS out of the server's start. */
export function registerWordSheetRoutes(app: FastifyInstance): void {
  const { database, clock } = app.context;

  registerEndpoint(
    app,
    checkWordImportEndpoint,
    async ({ file }) => {
      const { checkWordImport } = await import("./importWords");
      return checkWordImport(database, file.path);
    },
    UPLOAD_OPTIONS,
  );

  registerEndpoint(
    app,
    importWordsEndpoint,
    async ({ file, body, user }) => {
      const { importWords } = await import("./importWords");
      const authorship = { editorId: user.id, now: clock.now() };
      return importWords(database, file.path, body.fingerprint, authorship);
    },
    UPLOAD_OPTIONS,
  );

  registerEndpoint(app, exportWordsEndpoint, async ({ query: { format, levelId }, reply }) => {
    const { writeWordSheet } = await import("./writeWordSheet");
    const words = await listPublishedWords(database);
    const selectedWords = words.filter((word) => levelId === undefined || word.levelId === levelId);
    return reply
      .type(CONTENT_TYPES[format])
      .header("content-disposition", `attachment; filename="palabras.${format}"`)
      .send(await writeWordSheet(selectedWords, format));
  });
}
