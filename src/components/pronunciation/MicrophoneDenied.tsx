import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { StatusCard } from "@/src/components/kit/StatusCard";

export function MicrophoneDenied(): ReactNode {
  const { t } = useTranslation();
  // A web page cannot open the browser's settings, so there the message says where they are.
  const canOpenSettings = Platform.OS !== "web";
  const settingsAction = { label: t("pronunciation.denied.openSettings"), onPress: openSettings };
  return (
    <StatusCard
      icon="mic-off-outline"
      title={t("pronunciation.denied.title")}
      message={t(`pronunciation.denied.${canOpenSettings ? "phoneMessage" : "browserMessage"}`)}
      action={canOpenSettings ? settingsAction : undefined}
    />
  );
}
