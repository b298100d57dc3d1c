import { Stack } from "expo-router";
import type { ReactNode } from "react";

const SHEET_OPTIONS = { presentation: "transparentModal", animation: "fade" } as const;

export function LearnerLayout(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="dictionary" options={SHEET_OPTIONS} />
    </Stack>
  );
}
