import type { ChoiceItem } from "../contract/game";
import { LEVEL_IDS } from "../contract/level";
import type { PlacementQuestion } from "../contract/placement";
import type { PartOfSpeech } from "../contract/word";
import { collectItems, type WordItemContext } from "../course/games/itemFactory";
import { buildToneItem } from "../course/games/readingItems";
import { buildDictationItem, listIsolatedSyllables } from "../course/games/syllableItems";
import { buildMeaningItem } from "../course/games/wordItems";
import type { PoolWord } from "../course/games/wordPool";

export const QUESTIONS_PER_LEVEL = 14;
/** Whoever knows the level before the last starts at the last, so that one is not asked. */
export const TESTED_LEVEL_IDS = LEVEL_IDS.slice(0, -1);
/** Words whose meaning is clear without a sentence. */
const CONTENT_WORD_CLASSES: readonly PartOfSpeech[] = ["sustantivo", "verbo", "adjetivo"];

function shuffleLevelWords(levelId: number, { pool, random }: WordItemContext): PoolWord[] {
  return random.shuffle(
    pool.syllabusWords.filter(
      (word) => word.levelId === levelId && CONTENT_WORD_CLASSES.includes(word.partOfSpeech),
    ),
  );
}

function drawSoundItems(context: WordItemContext): ChoiceItem[] {
  const syllables = listIsolatedSyllables(shuffleLevelWords(1, context).map(({ token }) => token));
  return collectItems([...syllables.entries()], QUESTIONS_PER_LEVEL, ([index, syllable]) =>
    index % 2 === 0 ? buildToneItem(syllable, context) : buildDictationItem(syllable, [], context),
  );
}

function drawMeaningItems(levelId: number, context: WordItemContext): ChoiceItem[] {
  const words = shuffleLevelWords(levelId, context);
  // Wrong options from the same level cannot be ruled out by knowing the levels below.
  const levelContext = { ...context, levelId, pool: { ...context.pool, syllabusWords: words } };
  return collectItems(words, QUESTIONS_PER_LEVEL, (word) => buildMeaningItem(word, levelContext));
}

/** HSK 0 is tested by tones and pinyin, and the other levels by the meaning of their words. */
export function drawPlacementQuestions(context: WordItemContext): PlacementQuestion[] {
  return TESTED_LEVEL_IDS.flatMap((levelId) => {
    const items = levelId === 0 ? drawSoundItems(context) : drawMeaningItems(levelId, context);
    return items.map((item) => ({ levelId, item }));
  });
}
