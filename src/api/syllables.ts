import type { UseQueryOptions } from "@tanstack/react-query";
import type { EndpointResponse } from "@tonada/core/contract/endpoint";
import { getSyllableEndpoint } from "@tonada/core/contract/word";
import { callEndpoint } from "./client";

export type SyllableEntry = EndpointResponse<typeof getSyllableEndpoint>;

/** `base` is a toneless spelling, such as `ma`. */
export function getSyllableQuery(base: string): UseQueryOptions<SyllableEntry> {
  return {
    queryKey: ["syllable", base],
    queryFn: () => callEndpoint(getSyllableEndpoint, { params: { syllable: base } }),
  };
}
