import type { ReactNode } from "react";
import { GAPS } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { Icon, type IconName } from "@/src/components/kit/Icon";
import { Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { createThemedStyles } from "@/src/theme/useTheme";

/** For the `Grid` that holds the tiles. */
export const SCORE_TILE_WIDTH = 54;

interface ScoreTileProps {
  /** The sound or character. */
  children: ReactNode;
  /** Null before the first attempt. */
  score: number | null;
  passScore: number;
  trendIcon?: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

export function ScoreTile({
  children,
  score,
  passScore,
  trendIcon,
  accessibilityLabel,
  onPress,
}: ScoreTileProps): ReactNode {
  const styles = useStyles();
  const scoreColor = (score ?? 0) >= passScore ? "success" : "danger";
  return (
    <SinkingPressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, score !== null && styles[scoreColor]]}
    >
      {children}
      <Row style={styles.score}>
        <AppText variant="caption" color={score === null ? "label" : scoreColor}>
          {score ?? "–"}
        </AppText>
        {trendIcon && <Icon name={trendIcon} size={12} color={scoreColor} />}
      </Row>
    </SinkingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flexGrow: 1, alignItems: "center", paddingVertical: GAPS.small },
  score: { gap: 0 },
  success: { backgroundColor: colors.successTint },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
}));
