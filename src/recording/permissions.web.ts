import { requestRecordingPermissionsAsync } from "expo-audio";
import type { MicrophonePermission } from "./MicrophonePermission";

/** Browsers still report `prompt` after a one-time grant, a dismissed prompt or a missing device. */
let lastRequestResult: MicrophonePermission = "undetermined";

/** expo-audio's own getter is not used, because on the web it opens the prompt. */
export async function getMicrophonePermission(): Promise<MicrophonePermission> {
  // Firefox before 132 rejects this permission name.
  const status = await navigator.permissions.query({ name: "microphone" }).catch(() => null);
  if (status?.state === "denied") return "blocked";
  return status?.state === "granted" ? "granted" : lastRequestResult;
}

export async function requestMicrophonePermission(): Promise<MicrophonePermission> {
  lastRequestResult = (await requestRecordingPermissionsAsync()).status;
  return getMicrophonePermission();
}
