import { pointSchema } from "@tonada/core/contract/character";
import { characterDraftSchema, type CharacterDraft } from "@tonada/core/contract/editor/character";
import type { DocumentStatuses } from "@tonada/core/contract/editor/document";
import type { CharacterData } from "@tonada/core/course/characterData";
import { measureLength } from "@tonada/core/handwriting/polyline";
import { readFile } from "node:fs/promises";
import { isDeepStrictEqual } from "node:util";
import { z } from "zod";
import { convertStrokes, findPublishedCharacter } from "../course/characters";
import { characters } from "../course/tables";
import type { Queryable } from "../database/database";
import { ApiError } from "../http/ApiError";
import { getStatuses, indexDocumentRows } from "./documents/documentRows";
import type { DocumentType } from "./documents/DocumentType";

const strokeFileSchema = z
  .object({ strokes: z.array(z.string().max(5000)).min(1), medians: z.array(z.array(pointSchema)) })
  .refine(({ strokes, medians }) => strokes.length === medians.length)
  .transform((source) => ({ strokes: convertStrokes(source) }))
  .pipe(characterDraftSchema);

export async function readStrokeFile(filePath: string): Promise<CharacterDraft> {
  const text = new TextDecoder().decode(await readFile(filePath));
  try {
    return strokeFileSchema.parse(JSON.parse(text));
  } catch (cause) {
    const message =
      "El archivo debe ser el JSON de un solo carácter en el formato de Hanzi Writer, con una " +
      "línea de «medians» por cada trazado de «strokes».";
    throw new ApiError(400, "invalid_stroke_file", message, { cause });
  }
}

/** The compiler's reference data, with the strokes that editors have published. */
export async function loadCharacterData(database: Queryable): Promise<CharacterData> {
  const { characterData } = await import("./dictionaries");
  const rows = await database.select().from(characters);
  const strokeCounts = new Map(rows.map(({ hanzi, strokes }) => [hanzi, strokes.length]));
  return {
    lookUpCharacter: characterData.lookUpCharacter,
    hasStrokes: (hanzi) => strokeCounts.has(hanzi) || characterData.hasStrokes(hanzi),
    countStrokes: (hanzi) => strokeCounts.get(hanzi) ?? characterData.countStrokes(hanzi),
  };
}

export const characterDocumentType: DocumentType<CharacterDraft> = {
  kind: "character",

  async findStored(database, hanzi) {
    const character = await findPublishedCharacter(database, hanzi);
    return (
      character && { content: { strokes: character.strokes }, published: true, sourceHash: null }
    );
  },

  async listProblems(_database, _hanzi, { strokes }) {
    if (strokes.length === 0) return [{ message: "El carácter no tiene trazos." }];
    return strokes.flatMap(({ medianPoints }, index) =>
      measureLength(medianPoints) > 0
        ? []
        : { message: `El trazo ${index + 1} no tiene recorrido.` },
    );
  },

  describeChanges(before, after) {
    if (before.strokes.length !== after.strokes.length) return ["Número de trazos"];
    return after.strokes.flatMap((stroke, index) =>
      isDeepStrictEqual(stroke, before.strokes[index]) ? [] : `Trazo ${index + 1}`,
    );
  },

  async publish(transaction, hanzi, { strokes }) {
    await transaction
      .insert(characters)
      .values({ hanzi, strokes })
      .onConflictDoUpdate({ target: characters.hanzi, set: { strokes } });
  },

  async withdraw() {
    const message = "Las lecciones necesitan estos trazos. Restaura una versión anterior.";
    throw new ApiError(409, "character_in_use", message);
  },
};

export async function listEditedCharacters(
  database: Queryable,
): Promise<(DocumentStatuses & { hanzi: string })[]> {
  const rowsByHanzi = await indexDocumentRows(database, "character");
  return Promise.all(
    [...rowsByHanzi].map(async ([hanzi, row]) => {
      const stored = await characterDocumentType.findStored(database, hanzi);
      return { hanzi, ...getStatuses(stored, row) };
    }),
  );
}
