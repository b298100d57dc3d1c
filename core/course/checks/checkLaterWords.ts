import type { CourseSource, UnitSource } from "../parsing/parseCourse";
import { getKeyHanzi, type ReportProblem } from "../parsing/sourceLines";
import { getColumn, listSentenceNodes, SENTENCE_COLUMN } from "../parsing/sourceNodes";
import { listSentenceKeys } from "../text/resolveSentence";

const MAX_LATER_WORDS = 1;
/** The first units of HSK 1 have too few words to make sentences from. */
const EXEMPT_UNIT_COUNT = 3;

function isExempt({ levelId, unitNumber }: UnitSource): boolean {
  return levelId === 0 || (levelId === 1 && unitNumber <= EXEMPT_UNIT_COUNT);
}

/** Checks that no sentence has more than one word that a later unit teaches. */
export function checkLaterWords({ words, units }: CourseSource, report: ReportProblem): void {
  const wordsByKey = new Map(words.map((word) => [word.key, word]));
  const taughtKeys = new Set<string>();
  const taughtCharacters = new Set<string>();

  function isLater(key: string): boolean {
    const word = wordsByKey.get(key);
    if (!word || word.partOfSpeech === "nombre" || taughtKeys.has(key)) return false;
    const isExtra = word.levelId === null;
    return !isExtra || [...word.simplified].some((hanzi) => !taughtCharacters.has(hanzi));
  }

  for (const unit of units) {
    for (const key of unit.plan.wordKeys) {
      taughtKeys.add(key);
      for (const hanzi of getKeyHanzi(key)) taughtCharacters.add(hanzi);
    }
    if (isExempt(unit)) continue;
    for (const node of unit.lessons.flatMap(({ blocks }) => blocks.flatMap(listSentenceNodes))) {
      const laterKeys = new Set(listSentenceKeys(getColumn(node, SENTENCE_COLUMN)).filter(isLater));
      if (laterKeys.size <= MAX_LATER_WORDS) continue;
      const keyList = [...laterKeys].join(", ");
      report(node.location, `Hay más de una palabra de unidades posteriores: ${keyList}.`);
    }
  }
}
