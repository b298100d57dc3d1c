import type { LessonProgress, Totals } from "../contract/sync";
import type { XpSource } from "./xp";

export const EMPTY_TOTALS: Totals = {
  cardCount: 0,
  reviewCount: 0,
  correctAnswerCount: 0,
  lessonCount: 0,
  perfectLessonCount: 0,
  spokenLessonCount: 0,
  perfectCharacterCount: 0,
  examCount: 0,
};

/** The total that counts the XP events of each source. */
export const TOTAL_BY_XP_SOURCE: Record<XpSource, keyof Totals> = {
  game: "correctAnswerCount",
  review: "reviewCount",
  lesson: "lessonCount",
  exam: "examCount",
};

/** `totals` after a lesson's progress goes from `previous` to `next`. */
export function addProgressToTotals(
  totals: Totals,
  previous: LessonProgress | undefined,
  next: LessonProgress,
): Totals {
  const becamePerfect = next.bestScore === 100 && previous?.bestScore !== 100;
  const becameSpoken = next.hasPassedSpeech && !previous?.hasPassedSpeech;
  return {
    ...totals,
    perfectLessonCount: totals.perfectLessonCount + Number(becamePerfect),
    spokenLessonCount: totals.spokenLessonCount + Number(becameSpoken),
  };
}

export function addHandwritingToTotals(totals: Totals, strokeResults: readonly boolean[]): Totals {
  const isPerfect = strokeResults.every(Boolean);
  return { ...totals, perfectCharacterCount: totals.perfectCharacterCount + Number(isPerfect) };
}
