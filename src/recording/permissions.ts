import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import type { MicrophonePermission } from "./MicrophonePermission";

export async function getMicrophonePermission(): Promise<MicrophonePermission> {
  const { status, canAskAgain } = await getRecordingPermissionsAsync();
  return status === "denied" && !canAskAgain ? "blocked" : status;
}

export async function requestMicrophonePermission(): Promise<MicrophonePermission> {
  await requestRecordingPermissionsAsync();
  return getMicrophonePermission();
}
