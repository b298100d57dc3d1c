import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import { CONTENT_WIDTHS, GAPS, PADDINGS, PAGE_INSETS, RADII } from "@/constants/layout";
import { BAR_MAX_FONT_SCALE } from "@/constants/typography";
import { ScriptSwitches } from "@/src/components/chinese/ScriptSwitches";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { createThemedStyles, useColors, useIsWideLayout } from "@/src/theme/useTheme";

/** A bottom bar on phones, and a white top bar with centred links on wide pages. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isWide = useIsWideLayout();

  const tabs = state.routes.map((route, index) => {
    const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
    const focused = index === state.index;
    const color = focused ? "heading" : "label";
    const openTab = (): void => {
      void selectionAsync();
      navigation.navigate(route.name);
    };
    return (
      <SinkingPressable
        key={route.key}
        role="tab"
        aria-label={title}
        aria-selected={focused}
        surface={isWide && focused ? "secondary" : "plain"}
        onPress={openTab}
        style={isWide ? styles.wideTab : styles.tab}
      >
        {!isWide && tabBarIcon?.({ focused, color: colors[color], size: 22 })}
        <AppText
          variant={isWide ? "strong" : "caption"}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
      </SinkingPressable>
    );
  });

  if (!isWide) {
    return (
      <Row
        gap="tight"
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, GAPS.small) }]}
      >
        {tabs}
      </Row>
    );
  }
  return (
    <Row justify="center" style={[styles.wideBar, { paddingTop: insets.top }]}>
      <Row grows style={styles.wideContent}>
        <Row grows>
          <Image source={require("@/assets/images/favicon.png")} aria-hidden style={styles.logo} />
          <AppText variant="cardTitle">{t("common.appName")}</AppText>
        </Row>
        <Row role="tablist">{tabs}</Row>
        <Row grows justify="flex-end">
          <ScriptSwitches />
        </Row>
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.page, paddingTop: GAPS.small, paddingHorizontal: GAPS.tight },
  tab: { flex: 1, alignItems: "center", gap: 2 },
  wideBar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  wideContent: {
    minHeight: 72,
    maxWidth: CONTENT_WIDTHS.wide,
    paddingHorizontal: PAGE_INSETS.side,
  },
  wideTab: { paddingHorizontal: PADDINGS.panel },
  logo: { width: 32, height: 32, borderRadius: RADII.small },
}));
