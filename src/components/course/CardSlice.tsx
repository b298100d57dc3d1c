import type { ReactNode } from "react";
import { View } from "react-native";
import { GAPS, RADII, SHADOWS } from "@/constants/layout";
import { createThemedStyles } from "@/src/theme/useTheme";

interface CardSliceProps {
  part: "whole" | "top" | "middle" | "bottom";
  children?: ReactNode;
}

/** A horizontal slice of a card, for a card that spans several rows of a virtualised list. */
export function CardSlice({ part, children }: CardSliceProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.middle, part === "whole" && [styles.top, styles.bottom], styles[part]]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  middle: {
    gap: GAPS.tile,
    paddingHorizontal: GAPS.card,
    paddingBottom: GAPS.tile,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: {
    paddingTop: GAPS.card,
    paddingBottom: GAPS.card,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  bottom: {
    marginBottom: GAPS.page,
    paddingBottom: GAPS.card,
    minHeight: RADII.card,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  whole: { boxShadow: SHADOWS.card },
}));
