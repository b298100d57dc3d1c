import { z } from "zod";
import { defineEndpoint } from "./endpoint";

export const hanziSchema = z
  .string()
  .regex(/^[^\0-\u2e7f\p{Cs}]$/u, "Escribe un solo carácter chino.");

/** `[x, y]` on a 1024 grid with y down. */
export const pointSchema = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

/** `path` is the stroke's SVG outline, in the same coordinates as `medianPoints`. */
export const strokeSchema = z.object({ path: z.string(), medianPoints: z.array(pointSchema) });
export type Stroke = z.infer<typeof strokeSchema>;

export const characterSchema = z.object({ hanzi: hanziSchema, strokes: z.array(strokeSchema) });
export type Character = z.infer<typeof characterSchema>;

export const getCharacterEndpoint = defineEndpoint({
  method: "GET",
  path: "/characters/:hanzi",
  summary: "Read a character's strokes in writing order",
  access: "learner",
  params: z.object({ hanzi: hanziSchema }),
  response: characterSchema,
});
