import type { Preferences } from "@tonada/core/contract/user";
import { usePreferences } from "./preferences";

export function updatePreferences(preferences: Partial<Preferences>): void {
  usePreferences.setState(preferences);
}
