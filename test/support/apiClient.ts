import type { Endpoint, EndpointInput, EndpointResponse } from "@tonada/core/contract/endpoint";
import type { FastifyInstance, LightMyRequestResponse } from "fastify";

/** Untyped, so that a test can send invalid input. `file` is the content of `fileField`. */
export interface RawInput {
  params?: object;
  query?: object;
  body?: unknown;
  file?: Uint8Array;
  fileName?: string;
  headers?: Record<string, string>;
  ip?: string;
}

export interface ApiClient {
  /** Returns the response, whatever its status. */
  request(endpoint: Endpoint, input?: RawInput): Promise<LightMyRequestResponse>;
  /** Returns the body, validated by the endpoint's response schema. Throws unless the status is 2xx. */
  call<E extends Endpoint>(
    endpoint: E,
    input?: EndpointInput<E> & Omit<RawInput, "params" | "query" | "body">,
  ): Promise<EndpointResponse<E>>;
  /** Requests a URL that the API returned, such as a media file's. */
  get(url: string, headers?: Record<string, string>): Promise<LightMyRequestResponse>;
}

export function listStringEntries(values: unknown): [string, string][] {
  return Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
}

export function buildPath(endpoint: Endpoint, params: unknown): string {
  const values = new Map(listStringEntries(params));
  return endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(values.get(name) ?? ""));
}

export function buildForm(
  fileField: string,
  { body, file, fileName = "upload" }: RawInput,
): FormData {
  const form = new FormData();
  if (file) form.append(fileField, new Blob([new Uint8Array(file)]), fileName);
  for (const [name, value] of listStringEntries(body)) form.append(name, value);
  return form;
}

/** Calls `app` in process. Without `accessToken`, the client is a visitor. */
export function createApiClient(
  app: FastifyInstance,
  accessToken?: string | (() => Promise<string>),
): ApiClient {
  const buildHeaders = async (headers = {}): Promise<Record<string, string>> => {
    const token = typeof accessToken === "function" ? await accessToken() : accessToken;
    return token ? { authorization: `Bearer ${token}`, ...headers } : headers;
  };

  const request: ApiClient["request"] = async (endpoint, input = {}) =>
    app.inject({
      method: endpoint.method,
      url: buildPath(endpoint, input.params),
      query: Object.fromEntries(listStringEntries(input.query)),
      payload: endpoint.fileField ? buildForm(endpoint.fileField, input) : (input.body as object),
      headers: await buildHeaders(input.headers),
      remoteAddress: input.ip,
    });

  return {
    request,
    get: async (url, headers) => app.inject({ url, headers: await buildHeaders(headers) }),
    async call<E extends Endpoint>(endpoint: E, input?: object) {
      const response = await request(endpoint, input);
      if (response.statusCode >= 300) {
        const { method, path } = endpoint;
        throw new Error(`${method} ${path} returned ${response.statusCode}: ${response.body}`);
      }
      return endpoint.response?.parse(response.json()) as EndpointResponse<E>;
    },
  };
}
