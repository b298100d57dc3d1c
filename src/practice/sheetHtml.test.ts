import { renderSheetHtml, type SheetCharacter } from "./sheetHtml";

const lesson = { levelId: 1, order: 1, title: "Gente", traditionalTitle: "Gente" };
const notation = { script: "simplified", phonetic: "pinyin" } as const;
const character: SheetCharacter = {
  hanzi: "人",
  word: { wordId: null, simplified: "人", traditional: "人", pinyinNumbered: "ren2" },
  characterIndex: 0,
  spanish: "persona",
  strokes: ["M1 1", "M2 2"].map((path) => ({ path, medianPoints: [] })),
};

test("adds one stroke in each cell of the stroke order", () => {
  const html = renderSheetHtml(lesson, [character], notation);
  const orderCells = html.split("<svg").slice(1, 3);
  expect(orderCells.map((cell) => cell.match(/(?<=d=")M\d \d/g))).toEqual([
    ["M1 1"],
    ["M1 1", "M2 2"],
  ]);
});

test("keeps an editor's markup as text", () => {
  const html = renderSheetHtml(
    { ...lesson, title: "<i>Gente" },
    [{ ...character, spanish: "<i>persona" }],
    notation,
  );
  expect(html).not.toContain("<i>");
});
