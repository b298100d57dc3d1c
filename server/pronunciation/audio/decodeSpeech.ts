import decodeAudio from "audio-decode";
import { detectAudioFormat } from "./audioFormat";
import { resampleAudio } from "./resample";

export const SAMPLE_RATE = 16_000;

const MIN_INPUT_RATE = 8000;
const MAX_INPUT_RATE = 192_000;
const MIN_CHUNK_BYTES = 64 * 1024;
const MAX_CHUNK_COUNT = 16;

async function* splitIntoChunks(content: Uint8Array): AsyncGenerator<Uint8Array> {
  const chunkBytes = Math.max(MIN_CHUNK_BYTES, Math.ceil(content.length / MAX_CHUNK_COUNT));
  for (let offset = 0; offset < content.length; offset += chunkBytes) {
    yield new Uint8Array(content.subarray(offset, offset + chunkBytes));
  }
}

/** Each of `blocks` has one array a channel. A float WAV can hold NaN or Infinity. */
function mixToMono(blocks: readonly Float32Array[][], sampleCount: number): Float32Array {
  const samples = new Float32Array(sampleCount);
  let offset = 0;
  for (const channels of blocks) {
    for (const channel of channels) {
      for (let index = 0; index < channel.length; index += 1) {
        const sample = Math.max(-1, Math.min(1, channel[index] || 0)) / channels.length;
        samples[offset + index] = (samples[offset + index] ?? 0) + sample;
      }
    }
    offset += channels[0]?.length ?? 0;
  }
  return samples;
}

/**
 * Returns at most the first `maxDurationSec` of `content` as mono samples at `SAMPLE_RATE`. The
 * result is empty when `content` holds no audio that can be decoded.
 */
export async function decodeSpeech(
  content: Uint8Array,
  maxDurationSec = Infinity,
): Promise<Float32Array> {
  const format = detectAudioFormat(content);
  if (!format) return new Float32Array();

  const blocks: Float32Array[][] = [];
  let sampleCount = 0;
  let sampleRate = 0;
  try {
    for await (const block of decodeAudio(splitIntoChunks(content), format)) {
      blocks.push(block.channelData);
      sampleCount += block.channelData[0]?.length ?? 0;
      sampleRate = block.sampleRate;
      if (sampleCount >= maxDurationSec * sampleRate) break;
    }
  } catch {
    return new Float32Array();
  }
  if (sampleRate < MIN_INPUT_RATE || sampleRate > MAX_INPUT_RATE) return new Float32Array();
  const samples = mixToMono(blocks, sampleCount).subarray(0, maxDurationSec * sampleRate);
  return resampleAudio(samples, sampleRate, SAMPLE_RATE);
}
