import { useMutation } from "@tanstack/react-query";
import { getSavingPercent } from "@tonada/core/rules/plans";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GAPS } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Column } from "@/src/components/kit/Layout";
import { ScreenBody } from "@/src/components/kit/Screen";
import type { Billing, PlanOffer } from "@/src/subscription/Billing";
import { purchasePlan, restorePurchase } from "@/src/subscription/checkout";
import { createThemedStyles, useHasLargeText } from "@/src/theme/useTheme";
import { formatPrice } from "./formatPrice";
import { LegalLinks } from "./LegalLinks";
import { PlanOption } from "./PlanOption";

interface CheckoutProps {
  billing: Billing;
  offers: readonly PlanOffer[];
  defaultOffer: PlanOffer;
  /** Shown above the plans. */
  children: ReactNode;
}

export function Checkout({ billing, offers, defaultOffer, children }: CheckoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [selectedPlan, setSelectedPlan] = useState(defaultOffer.plan);
  const { plan, price, currencyCode, trialDays } =
    offers.find((offer) => offer.plan === selectedPlan) ?? defaultOffer;
  const checkout = useMutation({
    mutationFn: (action: "purchase" | "restore") =>
      action === "purchase" ? purchasePlan(billing, plan) : restorePurchase(billing),
  });
  const pendingAction = checkout.isPending ? checkout.variables : null;
  const hasTrial = trialDays > 0;
  const charge = t(`premium.prices.${plan}`, { price: formatPrice(price, currencyCode) });

  const purchaseSection = (
    <Column gap="tile" style={styles.purchase}>
      <ErrorText message={checkout.data?.status === "failed" ? checkout.data.message : null} />
      <AppText variant="small" isCentered>
        {hasTrial
          ? t("premium.trialTerms", { count: trialDays, charge })
          : t("premium.terms", { charge })}
      </AppText>
      <Button
        label={t(hasTrial ? "premium.startTrial" : "premium.subscribe")}
        isBusy={pendingAction === "purchase"}
        isDisabled={pendingAction === "restore"}
        onPress={() => checkout.mutate("purchase")}
      />
    </Column>
  );
  // With large text, a fixed footer would leave no room for the plans.
  return (
    <ScreenBody footer={!hasLargeText && purchaseSection}>
      {children}
      <Column gap="tile" role="radiogroup" aria-label={t("premium.plansLabel")}>
        {offers.map((offer) => (
          <PlanOption
            key={offer.plan}
            offer={offer}
            savingPercent={getSavingPercent(offer, offers)}
            isSelected={offer.plan === plan}
            onSelect={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </Column>
      {hasLargeText && purchaseSection}
      <Button
        variant="secondary"
        label={t("premium.restore")}
        isBusy={pendingAction === "restore"}
        isDisabled={pendingAction === "purchase"}
        onPress={() => checkout.mutate("restore")}
      />
      <AppText variant="small">{t("premium.smallPrint")}</AppText>
      <LegalLinks />
    </ScreenBody>
  );
}

const useStyles = createThemedStyles((colors) => ({
  purchase: { paddingTop: GAPS.small, borderTopWidth: 1, borderTopColor: colors.border },
}));
