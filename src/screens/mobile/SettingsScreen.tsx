import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/src/api/account";
import { AppText } from "@/src/components/kit/AppText";
import { LinkList, type LinkItem } from "@/src/components/kit/LinkList";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TopBar } from "@/src/components/kit/TopBar";
import { DisplaySettingsCard } from "@/src/components/preferences/DisplayChoices";
import { ScriptChoices } from "@/src/components/preferences/ScriptChoices";
import { ThemeChoice } from "@/src/components/preferences/ThemeChoice";
import { DataCard } from "@/src/components/profile/DataCard";
import { RemindersCard } from "@/src/components/reminders/RemindersCard";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const accountLinks: LinkItem[] = [
    {
      icon: "person-outline",
      label: t("profile.identity.title"),
      hint: user.displayName ?? undefined,
      onPress: () => router.push("/settings/identity"),
    },
    {
      icon: "key-outline",
      label: t("profile.password.title"),
      hint: t(user.hasPassword ? "profile.password.setHint" : "profile.password.unsetHint"),
      onPress: () => router.push("/settings/password"),
    },
  ];
  return (
    <Screen header={<TopBar title={t("profile.settings")} />}>
      <LinkList links={accountLinks} />
      <Card>
        <AppText variant="cardTitle" role="heading">
          {t("profile.appearance")}
        </AppText>
        <ScriptChoices />
        <ThemeChoice />
      </Card>
      <DisplaySettingsCard />
      <RemindersCard />
      <DataCard />
    </Screen>
  );
}
