import type { CourseSource, UnitSource } from "../parsing/parseCourse";
import type { WordSource } from "../parsing/parseLexicon";
import { getKeyHanzi, type ReportProblem } from "../parsing/sourceLines";
import { getColumn, listSentenceNodes, SENTENCE_COLUMN } from "../parsing/sourceNodes";
import { listSentenceKeys } from "../text/resolveSentence";

const MAX_LATER_WORDS = 1;
/** The first units of HSK 1 have too few words to make sentences from. */
const EXEMPT_UNIT_COUNT = 3;

type SentenceWord = Pick<WordSource, "key" | "simplified" | "partOfSpeech" | "levelId">;

interface TaughtVocabulary {
  keys: Set<string>;
  characters: Set<string>;
}

export function isExempt({
  levelId,
  unitNumber,
}: Pick<UnitSource, "levelId" | "unitNumber">): boolean {
  return levelId === 0 || (levelId === 1 && unitNumber <= EXEMPT_UNIT_COUNT);
}

function isLater(word: SentenceWord, taught: TaughtVocabulary): boolean {
  if (word.partOfSpeech === "nombre" || taught.keys.has(word.key)) return false;
  const isExtra = word.levelId === null;
  return !isExtra || [...word.simplified].some((hanzi) => !taught.characters.has(hanzi));
}

export function findLaterWordsProblem(
  sentenceWords: readonly SentenceWord[],
  taught: TaughtVocabulary,
): string | null {
  const laterWords = sentenceWords.filter((word) => isLater(word, taught));
  const laterKeys = new Set(laterWords.map((word) => word.key));
  if (laterKeys.size <= MAX_LATER_WORDS) return null;
  return `Hay más de una palabra de unidades posteriores: ${[...laterKeys].join(", ")}.`;
}

/** Checks that no sentence has more than one word that a later unit teaches. */
export function checkLaterWords({ words, units }: CourseSource, report: ReportProblem): void {
  const wordsByKey = new Map(words.map((word) => [word.key, word]));
  const taught: TaughtVocabulary = { keys: new Set(), characters: new Set() };

  for (const unit of units) {
    for (const key of unit.plan.wordKeys) {
      taught.keys.add(key);
      for (const hanzi of getKeyHanzi(key)) taught.characters.add(hanzi);
    }
    if (isExempt(unit)) continue;
    for (const node of unit.lessons.flatMap(({ blocks }) => blocks.flatMap(listSentenceNodes))) {
      const keys = listSentenceKeys(getColumn(node, SENTENCE_COLUMN));
      const sentenceWords = keys.flatMap((key) => wordsByKey.get(key) ?? []);
      const problem = findLaterWordsProblem(sentenceWords, taught);
      if (problem) report(node.location, problem);
    }
  }
}
