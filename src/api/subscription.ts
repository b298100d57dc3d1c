import { queryOptions } from "@tanstack/react-query";
import {
  getLegalLinksEndpoint,
  getSubscriptionEndpoint,
  submitPurchaseEndpoint,
} from "@tonada/core/contract/subscription";
import type { Entitlement } from "@tonada/core/contract/user";
import { accountQuery } from "./account";
import { callEndpoint } from "./client";
import { getErrorBody } from "./errors";
import { queryClient, storeQueryData } from "./queryClient";

export const subscriptionQuery = queryOptions({
  queryKey: [...accountQuery.queryKey, "subscription"],
  queryFn: () => callEndpoint(getSubscriptionEndpoint, {}),
});

export const legalLinksQuery = queryOptions({
  queryKey: ["legalLinks"],
  queryFn: () => callEndpoint(getLegalLinksEndpoint, {}),
});

export function isPremiumRequiredError(error: unknown): boolean {
  return getErrorBody(error)?.code === "premium_required";
}

/** Refetches the account and its subscription. */
export function refreshEntitlement(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
}

/** Loads again whatever the server refused for lack of Premium. */
export function resetRefusedQueries(): Promise<void> {
  return queryClient.resetQueries({
    predicate: ({ state }) => isPremiumRequiredError(state.error),
  });
}

export async function submitPurchase(proof: string): Promise<Entitlement> {
  const account = await callEndpoint(submitPurchaseEndpoint, { body: { proof } });
  // A read that started before the purchase would overwrite the new entitlement.
  await queryClient.cancelQueries({ queryKey: accountQuery.queryKey });
  await storeQueryData(accountQuery.queryKey, account);
  void queryClient.invalidateQueries({ queryKey: subscriptionQuery.queryKey });
  return account.entitlement;
}
