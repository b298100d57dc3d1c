import { planPlayback } from "@tonada/core/chinese/playbackPlan";
import type { RecordingIndex } from "@tonada/core/contract/media";
import type { Token } from "@tonada/core/contract/text";
import { createContext, use } from "react";
import { usePlayback, type Playback } from "./usePlayback";

/** The recordings that came with the lesson, dictionary entry or syllable on screen. */
export const RecordingsContext = createContext<RecordingIndex>({});

export function useNativeSpeech(tokens: readonly Token[], sentenceId?: string | null): Playback {
  return usePlayback(planPlayback(tokens, use(RecordingsContext), sentenceId));
}
