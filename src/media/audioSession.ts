import { setAudioModeAsync, type AudioMode } from "expo-audio";
import { Platform } from "react-native";

const AUDIO_MODES = {
  // After recording, iOS keeps routing sound to the earpiece until recording is disallowed.
  playback: { playsInSilentMode: true, allowsRecording: false },
  // By default, iOS lets another app's music play on into the recording.
  recording: { playsInSilentMode: true, allowsRecording: true, interruptionMode: "doNotMix" },
} satisfies Record<string, Partial<AudioMode>>;

export async function configureAudioSession(mode: keyof typeof AUDIO_MODES): Promise<void> {
  // Android needs neither mode, and its `setAudioModeAsync` also switches the speakerphone on.
  if (Platform.OS === "ios") await setAudioModeAsync(AUDIO_MODES[mode]);
}
