import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/src/api/account";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { PageHeader } from "@/src/components/kit/PageHeader";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { ScriptChoices } from "@/src/components/preferences/ScriptChoices";
import { ThemeChoice } from "@/src/components/preferences/ThemeChoice";
import { signOut } from "@/src/session/session";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Screen>
      <PageHeader title={t("common.tabs.profile")} />
      <Card gap="tight">
        <AppText variant="label">{t("profile.account")}</AppText>
        <AppText variant="statistic">{user.displayName}</AppText>
        <AppText>{user.email}</AppText>
      </Card>
      <Card>
        <AppText variant="cardTitle">{t("profile.appearance")}</AppText>
        <ThemeChoice />
        <ScriptChoices />
      </Card>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t("profile.signOut")}
        onPress={signOut}
      />
    </Screen>
  );
}
