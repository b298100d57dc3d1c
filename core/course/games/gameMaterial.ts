import type { GameItem, GameType } from "../../contract/game";
import type { Token } from "../../contract/text";
import type { GameSentence, Paragraph } from "./orderItems";
import type { StrokeCharacter } from "./strokeItems";

export const MIN_GAME_ITEMS = 2;
export const MAX_GAME_ITEMS = 3;

export type ItemsByGameType = Record<GameType, GameItem[]>;

/** What a lesson's games are made from. */
export interface GameMaterial {
  lessonId: string;
  levelId: number;
  /** The `courseOrder` of the last word that is taught by the end of the lesson. */
  lastTaughtOrder: number;
  /** The words that the lesson teaches or practises, the most important first. */
  focusWordIds: readonly string[];
  /** The words that the blank game removes before any other focus word. */
  blankWordIds: readonly string[];
  sentences: readonly GameSentence[];
  paragraphs: readonly Paragraph[];
  /** Characters for the stroke items, the most suitable first. */
  characters: readonly StrokeCharacter[];
  /** The words and bare pinyin that an HSK 0 lesson lets the learner hear. */
  sounds: readonly Token[];
}
