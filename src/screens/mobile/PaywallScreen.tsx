import { hasPremium } from "@tonada/core/rules/access";
import { use, useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/src/api/account";
import { useNow } from "@/src/clock/useNow";
import { useLevelIdParam } from "@/src/components/course/useLevelIdParam";
import { showNotice } from "@/src/components/kit/Notice";
import { QueryView } from "@/src/components/kit/QueryView";
import { ScreenBody } from "@/src/components/kit/Screen";
import { Sheet } from "@/src/components/kit/Sheet";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { goBack } from "@/src/components/navigation/goBack";
import { Checkout } from "@/src/components/premium/Checkout";
import { PremiumBenefits } from "@/src/components/premium/PremiumBenefits";
import { BillingContext } from "@/src/subscription/BillingContext";
import { usePlanOffers } from "@/src/subscription/usePlanOffers";

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const billing = use(BillingContext);
  const offersQuery = usePlanOffers();
  const offers = offersQuery.data ?? [];
  const isPremium = hasPremium(useAccount().entitlement, useNow());
  const benefits = <PremiumBenefits levelId={useLevelIdParam()} />;

  // Premium can come from a purchase, a restore or a late confirmation. Each closes the paywall.
  useEffect(() => {
    if (!isPremium) return;
    showNotice(t("premium.unlocked"));
    goBack();
  }, [isPremium, t]);

  return (
    <Sheet title={t("premium.name")}>
      {billing && offers[0] ? (
        <Checkout billing={billing} offers={offers} defaultOffer={offers[0]}>
          {benefits}
        </Checkout>
      ) : (
        <ScreenBody>
          {benefits}
          <QueryView query={offersQuery}>
            {() => (
              <StatusCard
                icon="storefront-outline"
                title={t("premium.unavailable.title")}
                message={t("premium.unavailable.message")}
                action={{ label: t("common.back"), onPress: goBack }}
              />
            )}
          </QueryView>
        </ScreenBody>
      )}
    </Sheet>
  );
}
