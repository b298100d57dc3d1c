import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Platform } from "react-native";
import type { MicrophonePermission } from "./MicrophonePermission";

let hasRequestedPermission = false;

export async function getMicrophonePermission(): Promise<MicrophonePermission> {
  const { status, canAskAgain } = await getRecordingPermissionsAsync();
  // Android also reports `canAskAgain: false` after a one-time grant expires, and then does ask.
  const isFinal = !canAskAgain && (Platform.OS === "ios" || hasRequestedPermission);
  return status === "denied" && isFinal ? "blocked" : status;
}

export async function requestMicrophonePermission(): Promise<MicrophonePermission> {
  await requestRecordingPermissionsAsync();
  hasRequestedPermission = true;
  return getMicrophonePermission();
}
