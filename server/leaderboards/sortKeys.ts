// A position is the number of entries ahead, and counting them one by one grows with the board.
// So entries are also counted in nested ranges of their sort key, and a position is the sum of at
// most a few hundred of those counts, however many learners there are.

/** The low 32 bits of a sort key are the epoch second at which the score was reached. */
export const SCORE_KEY_WIDTH = 2 ** 32;

/** By depth: 64 scores, one score, 48 days of one score, 9 hours of one score. */
export const BUCKET_WIDTHS = [64 * SCORE_KEY_WIDTH, SCORE_KEY_WIDTH, 2 ** 22, 2 ** 15];

/** Ascending keys put the higher score first, and the earlier of two equal scores. */
export function calculateSortKey(score: number, reachedAt: Date): number {
  return -score * SCORE_KEY_WIDTH + Math.floor(reachedAt.getTime() / 1000);
}

/** The first key of the bucket that holds `sortKey`, by depth. */
export function listBucketStartKeys(sortKey: number): number[] {
  return BUCKET_WIDTHS.map((width) => Math.floor(sortKey / width) * width);
}
