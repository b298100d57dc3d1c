import { isFreeLevel } from "@tonada/core/rules/access";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ScreenBody } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { Mascot } from "@/src/components/mascots/Mascot";

export interface PlacementActions {
  onAccept: (levelId: number) => void;
  onExit: () => void;
}

export function PlacementResult({
  levelId,
  onAccept,
  onExit,
}: PlacementActions & { levelId: number }): ReactNode {
  const { t } = useTranslation();
  const getReason = (): string => {
    if (levelId === 0) return t("placement.reasons.sounds");
    if (levelId === 1) return t("placement.reasons.firstWords");
    return t("placement.reasons.vocabulary", { levelId: levelId - 1 });
  };
  // The buttons are not in the footer, where one tap too many on the last question would hit them.
  return (
    <ScreenBody width="form" isCentered>
      <Card align="center" gap="small">
        <Mascot name="mango" pose="celebrating" size={96} />
        <AppText variant="label" isCentered>
          {t("placement.resultLabel")}
        </AppText>
        <AppText variant="number" role="heading">
          {t("common.level", { levelId })}
        </AppText>
        <AppText isCentered>{getReason()}</AppText>
        {!isFreeLevel(levelId) && (
          <AppText variant="small" isCentered>
            {t("placement.needsPremium")}
          </AppText>
        )}
      </Card>
      <Button label={t("placement.accept", { levelId })} onPress={() => onAccept(levelId)} />
      <Button variant="secondary" label={t("placement.decline")} onPress={onExit} />
    </ScreenBody>
  );
}
