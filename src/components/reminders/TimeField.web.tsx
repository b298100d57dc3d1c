import type { ReactNode } from "react";
import { FONT_FACES } from "@/constants/latinFonts";
import { BUTTON_HEIGHT, PADDINGS, RADII } from "@/constants/layout";
import { TEXT_STYLES } from "@/constants/typography";
import { useColors, useIsDarkTheme } from "@/src/theme/useTheme";
import type { TimeFieldProps } from "./TimeField";

export function TimeField({ label, time, onChange }: TimeFieldProps): ReactNode {
  const colors = useColors();
  const isDark = useIsDarkTheme();
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      // The value is empty while the time is incomplete.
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
