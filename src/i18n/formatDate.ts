const LOCALE = "es";

/** `8 de enero de 2027`, in the device's time zone. */
export function formatLongDate(instant: string | number): string {
  return new Date(instant).toLocaleDateString(LOCALE, {
    day: "numeric",
    month: "long",
    year: "numeric",
  });
}

/** `8 de enero, 17:30`, in the device's time zone. */
export function formatDateAndTime(instant: string | number): string {
  return new Date(instant).toLocaleString(LOCALE, {
    day: "numeric",
    month: "long",
    hour: "2-digit",
    minute: "2-digit",
  });
}

/** `8 de enero de 2027` for `2027-01-08`, in any time zone. */
export function formatCalendarDate(date: string): string {
  return formatLongDate(`${date}T12:00:00`);
}

/** `8 ene` for `2027-01-08`, in any time zone. */
export function formatDayAndMonth(date: string): string {
  return new Date(date).toLocaleDateString(LOCALE, {
    day: "numeric",
    month: "short",
    timeZone: "UTC",
  });
}
