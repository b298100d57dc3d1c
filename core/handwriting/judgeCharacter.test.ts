import { findCharacter } from "@tonada/server/course/characters";
import { expect, it } from "vitest";
import type { Point } from "../contract/character";
import { isCharacterCorrect } from "./judgeCharacter";

async function readMedians(hanzi: string): Promise<Point[][]> {
  return (await findCharacter(hanzi))!.strokes.map(({ medianPoints }) => medianPoints);
}

it("accepts a character that is written small and off centre", async () => {
  const medians = await readMedians("我");
  const strokes = medians.map((median) => median.map(([x, y]): Point => [x / 2 + 400, y / 2]));
  expect(isCharacterCorrect(strokes, medians)).toBe(true);
});

it("refuses the strokes in reverse order", async () => {
  const medians = await readMedians("人");
  expect(isCharacterCorrect(medians.toReversed(), medians)).toBe(false);
});

it.each([
  ["大", "太"],
  ["口", "山"],
  ["他", "们"],
])("refuses %s for %s", async (written, expected) => {
  expect(isCharacterCorrect(await readMedians(written), await readMedians(expected))).toBe(false);
});

it("refuses taps on one point", async () => {
  expect(isCharacterCorrect([[[5, 5]], [[5, 5]]], await readMedians("人"))).toBe(false);
});
