import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useAccount } from "@/src/api/account";
import { DiplomasCard } from "@/src/components/diploma/DiplomasCard";
import { Button } from "@/src/components/kit/Button";
import { LinkList, type LinkItem } from "@/src/components/kit/LinkList";
import { PageHeader } from "@/src/components/kit/PageHeader";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { ThemeChoice } from "@/src/components/preferences/ThemeChoice";
import { SubscriptionCard } from "@/src/components/premium/SubscriptionCard";
import { IdentityCard } from "@/src/components/profile/IdentityCard";
import { StudyCounts } from "@/src/components/profile/StudyCounts";
import { BadgesCard } from "@/src/components/rewards/BadgesCard";
import { RankCard } from "@/src/components/rewards/RankCard";
import { PendingSyncNotice } from "@/src/components/sync/PendingSyncNotice";
import { signOut } from "@/src/session/session";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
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
  if (user.role === "editor" && Platform.OS === "web") {
    links.unshift({
      icon: "create-outline",
      label: t("consoleAccess.link"),
      hint: t("consoleAccess.linkHint"),
      onPress: () => router.push("/admin"),
    });
  }
  return (
    <Screen>
      <PageHeader title={t("common.tabs.profile")} />
      <IdentityCard />
      <SubscriptionCard />
      <RankCard />
      <StudyCounts />
      <BadgesCard />
      <DiplomasCard />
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
