import { expect, it } from "vitest";
import { forecastReviews, listStudyWeeks } from "./statistics";

it("lays out the calendar from Monday to today", () => {
  const weeks = listStudyWeeks([{ date: "2027-01-05", xp: 30 }], "2027-01-05", 2);
  expect(weeks[0]).toHaveLength(7);
  expect(weeks[1]).toEqual([
    { date: "2027-01-04", xp: 0 },
    { date: "2027-01-05", xp: 30 },
  ]);
});

it("counts overdue cards in the first week", () => {
  expect(forecastReviews([{ dueAt: "2026-01-01T00:00:00Z" }], "2027-01-08", "UTC", 1)).toEqual([
    { startDate: "2027-01-08", cardCount: 1 },
  ]);
});

it("starts each week at local midnight", () => {
  const weeks = forecastReviews(
    [{ dueAt: "2027-01-14T23:00:00Z" }],
    "2027-01-08",
    "Europe/Madrid",
    2,
  );
  expect(weeks.map(({ cardCount }) => cardCount)).toEqual([0, 1]);
});
