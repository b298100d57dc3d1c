import { millisecondsInSecond } from "date-fns/constants";
import { useSyncExternalStore } from "react";

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

export function useRemainingSeconds(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(Math.ceil((deadlineMs - Date.now()) / millisecondsInSecond), 0),
  );
}

/** Renders again only at the deadline, not every second. */
export function useIsPastDeadline(deadlineMs: number): boolean {
  return useSyncExternalStore(subscribeToTicks, () => Date.now() >= deadlineMs);
}
