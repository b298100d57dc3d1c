import fc from "fast-check";
import { expect, test } from "vitest";
import { compileSampleCourse, UNIT_PATH, UNIT_TEXT } from "../../../test/support/sampleCourse";
import { LINE_SYNTAX } from "./lineSyntax";
import { parseUnit } from "./parseUnit";
import type { SourceNode } from "./sourceNodes";

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };
const UNIT_LINES = UNIT_TEXT.split("\n");

function formatNodes(nodes: SourceNode[]): string[] {
  return nodes.flatMap((node) => [
    `${node.keyword}: ${node.columns.join(" | ")}`,
    ...formatNodes(node.children),
  ]);
}

function parseBlocks(text: string): SourceNode[] {
  const lessons = parseUnit({ filePath: UNIT_PATH, text }, (_, message) => expect.fail(message));
  return lessons.flatMap((lesson) => lesson.blocks);
}

test("attaches an alternative order to the sentence before it", () => {
  const [block] = parseBlocks(
    "## escritura a | A\ncomponer: a | 我\nfrase: 我 是 | a\norden: 是 我",
  );
  expect(block.children[0].children).toMatchObject([{ keyword: "orden", columns: ["是 我"] }]);
});

test("keeps every line whatever the padding, comments and line endings", () => {
  const separator = fc.constantFrom("\n", "\r\n", "  \n\t", "\n\n", "\n// nota: a | b\n");
  const separators = fc.array(separator, { minLength: UNIT_LINES.length });
  const expected = UNIT_LINES.filter((line) => line !== "" && !line.startsWith("##"));
  const property = fc.property(separators, (values) => {
    const text = UNIT_LINES.map((line, index) => line + values[index]).join("");
    expect(formatNodes(parseBlocks(`\ufeff${text}`))).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("compiles any corrupted unit without throwing, and reports at lines that exist", () => {
  const keywords = Object.keys(LINE_SYNTAX).map((keyword) => `\n${keyword}: `);
  const fragment = fc.oneof(
    fc.constantFrom(..."|{}():#，一不长𠮷 \n", "(yi1)", "(r5)", "{r5}", "(a1 b2,髮)", ...keywords),
    fc.string({ unit: "grapheme", maxLength: 4 }),
  );
  const edit = fc.record({ index: fc.nat(UNIT_TEXT.length), deleteCount: fc.nat(12), fragment });
  const property = fc.property(fc.array(edit, { maxLength: 12 }), (edits) => {
    const characters = [...UNIT_TEXT];
    for (const change of edits)
      characters.splice(change.index, change.deleteCount, change.fragment);
    const text = characters.join("");
    const { problems } = compileSampleCourse({ [UNIT_PATH]: text }, (path) => path === UNIT_PATH);
    const lineCount = text.split("\n").length;
    expect(problems.filter(({ lineNumber }) => lineNumber > lineCount)).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
