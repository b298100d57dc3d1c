import { syncEndpoint } from "@tonada/core/contract/sync";
import { beforeEach, expect, it, vi } from "vitest";
import { buildAnswer, buildFact, syncFacts } from "../support/facts";
import { createLearner, type TestLearner } from "../support/learners";
import { startSyncServer } from "../support/syncServer";
import { buildPendingFact, createHttpError, TestDevice } from "../support/TestDevice";

const { server, lesson, lessons } = await startSyncServer();
let learner: TestLearner;
let device: TestDevice;

beforeEach(async () => {
  learner = await createLearner(server);
  device = await TestDevice.start(learner);
});

async function recordAnswers(answerCount: number, answeredLesson = lesson): Promise<void> {
  for (let index = 0; index < answerCount; index++) {
    await device.queue.addFact(
      buildPendingFact(buildFact(buildAnswer(answeredLesson)), answeredLesson),
    );
  }
}

async function expectSyncedXp(xp: number): Promise<void> {
  await device.queue.flush();
  expect(device.queue).toMatchObject({ pendingCount: 0, state: { xp } });
  expect((await syncFacts(learner)).state.xp).toBe(xp);
}

it("counts nothing twice when a reply is lost", async () => {
  await recordAnswers(3);
  vi.spyOn(device, "sendRequest").mockImplementationOnce(async (body) => {
    await learner.call(syncEndpoint, { body });
    throw new Error("Connection reset");
  });
  await expect(device.queue.flush()).rejects.toThrow("Connection reset");
  expect(device.queue.state.xp).toBe(30);
  await expectSyncedXp(30);
});

it.each([
  ["before the reply is stored", "setItem"],
  ["before the sent facts are removed", "removeItem"],
] as const)("shows the same XP after the app is killed %s", async (_moment, storeMethod) => {
  await recordAnswers(3);
  vi.spyOn(device.store, storeMethod).mockRejectedValueOnce(new Error("Killed"));
  await expect(device.queue.flush()).rejects.toThrow("Killed");
  await device.restartApp();
  expect(device.queue.state.xp).toBe(30);
  await expectSyncedXp(30);
});

it.each([401, 408, 429, 503])(
  "keeps the unsent facts after a %i between two batches",
  async (status) => {
    await recordAnswers(205);
    vi.spyOn(device, "sendRequest")
      .mockImplementationOnce((body) => learner.call(syncEndpoint, { body }))
      .mockRejectedValueOnce(createHttpError(status));
    await expect(device.queue.flush()).rejects.toThrow(`Status ${status}`);
    expect(device.queue.pendingCount).toBe(5);
    await expectSyncedXp(2050);
  },
);

it("keeps the queue when a captive portal answers", async () => {
  await recordAnswers(1);
  vi.spyOn(device, "sendRequest").mockResolvedValueOnce("<html>Wi-Fi</html>");
  await expect(device.queue.flush()).rejects.toThrow();
  await expectSyncedXp(10);
});

it("splits a batch that gets 413", async () => {
  await recordAnswers(9);
  vi.spyOn(device, "sendRequest").mockImplementation((body) =>
    body.items.length > 2
      ? Promise.reject(createHttpError(413))
      : learner.call(syncEndpoint, { body }),
  );
  await expectSyncedXp(90);
});

it("drops and logs a refused fact, and syncs the rest", async () => {
  const logWarning = vi.spyOn(console, "warn").mockImplementation(() => {});
  await recordAnswers(
    1,
    lessons.find(({ levelId }) => levelId === 2),
  );
  await recordAnswers(2);
  await expectSyncedXp(20);
  expect(logWarning).toHaveBeenCalledWith(expect.stringContaining("status 403"));
});

it("sends a fact that is recorded during a request", async () => {
  vi.spyOn(device, "sendRequest").mockImplementationOnce(async (body) => {
    await recordAnswers(1);
    return learner.call(syncEndpoint, { body });
  });
  await expectSyncedXp(10);
});

it("does not show a fact that could not be stored", async () => {
  vi.spyOn(device.store, "setItem").mockRejectedValueOnce(new Error("Disk full"));
  await expect(recordAnswers(1)).rejects.toThrow("Disk full");
  expect(device.queue).toMatchObject({ pendingCount: 0, state: { xp: 0 } });
});
