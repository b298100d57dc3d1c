import { badgeCodeSchema } from "@tonada/core/contract/reward";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Row } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import { useLearnerState } from "@/src/sync/useLearnerState";
import { describeReward } from "./describeReward";
import { RewardMedal } from "./RewardMedal";

export function BadgesCard(): ReactNode {
  const { t } = useTranslation();
  const codes = useLearnerState().badges.map(({ code }) => code);
  const badgeCount = badgeCodeSchema.options.length;
  return (
    <Card>
      <Row justify="space-between" wraps>
        <AppText variant="cardTitle" role="heading">
          {t("rewards.badges")}
        </AppText>
        <AppText variant="small">
          {t("rewards.earnedCount", { earnedCount: codes.length, badgeCount })}
        </AppText>
      </Row>
      {codes.length === 0 ? (
        <AppText>{t("rewards.noBadges")}</AppText>
      ) : (
        <Row
          gap="small"
          wraps
          accessible
          role="img"
          aria-label={codes.map((code) => describeReward(code).title).join(", ")}
        >
          {codes.map((code) => (
            <RewardMedal key={code} reward={code} size={50} />
          ))}
        </Row>
      )}
      <Button
        variant="secondary"
        label={t("rewards.openBadges")}
        onPress={() => router.push("/badges")}
      />
    </Card>
  );
}
