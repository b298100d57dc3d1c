/** How well a word matches a search. Lower is better. */
export const MATCH_RANKS = {
  exact: 0,
  /** The whole word, but for an accent, the dots of ü or a syllable break. */
  close: 1,
  /** Whole syllables, characters or Spanish words at the start. */
  start: 2,
  inside: 3,
  /** The search stops in the middle of a syllable or Spanish word. */
  partial: 4,
  none: Infinity,
};
