import { expect, it } from "vitest";
import { listReminders, type ReminderInput } from "./reminders";

const input: ReminderInput = {
  reminderTime: "09:00",
  timeZone: "Europe/Madrid",
  lastStudyDate: null,
};
const earlyMorning = new Date("2026-03-28T06:00:00+01:00");

it("stays at 09:00 across the start of daylight saving", () => {
  expect(
    listReminders(input, earlyMorning)
      .slice(0, 2)
      .map(({ at }) => at),
  ).toEqual([new Date("2026-03-28T09:00:00+01:00"), new Date("2026-03-29T09:00:00+02:00")]);
});

it("skips today once the learner has studied", () => {
  const [first] = listReminders({ ...input, lastStudyDate: "2026-03-28" }, earlyMorning);
  expect(first?.at).toEqual(new Date("2026-03-29T09:00:00+02:00"));
});

it("skips a time that has passed", () => {
  const [first] = listReminders(input, new Date("2026-03-28T09:01:00+01:00"));
  expect(first?.at).toEqual(new Date("2026-03-29T09:00:00+02:00"));
});
