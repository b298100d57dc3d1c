import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { SyncScheduler } from "./SyncScheduler";

const sync = jest.fn();
let scheduler: SyncScheduler;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] });
  sync.mockReset().mockRejectedValue(new Error("Server down"));
  scheduler = new SyncScheduler(sync);
});

afterEach(() => scheduler.stop());

test("makes one request for facts that are recorded together", async () => {
  sync.mockResolvedValue(undefined);
  scheduler.requestSync();
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(millisecondsInMinute);
  expect(sync).toHaveBeenCalledTimes(1);
});

test("backs off while the server is down", async () => {
  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(10 * millisecondsInMinute);
  expect(sync.mock.calls.length).toBeLessThanOrEqual(12);
});

test("syncs within five minutes of the end of a day's outage", async () => {
  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(millisecondsInDay);
  sync.mockReset().mockResolvedValue(undefined);
  await jest.advanceTimersByTimeAsync(5 * millisecondsInMinute);
  expect(sync).toHaveBeenCalledTimes(1);
});

test("does not retry a request that fails after a sign-out", async () => {
  const attempt = scheduler.syncNow();
  scheduler.stop();
  await attempt;
  expect(jest.getTimerCount()).toBe(0);
});
