import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { BillingContext } from "@/src/subscription/BillingContext";
import { BILLING_OUTCOMES, LocalBilling } from "./billing/LocalBilling";

const routes = require.context("../app");

const localBilling = new LocalBilling(
  BILLING_OUTCOMES.find((outcome) => outcome === process.env.EXPO_PUBLIC_BILLING_OUTCOME) ??
    "succeed",
);
// Lets a debugger console or a browser test set `localBilling.outcome`.
Object.assign(globalThis, { localBilling });

export function DevApp(): ReactNode {
  return (
    <BillingContext value={localBilling}>
      <ExpoRoot context={routes} />
    </BillingContext>
  );
}
