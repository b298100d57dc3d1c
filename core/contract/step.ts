import { z } from "zod";
import { choiceItemSchema } from "./game";
import { richTextSchema, tokenSchema, tokensSchema } from "./text";

const id = z.uuid();
const sentenceIds = z.array(z.uuid()).max(20);
const paragraphs = z.array(richTextSchema).max(50);

export const stepSchema = z.discriminatedUnion("kind", [
  z.object({ id, kind: z.literal("word"), wordId: z.uuid(), sentenceIds }),
  z.object({
    id,
    kind: z.literal("pronunciation"),
    tokens: tokensSchema,
    spanish: z.string().max(1000),
    wordId: z.uuid().nullable(),
    sentenceId: z.uuid().nullable(),
  }),
  z.object({
    id,
    kind: z.literal("handwriting"),
    /** The character is `word.simplified` or `word.traditional` at `characterIndex`. */
    word: tokenSchema,
    characterIndex: z.int().nonnegative(),
    spanish: z.string().max(200),
    fromMemory: z.boolean(),
    /** Both are empty for a character that is only traced after its word. */
    parts: richTextSchema,
    memoryAid: richTextSchema,
  }),
  z.object({
    id,
    kind: z.literal("grammar"),
    /** The syllabus's number of the grammar point. */
    pointNumber: z.int().nullable(),
    title: richTextSchema,
    paragraphs,
    pattern: richTextSchema,
    sentenceIds,
    mistake: z.object({ wrong: tokensSchema, right: tokensSchema, explanation: richTextSchema }),
  }),
  z.object({
    id,
    kind: z.literal("card"),
    title: richTextSchema,
    paragraphs,
    /** SVG source in the light theme's colours. */
    drawing: z.string().max(50_000).nullable(),
    examples: z.array(z.object({ tokens: tokensSchema, spanish: z.string().max(1000) })).max(100),
  }),
  z.object({
    id,
    kind: z.literal("reading"),
    title: richTextSchema,
    /** `speaker` is empty for narration. */
    lines: z.array(z.object({ speaker: tokensSchema, sentenceId: z.uuid() })).max(60),
    questions: z.array(choiceItemSchema).max(50),
  }),
  z.object({
    id,
    kind: z.literal("compose"),
    instruction: richTextSchema,
    givenWords: tokensSchema,
    /** The model answer. */
    sentenceIds,
  }),
  z.object({ id, kind: z.literal("game"), gameId: z.uuid() }),
]);
export type Step = z.infer<typeof stepSchema>;
export type StepOfKind<Kind extends Step["kind"]> = Extract<Step, { kind: Kind }>;
