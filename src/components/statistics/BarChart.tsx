import type { ReactNode } from "react";
import { View } from "react-native";
import { GAPS } from "@/constants/layout";
import { BAR_MAX_FONT_SCALE } from "@/constants/typography";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { createThemedStyles } from "@/src/theme/useTheme";

const MAX_BAR_HEIGHT = 96;

export function BarChart({ bars }: { bars: { label: string; value: number }[] }): ReactNode {
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Row gap="tight" align="flex-end">
      {bars.map(({ label, value }) => (
        <Column
          key={label}
          gap="tight"
          align="center"
          grows
          accessible
          role="img"
          aria-label={`${label}: ${value}`}
        >
          <AppText variant="strong">{value}</AppText>
          <View
            style={[
              styles.bar,
              value === 0 && styles.emptyBar,
              { height: (MAX_BAR_HEIGHT * value) / maxValue },
            ]}
          />
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { width: "70%", minHeight: 3, borderRadius: GAPS.tight, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.border },
}));
