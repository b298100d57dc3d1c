import type { ReactNode } from "react";
import { createThemedStyles } from "@/src/theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { SinkingPressable } from "./SinkingPressable";

interface IconButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  /** Give an icon, or children for a glyph of another kind. */
  icon?: IconName;
  children?: ReactNode;
  isDisabled?: boolean;
}

export function IconButton({
  accessibilityLabel,
  onPress,
  icon,
  children,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <SinkingPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {icon ? <Icon name={icon} /> : children}
    </SinkingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: "center", backgroundColor: colors.tile },
  disabled: { opacity: 0.45 },
}));
