import { describe, expect, it } from "vitest";
import { deriveEntitlement, hadPremiumAt, type EntitlementPeriod } from "./entitlement";

function getDate(dayOfMonth: number): Date {
  return new Date(Date.UTC(2027, 0, dayOfMonth));
}

function buildPeriod(
  status: EntitlementPeriod["status"],
  startDay: number,
  endDay: number,
): EntitlementPeriod {
  return { status, plan: "monthly", startsAt: getDate(startDay), endsAt: getDate(endDay) };
}

describe("deriveEntitlement on day 10", () => {
  it.each([
    ["no period", [], "none", null],
    ["a future period", [buildPeriod("active", 12, 20)], "none", null],
    ["a current trial", [buildPeriod("trial", 5, 12)], "trial", 12],
    [
      "a trial and its renewal",
      [buildPeriod("active", 12, 30), buildPeriod("trial", 5, 12)],
      "trial",
      30,
    ],
    [
      "a gap before the next period",
      [buildPeriod("active", 5, 12), buildPeriod("active", 13, 30)],
      "active",
      12,
    ],
    [
      "grace overlapped by a paid period",
      [buildPeriod("grace", 8, 15), buildPeriod("active", 9, 30)],
      "active",
      30,
    ],
    [
      "only ended periods",
      [buildPeriod("trial", 1, 3), buildPeriod("active", 3, 10)],
      "expired",
      10,
    ],
  ] as const)("with %s", (_name, periods, status, expiryDay) => {
    expect(deriveEntitlement("user", periods, getDate(10))).toMatchObject({
      status,
      premium: status !== "none" && status !== "expired",
      expiresAt: expiryDay && getDate(expiryDay).toISOString(),
    });
  });
});

it("hadPremiumAt includes a period's start and excludes its end", () => {
  const periods = [buildPeriod("active", 5, 12)];
  const results = [4, 5, 11, 12].map((day) => hadPremiumAt(periods, getDate(day)));
  expect(results).toEqual([false, true, true, false]);
});
