import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, ScrollView } from "react-native";
import { CONTENT_WIDTHS, GAPS, PAGE_INSETS, RADII } from "@/constants/layout";
import { ScriptSwitches } from "@/src/components/chinese/ScriptSwitches";
import { useOpenConsolePage } from "@/src/components/console/kit/consoleNavigation";
import { AppText } from "@/src/components/kit/AppText";
import { IconButton } from "@/src/components/kit/IconButton";
import { Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { createThemedStyles, useIsWideLayout } from "@/src/theme/useTheme";
import { CONSOLE_PAGES } from "./consolePages";

export function ConsoleTopBar({ currentPageName }: { currentPageName: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const openConsolePage = useOpenConsolePage();

  const links = (
    <Row gap="tight" role="navigation" justify="center" wraps={isWide} grows={isWide}>
      {CONSOLE_PAGES.map(({ name, labelKey }) => {
        const isCurrent = name === currentPageName;
        return (
          <SinkingPressable
            key={name}
            aria-current={isCurrent}
            surface={isCurrent ? "secondary" : "plain"}
            onPress={() => openConsolePage(name)}
            style={styles.link}
          >
            <AppText variant="strong" color={isCurrent ? "heading" : "label"}>
              {t(labelKey)}
            </AppText>
          </SinkingPressable>
        );
      })}
    </Row>
  );

  return (
    <Row justify="center" style={styles.bar}>
      <Row justify="space-between" wraps grows style={styles.content}>
        <Row>
          <Image source={require("@/assets/images/favicon.png")} aria-hidden style={styles.logo} />
          <AppText variant="cardTitle">{t("console.title")}</AppText>
        </Row>
        {isWide && links}
        <Row gap="small">
          <ScriptSwitches />
          <IconButton
            icon="exit-outline"
            accessibilityLabel={t("console.exit")}
            onPress={() => router.dismissTo("/")}
          />
        </Row>
        {!isWide && (
          <ScrollView horizontal style={styles.narrowLinks}>
            {links}
          </ScrollView>
        )}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: {
    maxWidth: CONTENT_WIDTHS.wide,
    paddingHorizontal: PAGE_INSETS.side,
    paddingVertical: GAPS.card,
  },
  narrowLinks: { width: "100%" },
  link: { paddingHorizontal: GAPS.card },
  logo: { width: 32, height: 32, borderRadius: RADII.small },
}));
