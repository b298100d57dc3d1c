import { useEffect, useState } from "react";
import { showNotice } from "@/src/components/kit/Notice";
import { i18n } from "@/src/i18n/i18n";
import { beginPlayback, playSegments, type AudioSegment } from "./playSegments";

interface SegmentPlayback {
  play: (segment: AudioSegment) => void;
  isPlaying: boolean;
}

/** Plays one file or a part of it, and stops on unmount. */
export function useSegmentPlayback(): SegmentPlayback {
  const [activeController, setActiveController] = useState<AbortController | null>(null);

  useEffect(() => () => activeController?.abort(), [activeController]);

  const play = (segment: AudioSegment): void => {
    const controller = beginPlayback();
    setActiveController(controller);
    playSegments([segment], { signal: controller.signal })
      .catch(() => showNotice(i18n.t("audio.failed"), "danger"))
      .finally(() => setActiveController((current) => (current === controller ? null : current)));
  };

  return { play, isPlaying: activeController !== null };
}
