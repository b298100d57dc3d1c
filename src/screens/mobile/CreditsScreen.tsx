import Constants from "expo-constants";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { LinkList, type LinkItem } from "@/src/components/kit/LinkList";
import { Screen } from "@/src/components/kit/Screen";
import { TopBar } from "@/src/components/kit/TopBar";
import { DATA_CREDITS, VOICE_CREDITS, type Credit } from "@/src/components/profile/credits";

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const buildLinks = (credits: readonly Credit[], icon: LinkItem["icon"]): LinkItem[] =>
    credits.map(({ name, use, license, url }) => ({
      icon,
      label: name,
      hint: `${t(`credits.uses.${use}`)} · ${license}`,
      onPress: () => void openURL(url),
    }));

  return (
    <Screen header={<TopBar title={t("credits.title")} />}>
      <AppText>{t("credits.intro")}</AppText>
      <AppText variant="label" role="heading">
        {t("credits.voices")}
      </AppText>
      <LinkList links={buildLinks(VOICE_CREDITS, "mic-outline")} />
      <AppText variant="label" role="heading">
        {t("credits.data")}
      </AppText>
      <LinkList links={buildLinks(DATA_CREDITS, "library-outline")} />
      <AppText variant="small">{t("credits.courseText")}</AppText>
      <AppText variant="caption" isCentered>
        {t("credits.version", { version: Constants.expoConfig?.version ?? "" })}
      </AppText>
    </Screen>
  );
}
