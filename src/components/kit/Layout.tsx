import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { GAPS, type GapName } from "@/constants/layout";

export interface LayoutProps extends ViewProps {
  gap?: GapName;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes an equal share of the parent's free space. */
  grows?: boolean;
  /** Lets its text wrap when it is wider than the parent row. */
  shrinks?: boolean;
}

export function Column({
  gap = "card",
  align,
  justify,
  grows,
  shrinks,
  style,
  ...viewProps
}: LayoutProps): ReactNode {
  const layout = { gap: GAPS[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      {...viewProps}
      style={[layout, grows && styles.grows, shrinks && styles.shrinks, style]}
    />
  );
}

export function Row({
  wraps,
  style,
  ...layoutProps
}: LayoutProps & { wraps?: boolean }): ReactNode {
  return (
    <Column
      gap="tile"
      align="center"
      {...layoutProps}
      style={[styles.row, wraps && styles.wraps, style]}
    />
  );
}

const styles = StyleSheet.create({
  grows: { flex: 1, minWidth: 0 },
  shrinks: { flexShrink: 1 },
  row: { flexDirection: "row" },
  wraps: { flexWrap: "wrap" },
});
