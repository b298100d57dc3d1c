import { badgeCodeSchema, type BadgeCode } from "@tonada/core/contract/reward";
import type { LearnerState } from "@tonada/core/contract/sync";
import { rankSchema } from "@tonada/core/contract/user";
import { BADGE_CRITERIA, getBadgeProgress } from "@tonada/core/rules/badges";
import { listReachedRanks } from "@tonada/core/rules/xp";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TopBar } from "@/src/components/kit/TopBar";
import { RewardRow } from "@/src/components/rewards/RewardRow";
import { formatLongDate } from "@/src/i18n/formatDate";
import { useLearnerState } from "@/src/sync/useLearnerState";

function BadgeRow({ code, state }: { code: BadgeCode; state: LearnerState }): ReactNode {
  const { t } = useTranslation();
  const badge = state.badges.find((earned) => earned.code === code);
  if (badge) {
    return (
      <RewardRow reward={code}>
        <AppText variant="caption" color="success">
          {t("rewards.earnedOn", { date: formatLongDate(badge.earnedAt) })}
        </AppText>
      </RewardRow>
    );
  }
  const value = getBadgeProgress(code, state);
  const { target } = BADGE_CRITERIA[code];
  return (
    <RewardRow reward={code} isLocked>
      <ProgressBar fraction={value / target} accessibilityLabel={t(`rewards.titles.${code}`)} />
      <AppText variant="caption">{t("rewards.progress", { value, target })}</AppText>
    </RewardRow>
  );
}

export function BadgesScreen(): ReactNode {
  const { t } = useTranslation();
  const state = useLearnerState();
  const reachedRanks = listReachedRanks(state.xp);
  return (
    <Screen header={<TopBar title={t("rewards.badges")} />}>
      {/* Focusable, because the page has no control from which a keyboard could scroll it. */}
      <Card gap="page" role="group" aria-label={t("rewards.badges")} tabIndex={0}>
        {badgeCodeSchema.options.map((code) => (
          <BadgeRow key={code} code={code} state={state} />
        ))}
      </Card>
      <Card gap="page">
        <AppText variant="cardTitle" role="heading">
          {t("rewards.ranks")}
        </AppText>
        {rankSchema.options.map((rank) => (
          <RewardRow key={rank} reward={rank} isLocked={!reachedRanks.includes(rank)} />
        ))}
      </Card>
    </Screen>
  );
}
