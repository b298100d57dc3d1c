import { z } from "zod";
import { hanziSchema } from "./character";
import { recordingSchema, toneSchema } from "./media";
import { richTextSchema, tokensSchema } from "./text";

export const gameTypeSchema = z.enum([
  "matchMeaning",
  "audioToHanzi",
  "choosePinyin",
  "orderWords",
  "fillBlank",
  "chooseTone",
]);
export type GameType = z.infer<typeof gameTypeSchema>;

const indexSchema = z.int().min(0).max(199);

/** What a prompt, an option or a tile shows. The kind says what stays hidden until the answer. */
export const itemContentSchema = z.discriminatedUnion("kind", [
  /** Hanzi with their reading. The token at `blankIndex` is drawn as a gap. */
  z.object({ kind: z.literal("text"), tokens: tokensSchema, blankIndex: indexSchema.optional() }),
  /** Hanzi without their reading. */
  z.object({ kind: z.literal("hanzi"), tokens: tokensSchema }),
  /** The reading without its hanzi. */
  z.object({ kind: z.literal("reading"), tokens: tokensSchema }),
  /** Hanzi and a reading without tones. The syllable at `syllableIndex` is the one asked about. */
  z.object({ kind: z.literal("toneless"), tokens: tokensSchema, syllableIndex: indexSchema }),
  /** A play button. Without a recording, the app shows the reading instead. */
  z.object({ kind: z.literal("audio"), tokens: tokensSchema }),
  /** A play button whose text the client is not told, for items that the server grades. */
  z.object({ kind: z.literal("recordings"), recordings: z.array(recordingSchema).max(200) }),
  z.object({ kind: z.literal("prose"), text: richTextSchema }),
  z.object({ kind: z.literal("tone"), tone: toneSchema }),
  /** Some strokes of a character, over a faded copy of the others when `hasOutline` is set. */
  z.object({
    kind: z.literal("strokes"),
    hanzi: hanziSchema,
    strokeIndexes: z.array(indexSchema).max(64),
    hasOutline: z.boolean(),
  }),
]);
export type ItemContent = z.infer<typeof itemContentSchema>;

const itemFields = {
  id: z.uuid(),
  /** The word that the item tests, if it tests one. */
  wordId: z.uuid().nullable(),
  /** The task in Spanish: "¿Qué significa?". */
  instruction: z.string().max(200),
  prompt: z.array(itemContentSchema).max(4),
  /** Shown after a miss. */
  explanation: richTextSchema,
};

export const choiceItemSchema = z.object({
  ...itemFields,
  kind: z.literal("choice"),
  options: z.array(itemContentSchema).min(2).max(6),
  answerIndex: indexSchema,
});
export type ChoiceItem = z.infer<typeof choiceItemSchema>;

export const orderItemSchema = z.object({
  ...itemFields,
  kind: z.literal("order"),
  /** The parts of a long sentence that are given, around the tiles. */
  prefix: tokensSchema,
  suffix: tokensSchema,
  /** In the scrambled order in which they are shown. */
  tiles: z.array(itemContentSchema).min(2).max(12),
  /** Each one lists every tile index once. The first is the model answer. */
  acceptedOrders: z.array(z.array(indexSchema).max(12)).min(1).max(200),
});
export type OrderItem = z.infer<typeof orderItemSchema>;

export const gameItemSchema = z.discriminatedUnion("kind", [choiceItemSchema, orderItemSchema]);
export type GameItem = z.infer<typeof gameItemSchema>;

/** `[optionIndex]` for a choice item, or tile indexes in the learner's order. */
export const answerSchema = z.array(indexSchema).min(1).max(12);
export type Answer = z.infer<typeof answerSchema>;

export const gameSchema = z.object({
  id: z.uuid(),
  lessonId: z.uuid(),
  type: gameTypeSchema,
  items: z.array(gameItemSchema).max(20),
});
export type Game = z.infer<typeof gameSchema>;
