import { z } from "zod";
import { hanziSchema } from "./character";
import { defineEndpoint, idParamsSchema } from "./endpoint";
import { levelIdParamSchema, levelIdSchema } from "./level";
import { recordingIndexSchema } from "./media";
import { richTextSchema, sentenceSchema, tokensSchema } from "./text";

export const partOfSpeechSchema = z.enum([
  "sustantivo",
  "verbo",
  "adjetivo",
  "adverbio",
  "pronombre",
  "numeral",
  "cuantificador",
  "clasificador",
  "preposición",
  "conjunción",
  "partícula",
  "interjección",
  "onomatopeya",
  "prefijo",
  "sufijo",
  "expresión",
  "nombre",
]);
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;

export const wordSchema = z.object({
  id: z.uuid(),
  simplified: z.string(),
  traditional: z.string(),
  pinyinNumbered: z.string(),
  zhuyin: z.string(),
  spanishMeanings: z.array(z.string()),
  partOfSpeech: partOfSpeechSchema,
  measureWords: tokensSchema,
  /** Null for an extra, which the syllabus lacks. */
  levelId: levelIdSchema.nullable(),
  videoId: z.uuid().nullable(),
  audioUrl: z.string().nullable(),
  /** Paid content from HSK 2 up, so it is sent only inside the lesson that teaches the word. */
  explanation: richTextSchema.optional(),
});
export type Word = z.infer<typeof wordSchema>;

export const wordSummarySchema = wordSchema.pick({
  id: true,
  simplified: true,
  traditional: true,
  pinyinNumbered: true,
  spanishMeanings: true,
  levelId: true,
});
export type WordSummary = z.infer<typeof wordSummarySchema>;

export const listLearnerWordsEndpoint = defineEndpoint({
  method: "GET",
  path: "/me/words",
  summary: "List the words of the learner's review cards, in course order",
  access: "learner",
  response: z.object({ words: z.array(wordSummarySchema) }),
});

export const MAX_SEARCH_LENGTH = 100;

export const listWordsEndpoint = defineEndpoint({
  method: "GET",
  path: "/words",
  summary: "List all words of a level, or the best matches of a search",
  access: "learner",
  query: z.object({
    levelId: levelIdParamSchema.optional(),
    q: z
      .string()
      .trim()
      .max(MAX_SEARCH_LENGTH, `La búsqueda puede tener hasta ${MAX_SEARCH_LENGTH} caracteres.`)
      .optional(),
  }),
  response: z.object({ words: z.array(wordSchema) }),
});

export const dictionaryEntrySchema = z.object({
  word: wordSchema,
  sentences: z.array(sentenceSchema),
  /** For those of the word's simplified characters that a writing lesson explains. */
  characterParts: z.array(z.object({ hanzi: hanziSchema, parts: richTextSchema })),
  relatedWords: z.array(wordSummarySchema),
  recordings: recordingIndexSchema,
});
export type DictionaryEntry = z.infer<typeof dictionaryEntrySchema>;

export const getDictionaryEntryEndpoint = defineEndpoint({
  method: "GET",
  path: "/words/:id",
  summary: "Read a word's dictionary card. Open at every level",
  access: "learner",
  params: idParamsSchema,
  response: dictionaryEntrySchema,
});

export const getSyllableEndpoint = defineEndpoint({
  method: "GET",
  path: "/syllables/:syllable",
  summary: "Read a toneless syllable's recordings in all tones, and course words that use it",
  access: "learner",
  params: z.object({ syllable: z.string().regex(/^[a-z]{1,6}$/, "Esa sílaba no existe.") }),
  response: z.object({ words: z.array(wordSchema), recordings: recordingIndexSchema }),
});
