import type { ComponentType } from "react";
import { SECONDARY_SCREENS, type SecondaryScreenName } from "./secondaryScreens";

export function getSecondaryScreen(name: SecondaryScreenName): ComponentType {
  return SECONDARY_SCREENS[name];
}

export function useSecondaryScreensDownload(): void {
  // A phone's bundle holds every screen.
}
