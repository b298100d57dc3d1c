import type { ReactNode } from "react";
import { ConsoleUnavailableScreen } from "@/src/screens/mobile/ConsoleUnavailableScreen";

/** Only `ConsoleScreen.web.tsx` imports the console, which keeps it out of the phone bundles. */
export function ConsoleScreen(): ReactNode {
  return <ConsoleUnavailableScreen reason="webOnly" />;
}
