import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from "@/constants/typography";
import { useColors } from "@/src/theme/useTheme";

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  paragraph: "paragraph",
  small: "paragraph",
  label: "label",
  caption: "label",
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = "paragraph",
  color,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const isTitle = variant === "pageTitle" || variant === "innerTitle";
  return (
    <Text
      role={isTitle ? "heading" : undefined}
      maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES[variant].fontSize)}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        { color: colors[color ?? DEFAULT_COLORS[variant] ?? "heading"] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  base: { flexShrink: 1 },
  centered: { textAlign: "center" },
});
