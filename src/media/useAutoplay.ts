import { useEffect, useRef } from "react";
import type { Playback } from "./usePlayback";

/** Plays once, when the component first shows. */
export function useAutoplay({ play }: Pick<Playback, "play">, isEnabled: boolean): void {
  const hasPlayedRef = useRef(false);
  useEffect(() => {
    if (!isEnabled || hasPlayedRef.current) return;
    hasPlayedRef.current = true;
    play();
  }, [isEnabled, play]);
}
