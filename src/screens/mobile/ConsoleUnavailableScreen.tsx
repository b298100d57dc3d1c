import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/src/components/kit/Screen";
import { StatusCard } from "@/src/components/kit/StatusCard";

const ICONS = { webOnly: "desktop-outline", editorsOnly: "lock-closed-outline" } as const;

export function ConsoleUnavailableScreen({ reason }: { reason: keyof typeof ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen width="form" isCentered>
      <StatusCard
        icon={ICONS[reason]}
        title={t(`consoleAccess.${reason}.title`)}
        message={t(`consoleAccess.${reason}.message`)}
        action={{ label: t("common.notFound.action"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
