import type { Preferences } from "@tonada/core/contract/user";
import { recordFact, showStorageFailure } from "@/src/sync/recordFact";
import { useSyncStore } from "@/src/sync/syncSession";
import { usePreferences } from "./preferences";

/** Applies `preferences` at once, and stores them on the account when someone is signed in. */
export function updatePreferences(preferences: Partial<Preferences>): void {
  usePreferences.setState(preferences);
  if (useSyncStore.getState().session === null) return;
  recordFact({ type: "preferenceSet", preferences }).catch(showStorageFailure);
}
