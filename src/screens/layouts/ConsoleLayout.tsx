import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useAccount } from "@/src/api/account";
import { ConsoleUnavailableScreen } from "@/src/screens/mobile/ConsoleUnavailableScreen";

/** The role check only picks the screen. The server checks the role on every call. */
export function ConsoleLayout(): ReactNode {
  const { user } = useAccount();
  if (user.role !== "editor") return <ConsoleUnavailableScreen reason="editorsOnly" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
