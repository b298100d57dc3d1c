import type { RecordingIndex } from "../contract/media";
import type { Token } from "../contract/text";
import { getSyllableRecordingKey, planPlayback, type PlaybackClip } from "./playbackPlan";
import { applySpokenToneChanges } from "./spokenTones";
import { listSyllables } from "./tokens";

export interface SyllableAudio {
  url: string;
  startSec?: number;
  endSec?: number;
}

function splitClip({ recording, syllableCount }: PlaybackClip): (SyllableAudio | undefined)[] {
  const { url, cues } = recording;
  if (syllableCount === 1) return [{ url }];
  return Array.from({ length: syllableCount }, (_item, index) => {
    const cue = cues[index];
    return cue && { url, startSec: cue.startSec, endSec: cue.endSec };
  });
}

/** Each syllable's native audio: cut from its word or sentence where cues allow, else said alone. */
export function listSyllableAudio(
  tokens: readonly Token[],
  recordings: RecordingIndex,
  sentenceId?: string | null,
): (SyllableAudio | undefined)[] {
  const excerpts = planPlayback(tokens, recordings, sentenceId)?.clips.flatMap(splitClip) ?? [];
  return listSyllables(applySpokenToneChanges(tokens)).map((syllable, index) => {
    const isolatedRecording = recordings[getSyllableRecordingKey(syllable)];
    return excerpts[index] ?? (isolatedRecording && { url: isolatedRecording.url });
  });
}
