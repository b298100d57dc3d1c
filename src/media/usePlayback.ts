import {
  findActiveSyllableIndex,
  type PlaybackClip,
  type PlaybackPlan,
} from "@tonada/core/chinese/playbackPlan";
import { useEffect, useRef, useState } from "react";
import { showNotice } from "@/src/components/kit/Notice";
import { i18n } from "@/src/i18n/i18n";
import { beginPlayback, playSegments, type AudioSegment } from "./playSegments";
import { resolveMediaUri } from "./resolveMediaUri";

export const SLOW_PLAYBACK_RATE = 0.75;

/** What is kept of a clip's trailing silence when another clip follows it. */
const JOIN_MARGIN_SEC = 0.08;

export interface Playback {
  /** Null when there is nothing to play. */
  plan: PlaybackPlan | null;
  play: (rate?: number) => void;
  isPlaying: boolean;
  hasFailed: boolean;
  activeSyllableIndex: number | null;
}

async function resolveSegment({ recording }: PlaybackClip, isLast: boolean): Promise<AudioSegment> {
  const lastCue = recording.cues.at(-1);
  const endSec = lastCue && !isLast ? lastCue.endSec + JOIN_MARGIN_SEC : undefined;
  return { uri: await resolveMediaUri(recording.url), endSec };
}

async function playPlan(
  { clips }: PlaybackPlan,
  rate: number,
  signal: AbortSignal,
  onSyllable: (syllableIndex: number) => void,
): Promise<void> {
  const onProgress = (clipIndex: number, timeSec: number): void => {
    const clip = clips[clipIndex];
    if (clip) onSyllable(findActiveSyllableIndex(clip, timeSec));
  };
  const segments = await Promise.all(
    clips.map((clip, index) => resolveSegment(clip, index === clips.length - 1)),
  );
  await playSegments(segments, { signal, rate, onProgress });
}

export function usePlayback(plan: PlaybackPlan | null): Playback {
  const [activeSyllableIndex, setActiveSyllableIndex] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const play = (rate = 1): void => {
    if (!plan) return;
    const controller = beginPlayback();
    controllerRef.current = controller;
    setHasFailed(false);
    playPlan(plan, rate, controller.signal, setActiveSyllableIndex)
      .catch((error: unknown) => {
        console.warn("Audio playback failed", error);
        showNotice(i18n.t("audio.failed"), "danger");
        setHasFailed(true);
      })
      .finally(() => {
        if (controllerRef.current === controller) setActiveSyllableIndex(null);
      });
  };

  return { plan, play, hasFailed, isPlaying: activeSyllableIndex !== null, activeSyllableIndex };
}
