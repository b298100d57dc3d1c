import { createAudioPlayer } from "expo-audio";
import { configureAudioSession } from "./audioSession";
import type { SoundPlayer } from "./SoundPlayer";

export function createSoundPlayer(uri: string): SoundPlayer {
  const player = createAudioPlayer(uri, { keepAudioSessionActive: true });
  let hasStarted = false;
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
      await configureAudioSession("playback");
      if (startSec > 0) {
        await loaded;
        if (!isReleased) await player.seekTo(startSec, 0, 0);
      }
      if (isReleased) return;
      player.shouldCorrectPitch = true;
      player.setPlaybackRate(rate, "high");
      player.play();
      hasStarted = true;
    },
    getTimeSec: () => player.currentTime,
    isInterrupted: () => hasStarted && player.isLoaded && player.paused && !player.isBuffering,
    hasEnded: () => hasEnded || isReleased,
    release() {
      isReleased = true;
      player.pause();
      player.remove();
      player.release();
    },
  };
}
