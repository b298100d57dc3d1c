import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { millisecondsInDay } from "date-fns/constants";
import { addDaysToDate, getLocalDate } from "./calendar";

export const DEFAULT_REMINDER_TIME = "19:00";
/** iOS keeps at most 64 scheduled notifications per app. */
export const REMINDER_DAY_COUNT = 28;

export interface ReminderInput {
  /** `HH:mm` in `timeZone`. */
  reminderTime: string;
  timeZone: string;
  lastStudyDate: string | null;
}

export interface Reminder {
  at: Date;
  /** Days since 1970. It picks the text, so rescheduling does not restart the rotation. */
  dayNumber: number;
}

/** One reminder for each coming day that has no study yet. */
export function listReminders(
  { reminderTime, timeZone, lastStudyDate }: ReminderInput,
  now: Date,
): Reminder[] {
  const today = getLocalDate(now, timeZone);
  return Array.from({ length: REMINDER_DAY_COUNT }, (_, dayOffset) =>
    addDaysToDate(today, dayOffset),
  )
    .filter((date) => date !== lastStudyDate)
    .map((date) => ({
      at: fromZonedTime(`${date}T${reminderTime}:00`, timeZone),
      dayNumber: Date.parse(date) / millisecondsInDay,
    }))
    .filter(({ at }) => at > now);
}
