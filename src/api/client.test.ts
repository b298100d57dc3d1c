import { getAccountEndpoint } from "@tonada/core/contract/user";
import axios, { AxiosError } from "axios";
import { callEndpoint } from "./client";
import { saveTokens, useTokenState } from "./tokens";

jest.mock("axios", () => jest.requireActual("@/test/screens/mockAxios").default);
jest.mock("@/src/storage/secretStore", () =>
  jest.requireActual("@/test/screens/memorySecretStore"),
);

const EXPIRED_TOKENS = { accessToken: "expired", refreshToken: "first" };
const FRESH_TOKENS = { accessToken: "fresh", refreshToken: "second" };

const rejectWithStatus = (status) =>
  Promise.reject(new AxiosError("Refused", "", undefined, undefined, { status }));

function mockServer(handleRefresh) {
  axios.defaults.adapter.mockImplementation(async ({ url, headers }) => {
    if (url === "/auth/refresh") return handleRefresh();
    return headers.Authorization === "Bearer fresh" ? { data: "account" } : rejectWithStatus(401);
  });
}

const readAccount = () => callEndpoint(getAccountEndpoint, {});

beforeEach(() => saveTokens(EXPIRED_TOKENS));

test("refreshes once for concurrent 401s and retries them all", async () => {
  const handleRefresh = jest.fn().mockResolvedValue({ data: FRESH_TOKENS });
  mockServer(handleRefresh);

  expect(await Promise.all([readAccount(), readAccount()])).toEqual(["account", "account"]);
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test("ends the session when the server refuses the refresh token", async () => {
  mockServer(() => rejectWithStatus(401));

  await expect(readAccount()).rejects.toThrow("Refused");
  expect(useTokenState.getState().tokens).toBeNull();
});

test("keeps the session when the refresh cannot reach the server", async () => {
  mockServer(() => Promise.reject(new AxiosError("Network Error")));

  await expect(readAccount()).rejects.toThrow("Network Error");
  expect(useTokenState.getState().tokens).toEqual(EXPIRED_TOKENS);
});
