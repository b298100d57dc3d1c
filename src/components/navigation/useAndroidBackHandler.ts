import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** For the pages within one route. With a null `onBack`, the button keeps its default action. */
export function useAndroidBackHandler(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== "android" || !onBack) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
