import { router } from "expo-router";

/** `levelId` is the level that the learner was opening. */
export function openPaywall(levelId?: number): void {
  router.push({ pathname: "/paywall", params: levelId === undefined ? {} : { levelId } });
}
