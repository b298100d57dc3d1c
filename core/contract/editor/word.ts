import { z } from "zod";
import { isNumberedPinyin } from "../../chinese/syllable";
import { defineEndpoint, idParamsSchema } from "../endpoint";
import { lessonSummarySchema } from "../lesson";
import { levelIdSchema } from "../level";
import { richTextSchema, tokenSchema, tokensSchema, type Token } from "../text";
import { partOfSpeechSchema, wordSchema } from "../word";
import { defineDocumentEndpoints, documentStatusesSchema } from "./document";

const HANZI_MESSAGE = "Escribe de 1 a 8 caracteres chinos.";
export const wordHanziSchema = z.string().regex(/^\p{Script=Han}{1,8}$/u, HANZI_MESSAGE);

/** A handwriting step shows all the meanings, and has room for this many characters. */
const MAX_MEANINGS_LENGTH = 200;
const MEANINGS_LENGTH_ERROR = {
  error: `Los significados pueden sumar hasta ${MAX_MEANINGS_LENGTH} caracteres.`,
  abort: true,
};

export function hasValidReading({ pinyinNumbered }: Token): boolean {
  return pinyinNumbered === "" || isNumberedPinyin(pinyinNumbered);
}
export const INVALID_READING_MESSAGE = "Alguna palabra tiene un pinyin que no existe.";

export const wordDraftSchema = z
  .object({
    simplified: wordHanziSchema,
    traditional: wordHanziSchema,
    pinyinNumbered: z.string().max(160, "El pinyin es demasiado largo."),
    spanishMeanings: z
      .array(z.string().trim().min(1).max(MAX_MEANINGS_LENGTH, MEANINGS_LENGTH_ERROR))
      .min(1, "Escribe al menos un significado.")
      .max(MAX_MEANINGS_LENGTH, MEANINGS_LENGTH_ERROR)
      .refine(
        (meanings) => meanings.join("; ").length <= MAX_MEANINGS_LENGTH,
        MEANINGS_LENGTH_ERROR,
      ),
    partOfSpeech: z.enum(
      partOfSpeechSchema.options,
      `Usa una de estas: ${partOfSpeechSchema.options.join(", ")}.`,
    ),
    /** Null for an extra. */
    levelId: levelIdSchema.nullable(),
    measureWords: tokensSchema.refine(
      (tokens) => tokens.every(hasValidReading),
      INVALID_READING_MESSAGE,
    ),
    explanation: richTextSchema.refine(
      (runs) => runs.every((run) => typeof run === "string" || run.every(hasValidReading)),
      INVALID_READING_MESSAGE,
    ),
    synonymIds: z.array(z.uuid()).max(20, "Elige hasta 20 sinónimos."),
  })
  .refine((word) => [...word.traditional].length === [...word.simplified].length, {
    path: ["traditional"],
    error: "Escribe un carácter tradicional por cada carácter simplificado.",
  })
  .refine(
    ({ simplified, pinyinNumbered }) =>
      isNumberedPinyin(pinyinNumbered) &&
      pinyinNumbered.split(" ").length === [...simplified].length,
    {
      path: ["pinyinNumbered"],
      error: "Escribe una sílaba con su tono por cada carácter, como nǐ hǎo o ni3 hao3.",
    },
  );
export type WordDraft = z.infer<typeof wordDraftSchema>;

export const wordDocumentEndpoints = defineDocumentEndpoints(
  "word",
  z.uuid().toLowerCase(),
  wordDraftSchema,
);

/** The published forms, or those of the draft for a word that was never published. */
const editorWordSchema = wordSchema
  .pick({
    id: true,
    simplified: true,
    traditional: true,
    pinyinNumbered: true,
    spanishMeanings: true,
    levelId: true,
  })
  .extend({ key: z.string(), ...documentStatusesSchema.shape });
export type EditorWord = z.infer<typeof editorWordSchema>;

export const listEditorWordsEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/words",
  summary: "List every word: new drafts first, then the others in course order",
  access: "editor",
  response: z.object({ words: z.array(editorWordSchema) }),
});

export const listWordLessonsEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/words/:id/lessons",
  summary: "List the published lessons whose sentences use a word",
  access: "editor",
  params: idParamsSchema,
  response: z.object({
    lessons: z.array(lessonSummarySchema.pick({ id: true, levelId: true, title: true })),
  }),
});

const formsSchema = tokenSchema.pick({ traditional: true, pinyinNumbered: true });

export const proposeWordFormsEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/word-forms",
  summary: "Propose the traditional form, pinyin and zhuyin of simplified hanzi",
  access: "editor",
  query: z.object({ simplified: wordHanziSchema }),
  response: formsSchema.extend({ zhuyin: z.string() }),
});

export const listCharacterFormsEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/character-forms",
  summary: "List the usual traditional form and reading of every character with stroke data",
  access: "editor",
  response: z.record(z.string(), formsSchema),
});
