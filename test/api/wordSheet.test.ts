import { wordDocumentEndpoints } from "@tonada/core/contract/editor/word";
import {
  checkWordImportEndpoint,
  exportWordsEndpoint,
  importWordsEndpoint,
  sheetFormatSchema,
  type SheetFormat,
} from "@tonada/core/contract/editor/wordSheet";
import { listWordsEndpoint } from "@tonada/core/contract/word";
import { getWordId } from "@tonada/core/course/ids";
import ExcelJS from "exceljs";
import { describe, expect, test } from "vitest";
import { DocumentClient, startEditingServer } from "../support/editing";

const { editor, learner } = await startEditingServer();

const HEADER = "Simplificado,Pinyin,Significados,Categoría,Nivel";
const CLEAN_CSV = `${HEADER}
头发,tou2 fa5,"pelo; cabello",sustantivo,2
猫,mao1,minino,sustantivo,2
老师,lao3 shi1,profesor,sustantivo,2
`;

const checkImport = (content: string | Buffer) =>
  editor.call(checkWordImportEndpoint, { file: Buffer.from(content) });

const requestImport = (csv: string, fingerprint: string) =>
  editor.request(importWordsEndpoint, { file: Buffer.from(csv), body: { fingerprint } });

const importCsv = async (csv: string) => requestImport(csv, (await checkImport(csv)).fingerprint);

const listWords = async () =>
  (await learner.call(listWordsEndpoint, { query: { levelId: 2 } })).words;

const exportWords = async (format: SheetFormat) =>
  (await editor.request(exportWordsEndpoint, { query: { format } })).rawPayload;

const openCat = () => new DocumentClient(editor, wordDocumentEndpoints, getWordId("猫"));

async function publishCatMeaning(meaning: string) {
  const cat = openCat();
  await cat.saveFields({ spanishMeanings: [meaning] });
  await cat.applyChange({ action: "publish" });
}

async function listDetails(content: string | Buffer) {
  return (await checkImport(content)).rows.map(({ details }) => details);
}

describe("a dry run", () => {
  test("lists the changes by row and stores nothing", async () => {
    const wordsBefore = await listWords();
    expect(await checkImport(CLEAN_CSV)).toMatchObject({
      rows: [
        {
          rowNumber: 2,
          outcome: "created",
          details: expect.arrayContaining(["Tradicional: 頭髮"]),
        },
        { rowNumber: 3, outcome: "updated", details: ["Significados: gato → minino"] },
      ],
      unchangedCount: 1,
    });
    expect(await listWords()).toEqual(wordsBefore);
  });

  test.each([
    ["狗,gou,perro,sustantivo,1", "Pinyin:"],
    ["狗,gou3,,sustantivo,1", "Significados:"],
    ["狗,gou3,perro,animal,1", "Categoría:"],
    ["狗,gou3,perro,sustantivo,7", "Nivel:"],
    ["狗,gou3,perro,sustantivo,uno", "Nivel:"],
    ["狗,gou3,perro,sustantivo,", "Nivel:"],
    ["perro,gou3,perro,sustantivo,1", "Simplificado:"],
    ["?,gou3,perro,sustantivo,1", "se perdieron al guardar"],
    ["狗,gou3,perro,can,sustantivo,1", "más celdas que el encabezado"],
    ["猫,māo,felino,sustantivo,2", "ya está en la fila 3"],
  ])("reports the row %s with %j", async (line, expectedText) => {
    const { rows } = await checkImport(CLEAN_CSV + line);
    const details = [expect.stringContaining(expectedText)];
    expect(rows.at(-1)).toMatchObject({ rowNumber: 5, outcome: "failed", details });
  });

  test("reads the full-width letters, digits and semicolon of a Chinese keyboard", async () => {
    const [expectedDetails] = await listDetails(CLEAN_CSV);
    const csv = `${HEADER}\n头发,ｔｏｕ２ｆａ５,pelo；cabello,sustantivo,ＨＳＫ２`;
    expect(await listDetails(csv)).toEqual([expectedDetails]);
  });

  test("reports a word that has a draft", async () => {
    await openCat().saveFields({ spanishMeanings: ["felino"] });
    expect((await checkImport(CLEAN_CSV)).rows[1]).toMatchObject({
      simplified: "猫",
      outcome: "failed",
    });
  });

  test.each([
    ["encabezados", Buffer.from("")],
    ["encabezados", Buffer.from("猫,mao1,gato")],
    ["UTF-8", Buffer.from(CLEAN_CSV, "latin1")],
    ["UTF-8", Buffer.from(CLEAN_CSV, "utf16le")],
    ["comillas", Buffer.from(`${HEADER}\n猫,mao1,"gato`)],
    ["dos veces", Buffer.from("Simplificado,Pinyin,pinyin\n猫,mao1,mao1")],
    ["5000 caracteres", Buffer.from(`${HEADER}\n猫,mao1,${"a".repeat(5001)}`)],
    ["dañado", Buffer.from("PK\x03\x04 truncated")],
  ])("an unreadable file gets a 400 that mentions %j", async (expectedText, file) => {
    const response = await editor.request(checkWordImportEndpoint, { file });
    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(expectedText);
  });
});

describe("a file as Spanish Excel saves it", () => {
  const table = [
    ["Vocabulario, segundo trimestre"],
    [],
    ["NIVEL", " simplificado ", "PINYIN", "categoria", "Significado"],
    ["HSK 2", "头发", "tóufa", "Sustantivo", "pelo;cabello"],
    ["", "", "", "", ""],
    [2, "猫\u00a0", "māo", "SUSTANTIVO", "minino"],
  ];

  test("gives the clean file's result as CSV", async () => {
    const lines = table.map((row) => row.join(";").replace("pelo;cabello", '"$&"'));
    expect(await listDetails(`\ufeff${lines.join("\r\n")}\r\n`)).toEqual(
      await listDetails(CLEAN_CSV),
    );
  });

  test("gives the clean file's result as XLSX", async () => {
    const workbook = new ExcelJS.Workbook();
    workbook.addWorksheet("Notas").addRow(["Revisado en enero"]);
    workbook.addWorksheet("Palabras").addRows(table);
    const file = Buffer.from(await workbook.xlsx.writeBuffer());
    expect(await listDetails(file)).toEqual(await listDetails(CLEAN_CSV));
  });
});

describe("an import", () => {
  test("publishes new and changed words", async () => {
    await importCsv(CLEAN_CSV);
    const meanings = (await listWords()).map((word) => [word.simplified, word.spanishMeanings]);
    expect(Object.fromEntries(meanings)).toMatchObject({
      头发: ["pelo", "cabello"],
      猫: ["minino"],
    });
  });

  test("appears in each word's history", async () => {
    await importCsv(CLEAN_CSV);
    const [latest] = (await openCat().readDocument()).history;
    expect(latest).toMatchObject({
      action: "import",
      editorName: "Marta",
      changes: ["Significados"],
    });
  });

  test("stores nothing when one row is wrong", async () => {
    const wordsBefore = await listWords();
    expect((await importCsv(`${CLEAN_CSV}狗,gou3,,sustantivo,1`)).statusCode).toBe(422);
    expect(await listWords()).toEqual(wordsBefore);
  });

  test("is refused when a word changed after the dry run", async () => {
    const { fingerprint } = await checkImport(CLEAN_CSV);
    await publishCatMeaning("felino");
    expect((await requestImport(CLEAN_CSV, fingerprint)).statusCode).toBe(409);
  });
});

describe("an export", () => {
  test.each(sheetFormatSchema.options)("as %s imports without changes", async (format) => {
    await publishCatMeaning("-ito (sufijo)");
    expect(await checkImport(await exportWords(format))).toMatchObject({
      rows: [],
      unchangedCount: 5,
    });
  });

  test.each(["=1+1", "+1", "-ito", "@gato"])("as CSV escapes %s", async (meaning) => {
    await publishCatMeaning(meaning);
    expect(String(await exportWords("csv"))).toContain(`;"'${meaning}";`);
  });

  test("as XLSX stores a formula's text as a string", async () => {
    await publishCatMeaning("=1+1");
    const workbook = await new ExcelJS.Workbook().xlsx.load(
      new Uint8Array(await exportWords("xlsx")).buffer,
    );
    expect(workbook.worksheets[0]?.getColumn("D").values).toContain("=1+1");
  });
});
