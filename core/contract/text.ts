import { z } from "zod";

/**
 * One word of Chinese text, with its own traditional form and its reading as screens print it (the
 * changes of 一 and 不 applied). Punctuation and components have an empty reading; bare pinyin has
 * empty hanzi. `wordId` is null for anything without a dictionary entry.
 */
export const tokenSchema = z.object({
  wordId: z.uuid().nullable(),
  simplified: z.string().max(20),
  traditional: z.string().max(20),
  pinyinNumbered: z.string().max(160),
});
export type Token = z.infer<typeof tokenSchema>;

export const tokensSchema = z.array(tokenSchema).max(200);

/** Spanish prose: plain strings with runs of Chinese between them. */
export const richTextSchema = z.array(z.union([z.string().max(2000), tokensSchema])).max(200);
export type RichText = z.infer<typeof richTextSchema>;

export const sentenceSchema = z.object({
  id: z.uuid(),
  tokens: tokensSchema,
  spanish: z.string().max(1000),
});
export type Sentence = z.infer<typeof sentenceSchema>;
