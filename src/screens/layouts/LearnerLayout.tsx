import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useReviewDownloads } from "@/src/downloads/useReviewDownloads";

const SHEET_OPTIONS = { presentation: "transparentModal", animation: "fade" } as const;

export function LearnerLayout(): ReactNode {
  useReviewDownloads();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="dictionary" options={SHEET_OPTIONS} />
    </Stack>
  );
}
