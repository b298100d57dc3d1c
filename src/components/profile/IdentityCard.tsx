import { hasPremium } from "@tonada/core/rules/access";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/src/api/account";
import { useNow } from "@/src/clock/useNow";
import { AppText } from "@/src/components/kit/AppText";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import { Tag } from "@/src/components/kit/Tag";

export function IdentityCard(): ReactNode {
  const { t } = useTranslation();
  const { user, entitlement } = useAccount();
  const isPremium = hasPremium(entitlement, useNow());
  return (
    <Card gap="small">
      <Row align="flex-start">
        <Column gap="tight" grows>
          <AppText variant="label">{t("profile.account")}</AppText>
          <AppText variant="statistic">{user.displayName}</AppText>
        </Column>
        <IconButton
          icon="create-outline"
          accessibilityLabel={t("profile.identity.edit")}
          onPress={() => router.push("/settings/identity")}
        />
      </Row>
      <AppText variant="small">{user.email}</AppText>
      <Row gap="small" wraps>
        {user.country && (
          <Tag icon="location-outline" label={t(`common.countries.${user.country}`)} />
        )}
        <Tag label={t(isPremium ? "onboarding.level.premium" : "onboarding.level.free")} />
      </Row>
    </Card>
  );
}
