import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { formatISO } from "date-fns/formatISO";

// A date is an ISO string (`2027-01-08`) here, so dates sort and compare as strings.

/** A formatter is slow to create and holds native memory. Keys are lowercase, so there are few. */
const canonicalTimeZones = new Map<string, string>();

/** The canonical IANA name of `timeZone`, or null when there is no such zone. */
export function resolveTimeZone(timeZone: string): string | null {
  const key = timeZone.toLowerCase();
  const cachedName = canonicalTimeZones.get(key);
  if (cachedName) return cachedName;
  try {
    const name = new Intl.DateTimeFormat("en-US", { timeZone }).resolvedOptions().timeZone;
    canonicalTimeZones.set(key, name);
    return name;
  } catch {
    return null;
  }
}

export function getLocalDate(instant: Date | string, timeZone: string): string {
  // Not `formatInTimeZone`, which imports all of date-fns into the app's bundle.
  return formatISO(toZonedTime(instant, timeZone), { representation: "date" });
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function getStartOfLocalDate(date: string, timeZone: string): Date {
  const midnight = fromZonedTime(`${date}T00:00:00`, timeZone);
  // Chile and Cuba skip 00:00 when daylight saving starts, so that date begins at 01:00.
  const isSkipped = getLocalDate(midnight, timeZone) < date;
  return isSkipped ? new Date(midnight.getTime() + millisecondsInHour) : midnight;
}

/** The date of the Monday that starts the UTC week of `instant`. */
export function getWeekStartDate(instant: Date): string {
  const daysSinceMonday = (instant.getUTCDay() + 6) % 7;
  return addDaysToDate(instant.toISOString().slice(0, 10), -daysSinceMonday);
}

export function getWeekEnd(weekStartDate: string): Date {
  return new Date(addDaysToDate(weekStartDate, 7));
}

/** A week's leaderboard takes late facts until one day after the week ends. */
export function isWeekFinal(weekStartDate: string, now: Date): boolean {
  return now.getTime() >= getWeekEnd(weekStartDate).getTime() + millisecondsInDay;
}
