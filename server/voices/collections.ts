import { NEUTRAL_TONE } from "@tonada/core/chinese/syllable";

// A source path is `<collection>/<path in its repository>`, which is also the local layout.

/** `<owner>/<repository>/<commit>` on GitHub. */
const REVISIONS_BY_COLLECTION: Record<string, string> = {
  "audio-cmn": "hugolpz/audio-cmn/ff9ed3d0c631195bd2c06f39450f3264c7124040",
  "yali-voice": "ssb22/yali-voice/faf0bd8a1e121243d3ad3a5b380136787c018233",
};

export function getSourceUrl(baseUrl: string, sourcePath: string): string {
  const [collection = "", ...segments] = sourcePath.split("/");
  const revision = REVISIONS_BY_COLLECTION[collection];
  return [baseUrl.replace(/\/$/, ""), revision, ...segments.map(encodeURIComponent)].join("/");
}

/** Yue Tan's words and single characters. */
export function getWordSourcePath(simplified: string): string {
  return `audio-cmn/64k/hsk/cmn-${simplified}.mp3`;
}

/** Chen Wang's tones 1 to 4, and Cheng Ya Li's neutral tone. `syllableKey` is like `ma1`. */
export function getSyllableSourcePath(syllableKey: string): string {
  if (syllableKey.endsWith(String(NEUTRAL_TONE))) {
    return `yali-voice/wav-syllables/${syllableKey}.wav`;
  }
  // The collection spells this one syllable with `v`.
  return `audio-cmn/64k/syllabs/cmn-${syllableKey === "ju4" ? "jv4" : syllableKey}.mp3`;
}

/** Each speaker's median pitch over their whole collection, by the directory of their files. */
const SPEAKER_PITCHES_HZ: Record<string, number> = {
  "audio-cmn/64k/hsk": 251,
  "audio-cmn/64k/syllabs": 228,
  "yali-voice/wav-syllables": 270,
};

export function getSpeakerPitchHz(sourcePath: string): number | undefined {
  return SPEAKER_PITCHES_HZ[sourcePath.slice(0, sourcePath.lastIndexOf("/"))];
}
