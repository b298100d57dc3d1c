import type { PropsWithChildren, ReactNode } from "react";
import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/** Draws `children` above sheets too, which iOS presents over the app's root view. */
export function WindowOverlay({ children }: PropsWithChildren): ReactNode {
  if (Platform.OS !== "ios") return children;
  // By default the overlay is modal, which hides the whole app from VoiceOver.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
