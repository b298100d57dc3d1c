import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { ScriptSwitches } from "@/src/components/chinese/ScriptSwitches";
import { useIsWideLayout } from "@/src/theme/useTheme";
import { AppText } from "./AppText";
import { Column, Row } from "./Layout";

interface PageHeaderProps {
  title: string;
  subtitle?: string;
}

/** The heading of a tab. On wide pages the switches are in the top navigation bar instead. */
export function PageHeader({ title, subtitle }: PageHeaderProps): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <Column gap="tight" style={styles.header}>
      <Row justify="space-between">
        <AppText variant="pageTitle">{title}</AppText>
        {!isWide && <ScriptSwitches />}
      </Row>
      {subtitle !== undefined && <AppText>{subtitle}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: GAPS.tile } });
