import {
  createSessionEndpoint,
  refreshSessionEndpoint,
  requestCodeEndpoint,
} from "@tonada/core/contract/auth";
import { exportDataEndpoint, setPasswordEndpoint } from "@tonada/core/contract/profile";
import { deleteAccountEndpoint, getAccountEndpoint } from "@tonada/core/contract/user";
import { sql } from "drizzle-orm";
import { existsSync } from "node:fs";
import { beforeEach, describe, expect, it } from "vitest";
import { createApiClient } from "../support/apiClient";
import { buildAnswer, buildFact, buildFinishedRun, syncFacts } from "../support/facts";
import { createLearner, type TestLearner } from "../support/learners";
import { startSyncServer } from "../support/syncServer";

const { server, lesson } = await startSyncServer();
let learner: TestLearner;

beforeEach(async () => {
  learner = await createLearner(server, { isPremium: true });
  await syncFacts(learner, [
    buildFact(buildAnswer(lesson)),
    buildFact(buildFinishedRun(lesson)),
    buildFact({ type: "handwritingAttempted", hanzi: "你", strokeResults: [true] }),
  ]);
});

async function requestCode(): Promise<string> {
  await server.visitor.call(requestCodeEndpoint, { body: { email: learner.email } });
  return server.mailbox[0]!.text.match(/\d{6}/)![0];
}

describe("PUT /me/password", () => {
  const password = "ni hao ma 2026";

  it("lets the learner sign in with a first password", async () => {
    await learner.call(setPasswordEndpoint, { body: { password } });
    const response = await server.visitor.request(createSessionEndpoint, {
      body: { email: learner.email, password },
    });
    expect(response.statusCode).toBe(200);
  });

  it("refuses a short password", async () => {
    const response = await learner.request(setPasswordEndpoint, { body: { password: "corta" } });
    expect(response.json().message).toBe("La contraseña necesita al menos 8 caracteres.");
  });

  it.each([undefined, "000000"])("refuses to replace a password with the code %s", async (code) => {
    await learner.call(setPasswordEndpoint, { body: { password } });
    expect(
      (await learner.request(setPasswordEndpoint, { body: { password, code } })).statusCode,
    ).toBe(403);
  });

  it("signs only the other devices out when the password is replaced", async () => {
    await learner.call(setPasswordEndpoint, { body: { password } });
    const { accessToken } = await server.visitor.call(createSessionEndpoint, {
      body: { email: learner.email, password },
    });
    await learner.call(setPasswordEndpoint, {
      body: { password: "otra contraseña", code: await requestCode() },
    });
    expect(
      (await createApiClient(server.app, accessToken).request(getAccountEndpoint)).statusCode,
    ).toBe(401);
    expect((await learner.request(getAccountEndpoint)).statusCode).toBe(200);
  });
});

describe("GET /me/export", () => {
  it("has the learner's own study and nobody else's", async () => {
    expect(await learner.call(exportDataEndpoint)).toMatchObject({
      user: { email: learner.email, xp: 30 },
      lessonProgress: [{ lessonId: lesson.id, bestScore: 100 }],
      handwritingAttempts: [{ hanzi: "你", score: 100 }],
    });
  });

  it("keeps a name with markup and quotes as a JSON string", async () => {
    const displayName = '=1+1","x":"<b>Íñigo</b>';
    const response = await (
      await createLearner(server, { displayName })
    ).request(exportDataEndpoint);
    expect(response.headers["content-type"]).toContain("application/json");
    expect(response.json().user.displayName).toBe(displayName);
  });

  it("omits the password hash", async () => {
    await learner.call(setPasswordEndpoint, { body: { password: "ni hao ma 2026" } });
    expect((await learner.request(exportDataEndpoint)).body).not.toContain("argon2");
  });
});

describe("DELETE /me after study", () => {
  async function listTablesMentioning({ id, email }: TestLearner): Promise<string[]> {
    const tables = await server.database.execute<{ name: string }>(
      sql`select tablename as name from pg_tables where schemaname = 'public'`,
    );
    const names = [];
    for (const { name } of tables.rows) {
      const matches = await server.database.execute(
        sql`select from ${sql.identifier(name)} as record where record::text ~ ${`${id}|${email}`}`,
      );
      if (matches.rowCount) names.push(name);
    }
    return names;
  }

  it("leaves no row of the person in any table", async () => {
    await requestCode();
    expect(await listTablesMentioning(learner)).toContain("ranking_entries");
    await learner.call(deleteAccountEndpoint);
    expect(await listTablesMentioning(learner)).toEqual([]);
  });

  it("leaves no file of the person", async () => {
    const { mediaStore } = server.context;
    await mediaStore.savePrivateFile(learner.id, new Uint8Array([1]), "m4a");
    await learner.call(deleteAccountEndpoint);
    expect(existsSync(mediaStore.getPrivateDirectory(learner.id))).toBe(false);
  });

  it("stops both tokens at once", async () => {
    await learner.call(deleteAccountEndpoint);
    await expect(syncFacts(learner, [buildFact(buildAnswer(lesson))])).rejects.toThrow("401");
    expect(
      (await server.visitor.request(refreshSessionEndpoint, { body: learner.tokens })).statusCode,
    ).toBe(401);
  });
});
