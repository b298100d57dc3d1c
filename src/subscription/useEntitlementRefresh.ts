import { useQuery } from "@tanstack/react-query";
import { hasPremium } from "@tonada/core/rules/access";
import { use, useEffect } from "react";
import { useAccount } from "@/src/api/account";
import { isTemporaryError } from "@/src/api/errors";
import { refreshEntitlement, resetRefusedQueries, submitPurchase } from "@/src/api/subscription";
import { useNow } from "@/src/clock/useNow";
import type { Billing } from "./Billing";
import { BillingContext } from "./BillingContext";

/** True if the device has a purchase that the server accepts. */
async function submitDevicePurchase(billing: Billing | null): Promise<boolean> {
  const purchase = await billing?.getEntitlement();
  if (!purchase) return false;
  try {
    return (await submitPurchase(purchase.proof)).premium;
  } catch (error) {
    if (isTemporaryError(error)) throw error;
    return false;
  }
}

/** Picks up a renewal at `expiresAt`, and a purchase whose proof never reached the server. */
export function useEntitlementRefresh(): void {
  const billing = use(BillingContext);
  const { entitlement } = useAccount();
  const isPremium = hasPremium(entitlement, useNow());
  const isCacheExpired = entitlement.premium && !isPremium;

  useEffect(() => {
    if (isCacheExpired) void refreshEntitlement();
  }, [isCacheExpired]);

  useEffect(() => {
    if (isPremium) void resetRefusedQueries();
  }, [isPremium]);

  // As a query, it runs again when the app regains focus or its connection.
  useQuery({
    queryKey: ["devicePurchase"],
    queryFn: () => submitDevicePurchase(billing),
    enabled: !isPremium,
    staleTime: 0,
    persister: undefined,
  });
}
