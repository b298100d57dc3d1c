import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

/** Asks before the screen is left, or the tab is reloaded or closed. */
export function useUnsavedChangesPrompt(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (window.confirm(t("console.document.confirmLoss"))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", preventUnload);
    return () => window.removeEventListener("beforeunload", preventUnload);
  }, [hasUnsavedChanges]);
}
