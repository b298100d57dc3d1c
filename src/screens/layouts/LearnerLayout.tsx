import type { NavigationState } from "@react-navigation/native";
import { Stack } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { Platform } from "react-native";
import { useReviewDownloads } from "@/src/downloads/useReviewDownloads";
import { useSecondaryScreensDownload } from "@/src/screens/chunks/getSecondaryScreen";
import { useEntitlementRefresh } from "@/src/subscription/useEntitlementRefresh";

const SHEET_OPTIONS = { presentation: "transparentModal", animation: "fade" } as const;
const SHEET_ROUTES = ["dictionary", "paywall"];
/** On these, iOS would take a stroke that starts near the left edge for a back swipe. */
const HANDWRITING_ROUTES = ["lesson/[id]", "exam/sitting/[id]", "writing/session"];

const getScreenOptions: ComponentProps<typeof Stack>["screenOptions"] = ({ route, navigation }) => {
  const { routes }: NavigationState = navigation.getState();
  const lowerRoutes = routes.slice(
    0,
    routes.findIndex(({ key }) => key === route.key),
  );
  const isAboveSheet = lowerRoutes.some(({ name }) => SHEET_ROUTES.includes(name));
  return {
    headerShown: false,
    gestureEnabled: !HANDWRITING_ROUTES.includes(route.name),
    // From iOS 26, a rightward drag anywhere on the screen goes back by default.
    fullScreenGestureEnabled: false,
    // The default above a sheet is a page sheet, in which the insets and the keyboard's offset are wrong.
    ...(Platform.OS === "ios" && isAboveSheet && { presentation: "transparentModal" }),
    ...(SHEET_ROUTES.includes(route.name) && SHEET_OPTIONS),
  };
};

export function LearnerLayout(): ReactNode {
  useSecondaryScreensDownload();
  useReviewDownloads();
  useEntitlementRefresh();
  return (
    <Stack screenOptions={getScreenOptions}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
