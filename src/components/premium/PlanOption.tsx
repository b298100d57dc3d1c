import { getMonthlyPrice } from "@tonada/core/rules/plans";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GAPS, PADDINGS, RADII } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Column, Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { Tag } from "@/src/components/kit/Tag";
import type { PlanOffer } from "@/src/subscription/Billing";
import { createThemedStyles } from "@/src/theme/useTheme";
import { formatPrice } from "./formatPrice";

interface PlanOptionProps {
  offer: PlanOffer;
  savingPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({
  offer,
  savingPercent,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { plan, price, currencyCode } = offer;
  return (
    <SinkingPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Row>
        <Icon name={isSelected ? "radio-button-on" : "radio-button-off"} />
        <Column gap="tight" grows>
          <Row gap="small" justify="space-between" wraps>
            <AppText variant="cardTitle">{t(`premium.plans.${plan}`)}</AppText>
            <AppText variant="strong">
              {t(`premium.prices.${plan}`, { price: formatPrice(price, currencyCode) })}
            </AppText>
          </Row>
          {plan === "yearly" && (
            <Row gap="small" justify="space-between" wraps>
              {savingPercent > 0 && (
                <Tag color="success" label={t("premium.saving", { savingPercent })} />
              )}
              <AppText variant="small">
                {t("premium.prices.monthly", {
                  price: formatPrice(getMonthlyPrice(offer), currencyCode),
                })}
              </AppText>
            </Row>
          )}
        </Column>
      </Row>
    </SinkingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: 52,
    paddingHorizontal: PADDINGS.tile,
    paddingVertical: GAPS.tile,
    borderWidth: 2,
    borderRadius: RADII.tile,
  },
  selected: { borderColor: colors.primary },
}));
