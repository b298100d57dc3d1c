import { describe, expect, it } from "vitest";
import {
  getLocalDate,
  getStartOfLocalDate,
  getWeekStartDate,
  isWeekFinal,
  resolveTimeZone,
} from "./calendar";

describe("getLocalDate", () => {
  it("keeps 23:30 in Mexico City on its own date", () => {
    expect(getLocalDate("2026-03-11T05:30:00Z", "America/Mexico_City")).toBe("2026-03-10");
  });
});

describe("getStartOfLocalDate", () => {
  it.each([
    ["2026-03-29", "Europe/Madrid", "2026-03-28T23:00:00.000Z"],
    ["2026-03-30", "Europe/Madrid", "2026-03-29T22:00:00.000Z"],
    ["2026-09-06", "America/Santiago", "2026-09-06T04:00:00.000Z"],
    ["2026-03-08", "America/Havana", "2026-03-08T05:00:00.000Z"],
  ])("starts %s in %s at %s", (date, timeZone, expected) => {
    expect(getStartOfLocalDate(date, timeZone).toISOString()).toBe(expected);
  });
});

describe("getWeekStartDate", () => {
  it.each([
    ["2026-03-08T23:59:59Z", "2026-03-02"],
    ["2026-03-09T00:00:00Z", "2026-03-09"],
  ])("puts %s in the week of %s", (instant, expected) => {
    expect(getWeekStartDate(new Date(instant))).toBe(expected);
  });
});

describe("isWeekFinal", () => {
  it.each([
    ["2026-03-09T23:59:59Z", false],
    ["2026-03-10T00:00:00Z", true],
  ])("at %s is %s for the week of 2026-03-02", (now, expected) => {
    expect(isWeekFinal("2026-03-02", new Date(now))).toBe(expected);
  });
});

describe("resolveTimeZone", () => {
  it.each(["", "Marte/Olimpo", "constructor"])("rejects %j", (timeZone) => {
    expect(resolveTimeZone(timeZone)).toBeNull();
  });
});
