import type { Endpoint, EndpointResponse } from "@tonada/core/contract/endpoint";
import {
  buildForm,
  buildPath,
  listStringEntries,
  type ApiClient,
  type RawInput,
} from "./apiClient";

export interface HttpClient extends Pick<ApiClient, "call"> {
  /** Returns the response, whatever its status. */
  request(endpoint: Endpoint, input?: RawInput): Promise<Response>;
}

function buildBody({ fileField }: Endpoint, input: RawInput): FormData | Blob | undefined {
  if (fileField) return buildForm(fileField, input);
  if (input.body === undefined) return undefined;
  return new Blob([JSON.stringify(input.body)], { type: "application/json" });
}

/** Throws unless the status is 2xx. */
export async function readSuccessfulBody(response: Response): Promise<string> {
  const text = await response.text();
  if (!response.ok) throw new Error(`${response.url} returned ${response.status}: ${text}`);
  return text;
}

/** Like `createApiClient`, for a server in another process. */
export function createHttpClient(origin: string, accessToken?: string): HttpClient {
  const request: HttpClient["request"] = (endpoint, input = {}) => {
    const url = new URL(buildPath(endpoint, input.params), origin);
    url.search = new URLSearchParams(listStringEntries(input.query)).toString();
    return fetch(url, {
      method: endpoint.method,
      headers: { ...(accessToken && { authorization: `Bearer ${accessToken}` }), ...input.headers },
      body: buildBody(endpoint, input),
    });
  };

  return {
    request,
    async call<E extends Endpoint>(endpoint: E, input?: object) {
      const text = await readSuccessfulBody(await request(endpoint, input));
      return endpoint.response?.parse(JSON.parse(text)) as EndpointResponse<E>;
    },
  };
}
