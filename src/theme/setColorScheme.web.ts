import type { Preferences } from "@tonada/core/contract/user";

/** Applies `theme` to the browser's scroll bars and form controls. */
export function setColorScheme(theme: Preferences["theme"]): void {
  document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
}
