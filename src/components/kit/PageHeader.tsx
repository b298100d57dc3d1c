import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { ScriptSwitches } from "@/src/components/chinese/ScriptSwitches";
import { useHasLargeText, useIsWideLayout } from "@/src/theme/useTheme";
import { AppText } from "./AppText";
import { Column, Row } from "./Layout";

interface PageHeaderProps {
  title: string;
  subtitle?: string;
}

/** The heading of a tab. On wide pages the switches are in the top navigation bar instead. */
export function PageHeader({ title, subtitle }: PageHeaderProps): ReactNode {
  const isWide = useIsWideLayout();
  const hasLargeText = useHasLargeText();
  return (
    <Column gap="tight" style={styles.header}>
      <Row justify="flex-end" style={hasLargeText && styles.wrapsUpward}>
        <AppText variant="pageTitle" style={styles.title}>
          {title}
        </AppText>
        {!isWide && <ScriptSwitches />}
      </Row>
      {subtitle !== undefined && <AppText>{subtitle}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: GAPS.tile },
  title: { flexGrow: 1 },
  // The switches keep their corner when the title needs the whole width.
  wrapsUpward: { flexWrap: "wrap-reverse" },
});
