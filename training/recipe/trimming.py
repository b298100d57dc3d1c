"""Removes the silence that forced alignment attaches to a syllable next to a pause."""

import numpy as np

from recipe.audio import HOP_LENGTH, FloatArray, IntArray

NOISE_MARGIN_DB = 8
VOWEL_RANGE_DB = 30
# The first difference emphasises weak fricatives such as f and h.
FRICATIVE_RANGE_DB = 40
MIN_SYLLABLE_FRAMES = 8


def compute_levels_db(samples: FloatArray) -> FloatArray:
    levels_db: FloatArray = 10 * np.log10(samples.reshape(-1, HOP_LENGTH).var(axis=1) + 1)
    return levels_db


def find_audible_frames(levels_db: FloatArray, start: int, end: int, range_db: float) -> IntArray:
    noise_db = float(np.percentile(levels_db, 10))
    peak_db = float(levels_db[start:end].max())
    threshold_db = min(peak_db, max(noise_db + NOISE_MARGIN_DB, peak_db - range_db))
    return start + np.flatnonzero(levels_db[start:end] >= threshold_db)


def trim_boundaries(samples: IntArray, boundaries: IntArray) -> IntArray:
    """Return `boundaries` with each edge that touches a pause moved to the audible sound."""
    waveform = samples.astype(np.float32)
    vowel_db = compute_levels_db(waveform)
    fricative_db = compute_levels_db(np.diff(waveform, prepend=waveform[:1]))
    trimmed = boundaries.copy()
    for index, (start, final_start, end) in enumerate(boundaries):
        if end - start < MIN_SYLLABLE_FRAMES:
            continue
        vowel_frames = find_audible_frames(vowel_db, start, end, VOWEL_RANGE_DB)
        fricative_frames = find_audible_frames(fricative_db, start, end, FRICATIVE_RANGE_DB)
        if start not in boundaries[:, 2]:
            start = min(vowel_frames[0], fricative_frames[0])
        if end not in boundaries[:, 0]:
            end = vowel_frames[-1] + 1
        if end - start >= MIN_SYLLABLE_FRAMES and end > final_start:
            trimmed[index] = start, max(start, final_start), end
    return trimmed
