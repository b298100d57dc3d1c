import { encodeWav } from "./encodeWav";
import { SYNTHESIS_RATE, synthesizeSpeech } from "./syntheticSpeech";

export interface SpeechUpload {
  file: Uint8Array;
  body: { targetText: string; pinyin: string };
}

/** The input of `POST /pronunciation`, with a WAV file of `pinyin` in a synthetic voice. */
export function buildSpeechUpload(pinyin = "ni2 hao3"): SpeechUpload {
  return {
    file: encodeWav(synthesizeSpeech(pinyin), SYNTHESIS_RATE),
    body: { targetText: pinyin, pinyin },
  };
}
