import type { Diploma } from "@tonada/core/contract/diploma";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { StatTile } from "@/src/components/kit/StatTile";
import { Card } from "@/src/components/kit/Surface";
import { Mascot } from "@/src/components/mascots/Mascot";
import { formatLongDate } from "@/src/i18n/formatDate";

export function DiplomaSummary({ diploma }: { diploma: Diploma }): ReactNode {
  const { t } = useTranslation();
  const { levelId, serial } = diploma;
  return (
    <Card>
      <Row justify="center">
        <Mascot name="mango" pose="celebrating" size={72} />
        <Mascot name="lichi" pose="celebrating" size={72} />
      </Row>
      <Column gap="tight">
        <AppText variant="label" isCentered>
          {t("diploma.awardedTo")}
        </AppText>
        <AppText variant="statistic" role="heading" isCentered>
          {diploma.fullName}
        </AppText>
        <AppText variant="strong" isCentered>
          {t("diploma.level", { levelId })}
        </AppText>
        <AppText variant="small" isCentered selectable>
          {t("diploma.dateAndSerial", { date: formatLongDate(diploma.issuedAt), serial })}
        </AppText>
      </Column>
      <Row align="stretch" wraps>
        <StatTile value={diploma.examScore} label={t("diploma.examScore")} />
        <StatTile value={diploma.average} label={t("diploma.average")} />
      </Row>
      <AppText variant="small" isCentered>
        {t("diploma.disclaimer")}
      </AppText>
    </Card>
  );
}
