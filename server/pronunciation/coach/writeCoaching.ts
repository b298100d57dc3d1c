import { formatWordPinyin } from "@tonada/core/chinese/pinyin";
import {
  PART_PASS_SCORE,
  PRONUNCIATION_PASS_SCORE,
  syllablePartSchema,
  type PronunciationAttempt,
  type SyllablePart,
  type SyllableScore,
} from "@tonada/core/contract/pronunciation";
import { sortBy, uniqueBy } from "@tonada/core/course/collections";
import { computeOverallScore } from "@tonada/core/rules/speechScore";
import { isCertainError } from "../scoring/calibration";
import type { JudgedSyllable } from "../scoring/judgeSyllables";
import { describeError, quoteSyllable } from "./describeError";

type Coaching = Pick<PronunciationAttempt, "coachText" | "corrections">;

interface CertainError {
  syllableIndex: number;
  part: SyllablePart;
  margin: number;
  text: string;
}

const MAX_CORRECTIONS = 2;
const EXCELLENT_SCORE = 93;
const MIN_TIMING_SCORE = 75;

export const DIFFERENT_PHRASE_COACHING: Coaching = {
  coachText:
    "Parece que dijiste otra cosa: oímos una palabra o frase distinta. Escucha el modelo e inténtalo de nuevo.",
  corrections: [],
};
const INCOMPLETE_PHRASE_TEXT =
  "Solo oímos una parte, o quizá otra frase. Escucha el modelo y mantén pulsado el botón hasta terminar.";

/** The most certain first. A skipped syllable is listed once. */
function listCertainErrors(syllables: readonly JudgedSyllable[]): CertainError[] {
  const errors = syllables.flatMap((judged, syllableIndex) =>
    syllablePartSchema.options
      .filter((part) => isCertainError(part, judged[part].margin, syllables.length))
      .map((part) => {
        const text = judged.isSkipped
          ? `No oímos ${quoteSyllable(judged.syllable)}. Ve con calma y di todas las sílabas.`
          : describeError(judged.syllable, part, judged[part]);
        return { syllableIndex, part, margin: judged[part].margin, text };
      }),
  );
  const distinctErrors = uniqueBy(errors, ({ text }) => text);
  return sortBy(distinctErrors, ({ margin }) => margin);
}

/** For an attempt with no certain error. It claims no error either. */
function writeEncouragement(scores: readonly SyllableScore[]): string {
  const overall = computeOverallScore(scores);
  const opening = overall >= PRONUNCIATION_PASS_SCORE ? "¡Bien!" : "¡Casi!";
  const findSyllable = (predicate: (score: SyllableScore) => boolean): string =>
    formatWordPinyin(scores.find(predicate)?.syllable ?? "");

  const unclear = findSyllable(
    ({ tone, initial, final }) => Math.min(tone, initial, final) < PART_PASS_SCORE,
  );
  if (unclear) return `${opening} Nos quedó una duda en «${unclear}»: compárala con el modelo.`;
  const hesitant = findSyllable(({ fluency }) => fluency < MIN_TIMING_SCORE);
  if (hesitant) return `${opening} Ahora dilo de una sola vez, sin detenerte en «${hesitant}».`;
  const uneven = findSyllable(({ rhythm }) => rhythm < MIN_TIMING_SCORE);
  if (uneven) return `${opening} Escucha cuánto dura «${uneven}» en el modelo e imita su ritmo.`;
  return overall >= EXCELLENT_SCORE
    ? "¡Excelente! Tu pronunciación se oye muy clara."
    : `${opening} Se te entiende. Escucha el modelo y marca un poco más cada sonido.`;
}

export function writeCoaching(
  syllables: readonly JudgedSyllable[],
  scores: readonly SyllableScore[],
): Coaching {
  if (syllables.filter(({ isSkipped }) => isSkipped).length > syllables.length / 2) {
    return { coachText: INCOMPLETE_PHRASE_TEXT, corrections: [] };
  }
  const errors = listCertainErrors(syllables).slice(0, MAX_CORRECTIONS);
  if (errors.length === 0) return { coachText: writeEncouragement(scores), corrections: [] };
  return {
    coachText: errors.map(({ text }) => text).join("\n\n"),
    corrections: errors.map(({ syllableIndex, part }) => ({ syllableIndex, part })),
  };
}
