import { z } from "zod";
import { SOUND_IDS, SOUND_KINDS } from "../practice/soundCatalog";
import { defineEndpoint } from "./endpoint";
import { choiceItemSchema } from "./game";
import { recordingIndexSchema } from "./media";
import { tokenSchema } from "./text";

const soundFields = { kind: z.enum(SOUND_KINDS), id: z.string().max(8) };

export const soundSchema = z
  .object(soundFields)
  .refine(({ kind, id }) => SOUND_IDS[kind].includes(id), "Ese sonido no existe.");
export type Sound = z.infer<typeof soundSchema>;

export const soundScoreSchema = z.object({
  ...soundFields,
  score: z.int(),
  /** The points gained or lost against earlier attempts. Null while there are too few. */
  trend: z.int().nullable(),
  sampleCount: z.int(),
});
export type SoundScore = z.infer<typeof soundScoreSchema>;

export const listSoundScoresEndpoint = defineEndpoint({
  method: "GET",
  path: "/me/sounds",
  summary:
    "List the learner's score in each tone, tone pair, initial and final that they have said",
  access: "learner",
  response: z.object({ sounds: z.array(soundScoreSchema) }),
});

export const soundDrillSchema = z.object({
  /** The first of each pair has the drilled sound. */
  pairs: z.array(z.tuple([tokenSchema, tokenSchema])),
  items: z.array(choiceItemSchema),
  recordings: recordingIndexSchema,
});
export type SoundDrill = z.infer<typeof soundDrillSchema>;

export const getSoundDrillEndpoint = defineEndpoint({
  method: "GET",
  path: "/sound-drill",
  summary: "Draw minimal pairs and listening items for one sound",
  access: "learner",
  query: soundSchema,
  response: soundDrillSchema,
});
