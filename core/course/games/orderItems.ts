import { formatTokens, isPunctuation } from "../../chinese/tokens";
import type { OrderItem } from "../../contract/game";
import type { RichText, Sentence, Token } from "../../contract/text";
import { listIndexes, sortBy } from "../collections";
import { splitCharacters } from "../text/lexicon";
import { createOrderItem, createProse, type ItemContext } from "./itemFactory";
import { findOrderHint } from "./orderHints";
import { listTileLayouts, type TileLayout } from "./tileLayouts";
import { formatMeanings } from "./wordItems";
import type { PoolWord, WordPool } from "./wordPool";

export interface GameSentence extends Sentence {
  /** Other right orders of the same words. */
  alternativeOrders?: Token[][];
}

export interface Paragraph {
  title: RichText;
  sentences: Sentence[];
}

function joinHanzi(tokens: readonly Token[]): string {
  const words = tokens.filter((token) => !isPunctuation(token));
  return formatTokens(words, "simplified");
}

/** Every order of the tiles at `indexes` that spells `text`. Identical tiles give several. */
function findOrders(text: string, tileTexts: string[], indexes: number[]): number[][] {
  if (indexes.length === 0) return text === "" ? [[]] : [];
  return indexes.flatMap((index) => {
    const tileText = tileTexts[index] ?? "";
    if (!text.startsWith(tileText)) return [];
    const otherIndexes = indexes.filter((other) => other !== index);
    const orders = findOrders(text.slice(tileText.length), tileTexts, otherIndexes);
    return orders.map((order) => [index, ...order]);
  });
}

function listAcceptedOrders(sentence: GameSentence, layout: TileLayout): number[][] {
  const prefix = joinHanzi(layout.prefix);
  const suffix = joinHanzi(layout.suffix);
  const tileTexts = layout.tiles.map(joinHanzi);
  const [first, second, ...rest] = tileTexts;
  const declaredTexts = (sentence.alternativeOrders ?? [])
    .map(joinHanzi)
    .filter((text) => text.startsWith(prefix) && text.endsWith(suffix))
    .map((text) => text.slice(prefix.length, text.length - suffix.length));
  const texts = new Set([tileTexts.join(""), ...declaredTexts]);
  if (layout.canSwapFirstTiles) texts.add([second, first, ...rest].join(""));
  return [...texts].flatMap((text) => findOrders(text, tileTexts, listIndexes(tileTexts.length)));
}

/** Higher is better: enough tiles to think about, a focus word among them, and little given text. */
export function scoreLayout(layout: TileLayout, focusWords: readonly PoolWord[]): number {
  const { prefix, tiles, suffix } = layout;
  const words = tiles.flat();
  const hasFocusWord = words.some((token) => focusWords.some(({ id }) => id === token.wordId));
  const tileScore = tiles.length > 2 ? 10 + Math.min(tiles.length, 5) : 0;
  const mergePenalty = (words.length - tiles.length) / 3;
  return tileScore + (hasFocusWord ? 3 : 0) - mergePenalty - (prefix.length + suffix.length) / 5;
}

export function findBestLayout(
  sentence: Sentence,
  { pool, focusWords }: { pool: WordPool; focusWords: readonly PoolWord[] },
): TileLayout | undefined {
  const layouts = listTileLayouts(sentence.tokens, pool);
  return sortBy(layouts, (layout) => -scoreLayout(layout, focusWords))[0];
}

/** `layout` is one of the sentence's, usually from `findBestLayout`. */
export function buildSentenceOrderItem(
  sentence: GameSentence,
  layout: TileLayout,
  context: ItemContext,
): OrderItem | null {
  const hint = findOrderHint(layout);
  return createOrderItem(
    {
      role: `sentenceOrder/${sentence.id}`,
      wordId: null,
      instruction: "Ordena la frase según su traducción.",
      prompt: [createProse(sentence.spanish)],
      prefix: layout.prefix,
      suffix: layout.suffix,
      tiles: layout.tiles.map((tokens) => ({ kind: "text", tokens })),
      acceptedOrders: listAcceptedOrders(sentence, layout),
      explanation: [
        `«${sentence.spanish}» se dice así: `,
        sentence.tokens,
        ...(hint ? [` ${hint}`] : []),
      ],
    },
    context,
  );
}

export function buildParagraphOrderItem(
  { title, sentences }: Paragraph,
  context: ItemContext,
): OrderItem | null {
  const translations = sentences.map(({ spanish }, index) => ` ${index + 1}. ${spanish}`);
  return createOrderItem(
    {
      role: `paragraphOrder/${sentences[0]?.id}`,
      wordId: null,
      instruction: "Ordena las frases del párrafo.",
      prompt: [createProse(...title)],
      tiles: sentences.map(({ tokens }) => ({ kind: "hanzi", tokens })),
      explanation: ["El párrafo sigue este orden:", ...translations],
    },
    context,
  );
}

/** Orders the characters of a word, for lessons whose sentences are too short to scramble. */
export function buildSpellingItem(word: PoolWord, context: ItemContext): OrderItem | null {
  const characters = splitCharacters(word.token);
  if (new Set(word.simplified).size < characters.length) return null;
  return createOrderItem(
    {
      role: `spelling/${word.id}`,
      wordId: word.id,
      instruction: "Ordena los caracteres de la palabra.",
      prompt: [createProse(formatMeanings(word))],
      tiles: characters.map((character) => ({ kind: "text", tokens: [character] })),
      explanation: [`«${formatMeanings(word)}» se escribe `, [word.token], "."],
    },
    context,
  );
}
