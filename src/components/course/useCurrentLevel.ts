import { getCurrentLevel, type CurrentLevel } from "@tonada/core/rules/lessonOrder";
import { useAccount } from "@/src/api/account";
import { useLearnerState } from "@/src/sync/useLearnerState";
import { useNow } from "@/src/clock/useNow";

export function useCurrentLevel(): CurrentLevel {
  return getCurrentLevel(useLearnerState(), useAccount(), useNow());
}
