import type { ImportReport } from "@tonada/core/contract/editor/wordSheet";
import { lockCourse } from "../../course/loader/storeCourse";
import type { Queryable } from "../../database/database";
import { hashContent } from "../../hashing";
import { ApiError } from "../../http/ApiError";
import { recordRevisions, type Authorship } from "../documents/recordRevisions";
import { wordDocumentType } from "../words/wordDocument";
import { publishWords } from "../words/wordRows";
import { planWordImport, type ImportPlan } from "./planWordImport";
import { readWordSheet, type WordSheet } from "./readWordSheet";

function buildReport(sheet: WordSheet, { rows }: ImportPlan): ImportReport {
  return {
    rows,
    unchangedCount: sheet.rows.length - rows.length,
    ignoredColumns: sheet.ignoredColumns,
    fingerprint: hashContent(JSON.stringify(rows)),
  };
}

export async function checkWordImport(
  database: Queryable,
  filePath: string,
): Promise<ImportReport> {
  const sheet = await readWordSheet(filePath);
  return buildReport(sheet, await planWordImport(database, sheet.rows));
}

/** Publishes every changed word in one transaction. `fingerprint` comes from `checkWordImport`. */
export async function importWords(
  database: Queryable,
  filePath: string,
  fingerprint: string,
  authorship: Authorship,
): Promise<ImportReport> {
  const sheet = await readWordSheet(filePath);
  return database.transaction(async (transaction) => {
    await lockCourse(transaction);
    const plan = await planWordImport(transaction, sheet.rows);
    const report = buildReport(sheet, plan);

    const failedRow = plan.rows.find(({ outcome }) => outcome === "failed");
    if (failedRow) {
      const message = `No se importó nada. Fila ${failedRow.rowNumber}: ${failedRow.details.join(" ")}`;
      throw new ApiError(422, "invalid_rows", message);
    }
    if (report.fingerprint !== fingerprint) {
      const message =
        "Alguien cambió estas palabras después de la comprobación. Elige el archivo otra vez.";
      throw new ApiError(409, "edit_conflict", message);
    }

    const entries = plan.changes.map(({ previous, content }) => ({ id: previous.id, content }));
    await publishWords(transaction, entries, authorship.now);
    const revisions = plan.changes.map((change) => ({
      ...change,
      action: "import" as const,
      isDraft: false,
    }));
    await recordRevisions(transaction, wordDocumentType, revisions, authorship);
    return report;
  });
}
