import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/src/api/account";
import { useCurrentLevel } from "@/src/components/course/useCurrentLevel";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { usePlanOffers } from "@/src/subscription/usePlanOffers";
import { openPaywall } from "./openPaywall";

/** Shown only to a learner whose own level needs Premium. */
export function PremiumOfferCard(): ReactNode {
  const { t } = useTranslation();
  const levelId = useCurrentLevel().lockedLevelId;
  const hasLapsed = useAccount().entitlement.status !== "none";
  const hasTrial = usePlanOffers().data?.some(({ trialDays }) => trialDays > 0);
  if (levelId === null) return null;
  return (
    <StatusCard
      icon="lock-open-outline"
      title={t("premium.levelTitle", { levelId })}
      message={t(hasLapsed ? "premium.offer.lapsed" : "premium.offer.message")}
      action={{
        label: t(hasTrial && !hasLapsed ? "premium.offer.trial" : "premium.seePlans"),
        onPress: () => openPaywall(levelId),
      }}
    />
  );
}
