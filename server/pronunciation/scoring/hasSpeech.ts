import { FRAMES_PER_SEC, getLogProbabilities, type AcousticFrames } from "../model/acousticFrames";

const MIN_VOICED_SPEECH_SEC = 0.06;
const MAX_SILENCE_LOG_PROBABILITY = Math.log(0.2);

/** Speech is voiced and inside a syllable. Silence, room noise and hum are not both. */
export function hasSpeech(frames: AcousticFrames): boolean {
  const silence = getLogProbabilities(frames, "state", "silence");
  const voicedSpeech = frames.pitchHz.filter(
    (pitchHz, frame) => pitchHz > 0 && (silence[frame] ?? 0) < MAX_SILENCE_LOG_PROBABILITY,
  );
  return voicedSpeech.length >= MIN_VOICED_SPEECH_SEC * FRAMES_PER_SEC;
}
