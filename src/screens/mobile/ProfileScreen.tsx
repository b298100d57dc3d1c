import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/components/kit/Button";
import { LinkList, type LinkItem } from "@/src/components/kit/LinkList";
import { PageHeader } from "@/src/components/kit/PageHeader";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { ThemeChoice } from "@/src/components/preferences/ThemeChoice";
import { IdentityCard } from "@/src/components/profile/IdentityCard";
import { StudyCounts } from "@/src/components/profile/StudyCounts";
import { BadgesCard } from "@/src/components/rewards/BadgesCard";
import { RankCard } from "@/src/components/rewards/RankCard";
import { PendingSyncNotice } from "@/src/components/sync/PendingSyncNotice";
import { signOut } from "@/src/session/session";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const links: LinkItem[] = [
    {
      icon: "settings-outline",
      label: t("profile.settings"),
      hint: t("profile.settingsHint"),
      onPress: () => router.push("/settings"),
    },
    {
      icon: "download-outline",
      label: t("downloads.title"),
      hint: t("downloads.hint"),
      onPress: () => router.push("/downloads"),
    },
    {
      icon: "information-circle-outline",
      label: t("credits.title"),
      onPress: () => router.push("/credits"),
    },
  ];
  return (
    <Screen>
      <PageHeader title={t("common.tabs.profile")} />
      <IdentityCard />
      <RankCard />
      <StudyCounts />
      <BadgesCard />
      <Card>
        <ThemeChoice />
      </Card>
      <LinkList links={links} />
      <PendingSyncNotice />
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t("profile.signOut")}
        onPress={signOut}
      />
    </Screen>
  );
}
