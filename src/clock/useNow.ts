import { focusManager } from "@tanstack/react-query";
import { getLocalDate } from "@tonada/core/rules/calendar";
import { millisecondsInMinute } from "date-fns/constants";
import { useMemo, useSyncExternalStore } from "react";
import { getDeviceTimeZone } from "./deviceTimeZone";
import { cachePerMinute, getEpochMinute } from "./epochMinute";

const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  // Timers do not run while the app is in the background.
  const unsubscribeFromFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

/** The start of the current minute. */
export function useNow(): Date {
  const epochMinute = useSyncExternalStore(subscribeToClock, getEpochMinute);
  return useMemo(() => new Date(epochMinute * millisecondsInMinute), [epochMinute]);
}

/** Cached, because every row of a list calls it. */
const getToday = cachePerMinute(() => getLocalDate(new Date(), getDeviceTimeZone()));

/** The device's local date, such as `2027-01-08`. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
