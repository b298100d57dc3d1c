import { useIsFocused } from "@react-navigation/native";
import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useLayoutEffect, useState } from "react";
import { canAutoplay } from "./canAutoplay";
import { beginPlayback } from "./playSegments";
import { useAutoplay } from "./useAutoplay";
import { SLOW_PLAYBACK_RATE } from "./usePlayback";

const TIME_UPDATE_INTERVAL_SEC = 0.04;
export const VIDEO_LOAD_TIMEOUT_MS = 12_000;

export interface VideoPlayback {
  player: VideoPlayer;
  timeSec: number;
  isPlaying: boolean;
  isLoading: boolean;
  isSlow: boolean;
  /** The file is unplayable, or it has been buffering for too long. */
  hasFailed: boolean;
  playFrom: (timeSec: number) => void;
  togglePlaying: () => void;
  toggleRate: () => void;
}

function useCurrentTime(player: VideoPlayer): number {
  // A layout effect's cleanup runs before expo-video releases the player. On the web nothing else
  // stops the interval.
  useLayoutEffect(() => {
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    return () => {
      player.timeUpdateEventInterval = 0;
    };
  }, [player]);
  const [timeSec, setTimeSec] = useState(0);
  useEventListener(player, "timeUpdate", ({ currentTime }) => setTimeSec(currentTime));
  return timeSec;
}

/** Stops other sound when the video starts. Pauses it for other sound, or under another screen. */
function useExclusivePlayback(player: VideoPlayer, isPlaying: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isPlaying) return undefined;
    const pauseVideo = (): void => player.pause();
    if (!isFocused) return pauseVideo();
    const { signal } = beginPlayback();
    signal.addEventListener("abort", pauseVideo);
    return () => signal.removeEventListener("abort", pauseVideo);
  }, [player, isPlaying, isFocused]);
}

function useLoadTimeout(isLoading: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isLoading) return undefined;
    const timeout = setTimeout(() => setHasTimedOut(true), VIDEO_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isLoading]);
  return hasTimedOut;
}

/** `uri` is read once, on mount. */
export function useVideoPlayback(uri: string, { playsOnLoad = false } = {}): VideoPlayback {
  const [initialUri] = useState(uri);
  const player = useVideoPlayer(initialUri, (newPlayer) => {
    // Android's default is false, which would change the tones at 0.75×.
    newPlayer.preservesPitch = true;
  });
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: player.playing });
  const [isSlow, setIsSlow] = useState(false);
  const [hasEnded, setHasEnded] = useState(false);
  const timeSec = useCurrentTime(player);
  const isLoading = status === "loading" && !hasEnded;
  const hasFailed = useLoadTimeout(isLoading) || status === "error";

  useEventListener(player, "playToEnd", () => setHasEnded(true));
  useExclusivePlayback(player, isPlaying);
  useAutoplay(
    { play: () => player.play() },
    playsOnLoad && status === "readyToPlay" && canAutoplay(),
  );

  const playFrom = (startSec: number): void => {
    player.currentTime = startSec;
    player.play();
    setHasEnded(false);
  };
  const resumeVideo = (): void => (hasEnded ? playFrom(0) : player.play());
  const togglePlaying = (): void => (isPlaying ? player.pause() : resumeVideo());
  const toggleRate = (): void => {
    player.playbackRate = isSlow ? 1 : SLOW_PLAYBACK_RATE;
    setIsSlow(!isSlow);
  };

  return {
    player,
    timeSec,
    isPlaying,
    isLoading,
    isSlow,
    hasFailed,
    playFrom,
    togglePlaying,
    toggleRate,
  };
}
