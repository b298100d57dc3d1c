import { router } from "expo-router";

/** A screen opened from a link or a reload has no history, so it goes Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
