import type { GameItem } from "../../contract/game";
import type { Sentence } from "../../contract/text";
import type { PartOfSpeech } from "../../contract/word";
import { sortBy } from "../collections";
import { buildBlankItem } from "./blankItems";
import {
  MAX_GAME_ITEMS,
  MIN_GAME_ITEMS,
  type GameMaterial,
  type ItemsByGameType,
} from "./gameMaterial";
import { collectItems, type WordItemContext } from "./itemFactory";
import {
  buildParagraphOrderItem,
  buildSentenceOrderItem,
  buildSpellingItem,
  findBestLayout,
  scoreLayout,
} from "./orderItems";
import { createStemMatcher } from "./spanishStems";
import { buildStrokeOrderItem } from "./strokeItems";
import type { PoolWord } from "./wordPool";

const CONTENT_PARTS_OF_SPEECH: readonly PartOfSpeech[] = ["sustantivo", "verbo", "adjetivo"];

/** What makes a gap less suitable. The gap with the lowest total is used first. */
const GAP_PENALTIES = {
  untaughtWord: 100,
  notBlankWord: 20,
  usedSentence: 40,
  usedWord: 12,
  visibleElsewhere: 8,
  notFocusWord: 6,
  functionWord: 6,
  untranslated: 6,
  orderedSentence: 5,
  perToken: 0.2,
};

interface Gap {
  sentence: Sentence;
  blankIndex: number;
  wordId: string;
  penalty: number;
}

function listGaps(sentence: Sentence, material: GameMaterial, context: WordItemContext): Gap[] {
  const { tokens } = sentence;
  const occursInTranslation = createStemMatcher(sentence.spanish);
  return tokens.flatMap((token, blankIndex) => {
    const word = context.pool.findWord(token.wordId);
    if (!word || word.partOfSpeech === "nombre") return [];
    let penalty = tokens.length * GAP_PENALTIES.perToken;
    if (tokens.filter((other) => other.wordId === word.id).length > 1) {
      penalty += GAP_PENALTIES.visibleElsewhere;
    }
    if (!material.blankWordIds.includes(word.id)) {
      penalty += GAP_PENALTIES.notBlankWord;
      if (word.courseOrder > context.lastTaughtOrder) penalty += GAP_PENALTIES.untaughtWord;
      if (!context.focusWords.includes(word)) penalty += GAP_PENALTIES.notFocusWord;
      if (!CONTENT_PARTS_OF_SPEECH.includes(word.partOfSpeech))
        penalty += GAP_PENALTIES.functionWord;
      if (!occursInTranslation(word.meaningStems)) penalty += GAP_PENALTIES.untranslated;
    }
    return { sentence, blankIndex, wordId: word.id, penalty };
  });
}

/** Spreads the gaps over different sentences and words. */
function buildBlankItems(
  material: GameMaterial,
  orderedSentences: readonly Sentence[],
  context: WordItemContext,
): GameItem[] {
  const usedGaps: Gap[] = [];
  const getPenalty = ({ sentence, wordId, penalty }: Gap): number =>
    penalty +
    (orderedSentences.includes(sentence) ? GAP_PENALTIES.orderedSentence : 0) +
    (usedGaps.some((gap) => gap.sentence === sentence) ? GAP_PENALTIES.usedSentence : 0) +
    (usedGaps.some((gap) => gap.wordId === wordId) ? GAP_PENALTIES.usedWord : 0);

  const items: GameItem[] = [];
  let gaps = material.sentences.flatMap((sentence) => listGaps(sentence, material, context));
  while (items.length < MIN_GAME_ITEMS) {
    const [gap, ...otherGaps] = sortBy(gaps, getPenalty);
    if (!gap) break;
    gaps = otherGaps;
    const item = buildBlankItem(gap.sentence, gap.blankIndex, context);
    if (!item) continue;
    items.push(item);
    usedGaps.push(gap);
  }
  return items;
}

function buildSentenceOrderItems(
  material: GameMaterial,
  count: number,
  context: WordItemContext,
): { sentence: Sentence; item: GameItem }[] {
  const candidates = material.sentences.flatMap((sentence) => {
    const layout = findBestLayout(sentence, context);
    return layout ? { sentence, layout } : [];
  });
  const ranked = sortBy(candidates, ({ layout }) => -scoreLayout(layout, context.focusWords));
  return collectItems(ranked, count, ({ sentence, layout }) => {
    const item = buildSentenceOrderItem(sentence, layout, context);
    return item && { sentence, item };
  });
}

/** `spellingWords` fill the ordering game when too few sentences can be scrambled. */
export function buildSentenceGameItems(
  material: GameMaterial,
  spellingWords: readonly PoolWord[],
  context: WordItemContext,
): Pick<ItemsByGameType, "orderWords" | "fillBlank"> {
  const writingItems = [
    ...collectItems(material.characters, 1, (entry) => buildStrokeOrderItem(entry, context)),
    ...collectItems(material.paragraphs, 2, (entry) => buildParagraphOrderItem(entry, context)),
  ];
  const sentenceCount = Math.min(MIN_GAME_ITEMS, MAX_GAME_ITEMS - writingItems.length);
  const ordered = buildSentenceOrderItems(material, sentenceCount, context);
  const items = [...ordered.map(({ item }) => item), ...writingItems];
  const spellingItems = collectItems(spellingWords, MIN_GAME_ITEMS - items.length, (word) =>
    buildSpellingItem(word, context),
  );
  const orderedSentences = ordered.map(({ sentence }) => sentence);
  return {
    orderWords: [...spellingItems, ...items],
    fillBlank: buildBlankItems(material, orderedSentences, context),
  };
}
