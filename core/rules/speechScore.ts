import type { SyllableScore } from "../contract/pronunciation";

type Criteria = Pick<SyllableScore, "tone" | "initial" | "final" | "fluency" | "rhythm">;

/** The weights are whole percentages, so that a mean of exactly 79.5 rounds up to a pass. */
export function computeOverallScore(syllables: readonly Criteria[]): number {
  const total = syllables.reduce(
    (sum, { tone, initial, final, fluency, rhythm }) =>
      sum + 35 * tone + 20 * initial + 20 * final + 15 * fluency + 10 * rhythm,
    0,
  );
  return Math.round(total / (100 * syllables.length));
}
