import type { DraftStep } from "../../contract/editor/lessonDraft";
import type { GameItem } from "../../contract/game";
import type { LessonContent, Skill } from "../../contract/lesson";
import type { Token } from "../../contract/text";
import { listLessonItems } from "../../rules/answers";
import type { CharacterData } from "../characterData";
import { sortBy } from "../collections";
import type { GameMaterial } from "../games/gameMaterial";
import type { WordPool } from "../games/wordPool";
import { buildExercises } from "../lessons/buildLesson";
import {
  FOCUS_WORD_COUNT,
  listHandwritingWords,
  listSounds,
  listStrokeCharacters,
  listWordIds,
} from "../lessons/collectGameMaterial";
import { listProseTokens } from "../text/resolveProse";
import { convertToDraft } from "./lessonDraft";
import { listTaughtWordIds } from "../taughtWords";

interface ExerciseContext extends Pick<GameMaterial, "lessonId" | "levelId" | "lastTaughtOrder"> {
  skill: Skill;
  pool: WordPool;
  characterData: CharacterData;
}

/** Every wording that the present ordering items accept, so that the new items accept it too. */
function listAcceptedWordings(items: readonly GameItem[]): Token[][] {
  return items
    .filter((item) => item.kind === "order")
    .flatMap(({ prefix, suffix, tiles, acceptedOrders }) => {
      const tileTokens = tiles.map((tile) => ("tokens" in tile ? tile.tokens : []));
      return acceptedOrders.map((order) => [
        ...prefix,
        ...order.flatMap((index) => tileTokens[index] ?? []),
        ...suffix,
      ]);
    });
}

/** For a lesson that teaches no word: those that its games test now, then the latest that it shows. */
function listPractisedWordIds(content: LessonContent, context: ExerciseContext): string[] {
  const getOrder = (id: string): number => context.pool.findWord(id)?.courseOrder ?? Infinity;
  const testedIds = listLessonItems(content).flatMap((item) => item.wordId ?? []);
  const shownIds = listWordIds([
    ...listSounds(content.steps),
    ...content.sentences.flatMap((sentence) => sentence.tokens),
  ]).filter((id) => context.levelId === 0 || getOrder(id) <= context.lastTaughtOrder);
  const wordIds = new Set([...testedIds, ...sortBy(shownIds, (id) => -getOrder(id))]);
  return [...wordIds].slice(0, FOCUS_WORD_COUNT);
}

/** The closing steps that the compiler would give a lesson: a sentence to say and six games. */
export function generateExercises(content: LessonContent, context: ExerciseContext): DraftStep[] {
  const { steps, sentences } = content;
  const { lessonId, levelId, lastTaughtOrder, skill, pool, characterData } = context;
  const taughtIds = listTaughtWordIds(steps);
  const patternWords = steps.flatMap((step) =>
    step.kind === "grammar" ? listProseTokens(step.pattern) : [],
  );
  const alternativeOrders = listAcceptedWordings(listLessonItems(content));
  const writtenWords = levelId === 0 || skill === "writing" ? listHandwritingWords(steps) : [];
  const material: GameMaterial = {
    lessonId,
    levelId,
    lastTaughtOrder,
    focusWordIds: taughtIds.length > 0 ? taughtIds : listPractisedWordIds(content, context),
    blankWordIds: [...taughtIds, ...listWordIds(patternWords)],
    sentences: sentences.map((sentence) => ({ ...sentence, alternativeOrders })),
    paragraphs: [],
    characters: listStrokeCharacters(writtenWords, characterData),
    sounds: listSounds(steps),
  };
  return convertToDraft(buildExercises(material, sentences, pool)).steps;
}
