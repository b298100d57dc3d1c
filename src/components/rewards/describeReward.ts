import type { Reward } from "@tonada/core/contract/reward";
import type { Rank } from "@tonada/core/contract/user";
import { BADGE_CRITERIA } from "@tonada/core/rules/badges";
import { RANK_THRESHOLDS } from "@tonada/core/rules/xp";
import { i18n } from "@/src/i18n/i18n";

export function isRank(reward: Reward): reward is Rank {
  return reward in RANK_THRESHOLDS;
}

export function describeReward(reward: Reward): { title: string; criteria: string } {
  if (isRank(reward)) {
    return {
      title: i18n.t(`common.ranks.${reward}`),
      criteria: i18n.t("rewards.rankCriteria", { xp: RANK_THRESHOLDS[reward] }),
    };
  }
  const { metric, target } = BADGE_CRITERIA[reward];
  return {
    title: i18n.t(`rewards.titles.${reward}`),
    criteria: i18n.t(`rewards.criteria.${metric}`, { count: target }),
  };
}
