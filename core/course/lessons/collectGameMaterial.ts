import type { Step } from "../../contract/step";
import type { Token } from "../../contract/text";
import type { CharacterData } from "../characterData";
import { sortBy, uniqueBy } from "../collections";
import { MAX_TILE_COUNT } from "../games/chunkClause";
import type { GameMaterial } from "../games/gameMaterial";
import type { GameSentence } from "../games/orderItems";
import type { StrokeCharacter } from "../games/strokeItems";
import type { WordPool } from "../games/wordPool";
import { filterNodes, listSentenceNodes, type SourceNode } from "../parsing/sourceNodes";
import { splitCharacters } from "../text/lexicon";
import { listProseTokens } from "../text/resolveProse";
import type { LessonPosition } from "./lessonPositions";
import type { NodeResolver } from "./nodeResolver";

export interface MaterialSource {
  lessonId: string;
  position: LessonPosition;
  /** The steps of the lesson's blocks. */
  steps: readonly Step[];
  resolver: NodeResolver;
  pool: WordPool;
  characterData: CharacterData;
}

/** As many as the four word games have room for. */
export const FOCUS_WORD_COUNT = 6;

export function listWordIds(tokens: readonly Token[]): string[] {
  return [...new Set(tokens.flatMap((token) => token.wordId ?? []))];
}

export function listHandwritingWords(steps: readonly Step[]): Token[] {
  return steps.flatMap((step) => (step.kind === "handwriting" ? [step.word] : []));
}

/** What the learner can hear in the lesson's cards, speech steps and handwriting steps. */
export function listSounds(steps: readonly Step[]): Token[] {
  return steps.flatMap((step) => {
    if (step.kind === "card") return step.examples.flatMap((example) => example.tokens);
    return step.kind === "pronunciation" ? step.tokens : listHandwritingWords([step]);
  });
}

function resolveSentences(blocks: readonly SourceNode[], resolver: NodeResolver): GameSentence[] {
  const sentences = blocks.flatMap(listSentenceNodes).map((node) => ({
    ...resolver.resolveSentence(node),
    alternativeOrders: node.children.map((child) => resolver.resolveTokens(child)),
  }));
  return uniqueBy(sentences, (sentence) => sentence.id);
}

/** The taught words and those of `hueco:`, or else the words of the grammar pattern. */
function listBlankWords({ position, steps, resolver }: MaterialSource): Token[] {
  const nodes = position.lesson.blocks.flatMap((block) => [block, ...block.children]);
  const declaredNodes = filterNodes(nodes, "palabra", "hueco");
  if (declaredNodes.length > 0)
    return declaredNodes.flatMap((node) => resolver.resolveWordList(node));
  return steps.flatMap((step) => (step.kind === "grammar" ? listProseTokens(step.pattern) : []));
}

/** A lesson that teaches no word practises the taught words that it shows, the latest first. */
function listPractisedWordIds(
  source: MaterialSource,
  blankWords: readonly Token[],
  sentenceWords: readonly Token[],
): string[] {
  const { pool, position, steps } = source;
  const getOrder = (token: Token): number => pool.findWord(token.wordId)?.courseOrder ?? Infinity;
  const sortTaught = (tokens: readonly Token[]): Token[] =>
    sortBy(
      tokens.filter((token) => getOrder(token) <= position.lastTaughtOrder),
      (token) => -getOrder(token),
    );
  const characterWords = listHandwritingWords(steps).flatMap(({ simplified }) => {
    const words = pool.syllabusWords.filter((word) => word.simplified.includes(simplified));
    return sortTaught(words.map((word) => word.token)).slice(0, 1);
  });
  const words = [...sortTaught(blankWords), ...characterWords, ...sortTaught(sentenceWords)];
  return listWordIds(words).slice(0, FOCUS_WORD_COUNT);
}

/** Characters that both scripts write alike, nearest first to one stroke per tile. */
export function listStrokeCharacters(
  words: readonly Token[],
  data: CharacterData,
): StrokeCharacter[] {
  const characters = uniqueBy(words.flatMap(splitCharacters), (token) => token.simplified)
    .filter((token) => token.simplified === token.traditional)
    .map((token) => ({ token, strokeCount: data.countStrokes(token.simplified) }))
    .filter(({ strokeCount }) => strokeCount > 1);
  return sortBy(characters, ({ strokeCount }) => Math.abs(strokeCount - (MAX_TILE_COUNT - 1)));
}

function collectCharacters(source: MaterialSource, fallbackWords: Token[]): StrokeCharacter[] {
  const { position, steps, characterData } = source;
  const isBeginnerLesson = position.unit.levelId === 0;
  if (!isBeginnerLesson && position.lesson.skill !== "writing") return [];
  const characters = listStrokeCharacters(listHandwritingWords(steps), characterData);
  if (isBeginnerLesson || characters.length > 0) return characters;
  return listStrokeCharacters(fallbackWords, characterData);
}

export function collectGameMaterial(source: MaterialSource): GameMaterial {
  const { lessonId, position, steps, resolver, pool } = source;
  const { blocks } = position.lesson;
  const { levelId } = position.unit;
  // A blank in a paragraph's sentence would show it before the learner has to place it.
  const sentenceBlocks = blocks.filter((block) => block.keyword !== "párrafo");
  const sentences = resolveSentences(sentenceBlocks, resolver);
  const sentenceWords = sentences.flatMap((sentence) => sentence.tokens);
  const blankWords = listBlankWords(source);
  const declaredWordIds = listWordIds(
    filterNodes(blocks, "palabra", "repaso").flatMap((block) => resolver.resolveWordList(block)),
  );
  const focusWordIds =
    levelId === 0 || position.lesson.skill === "vocab"
      ? declaredWordIds
      : [...declaredWordIds, ...listPractisedWordIds(source, blankWords, sentenceWords)];
  const focusWords = focusWordIds.flatMap((id) => pool.findWord(id)?.token ?? []);

  return {
    lessonId,
    levelId,
    lastTaughtOrder: position.lastTaughtOrder,
    focusWordIds,
    blankWordIds: listWordIds(blankWords),
    sentences,
    paragraphs: filterNodes(blocks, "párrafo").map((block) => ({
      title: resolver.resolveProse(block),
      sentences: resolveSentences([block], resolver),
    })),
    characters: collectCharacters(source, focusWords),
    sounds: listSounds(steps),
  };
}
