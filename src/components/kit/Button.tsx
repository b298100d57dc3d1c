import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { BUTTON_HEIGHT, GAPS, PADDINGS } from "@/constants/layout";
import { useColors } from "@/src/theme/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { SinkingPressable } from "./SinkingPressable";
import { useGrowStyle } from "./useGrowStyle";

const TEXT_COLORS = { primary: "onPrimary", secondary: "heading", danger: "danger" } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For equal buttons in a `Row` that `wraps`. */
  grows?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel = label,
  isDisabled,
  isBusy,
  grows,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const growStyle = useGrowStyle();
  const color = TEXT_COLORS[variant];
  return (
    <SinkingPressable
      surface={variant === "primary" ? "primary" : "secondary"}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, grows && growStyle, isDisabled && styles.disabled]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <AppText variant="strong" color={color} isCentered>
        {label}
      </AppText>
    </SinkingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.small,
    paddingHorizontal: PADDINGS.panel,
    paddingVertical: GAPS.small,
  },
  disabled: { opacity: 0.45 },
});
