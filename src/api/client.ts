import { refreshSessionEndpoint } from "@tonada/core/contract/auth";
import type { Endpoint, EndpointInput, EndpointResponse } from "@tonada/core/contract/endpoint";
import axios, { type AxiosRequestConfig } from "axios";
import { getErrorStatus } from "./errors";
import { clearTokens, restoreTokens, saveTokens, useTokenState } from "./tokens";

/** Empty on the web when the API itself serves the app. */
const API_ORIGIN = process.env.EXPO_PUBLIC_API_URL ?? "";
const REQUEST_TIMEOUT_MS = 20_000;

const httpClient = axios.create({ baseURL: API_ORIGIN, timeout: REQUEST_TIMEOUT_MS });

let pendingRefresh: Promise<void> | null = null;

export function getAbsoluteUrl(path: string): string {
  return API_ORIGIN + path;
}

async function refreshTokens(): Promise<void> {
  // Another browser tab may have rotated the pair since this one read it.
  const tokens = await restoreTokens();
  if (!tokens) return;
  try {
    const body = { refreshToken: tokens.refreshToken };
    const newTokens = await callEndpoint(refreshSessionEndpoint, { body });
    // A sign-out during the request must not be undone by its reply.
    if (useTokenState.getState().tokens === tokens) await saveTokens(newTokens);
  } catch (error) {
    // Only a refusal ends the session; an unreachable server does not.
    if (getErrorStatus(error) === 401) await clearTokens();
    throw error;
  }
}

async function sendWithToken<Response>(config: AxiosRequestConfig): Promise<Response> {
  const accessToken = useTokenState.getState().tokens?.accessToken;
  const headers = { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` };
  return (await httpClient.request<Response>({ ...config, headers })).data;
}

/** Sends a request as the signed-in user. On a 401 it refreshes the tokens and retries once. */
export async function sendAuthorizedRequest<Response>(
  config: AxiosRequestConfig,
): Promise<Response> {
  try {
    return await sendWithToken(config);
  } catch (error) {
    if (getErrorStatus(error) !== 401) throw error;
    pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = null));
    await pendingRefresh;
    return sendWithToken(config);
  }
}

interface RequestParts {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

/** For a multipart endpoint, pass the `FormData` as `overrides.data`. */
export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  overrides: AxiosRequestConfig = {},
): Promise<EndpointResponse<E>> {
  const { params = {}, query, body } = input as RequestParts;
  const config: AxiosRequestConfig = {
    method: endpoint.method,
    url: endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
      encodeURIComponent(params[name] ?? ""),
    ),
    params: query,
    data: body,
    ...overrides,
  };
  if (endpoint.access !== "public") return sendAuthorizedRequest(config);
  return (await httpClient.request<EndpointResponse<E>>(config)).data;
}
