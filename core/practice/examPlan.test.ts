import { expect, it } from "vitest";
import { calculatePlanProgress } from "./examPlan";

const plan = { firstLevelId: 1, levelId: 2, startDate: "2027-03-01", examDate: "2027-03-11" };
const levels = [5, 12, 8, 50].map((lessonCount, id) => ({ id, lessonCount }));

function buildDoneLessons(count: number, completedAt: string, levelId = 1) {
  return Array.from({ length: count }, () => ({ levelId, completedAt }));
}

function calculateProgress(today: string, progress: ReturnType<typeof buildDoneLessons> = []) {
  return calculatePlanProgress(plan, { levels, progress, today, timeZone: "America/Mexico_City" });
}

it("spreads the lessons of the plan's levels over the days before the exam", () => {
  expect(calculateProgress("2027-03-01")).toMatchObject({
    status: "onCourse",
    remainingLessonCount: 20,
    lessonsPerDay: 2,
  });
});

it("raises the pace after days without study", () => {
  expect(calculateProgress("2027-03-06")).toMatchObject({
    status: "behind",
    overdueLessonCount: 10,
    lessonsPerDay: 4,
  });
});

it("is on course again once the overdue lessons are done", () => {
  expect(calculateProgress("2027-03-02", buildDoneLessons(2, "2027-03-02T18:00:00Z")).status).toBe(
    "onCourse",
  );
});

it("keeps today's goal while the learner works towards it", () => {
  const progress = buildDoneLessons(10, "2027-03-01T18:00:00Z");
  expect(calculateProgress("2027-03-01", progress)).toMatchObject({
    lessonsPerDay: 2,
    doneTodayCount: 10,
  });
});

it("counts a lesson at 23:30 for its local day", () => {
  expect(
    calculateProgress("2027-03-02", buildDoneLessons(1, "2027-03-02T05:30:00Z")).doneTodayCount,
  ).toBe(0);
});

it("does not count lessons from before the plan as being ahead", () => {
  expect(
    calculateProgress("2027-03-03", buildDoneLessons(10, "2027-02-01T18:00:00Z"))
      .overdueLessonCount,
  ).toBe(2);
});

it("ignores lessons of other levels", () => {
  expect(
    calculateProgress("2027-03-01", buildDoneLessons(5, "2027-03-01T18:00:00Z", 0))
      .remainingLessonCount,
  ).toBe(20);
});

it("is finished when no lesson is left", () => {
  expect(calculateProgress("2027-03-05", buildDoneLessons(20, "2027-03-02T18:00:00Z")).status).toBe(
    "finished",
  );
});

it.each(["2027-03-11", "2027-06-01"])("has ended on %s", (today) => {
  expect(calculateProgress(today)).toMatchObject({ status: "ended", remainingDayCount: 0 });
});
