import { PART_PASS_SCORE, type SyllablePart } from "@tonada/core/contract/pronunciation";

// These values belong to the committed model. docs/pronunciation.md says how to fit them again.

/** The prior weight of a sound that learners rarely say for the target. Lower is more lenient. */
export const UNUSUAL_CONFUSION_WEIGHT = 0.03;

/** The log odds at which a part scores `PART_PASS_SCORE`. Lower is more lenient. */
export const PASS_LOG_ODDS: Record<SyllablePart, number> = {
  tone: -1.5,
  initial: -1,
  final: -0.1,
};

/** The margin that multiplies a score's odds by e. Higher moves all scores towards the pass score. */
const MARGIN_SCALE = 0.8;

/** How far below 0 the margin of a lone syllable must be for the coach to name the error. */
const CERTAINTY_MARGIN = 0.8;
/**
 * Each syllable is another chance of a false alarm, so a longer target needs a wider margin. Tones
 * have fewer classes, so their log odds span a narrower range.
 */
const CERTAINTY_MARGINS_PER_DOUBLING: Record<SyllablePart, number> = {
  tone: 0.6,
  initial: 0.9,
  final: 0.9,
};

/** Speech with a lower mean `similarity` of its initials and finals is another phrase. */
export function getMinPhraseSimilarity(syllableCount: number): number {
  // The mean of few syllables varies more, so the limit is lower for a short target.
  return -2 - 1 / syllableCount;
}

/** `margin` is the log odds above `PASS_LOG_ODDS`. */
export function convertMarginToScore(margin: number): number {
  const failureOdds =
    ((100 - PART_PASS_SCORE) / PART_PASS_SCORE) * Math.exp(-margin / MARGIN_SCALE);
  return Math.round(100 / (1 + failureOdds));
}

export function isCertainError(part: SyllablePart, margin: number, syllableCount: number): boolean {
  return (
    -margin > CERTAINTY_MARGIN + CERTAINTY_MARGINS_PER_DOUBLING[part] * Math.log2(syllableCount)
  );
}
