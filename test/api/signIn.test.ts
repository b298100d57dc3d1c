import { createSessionEndpoint, requestCodeEndpoint } from "@tonada/core/contract/auth";
import { getAccountEndpoint } from "@tonada/core/contract/user";
import { hashPassword } from "@tonada/server/auth/passwords";
import { signInCodes } from "@tonada/server/auth/tables";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it, vi } from "vitest";
import { createApiClient } from "../support/apiClient";
import { createLearner } from "../support/learners";
import { findSignInCode } from "../support/signInCode";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(() => server.close());

async function requestCode(email = `${randomUUID()}@tonada.test`) {
  await server.visitor.call(requestCodeEndpoint, { body: { email } });
  return { email, code: findSignInCode(server.mailbox, email) };
}

function trySignIn(body: object) {
  return server.visitor.request(createSessionEndpoint, { body });
}

async function signInAndGetUser(body: { email: string; code?: string; password?: string }) {
  const { accessToken } = await server.visitor.call(createSessionEndpoint, { body });
  return (await createApiClient(server.app, accessToken).call(getAccountEndpoint)).user;
}

function sendWrongCodes({ email, code }: { email: string; code: string }, count: number) {
  const wrongCode = code === "000000" ? "000001" : "000000";
  return Promise.all(Array.from({ length: count }, () => trySignIn({ email, code: wrongCode })));
}

describe("sign-in by code", () => {
  it("creates an account that is not onboarded yet", async () => {
    const body = await requestCode();
    expect(await signInAndGetUser(body)).toMatchObject({
      email: body.email,
      role: "learner",
      displayName: null,
      hasPassword: false,
    });
  });

  it("finds the existing account whatever the address's case and spaces", async () => {
    const learner = await createLearner(server, { email: "ana@tonada.test" });
    const { code } = await requestCode(learner.email);
    expect((await signInAndGetUser({ email: " Ana@Tonada.TEST ", code })).id).toBe(learner.id);
  });

  it("stores only a hash of the code", async () => {
    const { email } = await requestCode();
    const [row] = await server.database
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email));
    expect(row?.codeHash).toMatch(/^[0-9a-f]{64}$/);
  });

  it("accepts a code once, even in concurrent requests", async () => {
    const body = await requestCode();
    const responses = await Promise.all([body, body, body].map(trySignIn));
    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 401, 401]);
  });

  it.each([
    [9, 200],
    [10, 401],
  ])("after %i minutes returns %i", async (minutes, expectedStatus) => {
    const body = await requestCode();
    server.clock.advanceTime({ minutes });
    expect((await trySignIn(body)).statusCode).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])("after %i wrong codes returns %i for the right one", async (wrongCount, expectedStatus) => {
    const body = await requestCode();
    await sendWrongCodes(body, wrongCount);
    expect((await trySignIn(body)).statusCode).toBe(expectedStatus);
  });

  it("gives a new code five new attempts", async () => {
    const firstBody = await requestCode();
    await sendWrongCodes(firstBody, 5);
    expect((await trySignIn(await requestCode(firstBody.email))).statusCode).toBe(200);
  });

  it("refuses the code of another address", async () => {
    const { code } = await requestCode();
    expect((await trySignIn({ email: "otra@tonada.test", code })).statusCode).toBe(401);
  });
});

describe("sign-in by password", async () => {
  const password = "mañana temprano";
  const passwordHash = await hashPassword(password);
  const { id, email } = await createLearner(server, { passwordHash });

  it("hashes with Argon2id", () => {
    expect(passwordHash).toMatch(/^\$argon2id\$/);
  });

  it.each(["NFC", "NFD"])("accepts the password in Unicode form %s", async (form) => {
    expect((await signInAndGetUser({ email, password: password.normalize(form) })).id).toBe(id);
  });

  it("gives one reply for a wrong password, no password and no account", async () => {
    const emails = [email, (await createLearner(server)).email, "nadie@tonada.test"];
    const responses = await Promise.all(
      emails.map((email) => trySignIn({ email, password: "otra" })),
    );
    expect(responses.map((response) => response.statusCode)).toEqual([401, 401, 401]);
    expect(new Set(responses.map((response) => response.body)).size).toBe(1);
  });
});

it("keeps a code valid when its replacement cannot be sent", async () => {
  const body = await requestCode();
  vi.spyOn(server.context.mailer, "sendMessage").mockRejectedValueOnce(new Error("SMTP is down"));
  await server.visitor.request(requestCodeEndpoint, { body: { email: body.email } });
  expect((await trySignIn(body)).statusCode).toBe(200);
});

it("logs no code, token or query string", async () => {
  const body = await requestCode();
  const { accessToken, refreshToken } = await server.visitor.call(createSessionEndpoint, { body });
  await createApiClient(server.app, accessToken).get(`/me?token=${refreshToken}`);

  const log = server.logLines.join("");
  expect(log).toContain('"path":"/me"');
  expect(log).not.toMatch(new RegExp(`\\b${body.code}\\b`));
  for (const secret of [accessToken, refreshToken]) expect(log).not.toContain(secret);
});
