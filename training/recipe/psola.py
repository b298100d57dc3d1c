"""Waveform resynthesis: resampling, and pitch-synchronous overlap-add (PSOLA)."""

import numpy as np
from numba import njit

from recipe.audio import HOP_LENGTH, SAMPLE_RATE, FloatArray, IntArray

TAP_COUNT = 16
PHASE_COUNT = 64
TAP_OFFSETS = np.arange(TAP_COUNT) - TAP_COUNT // 2 - np.arange(PHASE_COUNT)[:, None] / PHASE_COUNT
SINC_WINDOW = np.cos(np.pi * TAP_OFFSETS / (TAP_COUNT + 2)) ** 2
SINC_TAPS = (np.sinc(TAP_OFFSETS) * SINC_WINDOW).astype(np.float32)
# Unvoiced grains have random spacing, because regular spacing would add a pitch to the noise.
UNVOICED_STEP_RANGE = (50.0, 150.0)
# Sibilants differ more between men, women and children than vowels do.
UNVOICED_FORMANT_EXPONENT = 1.4


@njit(cache=True, fastmath=True, inline="always")
def interpolate_sample(samples: IntArray, position: float) -> float:
    index = int(position)
    start = index - TAP_COUNT // 2
    total = np.float32(0)
    if 0 <= start <= len(samples) - TAP_COUNT:
        phase = int((position - index) * PHASE_COUNT)
        for tap in range(TAP_COUNT):
            total += SINC_TAPS[phase, tap] * np.float32(samples[np.uint64(start + tap)])
    return float(total)


@njit(cache=True, fastmath=True)
def resample_audio(samples: IntArray, source_frames: FloatArray) -> FloatArray:
    """Read `samples` at a constant speed between the first and last of `source_frames`."""
    output = np.zeros((len(source_frames) - 1) * HOP_LENGTH, np.float32)
    speed = (source_frames[-1] - source_frames[0]) / (len(source_frames) - 1)
    for index in range(len(output)):
        output[index] = interpolate_sample(samples, source_frames[0] * HOP_LENGTH + index * speed)
    return output


@njit(cache=True, fastmath=True)
def overlap_add(
    samples: IntArray,
    pitch_hz: FloatArray,
    pitch_marks: IntArray,
    source_frames: FloatArray,
    target_pitch_hz: FloatArray,
    formant_ratio: float,
    random: np.random.Generator,
) -> FloatArray:
    """Change timing, pitch and formants independently.

    Output frame i covers source_frames[i] to source_frames[i + 1] and has target_pitch_hz[i],
    which must be 0 wherever the source is unvoiced.
    """
    output = np.zeros(len(target_pitch_hz) * HOP_LENGTH, np.float32)
    time = 0.0
    step = UNVOICED_STEP_RANGE[0]
    while time < len(output):
        frame = int(time / HOP_LENGTH)
        speed = source_frames[frame + 1] - source_frames[frame]
        center = source_frames[frame] * HOP_LENGTH + (time - frame * HOP_LENGTH) * speed
        if target_pitch_hz[frame] > 0:
            period = SAMPLE_RATE / pitch_hz[int(source_frames[frame])]
            mark_index = np.searchsorted(pitch_marks[:-1], center - period / 2)
            if abs(pitch_marks[mark_index - 1] - center) < abs(pitch_marks[mark_index] - center):
                mark_index -= 1
            center = pitch_marks[mark_index]
            step = SAMPLE_RATE / target_pitch_hz[frame]
            left_width = right_width = min(period / formant_ratio, 1.3 * step)
            gain = np.sqrt(step * formant_ratio / period)
            grain_speed = formant_ratio
        else:
            left_width = step
            right_width = step = random.uniform(*UNVOICED_STEP_RANGE)
            gain = 1.0
            grain_speed = formant_ratio**UNVOICED_FORMANT_EXPONENT
        end = min(len(output), int(time + right_width) + 1)
        for index in range(max(0, int(time - left_width) + 1), end):
            offset = index - time
            ramp = 1 - abs(offset) / (left_width if offset < 0 else right_width)
            weight = gain * ramp * ramp * (3 - 2 * ramp)
            output[index] += weight * interpolate_sample(samples, center + offset * grain_speed)
        time += step
    return output
