import { useEffect, useRef } from "react";
import { usePreferences } from "@/src/settings/preferences";
import type { Playback } from "./usePlayback";

/** Plays once, when the component first shows, unless the learner turned autoplay off. */
export function useAutoplay({ play }: Pick<Playback, "play">, isEnabled: boolean): void {
  const hasPlayedRef = useRef(false);
  useEffect(() => {
    if (!isEnabled || hasPlayedRef.current) return;
    hasPlayedRef.current = true;
    if (usePreferences.getState().autoplaysAudio) play();
  }, [isEnabled, play]);
}
