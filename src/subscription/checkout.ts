import type { Plan } from "@tonada/core/contract/user";
import { getErrorMessage, isTemporaryError } from "@/src/api/errors";
import { submitPurchase } from "@/src/api/subscription";
import { i18n } from "@/src/i18n/i18n";
import type { Billing, StorePurchase } from "./Billing";

export type CheckoutResult =
  { status: "unlocked" | "cancelled" } | { status: "failed"; message: string };

async function redeemPurchase({ proof }: StorePurchase): Promise<CheckoutResult> {
  try {
    const { premium } = await submitPurchase(proof);
    if (premium) return { status: "unlocked" };
    return { status: "failed", message: i18n.t("premium.errors.expired") };
  } catch (error) {
    const message = isTemporaryError(error)
      ? i18n.t("premium.errors.unconfirmed")
      : getErrorMessage(error);
    return { status: "failed", message };
  }
}

export async function purchasePlan(billing: Billing, plan: Plan): Promise<CheckoutResult> {
  try {
    const purchase = await billing.purchase(plan);
    return purchase ? await redeemPurchase(purchase) : { status: "cancelled" };
  } catch (error) {
    console.warn("Billing.purchase failed", error);
    return { status: "failed", message: i18n.t("premium.errors.purchase") };
  }
}

export async function restorePurchase(billing: Billing): Promise<CheckoutResult> {
  try {
    const purchase = await billing.restore();
    if (purchase) return await redeemPurchase(purchase);
    return { status: "failed", message: i18n.t("premium.errors.nothingToRestore") };
  } catch (error) {
    console.warn("Billing.restore failed", error);
    return { status: "failed", message: i18n.t("premium.errors.restore") };
  }
}
