import { useEffect, useRef, useState, type ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { MIN_TARGET_SIZE, RADII, SHADOWS } from "@/constants/layout";
import { createThemedStyles } from "@/src/theme/useTheme";

/** How long the control stays down after release, so that a quick tap shows. */
const RELEASE_DELAY_MS = 140;

export interface SinkingPressableProps extends Omit<PressableProps, "style" | "children"> {
  /** `plain` has no surface of its own, for rows inside a box. */
  surface?: "primary" | "secondary" | "plain";
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SinkingPressable({
  surface = "secondary",
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: SinkingPressableProps): ReactNode {
  const styles = useStyles();
  const [isSunk, setIsSunk] = useState(false);
  const releaseTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(releaseTimeoutRef.current), []);

  const sunkStyle = surface === "plain" ? styles.sunkPlain : styles.sunk;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPressIn={(event) => {
        clearTimeout(releaseTimeoutRef.current);
        setIsSunk(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        releaseTimeoutRef.current = setTimeout(() => setIsSunk(false), RELEASE_DELAY_MS);
        onPressOut?.(event);
      }}
      style={[styles.base, styles[surface], style, isSunk && sunkStyle]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: "center" },
  plain: {},
  primary: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    borderWidth: 1,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.primaryButton,
  },
  secondary: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.button,
    boxShadow: SHADOWS.button,
  },
  sunk: { transform: [{ translateY: 1.25 }], boxShadow: SHADOWS.pressed },
  sunkPlain: { transform: [{ translateY: 1.25 }], opacity: 0.7 },
}));
