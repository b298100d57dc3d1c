import type { UseQueryOptions } from "@tanstack/react-query";
import type { Endpoint, EndpointInput, EndpointResponse } from "@tonada/core/contract/endpoint";
import { callEndpoint } from "./client";
import { queryClient } from "./queryClient";

/** A console read. It is never persisted, because editors must work on the server's current data. */
export function getEditorQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): UseQueryOptions<EndpointResponse<E>> {
  return {
    queryKey: [endpoint.path, input],
    queryFn: () => callEndpoint(endpoint, input),
    persister: undefined,
  };
}

/** Call after a change. Refetches the mounted queries of `endpoint` and marks all others stale. */
export async function refreshEditorQueries(endpoint: Endpoint): Promise<void> {
  await queryClient.invalidateQueries({ refetchType: "none" });
  await queryClient.refetchQueries({ queryKey: [endpoint.path], type: "active" });
}
