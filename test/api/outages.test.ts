import { requestCodeEndpoint } from "@tonada/core/contract/auth";
import { exportDataEndpoint } from "@tonada/core/contract/profile";
import { scorePronunciationEndpoint } from "@tonada/core/contract/pronunciation";
import { getHealthEndpoint } from "@tonada/core/contract/service";
import { deleteAccountEndpoint, getAccountEndpoint } from "@tonada/core/contract/user";
import { isDatabaseUnavailable } from "@tonada/server/database/errors";
import { migrateDatabase } from "@tonada/server/database/migrateDatabase";
import { createSmtpMailer } from "@tonada/server/mail/mailer";
import { sql } from "drizzle-orm";
import { rename, rm, writeFile } from "node:fs/promises";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import {
  createTemporaryDatabase,
  dropDatabase,
  runMaintenanceStatement,
} from "../../dev/server/databases";
import { startMailbox } from "../../dev/server/mailbox";
import { createLearner } from "../support/learners";
import { buildSpeechUpload } from "../support/speechUpload";
import { startTestServer } from "../support/testServer";

const server = await startTestServer({ environment: { RATE_LIMIT_FACTOR: "1" } });
afterAll(() => server.close());
const { context, database, visitor } = server;
const { DATABASE_URL } = context.settings;

function allowConnections(isAllowed: boolean) {
  return runMaintenanceStatement(
    DATABASE_URL,
    (name) => `alter database ${name} allow_connections ${isAllowed}`,
  );
}

/** Only those of this test's own database. */
function terminateConnections() {
  const name = new URL(DATABASE_URL).pathname.slice(1);
  return runMaintenanceStatement(
    DATABASE_URL,
    () => `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
}

it("returns 503 while the database is unreachable, then recovers", async () => {
  const learner = await createLearner(server);
  const getStatuses = async () => [
    (await learner.request(getAccountEndpoint)).statusCode,
    (await visitor.request(getHealthEndpoint)).statusCode,
  ];
  await allowConnections(false);
  await terminateConnections();
  const outageStatuses = await getStatuses();
  await allowConnections(true);
  expect(outageStatuses).toEqual([503, 503]);
  expect(await getStatuses()).toEqual([200, 200]);
});

it("reports a connection lost inside a transaction as an outage", async () => {
  const result = database.transaction(async (transaction) => {
    await terminateConnections();
    await transaction.execute(sql`select 1`);
  });
  await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
});

it("frees the pool slot of a lost connection that is never released", async () => {
  await database.$client.connect();
  await terminateConnections();
  await expect.poll(() => database.$client.totalCount, { timeout: 10_000 }).toBe(0);
});

it("returns 503 while the mail server is down, without using up the rate limit", async () => {
  const requestCode = () =>
    visitor.request(requestCodeEndpoint, { body: { email: "ana@tonada.test" } });
  const stoppedMailbox = await startMailbox(0);
  await stoppedMailbox.close();
  context.mailer = createSmtpMailer(stoppedMailbox.smtpUrl, "hola@tonada.test");
  for (let attempt = 0; attempt < 6; attempt += 1) {
    const response = await requestCode();
    expect([response.statusCode, response.json().code]).toEqual([503, "mail_unavailable"]);
  }

  const mailbox = await startMailbox(0, Number(new URL(stoppedMailbox.smtpUrl).port));
  onTestFinished(mailbox.close);
  expect((await requestCode()).statusCode).toBe(204);
});

describe("while the media directory is unwritable", () => {
  const upload = buildSpeechUpload();

  /** Puts a file at the directory's path, which blocks root too, unlike permissions. */
  async function withUnwritableMedia<Result>(action: () => Promise<Result>): Promise<Result> {
    const { rootDirectory } = context.mediaStore;
    await rename(rootDirectory, `${rootDirectory}.backup`);
    await writeFile(rootDirectory, "");
    try {
      return await action();
    } finally {
      await rm(rootDirectory);
      await rename(`${rootDirectory}.backup`, rootDirectory);
    }
  }

  it("a recording gets a 503, and its retry afterwards is stored once", async () => {
    const learner = await createLearner(server);
    const response = await withUnwritableMedia(() =>
      learner.request(scorePronunciationEndpoint, upload),
    );
    await learner.call(scorePronunciationEndpoint, upload);
    expect([response.statusCode, response.json().code]).toEqual([503, "storage_unavailable"]);
    expect((await learner.call(exportDataEndpoint)).pronunciationAttempts).toHaveLength(1);
  });

  it("an account is not deleted", async () => {
    const learner = await createLearner(server);
    const response = await withUnwritableMedia(() => learner.request(deleteAccountEndpoint));
    expect(response.statusCode).toBe(503);
    expect((await learner.request(getAccountEndpoint)).statusCode).toBe(200);
  });
});

it("migrates an empty database from three processes at once", async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const results = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(databaseUrl)));
  expect(results.filter(({ status }) => status === "rejected")).toEqual([]);
});
