import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import { courseSource } from "../../test/support/realCourse";
import { SYLLABUS } from "./syllabus";

/** A transcription of the exam's syllabus, which is not part of the repository. */
const SYLLABUS_DIRECTORY = path.resolve("../shared/hsk");

function readRows(name: string): Record<string, string>[] {
  const text = readFileSync(path.join(SYLLABUS_DIRECTORY, `${name}.tsv`), "utf8");
  const options = { header: true, delimiter: "\t", fastMode: true, skipEmptyLines: true };
  return Papa.parse<Record<string, string>>(text, options).data;
}

describe.skipIf(!existsSync(SYLLABUS_DIRECTORY)).each(SYLLABUS.slice(1))(
  "HSK $levelId",
  ({ levelId }) => {
    const readLevelRows = (name: string) =>
      readRows(name).filter((row) => row.level === `${levelId}`);

    test("the lexicon has the syllabus's words", () => {
      const words = courseSource.words.filter((word) => word.levelId === levelId);
      const expected = readLevelRows("words").map((row) => row.simplified);
      expect(words.map((word) => word.simplified).sort()).toEqual(expected.sort());
    });

    test("the plan has the syllabus's grammar points", () => {
      const units = courseSource.units.filter((unit) => unit.levelId === levelId);
      const expected = readLevelRows("grammar").map((row) => row.number);
      expect(units.flatMap((unit) => unit.plan.grammarPoints).sort()).toEqual(expected.sort());
    });

    test("the plans have the syllabus's handwriting characters by the end of the level", () => {
      const units = courseSource.units.filter(
        (unit) => unit.levelId > 0 && unit.levelId <= levelId,
      );
      const planned = new Set(units.flatMap((unit) => unit.plan.characters));
      // HSK 1 and 2 share one list, which is split by the level at which each character is read.
      const rows = readRows("characters").filter(
        (row) =>
          (row.writing_level === "2" ? row.reading_level : row.writing_level) === `${levelId}`,
      );
      expect(rows.map((row) => row.hanzi).filter((hanzi) => !planned.has(hanzi))).toEqual([]);
    });
  },
);
