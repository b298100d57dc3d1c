import type { Entitlement } from "../contract/user";

export const LAST_FREE_LEVEL_ID = 1;

export function isFreeLevel(levelId: number): boolean {
  return levelId <= LAST_FREE_LEVEL_ID;
}

/** A cached entitlement holds until its `expiresAt`, so the answer is right offline too. */
export function hasPremium({ status, expiresAt }: Entitlement, now: Date): boolean {
  const isGranted = status === "trial" || status === "active" || status === "grace";
  return isGranted && (expiresAt === null || new Date(expiresAt) > now);
}

export function canAccessLevel(levelId: number, entitlement: Entitlement, now: Date): boolean {
  return isFreeLevel(levelId) || hasPremium(entitlement, now);
}
