// uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { SplashScreen } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FONT_FILES } from "@/constants/typography";
import { subscribeToDeviceEvents } from "@/src/api/deviceEvents";
import { queryClient } from "@/src/api/queryClient";
import { restoreTokens, useTokenState } from "@/src/api/tokens";
import { NoticeHost } from "@/src/components/kit/Notice";
import { WindowOverlay } from "@/src/components/kit/WindowOverlay";
import { i18n } from "@/src/i18n/i18n";
import { AppThemeProvider } from "@/src/theme/AppThemeProvider";
import { RootNavigator } from "./RootNavigator";

void SplashScreen.preventAutoHideAsync();
subscribeToDeviceEvents();

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const areTokensRestored = useTokenState((state) => state.isRestored);
  // A browser swaps a font in when it arrives; a phone must have it before the first text.
  const canDrawText = Platform.OS === "web" || areFontsLoaded || fontError !== null;
  const isReady = canDrawText && areTokensRestored;

  useEffect(() => {
    restoreTokens().catch((error: unknown) => {
      // An unreadable keychain leads to Welcome, not to a splash screen that never hides.
      console.warn("Reading the stored tokens failed", error);
      useTokenState.setState({ isRestored: true });
    });
  }, []);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider>
            <RootNavigator />
            <WindowOverlay>
              <NoticeHost />
            </WindowOverlay>
          </AppThemeProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
