import type { Preferences } from "@tonada/core/contract/user";
import { showNotice } from "@/src/components/kit/Notice";
import { i18n } from "@/src/i18n/i18n";
import { recordFact } from "@/src/sync/recordFact";
import { useSyncStore } from "@/src/sync/syncSession";
import { usePreferences } from "./preferences";

/** Applies `preferences` at once, and stores them on the account when someone is signed in. */
export function updatePreferences(preferences: Partial<Preferences>): void {
  usePreferences.setState(preferences);
  if (useSyncStore.getState().session === null) return;
  recordFact({ type: "preferenceSet", preferences }).catch(() =>
    showNotice(i18n.t("sync.storageFailed"), "danger"),
  );
}
