import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";

const POLL_INTERVAL_MS = 25;
/** expo-audio reports no load error, so a player that stops advancing for this long has failed. */
const STALL_TIMEOUT_MS = 6000;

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

function createSegmentPlayer(segment: AudioSegment | undefined): AudioPlayer | undefined {
  return segment && createAudioPlayer(segment.uri, { keepAudioSessionActive: true });
}

async function pollUntil(
  isDone: () => boolean,
  player: AudioPlayer,
  signal?: AbortSignal,
): Promise<void> {
  let lastTimeSec = player.currentTime;
  let stalledMs = 0;
  while (!signal?.aborted && !isDone()) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    stalledMs = player.currentTime === lastTimeSec ? stalledMs + POLL_INTERVAL_MS : 0;
    lastTimeSec = player.currentTime;
    if (stalledMs > STALL_TIMEOUT_MS) throw new Error(`Audio stalled at ${lastTimeSec} s`);
  }
}

async function playSegment(
  player: AudioPlayer,
  { startSec = 0, endSec = Infinity }: AudioSegment,
  segmentIndex: number,
  { signal, rate = 1, onProgress }: PlaybackOptions,
): Promise<void> {
  let hasFinished = false;
  player.addListener("playbackStatusUpdate", (status) => (hasFinished ||= status.didJustFinish));
  if (startSec > 0) {
    await pollUntil(() => player.isLoaded, player, signal);
    await player.seekTo(startSec);
  }
  if (signal.aborted) return;
  player.shouldCorrectPitch = true;
  player.setPlaybackRate(rate, "high");
  player.play();
  await pollUntil(
    () => {
      onProgress?.(segmentIndex, player.currentTime);
      return hasFinished || player.currentTime >= endSec;
    },
    player,
    signal,
  );
  if (!signal.aborted) return;
  // In a browser, pausing before playback starts rejects a promise that expo-audio does not handle.
  player.muted = true;
  await pollUntil(() => hasFinished || player.currentTime > startSec, player).catch(
    () => undefined,
  );
}

/** Plays the segments one after another. Resolves when they end or `signal` aborts. */
export async function playSegments(
  segments: readonly AudioSegment[],
  options: PlaybackOptions,
): Promise<void> {
  // After recording, iOS keeps routing sound to the earpiece until recording is disallowed.
  await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
  let nextPlayer = createSegmentPlayer(segments[0]);
  try {
    for (const [segmentIndex, segment] of segments.entries()) {
      const player = nextPlayer;
      if (!player || options.signal.aborted) return;
      // The next segment loads while this one plays.
      nextPlayer = createSegmentPlayer(segments[segmentIndex + 1]);
      await playSegment(player, segment, segmentIndex, options).finally(() => {
        player.pause();
        player.release();
      });
    }
  } finally {
    nextPlayer?.release();
  }
}
