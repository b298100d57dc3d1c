// A formant synthesiser, so that tests have speech-like sound without anyone's voice.
import { createRandom } from "@tonada/core/course/random";
import { encodeWav } from "./encodeWav";
import { SYLLABLE_KEYFRAMES, TONE_SEMITONES, type Keyframe } from "./syntheticSyllables";

export const SYNTHESIS_RATE = 16_000;

export interface SpeechOptions {
  /** The voice's median pitch. */
  pitchHz?: number;
  syllableSec?: number;
  /** Before and after the speech. */
  silenceSec?: number;
}

const UPPER_FORMANTS_HZ = [3500, 4500, 5500, 6500];
const BANDWIDTHS_HZ = [90, 110, 160, 250, 300, 400, 500];
const OPEN_QUOTIENT = 0.6;
const FADE_FRACTION = 0.12;

/** White noise from -1 to 1. The sequence is the same on every call. */
export function createNoiseSource(): () => number {
  const random = createRandom("5eed");
  return () => random.pickIndex(2001) / 1000 - 1;
}

/** A two-pole filter with unit gain at 0 Hz. */
function createResonator(bandwidthHz: number): (input: number, frequencyHz: number) => number {
  const radius = Math.exp((-Math.PI * bandwidthHz) / SYNTHESIS_RATE);
  let [last, secondLast] = [0, 0];
  return (input, frequencyHz) => {
    const feedback = 2 * radius * Math.cos((2 * Math.PI * frequencyHz) / SYNTHESIS_RATE);
    const output =
      (1 - feedback + radius ** 2) * input + feedback * last - radius ** 2 * secondLast;
    [last, secondLast] = [output, last];
    return output;
  };
}

/** Each row starts with its position. Returns the other columns, interpolated at `position`. */
function interpolateRows(rows: readonly number[][], position: number): number[] {
  const [start = 0, ...before] =
    rows.findLast(([rowPosition = 0]) => rowPosition <= position) ?? [];
  const [end = 1, ...after] = rows.find(([rowPosition = 0]) => rowPosition > position) ?? [];
  const fraction = (position - start) / (end - start);
  return before.map((value, column) => value + fraction * ((after[column] ?? value) - value));
}

/** The derivative of the glottal flow, at `phase` from 0 to 1 of a period. */
function computeGlottalPulse(phase: number): number {
  const openPhase = phase / OPEN_QUOTIENT;
  return openPhase < 1 ? 2 * openPhase - 3 * openPhase ** 2 : -Math.exp(-50 * (openPhase - 1));
}

function synthesizeSyllable(
  keyframes: readonly Keyframe[],
  contour: readonly number[][],
  pitchHz: number,
  sampleCount: number,
): number[] {
  const drawNoise = createNoiseSource();
  const resonators = BANDWIDTHS_HZ.map(createResonator);
  let phase = 0;
  return Array.from({ length: sampleCount }, (_, index) => {
    const position = index / sampleCount;
    const [voicing = 0, aspiration = 0, ...lowerFormantsHz] = interpolateRows(keyframes, position);
    const [semitones = 0] = interpolateRows(contour, position);
    phase = (phase + (pitchHz * 2 ** (semitones / 12)) / SYNTHESIS_RATE) % 1;
    const source = voicing * computeGlottalPulse(phase) + aspiration * drawNoise();
    const formantsHz = [...lowerFormantsHz, ...UPPER_FORMANTS_HZ];
    const fade = Math.min(1, (1 - position) / FADE_FRACTION);
    return resonators.reduce(
      (sample, resonate, formant) => resonate(sample, formantsHz[formant] ?? 0),
      0.1 * fade * source,
    );
  });
}

/** `pinyin` has the tones as spoken and the syllables of `SYLLABLE_KEYFRAMES`. `_` is a pause. */
export function synthesizeSpeech(
  pinyin: string,
  { pitchHz = 130, syllableSec = 0.42, silenceSec = 0.3 }: SpeechOptions = {},
): Float32Array {
  const sampleCount = Math.round(syllableSec * SYNTHESIS_RATE);
  const speech = pinyin.split(" ").flatMap((syllable) => {
    if (syllable === "_") return new Array<number>(sampleCount).fill(0);
    const keyframes = SYLLABLE_KEYFRAMES[syllable.slice(0, -1)];
    const contour = TONE_SEMITONES[syllable.slice(-1)];
    if (!keyframes || !contour) throw new Error(`Cannot synthesize syllable "${syllable}"`);
    return synthesizeSyllable(keyframes, contour, pitchHz, sampleCount);
  });
  const silenceLength = Math.round(silenceSec * SYNTHESIS_RATE);
  const samples = new Float32Array(speech.length + 2 * silenceLength);
  samples.set(speech, silenceLength);
  return samples;
}

/** A fan's rumble with mains hum. */
export function synthesizeRoomNoise(durationSec: number): Float32Array {
  const drawNoise = createNoiseSource();
  let rumble = 0;
  return new Float32Array(durationSec * SYNTHESIS_RATE).map((_, index) => {
    rumble = 0.95 * rumble + 0.01 * drawNoise();
    return rumble + 0.01 * Math.sin((2 * Math.PI * 120 * index) / SYNTHESIS_RATE);
  });
}

export function createSpeechWav(pinyin: string, options?: SpeechOptions): Buffer {
  return encodeWav(synthesizeSpeech(pinyin, options), SYNTHESIS_RATE);
}

/** 你好 as it is spoken, ní hǎo. It lasts 1.44 s with its silence. */
export function createNiHaoWav(): Buffer {
  return createSpeechWav("ni2 hao3");
}
