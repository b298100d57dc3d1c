import { refreshSessionEndpoint } from "@tonada/core/contract/auth";
import {
  deleteAccountEndpoint,
  getAccountEndpoint,
  updateAccountEndpoint,
} from "@tonada/core/contract/user";
import { grantPremium, hadLevelAccessAt } from "@tonada/server/entitlements/entitlements";
import { existsSync } from "node:fs";
import { afterAll, describe, expect, it } from "vitest";
import { createLearner } from "../support/learners";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(() => server.close());

describe("GET /me", () => {
  it("derives the rank from the XP", async () => {
    const learner = await createLearner(server, { xp: 2000 });
    expect((await learner.call(getAccountEndpoint)).user.rank).toBe("bambu");
  });

  it("never sends the password hash", async () => {
    const learner = await createLearner(server, { passwordHash: "stored-hash" });
    expect((await learner.request(getAccountEndpoint)).body).not.toContain("stored-hash");
  });

  it.each([
    ["2027-03-12T05:30:00Z", 4],
    ["2027-03-12T06:30:00Z", 0],
  ])("at %s reports a streak of %i in the learner's zone", async (time, expected) => {
    server.clock.setTime(time);
    const learner = await createLearner(server, {
      streakDays: 4,
      lastStudyDate: "2027-03-10",
      timeZone: "America/Mexico_City",
    });
    expect((await learner.call(getAccountEndpoint)).user.streakDays).toBe(expected);
  });
});

describe("a grant for March", async () => {
  const learner = await createLearner(server);
  const [startsAt, endsAt] = [new Date("2027-03-01"), new Date("2027-04-01")];
  await grantPremium(server.database, { userId: learner.id, startsAt, endsAt });

  it.each([
    ["2027-02-15", "none"],
    ["2027-03-15", "active"],
    ["2027-04-15", "expired"],
  ])("on %s has the status %s", async (time, expected) => {
    server.clock.setTime(time);
    expect((await learner.call(getAccountEndpoint)).entitlement.status).toBe(expected);
  });

  it.each([
    [2, "2027-03-15", true],
    [2, "2027-04-15", false],
    [1, "2027-04-15", true],
  ])("makes access to HSK %i on %s %s", async (levelId, time, expected) => {
    expect(await hadLevelAccessAt(server.database, learner.id, levelId, new Date(time))).toBe(
      expected,
    );
  });
});

describe("PATCH /me", () => {
  it("stores the given fields and keeps the others", async () => {
    const learner = await createLearner(server, { theme: "dark" });
    const body = { displayName: " María José ", script: "traditional" } as const;
    const account = await learner.call(updateAccountEndpoint, { body });
    expect(account.user).toMatchObject({
      displayName: "María José",
      script: "traditional",
      theme: "dark",
    });
    expect(await learner.call(getAccountEndpoint)).toEqual(account);
  });

  it("ignores fields that only the server sets", async () => {
    const learner = await createLearner(server);
    await learner.request(updateAccountEndpoint, { body: { role: "editor", xp: 9000 } });
    expect((await learner.call(getAccountEndpoint)).user).toMatchObject({ role: "learner", xp: 0 });
  });

  it.each([
    [{ displayName: "A" }, "El nombre necesita al menos 2 caracteres."],
    [{ country: "FR" }, "Elige tu país."],
    [{ reminderTime: "25:00" }, "Escribe la hora como 19:30."],
  ])("refuses %j", async (body, message) => {
    const learner = await createLearner(server);
    const response = await learner.request(updateAccountEndpoint, { body });
    expect([response.statusCode, response.json().message]).toEqual([400, message]);
  });
});

describe("DELETE /me", () => {
  it("invalidates both tokens at once", async () => {
    const learner = await createLearner(server, { isPremium: true });
    await learner.call(deleteAccountEndpoint);
    const refresh = await server.visitor.request(refreshSessionEndpoint, { body: learner.tokens });
    expect(refresh.statusCode).toBe(401);
    expect((await learner.request(getAccountEndpoint)).statusCode).toBe(401);
  });

  it("removes the learner's files and nobody else's", async () => {
    const { mediaStore } = server.context;
    const learners = [await createLearner(server), await createLearner(server)] as const;
    for (const { id } of learners) await mediaStore.savePrivateFile(id, Buffer.from("voz"), "m4a");
    await learners[0].call(deleteAccountEndpoint);
    expect(learners.map(({ id }) => existsSync(mediaStore.getPrivateDirectory(id)))).toEqual([
      false,
      true,
    ]);
  });
});
