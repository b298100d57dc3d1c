import { GRID_SIZE } from "@tonada/core/handwriting/polyline";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { RADII } from "@/constants/layout";
import { createThemedStyles, useColors } from "@/src/theme/useTheme";

export const GRID_VIEW_BOX = `0 0 ${GRID_SIZE} ${GRID_SIZE}`;

/** The cross and diagonals of Chinese practice paper. */
export const GUIDE_LINES_PATH = "M512 0V1024M0 512H1024M0 0L1024 1024M1024 0L0 1024";
const CORNER_RADIUS_RATIO = 0.1;

interface CharacterGridProps {
  size: number;
  accessibilityLabel: string;
  /** SVG elements in stroke coordinates. */
  children?: ReactNode;
}

export function CharacterGrid({
  size,
  accessibilityLabel,
  children,
}: CharacterGridProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const lineWidth = GRID_SIZE / size;
  const borderRadius = Math.min(size * CORNER_RADIUS_RATIO, RADII.card);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.grid, { width: size, height: size, borderRadius }]}
    >
      <Svg width="100%" height="100%" viewBox={GRID_VIEW_BOX}>
        <Path
          d={GUIDE_LINES_PATH}
          fill="none"
          stroke={colors.border}
          strokeWidth={lineWidth}
          strokeDasharray={[lineWidth * 5, lineWidth * 4]}
        />
        {children}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    overflow: "hidden",
  },
}));
