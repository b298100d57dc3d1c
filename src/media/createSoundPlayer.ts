import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import type { SoundPlayer } from "./SoundPlayer";

export function createSoundPlayer(uri: string): SoundPlayer {
  const player = createAudioPlayer(uri, { keepAudioSessionActive: true });
  let hasEnded = false;
  let isReleased = false;
  const loaded = new Promise<void>((resolve) => {
    player.addListener("playbackStatusUpdate", (status) => {
      hasEnded ||= status.didJustFinish;
      if (status.isLoaded) resolve();
    });
  });

  return {
    async start(startSec, rate) {
      // After recording, iOS keeps routing sound to the earpiece until recording is disallowed.
      await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
      if (startSec > 0) {
        await loaded;
        if (!isReleased) await player.seekTo(startSec, 0, 0);
      }
      if (isReleased) return;
      player.shouldCorrectPitch = true;
      player.setPlaybackRate(rate, "high");
      player.play();
    },
    getTimeSec: () => player.currentTime,
    hasEnded: () => hasEnded || isReleased,
    release() {
      isReleased = true;
      player.pause();
      player.remove();
      player.release();
    },
  };
}
