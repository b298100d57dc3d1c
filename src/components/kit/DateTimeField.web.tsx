import type { ReactNode } from "react";
import { FONT_FACES } from "@/constants/latinFonts";
import { BUTTON_HEIGHT, PADDINGS, RADII } from "@/constants/layout";
import { TEXT_STYLES } from "@/constants/typography";
import { useColors, useIsDarkTheme } from "@/src/theme/useTheme";
import type { DateTimeFieldProps } from "./DateTimeField";

export function DateTimeField({ label, mode, value, onChange }: DateTimeFieldProps): ReactNode {
  const colors = useColors();
  const isDark = useIsDarkTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      // The value is empty while it is incomplete.
      onChange={({ target }) => target.value !== "" && onChange(target.value)}
      style={{
        boxSizing: "border-box",
        minHeight: BUTTON_HEIGHT,
        paddingInline: PADDINGS.tile,
        border: `1px solid ${colors.border}`,
        borderRadius: RADII.button,
        background: colors.page,
        color: colors.heading,
        colorScheme: isDark ? "dark" : "light",
        fontFamily: FONT_FACES.bold.fontFamily,
        fontSize: TEXT_STYLES.paragraph.fontSize,
      }}
    />
  );
}
