import { AppState } from "react-native";
import { createSoundPlayer } from "./createSoundPlayer";
import type { SoundPlayer } from "./SoundPlayer";

const POLL_INTERVAL_MS = 25;
/** expo-audio reports no load error, so a player that stops advancing for this long has failed. */
const STALL_TIMEOUT_MS = 6000;
/** A player is also paused for a moment at its end, before it reports that it has ended. */
const INTERRUPTION_TIMEOUT_MS = 1000;

export interface AudioSegment {
  uri: string;
  startSec?: number;
  endSec?: number;
}

interface PlaybackOptions {
  signal: AbortSignal;
  rate?: number;
  onProgress?: (segmentIndex: number, timeSec: number) => void;
}

let activeController: AbortController | null = null;

export function stopPlayback(): void {
  activeController?.abort();
}

/** Stops whatever is playing, and returns the controller for the next playback. */
export function beginPlayback(): AbortController {
  stopPlayback();
  activeController = new AbortController();
  return activeController;
}

async function waitForEnd(
  player: SoundPlayer,
  endSec: number,
  signal: AbortSignal,
  onTime: (timeSec: number) => void,
): Promise<void> {
  let lastTimeSec = 0;
  let stalledMs = 0;
  while (!signal.aborted && !player.hasEnded() && lastTimeSec < endSec) {
    const timeSec = player.getTimeSec();
    onTime(timeSec);
    stalledMs = timeSec === lastTimeSec ? stalledMs + POLL_INTERVAL_MS : 0;
    if (stalledMs > INTERRUPTION_TIMEOUT_MS && player.isInterrupted()) return stopPlayback();
    if (stalledMs > STALL_TIMEOUT_MS) throw new Error(`Audio stalled at timeSec ${timeSec}`);
    lastTimeSec = timeSec;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Plays the segments one after another. Resolves when they end or `signal` aborts. */
export async function playSegments(
  segments: readonly AudioSegment[],
  { signal, rate = 1, onProgress }: PlaybackOptions,
): Promise<void> {
  // The system pauses the player during a call or in the background, which would count as a stall.
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState !== "active") stopPlayback();
  });
  let preloadedPlayer: SoundPlayer | undefined;
  try {
    for (const [index, { uri, startSec = 0, endSec = Infinity }] of segments.entries()) {
      if (signal.aborted) return;
      const player = preloadedPlayer ?? createSoundPlayer(uri);
      const nextSegment = segments[index + 1];
      preloadedPlayer = nextSegment && createSoundPlayer(nextSegment.uri);
      // Polling starts at once, so that a sound that never loads can be aborted or time out.
      const ended = waitForEnd(player, endSec, signal, (timeSec) => onProgress?.(index, timeSec));
      await Promise.race([ended, player.start(startSec, rate).then(() => ended)]).finally(
        player.release,
      );
    }
  } finally {
    appStateSubscription.remove();
    preloadedPlayer?.release();
  }
}
