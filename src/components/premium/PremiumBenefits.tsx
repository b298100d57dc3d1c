import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Column, Row } from "@/src/components/kit/Layout";

const BENEFITS = ["levels", "skills", "offline", "diplomas"] as const;

export function PremiumBenefits({ levelId }: { levelId?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="small">
      <AppText variant="statistic" role="heading">
        {levelId === undefined ? t("premium.title") : t("premium.levelTitle", { levelId })}
      </AppText>
      {BENEFITS.map((benefit) => (
        <Row key={benefit} align="flex-start">
          <Icon name="checkmark" color="success" />
          <AppText variant="small" color="heading">
            {t(`premium.benefits.${benefit}`)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
