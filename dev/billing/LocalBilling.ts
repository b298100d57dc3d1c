import type { Plan } from "@tonada/core/contract/user";
import { addDays } from "date-fns/addDays";
import { v4 as createUuid } from "uuid";
import type { Billing, PlanOffer, StorePurchase } from "@/src/subscription/Billing";
import { encodeLocalProof } from "./localProof";

export const BILLING_OUTCOMES = ["succeed", "cancel", "fail"] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const TRIAL_DAYS = 7;

const OFFERS: PlanOffer[] = [
  { plan: "yearly", price: 59.99, currencyCode: "USD", trialDays: TRIAL_DAYS },
  { plan: "monthly", price: 8.99, currencyCode: "USD", trialDays: TRIAL_DAYS },
];

/** A store that charges nothing and keeps its purchase in memory. */
export class LocalBilling implements Billing {
  private storedPurchase: StorePurchase | null = null;

  constructor(public outcome: BillingOutcome) {}

  async getPlans(): Promise<PlanOffer[]> {
    return OFFERS;
  }

  async purchase(plan: Plan): Promise<StorePurchase | null> {
    this.throwIfFailing();
    if (this.outcome === "cancel") return null;
    const now = new Date();
    const proof = encodeLocalProof({
      id: createUuid(),
      plan,
      startedAt: now.toISOString(),
      trialEndsAt: addDays(now, TRIAL_DAYS).toISOString(),
      renewal: "paid",
    });
    this.storedPurchase = { proof };
    return this.storedPurchase;
  }

  async restore(): Promise<StorePurchase | null> {
    this.throwIfFailing();
    return this.storedPurchase;
  }

  async getEntitlement(): Promise<StorePurchase | null> {
    return this.storedPurchase;
  }

  private throwIfFailing(): void {
    if (this.outcome === "fail") throw new Error('LocalBilling.outcome is "fail"');
  }
}
