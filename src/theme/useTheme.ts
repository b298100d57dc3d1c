import { createContext, use } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { DARK_COLORS, LIGHT_COLORS, type Colors } from "@/constants/colors";
import { LARGE_TEXT_MIN_FONT_SCALE, WIDE_LAYOUT_MIN_WIDTH } from "@/constants/layout";

/** A context, because nearly every component reads it and a subscription each is slow to mount. */
export const IsDarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return use(IsDarkThemeContext);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}

/** Builds a StyleSheet per theme, and returns a hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles(): Styles {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
