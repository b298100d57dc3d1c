import {
  refreshSessionEndpoint,
  signOutEndpoint,
  type TokenPair,
} from "@tonada/core/contract/auth";
import { getAccountEndpoint } from "@tonada/core/contract/user";
import { deleteExpiredRows } from "@tonada/server/auth/deleteExpiredRows";
import { createSession } from "@tonada/server/auth/sessions";
import { sessions } from "@tonada/server/auth/tables";
import { afterAll, expect, it } from "vitest";
import { createApiClient } from "../support/apiClient";
import { createLearner } from "../support/learners";
import { startReplica, startTestServer } from "../support/testServer";

const server = await startTestServer();
const replica = await startReplica(server);
afterAll(async () => {
  await replica.close();
  await server.close();
});

function refreshTokens(body: TokenPair, instance = server) {
  return instance.visitor.call(refreshSessionEndpoint, { body });
}

async function getRefreshStatus(refreshToken: string) {
  return (await server.visitor.request(refreshSessionEndpoint, { body: { refreshToken } }))
    .statusCode;
}

async function getAccessStatus(accessToken: string) {
  return (await createApiClient(server.app, accessToken).request(getAccountEndpoint)).statusCode;
}

it("lets two tabs refresh at once on two server processes", async () => {
  const { tokens } = await createLearner(server);
  const pairs = await Promise.all([refreshTokens(tokens), refreshTokens(tokens, replica)]);
  for (const pair of pairs) expect(await getRefreshStatus(pair.refreshToken)).toBe(200);
});

it("expires an access token after 15 minutes", async () => {
  const { tokens } = await createLearner(server);
  server.clock.advanceTime({ minutes: 14 });
  expect(await getAccessStatus(tokens.accessToken)).toBe(200);
  server.clock.advanceTime({ minutes: 1 });
  expect(await getAccessStatus(tokens.accessToken)).toBe(401);
});

it("rotates both tokens", async () => {
  const { tokens } = await createLearner(server);
  const rotated = await refreshTokens(tokens);
  expect(rotated.refreshToken).not.toBe(tokens.refreshToken);
  expect(rotated.accessToken).not.toBe(tokens.accessToken);
});

it("repeats a refresh whose reply was lost, days later", async () => {
  const { tokens } = await createLearner(server);
  await refreshTokens(tokens);
  server.clock.advanceTime({ days: 3 });
  expect(await getAccessStatus((await refreshTokens(tokens)).accessToken)).toBe(200);
});

it("revokes the session when a token is replayed after its successor was used", async () => {
  const { tokens } = await createLearner(server);
  const latest = await refreshTokens(await refreshTokens(tokens));
  expect(await getRefreshStatus(tokens.refreshToken)).toBe(401);
  expect(await getRefreshStatus(latest.refreshToken)).toBe(401);
});

it("expires a session 90 days after its latest refresh", async () => {
  const { tokens } = await createLearner(server);
  server.clock.advanceTime({ days: 89 });
  const second = await refreshTokens(tokens);
  server.clock.advanceTime({ days: 89 });
  const third = await refreshTokens(second);
  server.clock.advanceTime({ days: 90 });
  expect(await getRefreshStatus(third.refreshToken)).toBe(401);
});

it("does not accept one kind of token as the other", async () => {
  const { tokens } = await createLearner(server);
  expect(await getAccessStatus(tokens.refreshToken)).toBe(401);
  expect(await getRefreshStatus(tokens.accessToken)).toBe(401);
});

it("refuses a token with a truncated signature", async () => {
  const { tokens } = await createLearner(server);
  expect(await getAccessStatus(tokens.accessToken.slice(0, -4))).toBe(401);
});

it("signs out one device and leaves the other signed in", async () => {
  const { id, tokens } = await createLearner(server);
  const otherDeviceTokens = await createSession(server.context, id);
  await server.visitor.call(signOutEndpoint, { body: tokens });
  expect(await getAccessStatus(tokens.accessToken)).toBe(401);
  expect(await getRefreshStatus(tokens.refreshToken)).toBe(401);
  expect(await getAccessStatus(otherDeviceTokens.accessToken)).toBe(200);
});

it("deletes only expired sessions in the periodic cleanup", async () => {
  await createLearner(server);
  server.clock.advanceTime({ days: 91 });
  const { id } = await createLearner(server);
  await deleteExpiredRows(server.context);
  expect(await server.database.select().from(sessions)).toMatchObject([{ userId: id }]);
});
