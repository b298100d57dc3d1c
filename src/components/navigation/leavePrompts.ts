import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { confirmLeaving, type LeavePrompt } from "./confirmLeaving";
import { goBack } from "./goBack";

/** Asks before the screen closes by its top bar, Android's back button or iOS's back swipe. */
export function useLeavePrompt(isEnabled: boolean, prompt: LeavePrompt): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data }) =>
    confirmLeaving(prompt, () => navigation.dispatch(data.action)),
  );
}

export function useDiscardPrompt(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  useLeavePrompt(hasUnsavedInput, t("common.discardPrompt", { returnObjects: true }));
}

/** For a screen that is one form: asks before discarding its input, and closes once it is saved. */
export function useFormExit({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }): void {
  useDiscardPrompt(isDirty && !isSaved);
  // In an effect, so that the prompt is disabled before the screen closes.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);
}
