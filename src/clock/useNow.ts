import { focusManager } from "@tanstack/react-query";
import { getLocalDate } from "@tonada/core/rules/calendar";
import { millisecondsInMinute } from "date-fns/constants";
import { useMemo, useSyncExternalStore } from "react";
import { getDeviceTimeZone } from "./deviceTimeZone";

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

function getEpochMinute(): number {
  return Math.floor(Date.now() / millisecondsInMinute);
}

/** The start of the current minute. */
export function useNow(): Date {
  const epochMinute = useSyncExternalStore(subscribeToClock, getEpochMinute);
  return useMemo(() => new Date(epochMinute * millisecondsInMinute), [epochMinute]);
}

/** Reading the time zone is slow and every row of a list asks, so it is read once a minute. */
let cachedToday = { epochMinute: NaN, date: "" };

function getToday(): string {
  const epochMinute = getEpochMinute();
  if (cachedToday.epochMinute !== epochMinute)
    cachedToday = { epochMinute, date: getLocalDate(new Date(), getDeviceTimeZone()) };
  return cachedToday.date;
}

/** The device's local date, such as `2027-01-08`. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getToday);
}
