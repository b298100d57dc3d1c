import { resolveTimeZone } from "@tonada/core/rules/calendar";
import { getCalendars } from "expo-localization";
import { cachePerMinute } from "./epochMinute";

/** Reading it is slow, but a traveller's time zone changes while the app is running. */
export const getDeviceTimeZone = cachePerMinute(
  (): string => resolveTimeZone(getCalendars()[0].timeZone ?? "UTC") ?? "UTC",
);
