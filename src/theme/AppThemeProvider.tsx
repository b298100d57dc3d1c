import { DarkTheme, DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { usePreferences } from "@/src/settings/preferences";
import { setColorScheme } from "./setColorScheme";
import { useColors, useIsDarkTheme } from "./useTheme";

/** Carries the theme to what the app does not draw itself: navigation, status bar, native pickers. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = usePreferences((preferences) => preferences.theme);
  const isDark = useIsDarkTheme();
  const { page } = useColors();

  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);

  useEffect(() => {
    setColorScheme(theme);
  }, [theme]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: page } }}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeProvider>
  );
}
