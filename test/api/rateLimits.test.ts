import { createSessionEndpoint, requestCodeEndpoint } from "@tonada/core/contract/auth";
import { hashPassword } from "@tonada/server/auth/passwords";
import { consumeRateLimit } from "@tonada/server/rateLimits/rateLimit";
import { rateLimits } from "@tonada/server/rateLimits/tables";
import type { LightMyRequestResponse } from "fastify";
import { afterAll, beforeEach, expect, it } from "vitest";
import { createLearner } from "../support/learners";
import { findSignInCode } from "../support/signInCode";
import { startReplica, startTestServer } from "../support/testServer";

const server = await startTestServer({ environment: { RATE_LIMIT_FACTOR: "1" } });
const replica = await startReplica(server);
afterAll(async () => {
  await replica.close();
  await server.close();
});
beforeEach(async () => {
  await server.database.delete(rateLimits);
});

const { email } = await createLearner(server, { passwordHash: await hashPassword("correcta") });

/** The number of consecutive requests that get a status other than 429, up to `maxCount`. */
async function countAccepted(
  maxCount: number,
  send: (index: number) => Promise<LightMyRequestResponse>,
) {
  let count = 0;
  while (count < maxCount && (await send(count)).statusCode !== 429) count += 1;
  return count;
}

function requestCode(instance = server) {
  return instance.visitor.request(requestCodeEndpoint, { body: { email } });
}

function trySignIn(credential: object) {
  return server.visitor.request(createSessionEndpoint, { body: { email, ...credential } });
}

it("sends five codes to an address, counted across server processes", async () => {
  expect(await countAccepted(9, (index) => requestCode(index % 2 ? server : replica))).toBe(5);
});

it("says when to retry", async () => {
  await countAccepted(5, () => requestCode());
  const response = await requestCode();
  expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
  expect(response.json().message).toMatch(/^Demasiados intentos\. .* \d+ minutos\.$/);
});

it("accepts requests again when the window ends", async () => {
  await countAccepted(6, () => requestCode());
  await server.database.update(rateLimits).set({ expire: Date.now() - 1 });
  expect((await requestCode()).statusCode).toBe(204);
});

it("sends 60 codes for one IP address, and ignores an untrusted proxy header", async () => {
  const acceptedCount = await countAccepted(70, (index) =>
    server.visitor.request(requestCodeEndpoint, {
      body: { email: `alumno${index}@tonada.test` },
      headers: { "x-forwarded-for": `203.0.113.${index}` },
    }),
  );
  expect(acceptedCount).toBe(60);
});

it.each([{ password: "incorrecta" }, { code: "000000" }])(
  "allows ten failures of %j",
  async (credential) => {
    expect(await countAccepted(12, () => trySignIn(credential))).toBe(10);
  },
);

it("does not count successful sign-ins", async () => {
  expect(await countAccepted(12, () => trySignIn({ password: "correcta" }))).toBe(12);
});

it("accepts a code while passwords are blocked", async () => {
  await countAccepted(11, () => trySignIn({ password: "incorrecta" }));
  await requestCode();
  expect((await trySignIn({ code: findSignInCode(server.mailbox, email) })).statusCode).toBe(200);
});

it("multiplies a limit by RATE_LIMIT_FACTOR", async () => {
  const context = {
    ...server.context,
    settings: { ...server.context.settings, RATE_LIMIT_FACTOR: 3 },
  };
  const limit = { name: "test", maxCount: 2, windowSec: 600 };
  const results = await Promise.allSettled(
    Array.from({ length: 9 }, () => consumeRateLimit(context, limit, "subject")),
  );
  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(6);
});
