import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/src/components/kit/Screen";
import { StatusCard } from "@/src/components/kit/StatusCard";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen width="form" isCentered>
      <StatusCard
        icon="compass-outline"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
        action={{ label: t("common.notFound.action"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
