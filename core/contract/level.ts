import { z } from "zod";
import { defineEndpoint } from "./endpoint";

export const LEVEL_IDS = [0, 1, 2, 3, 4, 5] as const;

const LEVEL_ID_MESSAGE = "El nivel va de 0 a 5.";
export const levelIdSchema = z
  .int(LEVEL_ID_MESSAGE)
  .min(0, LEVEL_ID_MESSAGE)
  .max(5, LEVEL_ID_MESSAGE);

/** For path and query parameters, which arrive as strings. */
export const levelIdParamSchema = z.coerce
  .string<number>()
  .length(1, LEVEL_ID_MESSAGE)
  .transform(Number)
  .pipe(levelIdSchema);

export const levelSchema = z.object({
  id: levelIdSchema,
  title: z.string(),
  freeAccess: z.boolean(),
  lessonCount: z.int(),
  wordCount: z.int(),
  /** False while some planned unit is not written; such a level issues no diploma. */
  isFinished: z.boolean(),
});
export type Level = z.infer<typeof levelSchema>;

export const listLevelsEndpoint = defineEndpoint({
  method: "GET",
  path: "/levels",
  summary: "List the six levels",
  access: "learner",
  response: z.object({ levels: z.array(levelSchema) }),
});
