import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { use } from "react";
import type { PlanOffer } from "./Billing";
import { BillingContext } from "./BillingContext";

/** Empty without a store. */
export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const billing = use(BillingContext);
  return useQuery({
    queryKey: ["planOffers"],
    queryFn: () => billing?.getPlans() ?? [],
    // A stored price could be out of date.
    persister: undefined,
  });
}
