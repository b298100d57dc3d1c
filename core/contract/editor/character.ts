import { z } from "zod";
import { hanziSchema } from "../character";
import { defineEndpoint } from "../endpoint";
import { defineDocumentEndpoints, documentStatusesSchema } from "./document";

/** Stroke data may overshoot the 1024 grid a little. */
const coordinateSchema = z.number().min(-256).max(1280);

export const characterDraftSchema = z.object({
  strokes: z
    .array(
      z.object({
        path: z
          .string()
          .max(5000)
          .regex(/^M[MLQCZ\d\s.,-]+$/),
        medianPoints: z
          .array(z.tuple([coordinateSchema, coordinateSchema]))
          .min(2)
          .max(100),
      }),
    )
    .max(64),
});
export type CharacterDraft = z.infer<typeof characterDraftSchema>;

export const characterDocumentEndpoints = defineDocumentEndpoints(
  "character",
  hanziSchema,
  characterDraftSchema,
);

export const listEditedCharactersEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/characters",
  summary: "List the characters that editors have changed",
  access: "editor",
  response: z.object({
    characters: z.array(documentStatusesSchema.extend({ hanzi: hanziSchema })),
  }),
});

export const readStrokeFileEndpoint = defineEndpoint({
  method: "POST",
  path: "/editor/stroke-file",
  summary: "Convert a character's Hanzi Writer JSON file to strokes. Stores nothing",
  access: "editor",
  fileField: "file",
  response: characterDraftSchema,
});
