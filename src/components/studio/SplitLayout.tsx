import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "@/src/components/kit/Layout";

interface SplitLayoutProps {
  children: ReactNode;
  side: ReactNode;
}

/** A main column and a narrower one, which moves below it when both do not fit. */
export function SplitLayout({ children, side }: SplitLayoutProps): ReactNode {
  return (
    <Row gap="page" align="flex-start" wraps>
      <Column gap="page" style={styles.main}>
        {children}
      </Column>
      <Column gap="page" style={styles.side}>
        {side}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flexBasis: 520, flexGrow: 4, flexShrink: 1 },
  side: { flexBasis: 360, flexGrow: 1, flexShrink: 1 },
});
