import type { Character, Point, Stroke } from "@tonada/core/contract/character";
import { eq } from "drizzle-orm";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import type { Queryable } from "../database/database";
import { characters } from "./tables";

interface HanziWriterCharacter {
  strokes: string[];
  medians: Point[][];
}

export const STROKE_DATA_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve("hanzi-writer-data/package.json"),
);

/** hanzi-writer-data has y up, from -124 at the bottom edge of the grid to 900 at the top. */
const SOURCE_TOP_Y = 900;

/** Its paths use only the absolute commands M, L, Q, C and Z, so all numbers are `x y` pairs. */
const COORDINATE_PAIR_PATTERN = /(-?[\d.]+)[ ,]+(-?[\d.]+)/g;

function flipPath(svgPath: string): string {
  return svgPath.replace(
    COORDINATE_PAIR_PATTERN,
    (_pair, x: string, y: string) => `${x} ${SOURCE_TOP_Y - Number(y)}`,
  );
}

async function readSourceCharacter(hanzi: string): Promise<HanziWriterCharacter | null> {
  try {
    return JSON.parse(await readFile(path.join(STROKE_DATA_DIRECTORY, `${hanzi}.json`), "utf8"));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
    throw error;
  }
}

export function convertStrokes(source: HanziWriterCharacter): Stroke[] {
  return source.strokes.map((svgPath, index) => ({
    path: flipPath(svgPath),
    medianPoints: (source.medians[index] ?? []).map(([x, y]): Point => [x, SOURCE_TOP_Y - y]),
  }));
}

/** `hanzi` must match `hanziSchema`. Null when there is no stroke data for it. */
export async function findCharacter(hanzi: string): Promise<Character | null> {
  const source = await readSourceCharacter(hanzi);
  return source && { hanzi, strokes: convertStrokes(source) };
}

/** Like `findCharacter`, with the editors' corrections. */
export async function findPublishedCharacter(
  database: Queryable,
  hanzi: string,
): Promise<Character | null> {
  const [corrected] = await database.select().from(characters).where(eq(characters.hanzi, hanzi));
  return corrected ?? findCharacter(hanzi);
}

/** Characters without stroke data are absent from the result. */
export async function findCharacters(
  database: Queryable,
  hanziList: readonly string[],
): Promise<Character[]> {
  const foundCharacters: Character[] = [];
  for (const hanzi of new Set(hanziList)) {
    const character = await findPublishedCharacter(database, hanzi);
    if (character) foundCharacters.push(character);
  }
  return foundCharacters;
}
