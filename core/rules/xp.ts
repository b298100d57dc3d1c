import { rankSchema, type Rank } from "../contract/user";

export const XP_AMOUNTS = { game: 10, review: 2, lesson: 20, exam: 100 } as const;
export type XpSource = keyof typeof XP_AMOUNTS;

export const RANK_THRESHOLDS: Record<Rank, number> = {
  semilla: 0,
  brote: 500,
  bambu: 2000,
  grulla: 6000,
  dragon: 15_000,
};

/** Lowest first. */
export function listReachedRanks(xp: number): Rank[] {
  return rankSchema.options.filter((rank) => xp >= RANK_THRESHOLDS[rank]);
}

export function getRank(xp: number): Rank {
  return listReachedRanks(xp).at(-1) ?? "semilla";
}

export interface RankProgress {
  nextRank: Rank;
  remainingXp: number;
  /** From 0 at the current rank's threshold to 1 at the next one's. */
  fraction: number;
}

/** Null at the highest rank. */
export function getRankProgress(xp: number): RankProgress | null {
  const nextRank = rankSchema.options.find((rank) => xp < RANK_THRESHOLDS[rank]);
  if (nextRank === undefined) return null;
  const startXp = RANK_THRESHOLDS[getRank(xp)];
  const endXp = RANK_THRESHOLDS[nextRank];
  return { nextRank, remainingXp: endXp - xp, fraction: (xp - startXp) / (endXp - startXp) };
}
