import { queryOptions, useSuspenseQuery } from "@tanstack/react-query";
import type { EndpointInput } from "@tonada/core/contract/endpoint";
import {
  getAccountEndpoint,
  updateAccountEndpoint,
  type Account,
} from "@tonada/core/contract/user";
import { callEndpoint } from "./client";
import { storeQueryData } from "./queryClient";

export const accountQuery = queryOptions({
  queryKey: ["account"],
  queryFn: () => callEndpoint(getAccountEndpoint, {}),
});

/** For signed-in screens, which the root layout shows only once the account is loaded. */
export function useAccount(): Account {
  return useSuspenseQuery(accountQuery).data;
}

export async function updateAccount(
  body: EndpointInput<typeof updateAccountEndpoint>["body"],
): Promise<void> {
  await storeQueryData(accountQuery.queryKey, await callEndpoint(updateAccountEndpoint, { body }));
}
