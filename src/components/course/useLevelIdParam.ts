import { levelIdParamSchema } from "@tonada/core/contract/level";
import { useLocalSearchParams } from "expo-router";

/** The route's `levelId`. Undefined when it is absent or not a level. */
export function useLevelIdParam(): number | undefined {
  return levelIdParamSchema.safeParse(useLocalSearchParams().levelId).data;
}
