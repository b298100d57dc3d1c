import type { Endpoint, EndpointInput, EndpointResponse } from "@tonada/core/contract/endpoint";
import { createDocumentStore } from "@/src/storage/createDocumentStore";
import { callEndpoint } from "./client";
import { getErrorStatus } from "./errors";

/** How long a weak connection gets before the downloaded copy is used. */
const REFRESH_TIMEOUT_MS = 1500;

/** Downloaded replies. Unlike the query cache, they outlast a sign-out and an app update. */
export const responseStore = createDocumentStore("downloaded-responses");

export function getResponseKey<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): string {
  return endpoint.path + JSON.stringify(input);
}

/** Like `callEndpoint`, but gives the downloaded copy, if there is one, when the server does not answer. */
export async function callDownloadableEndpoint<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): Promise<EndpointResponse<E>> {
  const storedJson = await responseStore.getItem(getResponseKey(endpoint, input));
  if (storedJson === null) return callEndpoint(endpoint, input);
  try {
    return await callEndpoint(endpoint, input, { timeout: REFRESH_TIMEOUT_MS });
  } catch (error) {
    const status = getErrorStatus(error);
    if (status === 403 || status === 404) throw error;
    return JSON.parse(storedJson) as EndpointResponse<E>;
  }
}
