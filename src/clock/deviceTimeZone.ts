import { resolveTimeZone } from "@tonada/core/rules/calendar";
import { getCalendars } from "expo-localization";

/** Read on every call, because a traveller's time zone changes while the app is running. */
export function getDeviceTimeZone(): string {
  return resolveTimeZone(getCalendars()[0].timeZone ?? "UTC") ?? "UTC";
}
