import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAPS, type ContentWidth } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { ScreenBody } from "@/src/components/kit/Screen";
import { useOpenConsolePage } from "./consoleNavigation";

interface ConsolePageProps {
  title: string;
  subtitle?: string;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** Stays at the bottom while the page scrolls. */
  footer?: ReactNode;
  width?: ContentWidth;
  children: ReactNode;
}

/** The scrolling body of a console page. A detail page gets a back button. */
export function ConsolePage({
  title,
  subtitle,
  actions,
  footer,
  width = "wide",
  children,
}: ConsolePageProps): ReactNode {
  const { t } = useTranslation();
  const { page, id } = useLocalSearchParams<{ page: string; id?: string }>();
  const openConsolePage = useOpenConsolePage();
  const closeDetail = (): void => (router.canGoBack() ? router.back() : openConsolePage(page));
  return (
    <ScreenBody width={width} footer={footer}>
      <Row gap="card" wraps style={styles.header}>
        {id !== undefined && (
          <IconButton
            icon="arrow-back"
            accessibilityLabel={t("common.back")}
            onPress={closeDetail}
          />
        )}
        <Column gap="tight" grows style={styles.titles}>
          <AppText variant="innerTitle">{title}</AppText>
          {subtitle !== undefined && <AppText variant="small">{subtitle}</AppText>}
        </Column>
        {actions}
      </Row>
      {children}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: GAPS.card },
  titles: { minWidth: 240 },
});
