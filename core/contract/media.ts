import { z } from "zod";
import { defineEndpoint, idParamsSchema } from "./endpoint";

export const toneSchema = z.literal([1, 2, 3, 4, 5]);

/** `syllable` is toneless pinyin (`hao`). An erhua syllable has one cue. */
export const cueSchema = z.object({
  startSec: z.number().nonnegative(),
  endSec: z.number().nonnegative(),
  syllable: z.string().max(8),
  tone: toneSchema,
});
export type Cue = z.infer<typeof cueSchema>;

/** Every media `url` is a path on the API's origin. `cues` is empty when the audio is not aligned. */
export const recordingSchema = z.object({
  url: z.string().max(200),
  durationSec: z.number(),
  byteCount: z.int(),
  cues: z.array(cueSchema).max(500),
});
export type Recording = z.infer<typeof recordingSchema>;

/** Native recordings by sentence id or by the keys of `chinese/playbackPlan`. Missing ones are absent. */
export const recordingIndexSchema = z.record(z.string(), recordingSchema);
export type RecordingIndex = z.infer<typeof recordingIndexSchema>;

export const videoSchema = z.object({
  id: z.uuid(),
  url: z.string(),
  posterUrl: z.string().nullable(),
  byteCount: z.int(),
  durationSec: z.number(),
  spanishEndSec: z.number(),
  cues: z.array(cueSchema),
});
export type Video = z.infer<typeof videoSchema>;

export const getVideoEndpoint = defineEndpoint({
  method: "GET",
  path: "/videos/:id",
  summary: "Read a word's video address and cues",
  access: "learner",
  params: idParamsSchema,
  response: videoSchema,
});
