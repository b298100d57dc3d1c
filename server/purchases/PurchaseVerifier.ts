import type { EntitlementPeriod } from "@tonada/core/rules/entitlement";

export interface StoreSubscription {
  /** The same across renewals, restores and devices, and unique across stores. */
  id: string;
  startedAt: Date;
  willRenew: boolean;
  managementUrl: string | null;
  /** The whole history up to the current period. It replaces the stored one. */
  periods: EntitlementPeriod[];
}

/** The server side of a store adapter. docs/premium.md describes its contract. */
export interface PurchaseVerifier {
  /** Null when the store does not recognize `proof`. Rejects when the store is unreachable. */
  verifyProof(proof: string, now: Date): Promise<StoreSubscription | null>;
}
