import type { SoundPlayer } from "./SoundPlayer";

/** Stopped before it started, or autoplay blocked until the page's first tap. Neither is a fault. */
const EXPECTED_ERROR_NAMES = ["AbortError", "NotAllowedError"];

/** expo-audio's web player drops the promise of `play()`, which is where browsers report errors. */
export function createSoundPlayer(uri: string): SoundPlayer {
  const audio = new Audio(uri);
  let isStopped = false;
  return {
    async start(startSec, rate) {
      audio.currentTime = startSec;
      audio.playbackRate = rate;
      await audio.play().catch((error: DOMException) => {
        if (!EXPECTED_ERROR_NAMES.includes(error.name)) throw error;
        isStopped = true;
      });
    },
    getTimeSec: () => audio.currentTime,
    isInterrupted: () => audio.paused && audio.error === null,
    hasEnded: () => audio.ended || isStopped,
    release() {
      isStopped = true;
      audio.removeAttribute("src");
      audio.load();
    },
  };
}
