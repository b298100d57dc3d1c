import type { Recording, RecordingIndex } from "../contract/media";
import type { Token } from "../contract/text";
import { applySpokenToneChanges } from "./spokenTones";
import { parseSyllables, type Syllable } from "./syllable";
import { listSyllables } from "./tokens";

export interface PlaybackClip {
  recording: Recording;
  /** Index, in the whole text, of the first syllable that the clip says. */
  firstSyllableIndex: number;
  syllableCount: number;
}

export interface PlaybackPlan {
  clips: PlaybackClip[];
  /** Some word of several syllables is joined from syllable recordings. */
  isSyllableBySyllable: boolean;
  /** Some erhua syllable is played in its plain form. */
  omitsErhua: boolean;
}

/** The key has the reading, so a token whose reading is overridden never plays the word's file. */
export function getWordRecordingKey(wordId: string, pinyinNumbered: string): string {
  return `${wordId}/${pinyinNumbered.toLowerCase()}`;
}

export function getSyllableRecordingKey({ base, tone }: Pick<Syllable, "base" | "tone">): string {
  return `${base}${tone}`;
}

interface SpokenWord {
  /** Null when the word's own recording would have another tone than it has here. */
  recordingKey: string | null;
  syllables: Syllable[];
}

function listSpokenWords(tokens: readonly Token[]): SpokenWord[] {
  const spokenTokens = applySpokenToneChanges(tokens);
  return tokens.map((token, index) => {
    const spokenPinyin = spokenTokens[index]?.pinyinNumbered ?? "";
    const isSameInIsolation = spokenPinyin === applySpokenToneChanges([token])[0]?.pinyinNumbered;
    return {
      recordingKey:
        token.wordId && isSameInIsolation
          ? getWordRecordingKey(token.wordId, token.pinyinNumbered)
          : null,
      syllables: parseSyllables(spokenPinyin),
    };
  });
}

/** Every word and syllable key that `planPlayback` may look up for `tokens`. */
export function listRecordingKeys(tokens: readonly Token[]): string[] {
  return listSpokenWords(tokens).flatMap(({ recordingKey, syllables }) => [
    ...(recordingKey ? [recordingKey] : []),
    ...syllables.map(getSyllableRecordingKey),
  ]);
}

/** Prefers the sentence's recording, then each word's, then syllables. Null if any sound is missing. */
export function planPlayback(
  tokens: readonly Token[],
  recordings: RecordingIndex,
  sentenceId?: string | null,
): PlaybackPlan | null {
  const plan: PlaybackPlan = { clips: [], isSyllableBySyllable: false, omitsErhua: false };
  let firstSyllableIndex = 0;
  const addClip = (recording: Recording, syllableCount: number): void => {
    plan.clips.push({ recording, firstSyllableIndex, syllableCount });
    firstSyllableIndex += syllableCount;
  };

  const sentenceRecording = sentenceId ? recordings[sentenceId] : undefined;
  if (sentenceRecording) {
    addClip(sentenceRecording, listSyllables(tokens).length);
    return plan;
  }

  for (const { recordingKey, syllables } of listSpokenWords(tokens)) {
    const wordRecording = recordingKey ? recordings[recordingKey] : undefined;
    if (wordRecording) {
      addClip(wordRecording, syllables.length);
      continue;
    }
    for (const syllable of syllables) {
      const syllableRecording = recordings[getSyllableRecordingKey(syllable)];
      if (!syllableRecording) return null;
      addClip(syllableRecording, 1);
      plan.isSyllableBySyllable ||= syllables.length > 1;
      plan.omitsErhua ||= syllable.hasErhua;
    }
  }
  return plan.clips.length > 0 ? plan : null;
}

/** The syllable that is sounding at `timeSec` of `clip`, as an index in the whole text. */
export function findActiveSyllableIndex(clip: PlaybackClip, timeSec: number): number {
  const { cues, durationSec } = clip.recording;
  const offset =
    cues.length > 0
      ? cues.findLastIndex((cue) => cue.startSec <= timeSec)
      : Math.floor((timeSec / durationSec) * clip.syllableCount);
  return clip.firstSyllableIndex + Math.min(Math.max(offset, 0), clip.syllableCount - 1);
}
