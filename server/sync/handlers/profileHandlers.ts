import type { FactOfType } from "@tonada/core/contract/fact";
import { preferencesSchema } from "@tonada/core/contract/user";
import { mergeCelebratedRewards } from "@tonada/core/rules/badges";
import type { LearnerUpdate } from "../LearnerUpdate";

/** The latest change of each preference wins. */
export function handlePreferenceSet(
  { user }: LearnerUpdate,
  fact: FactOfType<"preferenceSet">,
): void {
  for (const name of preferencesSchema.keyof().options) {
    const value = fact.preferences[name];
    if (value === undefined || fact.at < (user.preferenceTimes[name] ?? "")) continue;
    Object.assign(user, { [name]: value });
    user.preferenceTimes[name] = fact.at;
  }
}

export function handleRewardsCelebrated(
  { summary }: LearnerUpdate,
  fact: FactOfType<"rewardsCelebrated">,
): void {
  summary.celebratedRewards = mergeCelebratedRewards(summary.celebratedRewards, fact.rewards);
}
