import { cachePerMinute } from "./epochMinute";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T10:00:00Z") }));
afterEach(() => jest.useRealTimers());

it.each([
  [59_000, "America/Lima"],
  [60_000, "Europe/Madrid"],
])("%i ms after the first read, returns %s", (delayMs, expected) => {
  const readTimeZone = jest
    .fn()
    .mockReturnValueOnce("America/Lima")
    .mockReturnValue("Europe/Madrid");
  const getTimeZone = cachePerMinute(readTimeZone);
  getTimeZone();
  jest.advanceTimersByTime(delayMs);
  expect(getTimeZone()).toBe(expected);
});
