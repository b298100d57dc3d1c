import type { Plan } from "@tonada/core/contract/user";
import type { PlanPrice } from "@tonada/core/rules/plans";

export interface PlanOffer extends PlanPrice {
  /** ISO 4217. */
  currencyCode: string;
  /** 0 when this store account is not eligible for a trial. */
  trialDays: number;
}

export interface StorePurchase {
  /** Opaque to the app. The server's `PurchaseVerifier` decides what it grants. */
  proof: string;
}

/** The app side of a store adapter. Each method rejects when the store fails. */
export interface Billing {
  /** In display order. The first is preselected. */
  getPlans(): Promise<PlanOffer[]>;
  /** Null when the learner cancels. */
  purchase(plan: Plan): Promise<StorePurchase | null>;
  /** The store account's subscription, if any. It may prompt for the store's sign-in. */
  restore(): Promise<StorePurchase | null>;
  /** The current subscription that the device already knows of, if any. It never prompts. */
  getEntitlement(): Promise<StorePurchase | null>;
}
