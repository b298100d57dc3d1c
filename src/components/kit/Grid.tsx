import { Children, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GAPS } from "@/constants/layout";

interface GridProps {
  children: ReactNode;
  /** With the gap, at the normal text size. */
  minCellWidth: number;
  maxColumnCount?: number;
}

/** About a card's inner width on a small phone. It serves until the grid is measured. */
const INITIAL_WIDTH = 296;

/** Equal cells in as many columns as fit. */
export function Grid({ children, minCellWidth, maxColumnCount = Infinity }: GridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const fittingCount = Math.max(Math.floor(width / (minCellWidth * fontScale)), 1);
  // Rounded down, because Yoga wraps the last cell when float error takes the sum past 100%.
  const cellWidth = `${Math.floor(9999 / Math.min(fittingCount, maxColumnCount)) / 100}%` as const;
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: cellWidth }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -GAPS.tight },
  cell: { padding: GAPS.tight },
});
