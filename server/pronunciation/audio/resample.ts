const ZERO_CROSSING_COUNT = 10;
const PHASE_COUNT = 160;

/** A Hann-windowed sinc low-pass filter, centred `fraction` of a sample after tap `radius`. */
function createKernel(cutoff: number, radius: number, fraction: number): Float32Array {
  return new Float32Array(2 * radius + 1).map((_, tap) => {
    const offset = tap - radius - fraction;
    const window = 0.5 + 0.5 * Math.cos((Math.PI * offset) / (radius + 1));
    return offset === 0
      ? cutoff
      : (window * Math.sin(Math.PI * cutoff * offset)) / (Math.PI * offset);
  });
}

export function resampleAudio(
  input: Float32Array,
  inputRate: number,
  outputRate: number,
): Float32Array {
  if (inputRate === outputRate) return input;
  const cutoff = Math.min(1, outputRate / inputRate);
  const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoff);
  const padded = new Float32Array(input.length + 2 * radius);
  padded.set(input, radius);

  const kernels = new Array<Float32Array | undefined>(PHASE_COUNT + 1);
  const output = new Float32Array(Math.floor((input.length * outputRate) / inputRate));
  for (let index = 0; index < output.length; index += 1) {
    const position = (index * inputRate) / outputRate;
    const start = Math.floor(position);
    const phase = Math.round((position - start) * PHASE_COUNT);
    const kernel = (kernels[phase] ??= createKernel(cutoff, radius, phase / PHASE_COUNT));
    let total = 0;
    for (let tap = 0; tap < kernel.length; tap += 1) {
      total += (kernel[tap] ?? 0) * (padded[start + tap] ?? 0);
    }
    output[index] = total;
  }
  return output;
}
