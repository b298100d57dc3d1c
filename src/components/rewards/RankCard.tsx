import { getRankProgress } from "@tonada/core/rules/xp";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { Card } from "@/src/components/kit/Surface";
import { useLearnerState } from "@/src/sync/useLearnerState";
import { RewardMedal } from "./RewardMedal";

export function RankCard(): ReactNode {
  const { t } = useTranslation();
  const { xp, rank } = useLearnerState();
  const progress = getRankProgress(xp);
  const progressText = progress
    ? t("rewards.nextRank", {
        remainingXp: progress.remainingXp,
        rank: t(`common.ranks.${progress.nextRank}`),
      })
    : t("rewards.highestRank");
  return (
    <Card gap="tile">
      <Row gap="card">
        <RewardMedal reward={rank} />
        <Column gap="tight" grows>
          <AppText variant="label">{t("rewards.rank")}</AppText>
          <Row justify="space-between" wraps>
            <AppText variant="statistic">{t(`common.ranks.${rank}`)}</AppText>
            <AppText variant="strong">{t("rewards.xp", { xp })}</AppText>
          </Row>
        </Column>
      </Row>
      <ProgressBar fraction={progress?.fraction ?? 1} accessibilityLabel={progressText} />
      <AppText variant="small">{progressText}</AppText>
    </Card>
  );
}
