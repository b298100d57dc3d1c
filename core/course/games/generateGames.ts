import type { Game, GameItem, GameType } from "../../contract/game";
import { rotate } from "../collections";
import { getChildId } from "../ids";
import { createRandom } from "../random";
import { buildBeginnerItems } from "./beginnerGames";
import {
  MAX_GAME_ITEMS,
  MIN_GAME_ITEMS,
  type GameMaterial,
  type ItemsByGameType,
} from "./gameMaterial";
import { collectItems, type WordItemContext } from "./itemFactory";
import { buildPinyinItem, buildToneItem } from "./readingItems";
import { buildSentenceGameItems } from "./sentenceGames";
import { buildListeningItem, buildMeaningItem } from "./wordItems";
import type { PoolWord, WordPool } from "./wordPool";

/** From recognizing a word to building a sentence. */
const GAME_ORDER: readonly GameType[] = [
  "matchMeaning",
  "audioToHanzi",
  "chooseTone",
  "choosePinyin",
  "fillBlank",
  "orderWords",
];

/** Review words are drawn from this many of the most recently taught, about four units. */
const REVIEW_WINDOW = 48;

function listReviewWords(context: WordItemContext): PoolWord[] {
  const { pool, lastTaughtOrder, focusWords, random } = context;
  const recentWords = pool.syllabusWords.filter(
    ({ courseOrder }) =>
      courseOrder <= lastTaughtOrder && courseOrder > lastTaughtOrder - REVIEW_WINDOW,
  );
  return random.shuffle(recentWords.filter((word) => !focusWords.includes(word)));
}

function buildLessonItems(material: GameMaterial, context: WordItemContext): ItemsByGameType {
  let focusQueue = context.focusWords;
  let reviewQueue = listReviewWords(context);

  /** One review word and otherwise focus words. Each game goes on where the last one stopped. */
  function collectWordItems(count: number, build: (word: PoolWord) => GameItem | null): GameItem[] {
    const focusCount = count - 1;
    const words = [
      ...focusQueue.slice(0, focusCount),
      ...reviewQueue.slice(0, 1),
      ...focusQueue.slice(focusCount),
      ...reviewQueue.slice(1),
    ];
    focusQueue = rotate(focusQueue, focusCount);
    reviewQueue = rotate(reviewQueue, 1);
    return context.random.shuffle(collectItems(words, count, build));
  }

  return {
    matchMeaning: collectWordItems(MAX_GAME_ITEMS, (word) => buildMeaningItem(word, context)),
    audioToHanzi: collectWordItems(MAX_GAME_ITEMS, (word) => buildListeningItem(word, context)),
    chooseTone: collectWordItems(MIN_GAME_ITEMS, (word) => buildToneItem(word.token, context)),
    choosePinyin: collectWordItems(MIN_GAME_ITEMS, (word) => buildPinyinItem(word, context)),
    ...buildSentenceGameItems(material, [...context.focusWords, ...reviewQueue], context),
  };
}

/** A lesson's six games in playing order. The same material and pool give the same games. */
export function generateGames(material: GameMaterial, pool: WordPool): Game[] {
  const { lessonId, levelId, lastTaughtOrder } = material;
  const focusWords = [...new Set(material.focusWordIds)].flatMap((id) => pool.findWord(id) ?? []);
  const context: WordItemContext = {
    parentId: lessonId,
    random: createRandom(lessonId),
    pool,
    // HSK 0 has no words of its own, so it borrows the level of those that it shows.
    levelId: Math.max(levelId, ...focusWords.map((word) => word.levelId ?? 1)),
    lastTaughtOrder,
    focusWords,
  };
  const buildItems = levelId === 0 ? buildBeginnerItems : buildLessonItems;
  const itemsByType = buildItems(material, context);
  return GAME_ORDER.map((type) => ({
    id: getChildId(lessonId, `game/${type}`),
    lessonId,
    type,
    items: itemsByType[type],
  }));
}
