import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Platform } from "react-native";
import type { MicrophonePermission } from "./MicrophonePermission";

export async function getMicrophonePermission(): Promise<MicrophonePermission> {
  const { status, canAskAgain } = await getRecordingPermissionsAsync();
  // Android also reports `canAskAgain: false` after a one-time grant expires, and then does ask.
  const isBlocked = Platform.OS === "ios" && status === "denied" && !canAskAgain;
  return isBlocked ? "blocked" : status;
}

export async function requestMicrophonePermission(): Promise<MicrophonePermission> {
  await requestRecordingPermissionsAsync();
  return getMicrophonePermission();
}
