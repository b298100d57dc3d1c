import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GAPS, PADDINGS, RADII } from "@/constants/layout";
import {
  SinkingPressable,
  type SinkingPressableProps,
} from "@/src/components/kit/SinkingPressable";

interface GridProps {
  minColumnWidth: number;
  /** Widens the columns when there are too few children to fill a row. */
  fillsRow?: boolean;
  children: ReactNode;
}

/** As many equal columns as fit. */
export function Grid({ minColumnWidth, fillsRow, children }: GridProps): ReactNode {
  const repetition = fillsRow ? "auto-fit" : "auto-fill";
  const gridTemplateColumns = `repeat(${repetition}, minmax(min(${minColumnWidth}px, 100%), 1fr))`;
  return <div style={{ display: "grid", gridTemplateColumns, gap: GAPS.tile }}>{children}</div>;
}

/** A cell of a `Grid` that opens or picks something. */
export function GridButton({ style, ...pressableProps }: SinkingPressableProps): ReactNode {
  return <SinkingPressable {...pressableProps} style={[styles.button, style]} />;
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    justifyContent: "flex-start",
    gap: GAPS.small,
    padding: PADDINGS.tile,
    borderRadius: RADII.tile,
  },
});
