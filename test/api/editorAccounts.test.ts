import {
  grantPremiumEndpoint,
  listAccountsEndpoint,
  revokePremiumEndpoint,
  setRoleEndpoint,
} from "@tonada/core/contract/editor/account";
import { getOverviewEndpoint } from "@tonada/core/contract/editor/overview";
import { getAccountEndpoint } from "@tonada/core/contract/user";
import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { createLearner, type TestLearner } from "../support/learners";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(() => server.close());

let editor: TestLearner;
let learner: TestLearner;

beforeEach(async () => {
  server.clock.setTime("2027-03-01T12:00:00Z");
  editor = await createLearner(server, { role: "editor" });
  learner = await createLearner(server, { timeZone: "America/Mexico_City" });
});

describe("the editor role", () => {
  test("taking it away applies to the next call", async () => {
    const otherEditor = await createLearner(server, { role: "editor" });
    await editor.call(setRoleEndpoint, {
      params: { id: otherEditor.id },
      body: { role: "learner" },
    });
    expect((await otherEditor.request(getOverviewEndpoint)).statusCode).toBe(403);
  });

  test("an editor cannot change their own role", async () => {
    const input = { params: { id: editor.id }, body: { role: "learner" } };
    expect((await editor.request(setRoleEndpoint, input)).statusCode).toBe(409);
  });

  test("the editor:add command gives it to an account", async () => {
    const env = { ...process.env, DATABASE_URL: server.context.settings.DATABASE_URL };
    await promisify(execFile)("npm", ["run", "editor:add", "--", learner.email.toUpperCase()], {
      env,
    });
    expect((await learner.call(getAccountEndpoint)).user.role).toBe("editor");
  });
});

describe("a Premium grant", () => {
  const grantPremium = (lastDate: string) =>
    editor.request(grantPremiumEndpoint, { params: { id: learner.id }, body: { lastDate } });
  const readEntitlement = async () => (await learner.call(getAccountEndpoint)).entitlement;

  test("lasts through its date in the learner's time zone", async () => {
    await grantPremium("2027-03-31");
    expect(await readEntitlement()).toMatchObject({
      premium: true,
      expiresAt: "2027-04-01T06:00:00.000Z",
    });
  });

  test("replaces an earlier grant", async () => {
    await grantPremium("2027-12-31");
    await grantPremium("2027-03-31");
    const { accounts } = await editor.call(listAccountsEndpoint, {
      query: { email: learner.email },
    });
    expect(accounts).toMatchObject([
      { grantLastDate: "2027-03-31", entitlement: { expiresAt: "2027-04-01T06:00:00.000Z" } },
    ]);
  });

  test("can be revoked", async () => {
    await grantPremium("2027-03-31");
    await editor.call(revokePremiumEndpoint, { params: { id: learner.id } });
    expect((await readEntitlement()).premium).toBe(false);
  });

  test.each(["2027-02-28", "9999-12-31", "31/03/2027"])("until %s is refused", async (lastDate) => {
    expect((await grantPremium(lastDate)).statusCode).toBe(400);
  });
});
