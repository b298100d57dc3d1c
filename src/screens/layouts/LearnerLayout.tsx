import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useReviewDownloads } from "@/src/downloads/useReviewDownloads";
import { useEntitlementRefresh } from "@/src/subscription/useEntitlementRefresh";

const SHEET_OPTIONS = { presentation: "transparentModal", animation: "fade" } as const;

export function LearnerLayout(): ReactNode {
  useReviewDownloads();
  useEntitlementRefresh();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="dictionary" options={SHEET_OPTIONS} />
      <Stack.Screen name="paywall" options={SHEET_OPTIONS} />
    </Stack>
  );
}
