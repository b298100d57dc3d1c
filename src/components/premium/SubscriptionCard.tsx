import { useQuery } from "@tanstack/react-query";
import type { Subscription } from "@tonada/core/contract/subscription";
import { hasPremium } from "@tonada/core/rules/access";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useAccount } from "@/src/api/account";
import { subscriptionQuery } from "@/src/api/subscription";
import { useNow } from "@/src/clock/useNow";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Column } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import { formatLongDate } from "@/src/i18n/formatDate";
import { openPaywall } from "./openPaywall";

function StoreDetails({ startedAt, willRenew, managementUrl }: Subscription): ReactNode {
  const { t } = useTranslation();
  const date = formatLongDate(startedAt);
  return (
    <>
      <AppText variant="small">
        {t(willRenew ? "premium.card.renewing" : "premium.card.cancelled", { date })}
      </AppText>
      {managementUrl !== null && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t("premium.card.manage")}
          onPress={() => void Linking.openURL(managementUrl)}
        />
      )}
    </>
  );
}

export function SubscriptionCard(): ReactNode {
  const { t } = useTranslation();
  const { entitlement } = useAccount();
  const { plan, expiresAt } = entitlement;
  const isPremium = hasPremium(entitlement, useNow());
  // Offline, the cached status may predate the expiry.
  const status = entitlement.premium && !isPremium ? "expired" : entitlement.status;
  const isSubscribed = isPremium && plan !== null;
  const subscription = useQuery({ ...subscriptionQuery, enabled: isSubscribed }).data?.subscription;
  return (
    <Card gap="tile">
      <Column gap="tight">
        <AppText variant="label">{t("premium.card.label")}</AppText>
        <AppText variant="cardTitle" role="heading">
          {t(`premium.card.plans.${isPremium ? (plan ?? "grant") : "free"}`)}
        </AppText>
        <AppText color={status === "grace" ? "danger" : "paragraph"}>
          {t(`premium.card.statuses.${status}`, {
            date: expiresAt ? formatLongDate(expiresAt) : "",
          })}
        </AppText>
      </Column>
      {isSubscribed && subscription && <StoreDetails {...subscription} />}
      {!isPremium && <Button label={t("premium.seePlans")} onPress={openPaywall} />}
    </Card>
  );
}
