import type { Preferences } from "@tonada/core/contract/user";
import { Appearance } from "react-native";

/** Applies `theme` to the keyboard, alerts and pickers. */
export function setColorScheme(theme: Preferences["theme"]): void {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}
