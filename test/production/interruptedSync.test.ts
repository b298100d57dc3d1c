import { getHealthEndpoint } from "@tonada/core/contract/service";
import { withConnection } from "@tonada/server/database/connection";
import type pg from "pg";
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { buildAnswer, buildFact, syncFacts } from "../support/facts";
import { createHttpClient, type HttpClient } from "../support/httpClient";
import { createLearner } from "../support/learners";
import type { ServerProcess } from "../support/serverProcess";
import { buildTestCourse, loadTestCourse } from "../support/testCourse";
import { buildPendingFact, TestDevice } from "../support/TestDevice";
import { connectTestServer } from "../support/testServer";
import { createDeployment } from "./deployment";

const POLL_OPTIONS = { timeout: 20_000 };

const deployment = await createDeployment();
const fixtureServer = await connectTestServer({ environment: deployment.environment });
afterAll(() => fixtureServer.close());
const lesson = buildTestCourse().lessons[0]!;

let server: ServerProcess;
let learner: HttpClient;
let device: TestDevice;

function recordAnswer(): Promise<void> {
  const fact = buildFact(buildAnswer(lesson), new Date().toISOString());
  return device.queue.addFact(buildPendingFact(fact, lesson));
}

// The device has one acknowledged answer and one pending answer, of 10 XP each.
beforeEach(async () => {
  server = await deployment.startProcess();
  await loadTestCourse(fixtureServer);
  const { tokens } = await createLearner(fixtureServer);
  learner = createHttpClient(server.origin, tokens.accessToken);
  device = await TestDevice.start(learner);
  await recordAnswer();
  await device.queue.flush();
  await recordAnswer();
});
afterEach(() => server.stop());

async function countBlockedQueries(connection: pg.Client): Promise<number | null> {
  const query = "select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))";
  return (await connection.query(query)).rowCount;
}

/** Flushes the device's queue, and runs `interrupt` while a lock blocks the sync's last step. */
async function flushWithInterruption(
  interrupt: (connection: pg.Client) => Promise<unknown>,
): Promise<PromiseSettledResult<void>> {
  const { DATABASE_URL } = fixtureServer.context.settings;
  const { outcomes } = await withConnection(DATABASE_URL, async (connection) => {
    await connection.query("begin; lock table ranking_entries");
    const outcomes = Promise.allSettled([device.queue.flush()]);
    await vi.waitUntil(() => countBlockedQueries(connection), POLL_OPTIONS);
    await interrupt(connection);
    return { outcomes };
  });
  return (await outcomes)[0];
}

async function readStoredXp(): Promise<number> {
  return (await syncFacts(learner)).state.xp;
}

async function killAndRestartServer(): Promise<void> {
  await server.stop("SIGKILL");
  server = await deployment.startProcess({ PORT: new URL(server.origin).port });
}

function terminateOtherConnections(connection: pg.Client): Promise<unknown> {
  return connection.query(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
}

describe.each([
  ["the server is killed", killAndRestartServer],
  ["the database connections are cut", terminateOtherConnections],
])("when %s during a sync", (_fault, interrupt) => {
  it("only the acknowledged answer is stored", async () => {
    await flushWithInterruption(interrupt);
    expect(await readStoredXp()).toBe(10);
  });

  it("the device's retry stores the pending answer once", async () => {
    await flushWithInterruption(interrupt);
    await device.queue.flush();
    expect(await readStoredXp()).toBe(20);
  });
});

it("tells the learner to retry when the database connections are cut", async () => {
  expect(await flushWithInterruption(terminateOtherConnections)).toMatchObject({
    reason: { message: expect.stringMatching(/returned 503: .*Inténtalo de nuevo/) },
  });
});

it("finishes the sync and exits with status 0 after SIGTERM", async () => {
  let exitStatus: Promise<number | null> | undefined;
  const outcome = await flushWithInterruption(() => {
    exitStatus = server.stop("SIGTERM");
    const expectClosedPort = () => expect(server.visitor.call(getHealthEndpoint)).rejects.toThrow();
    return vi.waitFor(expectClosedPort, POLL_OPTIONS);
  });
  expect([outcome.status, await exitStatus]).toEqual(["fulfilled", 0]);
});
