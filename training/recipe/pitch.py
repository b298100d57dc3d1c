"""Pitch tracking for clean recordings. It supplies PSOLA marks and the pitch head's labels."""

import numpy as np
from numba import njit
from scipy import signal

from recipe.audio import HOP_LENGTH, SAMPLE_RATE, FloatArray, IntArray

DECIMATION = 2
ANALYSIS_RATE = SAMPLE_RATE // DECIMATION
WINDOW_LENGTH = 160
MIN_LAG = ANALYSIS_RATE // 600
MAX_LAG = ANALYSIS_RATE // 60
# Candidate 0 of each frame means "unvoiced".
CANDIDATE_COUNT = 8
VOICING_THRESHOLD = 0.52
SILENCE_POWER_RATIO = 2e-4
LOW_OCTAVE_COST = 0.03
OCTAVE_JUMP_COST = 0.9
VOICING_CHANGE_COST = 0.3
BAND_PASS = signal.butter(4, [60, 1200], "bandpass", fs=SAMPLE_RATE, output="sos")


def track_pitch(samples: FloatArray) -> FloatArray:
    """Return the fundamental frequency of each frame in Hz, or 0 where it is unvoiced."""
    filtered = signal.sosfilt(BAND_PASS, samples)[::DECIMATION].astype(np.float32)
    frequencies, strengths = find_candidates(filtered, len(samples) // HOP_LENGTH)
    pitch_hz: FloatArray = select_candidates(frequencies, strengths)
    return pitch_hz


@njit(cache=True, fastmath=True)
def correlate_windows(first: FloatArray, second: FloatArray) -> float:
    product = first_energy = second_energy = np.float32(0)
    for index in range(len(first)):
        product += first[index] * second[index]
        first_energy += first[index] * first[index]
        second_energy += second[index] * second[index]
    return float(product / np.sqrt(first_energy * second_energy + 1e-18))


@njit(cache=True)
def find_candidates(samples: FloatArray, frame_count: int) -> tuple[FloatArray, FloatArray]:
    """Return the strongest normalised cross-correlation peaks of each frame."""
    frequencies = np.zeros((frame_count, CANDIDATE_COUNT))
    strengths = np.full((frame_count, CANDIDATE_COUNT), -np.inf)
    strengths[:, 0] = VOICING_THRESHOLD
    silence_power = SILENCE_POWER_RATIO * np.max(samples**2)
    correlations = np.zeros(MAX_LAG + 1)
    margin = (WINDOW_LENGTH + MAX_LAG) // 2 + 1
    for frame in range(frame_count):
        center = (frame * HOP_LENGTH + HOP_LENGTH // 2) // DECIMATION
        if center < margin or center + margin > len(samples):
            continue
        if np.mean(samples[center - margin : center + margin] ** 2) < silence_power:
            continue
        for lag in range(MIN_LAG - 1, MAX_LAG + 1):
            window = samples[center - (WINDOW_LENGTH + lag) // 2 :]
            correlations[lag] = correlate_windows(window[:WINDOW_LENGTH], window[lag:])
        for lag in range(MIN_LAG, MAX_LAG):
            left, peak, right = correlations[lag - 1], correlations[lag], correlations[lag + 1]
            if peak <= max(left, right, 0.3):
                continue
            strength = peak - LOW_OCTAVE_COST * np.log2(lag / MIN_LAG)
            weakest = 1 + np.argmin(strengths[frame, 1:])
            if strength > strengths[frame, weakest]:
                exact_lag = lag + 0.5 * (left - right) / (left - 2 * peak + right)
                frequencies[frame, weakest] = ANALYSIS_RATE / exact_lag
                strengths[frame, weakest] = strength
    return frequencies, strengths


@njit(cache=True)
def compute_transition_cost(previous_hz: float, current_hz: float) -> float:
    if previous_hz > 0 and current_hz > 0:
        return float(OCTAVE_JUMP_COST * abs(np.log2(current_hz / previous_hz)))
    return 0.0 if previous_hz == current_hz else VOICING_CHANGE_COST


@njit(cache=True)
def select_candidates(frequencies: FloatArray, strengths: FloatArray) -> FloatArray:
    """Return the frequencies on the Viterbi path through the candidates."""
    frame_count = len(frequencies)
    scores = np.full(strengths.shape, -np.inf)
    scores[0] = strengths[0]
    backpointers = np.zeros(strengths.shape, np.int64)
    for frame in range(1, frame_count):
        for current in range(CANDIDATE_COUNT):
            for previous in range(CANDIDATE_COUNT):
                cost = compute_transition_cost(
                    frequencies[frame - 1, previous], frequencies[frame, current]
                )
                score = scores[frame - 1, previous] + strengths[frame, current] - cost
                if score > scores[frame, current]:
                    scores[frame, current] = score
                    backpointers[frame, current] = previous
    pitch_hz = np.zeros(frame_count, np.float32)
    candidate = np.argmax(scores[-1])
    for frame in range(frame_count - 1, -1, -1):
        pitch_hz[frame] = frequencies[frame, candidate]
        candidate = backpointers[frame, candidate]
    return pitch_hz


def find_pitch_marks(samples: FloatArray, pitch_hz: FloatArray) -> IntArray:
    """Return the sorted sample index of one peak in each glottal period."""
    edges = np.flatnonzero(np.diff(pitch_hz > 0, prepend=False, append=False)) * HOP_LENGTH
    marks: list[int] = []
    for start, end in edges.reshape(-1, 2):
        peak = int(start + np.argmax(np.abs(samples[start:end])))
        marks += follow_periods(samples, pitch_hz, peak, -1)
        marks += follow_periods(samples, pitch_hz, peak, 1)
    return np.unique(np.array(marks, np.int32))


@njit(cache=True)
def follow_periods(
    samples: FloatArray, pitch_hz: FloatArray, mark: int, direction: int
) -> list[int]:
    """Step from `mark` to the most similar adjacent period until the voicing ends."""
    marks = []
    while pitch_hz[mark // HOP_LENGTH] > 0:
        marks.append(mark)
        period = int(SAMPLE_RATE / pitch_hz[mark // HOP_LENGTH])
        if mark < 2 * period or mark + 2 * period >= len(samples):
            break
        start = mark - period // 2
        best_step, best_correlation = period, -1.0
        for step in range(int(0.85 * period), int(1.15 * period) + 1):
            correlation = correlate_windows(
                samples[start : start + period], samples[start + direction * step :]
            )
            if correlation > best_correlation:
                best_step, best_correlation = step, correlation
        mark += direction * best_step
    return marks
