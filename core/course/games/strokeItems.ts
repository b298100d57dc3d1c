import type { ChoiceItem, ItemContent, OrderItem } from "../../contract/game";
import type { Token } from "../../contract/text";
import { listIndexes } from "../collections";
import { MAX_TILE_COUNT } from "./chunkClause";
import {
  createChoiceItem,
  createOrderItem,
  DISTRACTOR_COUNT,
  type ItemContext,
} from "./itemFactory";

/** An item names one hanzi for both scripts, so `token` should be the same in both. */
export interface StrokeCharacter {
  token: Token;
  strokeCount: number;
}

/** A character with more strokes than tiles is split into this many runs of strokes. */
const STROKE_GROUP_COUNT = 4;

function createStrokes(token: Token, strokeIndexes: number[], hasOutline: boolean): ItemContent {
  return { kind: "strokes", hanzi: token.simplified, strokeIndexes, hasOutline };
}

export function buildStrokeOrderItem(
  { token, strokeCount }: StrokeCharacter,
  context: ItemContext,
): OrderItem | null {
  const isGrouped = strokeCount > MAX_TILE_COUNT;
  const tileCount = isGrouped ? STROKE_GROUP_COUNT : strokeCount;
  const tiles = listIndexes(tileCount).map((tileIndex) => {
    const strokeIndexes = listIndexes(strokeCount).filter(
      (strokeIndex) => Math.floor((strokeIndex * tileCount) / strokeCount) === tileIndex,
    );
    return createStrokes(token, strokeIndexes, true);
  });
  return createOrderItem(
    {
      role: `strokeOrder/${token.simplified}`,
      wordId: null,
      instruction: `Ordena los ${isGrouped ? "grupos de trazos" : "trazos"} como se escriben.`,
      prompt: [{ kind: "text", tokens: [token] }],
      tiles,
      explanation: [
        [token],
        ` tiene ${strokeCount} trazos. Por lo general se escribe de arriba abajo y de izquierda ` +
          "a derecha, la horizontal antes que la vertical que la cruza, y un marco se cierra al final.",
      ],
    },
    context,
  );
}

export function buildMissingStrokeItem(
  { token, strokeCount }: StrokeCharacter,
  context: ItemContext,
): ChoiceItem | null {
  const [missingIndex, ...otherIndexes] = context.random.shuffle(listIndexes(strokeCount));
  if (missingIndex === undefined || otherIndexes.length === 0) return null;
  const shownIndexes = listIndexes(strokeCount).filter((index) => index !== missingIndex);
  const createOption = (index: number): ItemContent => createStrokes(token, [index], false);
  return createChoiceItem(
    {
      role: `missingStroke/${token.simplified}`,
      wordId: null,
      instruction: "¿Qué trazo falta?",
      prompt: [{ kind: "text", tokens: [token] }, createStrokes(token, shownIndexes, false)],
      answer: createOption(missingIndex),
      distractors: otherIndexes.slice(0, DISTRACTOR_COUNT).map(createOption),
      explanation: [
        [token],
        ` tiene ${strokeCount} trazos y faltaba el número ${missingIndex + 1}.`,
      ],
    },
    context,
  );
}
