import { canAccessLevel } from "@tonada/core/rules/access";
import { useAccount } from "@/src/api/account";
import { useNow } from "@/src/clock/useNow";

/** Judged by the last known entitlement, so it also works offline. */
export function useLevelAccess(levelId: number): boolean {
  return canAccessLevel(levelId, useAccount().entitlement, useNow());
}
