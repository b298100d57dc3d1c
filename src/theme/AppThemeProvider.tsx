import { DarkTheme, DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { DARK_COLORS, LIGHT_COLORS } from "@/constants/colors";
import { usePreferences } from "@/src/settings/preferences";
import { setColorScheme } from "./setColorScheme";
import { IsDarkThemeContext } from "./useTheme";

/** Provides the theme to the components, the navigation, the status bar and native pickers. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = usePreferences((preferences) => preferences.theme);
  const systemScheme = useColorScheme();
  const isDark = (theme === "system" ? systemScheme : theme) === "dark";
  const { page } = isDark ? DARK_COLORS : LIGHT_COLORS;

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
      <IsDarkThemeContext value={isDark}>{children}</IsDarkThemeContext>
    </ThemeProvider>
  );
}
