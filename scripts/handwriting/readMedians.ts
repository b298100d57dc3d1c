import type { Point } from "@tonada/core/contract/character";
import { findCharacter } from "@tonada/server/course/characters";

export async function readMedians(hanzi: string): Promise<Point[][]> {
  const character = await findCharacter(hanzi);
  if (!character) throw new Error(`No stroke data for hanzi "${hanzi}"`);
  return character.strokes.map((stroke) => stroke.medianPoints);
}
