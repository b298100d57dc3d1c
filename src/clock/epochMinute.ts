import { millisecondsInMinute } from "date-fns/constants";

export function getEpochMinute(): number {
  return Math.floor(Date.now() / millisecondsInMinute);
}

/** Returns a function that calls `readValue` at most once in each minute of the clock. */
export function cachePerMinute<Value>(readValue: () => Value): () => Value {
  let cached: { epochMinute: number; value: Value } | undefined;
  return () => {
    const epochMinute = getEpochMinute();
    if (cached?.epochMinute !== epochMinute) cached = { epochMinute, value: readValue() };
    return cached.value;
  };
}
