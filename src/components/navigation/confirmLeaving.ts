import { Alert } from "react-native";
import { i18n } from "@/src/i18n/i18n";

export interface LeavePrompt {
  title: string;
  message: string;
}

export function confirmLeaving({ title, message }: LeavePrompt, onConfirm: () => void): void {
  Alert.alert(title, message, [
    { text: i18n.t("common.cancel"), style: "cancel" },
    { text: i18n.t("common.leave"), style: "destructive", onPress: onConfirm },
  ]);
}
