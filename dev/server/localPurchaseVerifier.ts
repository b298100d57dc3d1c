import type { EntitlementPeriod } from "@tonada/core/rules/entitlement";
import { PLAN_MONTH_COUNTS } from "@tonada/core/rules/plans";
import type { PurchaseVerifier } from "@tonada/server/purchases/PurchaseVerifier";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { min } from "date-fns/min";
import { decodeLocalProof, type LocalPurchase } from "../billing/localProof";

const GRACE_DAYS = 3;

function listPeriodsFrom(startsAt: Date, purchase: LocalPurchase, now: Date): EntitlementPeriod[] {
  const { plan, renewal } = purchase;
  if (startsAt > now || renewal === "cancelled") return [];
  if (renewal === "declined") {
    return [{ status: "grace", plan, startsAt, endsAt: addDays(startsAt, GRACE_DAYS) }];
  }
  const endsAt = addMonths(startsAt, PLAN_MONTH_COUNTS[plan]);
  return [{ status: "active", plan, startsAt, endsAt }, ...listPeriodsFrom(endsAt, purchase, now)];
}

/** Accepts the proofs of `LocalBilling`, and derives their renewals from the clock. */
export const localPurchaseVerifier: PurchaseVerifier = {
  async verifyProof(proof, now) {
    const purchase = decodeLocalProof(proof);
    if (!purchase) return null;
    // The device's clock may be ahead of the server's.
    const startedAt = min([purchase.startedAt, now]);
    const trialEndsAt = new Date(purchase.trialEndsAt);
    return {
      id: `local:${purchase.id}`,
      startedAt,
      willRenew: purchase.renewal !== "cancelled",
      managementUrl: null,
      periods: [
        { status: "trial", plan: purchase.plan, startsAt: startedAt, endsAt: trialEndsAt },
        ...listPeriodsFrom(trialEndsAt, purchase, now),
      ],
    };
  },
};
