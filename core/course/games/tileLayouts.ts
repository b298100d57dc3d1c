import { isPunctuation } from "../../chinese/tokens";
import type { Token } from "../../contract/text";
import {
  chunkClause,
  findCorrelative,
  isSubjectChunk,
  isTimeChunk,
  MAX_TILE_COUNT,
  type Chunk,
} from "./chunkClause";
import {
  isDemonstrative,
  isGreeting,
  isIdentityQuestion,
  isLinker,
  isName,
  isNominal,
  isNoun,
  isObjectMarker,
  isPersonalPronoun,
  isSentenceAdverb,
  isTimeWord,
  isVerb,
  type ClauseWord,
} from "./wordClasses";
import type { WordPool } from "./wordPool";

/** A sentence split into the tiles of one clause and the given text around them. */
export interface TileLayout {
  prefix: Token[];
  tiles: Token[][];
  suffix: Token[];
  /** The first two tiles are the subject and a time phrase, which are right in either order. */
  canSwapFirstTiles: boolean;
}

function splitClauses(words: readonly ClauseWord[]): ClauseWord[][] {
  const clauses: ClauseWord[][] = [[]];
  for (const word of words) {
    if (isPunctuation(word.token)) clauses.push([]);
    else clauses.at(-1)?.push(word);
  }
  return clauses;
}

/** The two sides of 是 can trade places, unless the first is plainly the topic. */
function isReversibleEquation(opening: ClauseWord | undefined, laterWords: ClauseWord[]): boolean {
  if (isPersonalPronoun(opening) && isVerb(laterWords[0])) return false;
  const isTopic = isPersonalPronoun(opening) || isDemonstrative(opening) || isName(opening);
  return !isTopic || laterWords.some(isIdentityQuestion);
}

/** A definite object can move before the subject, and one that stands there can move back. */
function hasMovableObject(firstChunk: Chunk, laterWords: ClauseWord[]): boolean {
  const verbIndex = laterWords.findIndex((word) => isVerb(word) || isObjectMarker(word));
  if (verbIndex === -1) return false;
  const isFronted =
    firstChunk.every(isNominal) &&
    !isTimeChunk(firstChunk) &&
    laterWords.slice(0, verbIndex).some(isPersonalPronoun);
  return isFronted || laterWords.slice(verbIndex).some(isDemonstrative);
}

/** Whether another tile could also open the clause with the same meaning. */
function hasAlternativeOpening([firstChunk = [], ...otherChunks]: readonly Chunk[]): boolean {
  const [opening] = firstChunk;
  const laterWords = otherChunks.flat();
  if (isSentenceAdverb(opening) || isLinker(opening)) return true;
  if (opening === findCorrelative([...firstChunk, ...laterWords])) return true;
  if (isGreeting(opening) && laterWords.every(isNoun)) return true;
  return laterWords.some((word) => word.token.simplified === "是")
    ? isReversibleEquation(opening, laterWords)
    : hasMovableObject(firstChunk, laterWords);
}

function canSwapFirstChunks([first, second, ...predicate]: readonly Chunk[]): boolean {
  return (
    predicate.length > 0 &&
    !predicate.flat().some(isTimeWord) &&
    ((isTimeChunk(first) && isSubjectChunk(second)) ||
      (isSubjectChunk(first) && isTimeChunk(second)))
  );
}

/** An early time phrase that cannot simply be swapped may still have other right positions. */
function hasMovableTime(chunks: readonly Chunk[]): boolean {
  if (chunks.length <= 3 || canSwapFirstChunks(chunks)) return false;
  return isTimeChunk(chunks[1]) || (isTimeChunk(chunks[0]) && !isVerb(chunks[1]?.[0]));
}

function countGivenChunks(chunks: readonly Chunk[]): number {
  const openingCount = hasAlternativeOpening(chunks) || hasMovableTime(chunks) ? 1 : 0;
  return Math.max(openingCount, chunks.length - MAX_TILE_COUNT);
}

/** One layout for each clause of two or more tiles. Clauses are not tiles, as they often commute. */
export function listTileLayouts(tokens: readonly Token[], pool: WordPool): TileLayout[] {
  const words: ClauseWord[] = tokens.map((token) => ({
    token,
    partOfSpeech: pool.findWord(token.wordId)?.partOfSpeech,
  }));
  return splitClauses(words).flatMap((clause) => {
    const allChunks = chunkClause(clause);
    const chunks = allChunks.slice(countGivenChunks(allChunks));
    const tileWords = chunks.flat();
    if (chunks.length < 2 || !tileWords[0]) return [];
    const startIndex = words.indexOf(tileWords[0]);
    return {
      prefix: tokens.slice(0, startIndex),
      tiles: chunks.map((chunk) => chunk.map((word) => word.token)),
      suffix: tokens.slice(startIndex + tileWords.length),
      canSwapFirstTiles: chunks.length === allChunks.length && canSwapFirstChunks(chunks),
    };
  });
}
