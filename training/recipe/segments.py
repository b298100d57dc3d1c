"""Renders consecutive syllables of an utterance in another voice and tempo, with frame labels."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from recipe.audio import HOP_LENGTH, INT16_SCALE, FloatArray, IntArray
from recipe.psola import overlap_add, resample_audio
from recipe.tone_contours import draw_contour, draw_creak_ratios
from recipe.units import CODA, NUCLEUS, ONSET
from recipe.utterances import Utterance, is_citation_form

LABEL_COLUMNS = ["state", "initial", "final", "tone", "syllable_frame_count"]
TARGET_PITCH_RANGE_HZ = (85, 340)
UNASPIRATED_INITIALS = {"b", "d", "g", "j", "z", "zh"}


@dataclass(frozen=True)
class Voice:
    pitch_ratio: float
    formant_ratio: float
    duration_ratio: float
    # Plain resampling ties the three ratios together, but leaves no PSOLA artefacts.
    is_resampled: bool = False


@dataclass(frozen=True)
class Span:
    """The syllables of `utterance` from index `first` up to, but not including, `end`."""

    utterance: Utterance
    first: int
    end: int
    # How much of the recording's own silence to keep on each side, at most.
    margin_frames: int


@dataclass(frozen=True)
class Segment:
    samples: FloatArray
    # One row of LABEL_COLUMNS a frame.
    labels: IntArray
    pitch_hz: FloatArray
    # From 0 to 1: how far draw_band_warps should move the vowels towards careful speech.
    vowel_expansion: float = 0


def draw_log_uniform(random: Generator, low: float, high: float) -> float:
    return float(low * (high / low) ** random.random())


def draw_resampled_voice(random: Generator) -> Voice:
    speed = draw_log_uniform(random, 0.85, 1.18)
    return Voice(speed, speed, 1 / speed, is_resampled=True)


def draw_psola_voice(random: Generator, utterance: Utterance, duration_ratio: float) -> Voice:
    pitch_ratio = draw_log_uniform(random, 0.8, 1.25)
    if random.random() < 0.7:
        pitch_ratio = draw_log_uniform(random, *TARGET_PITCH_RANGE_HZ) / utterance.speaker_pitch_hz
    # Across men, women and children, formants rise by about 16% for each octave of pitch.
    formant_ratio = pitch_ratio**0.22 * random.lognormal(0, 0.05)
    return Voice(pitch_ratio, formant_ratio, duration_ratio)


def draw_vowel_expansion(random: Generator, span: Span, voice: Voice) -> float:
    """Stretched running speech keeps its reduced vowels, which real slow speech does not have."""
    if is_citation_form(span.utterance):
        # Few voices speak citation forms, so their jaw opening is varied too.
        return random.random()
    return float(np.clip(np.log2(voice.duration_ratio), 0, 1))


def find_source_range(span: Span) -> tuple[int, int]:
    boundaries = span.utterance.boundaries
    earliest = boundaries[span.first - 1, 2] if span.first > 0 else 0
    is_last = span.end == len(boundaries)
    latest = len(span.utterance.clip.pitch_hz) if is_last else boundaries[span.end, 0]
    start = max(earliest, boundaries[span.first, 0] - span.margin_frames)
    return int(start), int(min(latest, boundaries[span.end - 1, 2] + span.margin_frames))


def draw_time_warp(random: Generator, span: Span, voice: Voice) -> tuple[FloatArray, IntArray]:
    """Return the source position of each output frame edge, and the output syllable boundaries."""
    start, end = find_source_range(span)
    boundaries = span.utterance.boundaries[span.first : span.end] - start
    syllables = span.utterance.clip.syllables[span.first : span.end]
    durations = np.full(end - start, voice.duration_ratio if voice.is_resampled else 1.0)
    if not voice.is_resampled:
        for syllable, (onset, final_start, final_end) in zip(syllables, boundaries, strict=True):
            # Slow speech lengthens mainly the final. A lengthened b or z would sound aspirated.
            exponents = (0, 0.3) if syllable.initial in UNASPIRATED_INITIALS else (0.1, 0.9)
            durations[onset:final_start] = voice.duration_ratio ** random.uniform(*exponents)
            positions = np.arange(final_end - final_start) / (final_end - final_start) - 0.5
            tilt = 1 + random.uniform(-0.8, 0.8) * positions
            durations[final_start:final_end] = voice.duration_ratio * tilt
    output_edges = np.concatenate([[0], np.cumsum(durations)])
    frame_edges = np.arange(int(output_edges[-1]) + 1)
    source_frames = np.interp(frame_edges, output_edges, np.arange(start, end + 1))
    return source_frames, output_edges[boundaries].astype(int)


def create_frame_labels(frame_count: int, boundaries: IntArray, labels: IntArray) -> IntArray:
    frame_labels = np.zeros((frame_count, len(LABEL_COLUMNS)), np.int16)
    for (start, final_start, end), syllable_labels in zip(boundaries, labels, strict=True):
        nucleus_start = max(final_start, start + max(2, (end - start) // 6))
        coda_start = (nucleus_start + end) // 2
        frame_labels[start:nucleus_start, 0] = ONSET
        frame_labels[nucleus_start:coda_start, 0] = NUCLEUS
        frame_labels[coda_start:end, 0] = CODA
        frame_labels[start:end, 1:] = *syllable_labels, end - start
    return frame_labels


def draw_consonant_gains(random: Generator, pitch_hz: FloatArray) -> FloatArray:
    """Return a gain for each sample. Voices and noise suppressors vary the consonants' level."""
    frame_gains = np.where(pitch_hz > 0, 1, 10 ** (random.triangular(-20, 0, 5) / 20))
    frame_positions = np.arange(len(pitch_hz) * HOP_LENGTH) / HOP_LENGTH - 0.5
    return np.interp(frame_positions, np.arange(len(pitch_hz)), frame_gains)


def synthesize_audio(
    random: Generator, span: Span, voice: Voice, source_frames: FloatArray, pitch_hz: FloatArray
) -> FloatArray:
    clip = span.utterance.clip
    samples: FloatArray
    if voice.is_resampled:
        samples = resample_audio(clip.samples, source_frames)
    else:
        source = (clip.samples, clip.pitch_hz, clip.pitch_marks)
        samples = overlap_add(*source, source_frames, pitch_hz, voice.formant_ratio, random)
        samples *= draw_consonant_gains(random, pitch_hz)
    fade_in_length = HOP_LENGTH // 2
    fade_out_length = min(len(samples) // 3, int(draw_log_uniform(random, 1, 16) * HOP_LENGTH))
    samples[:fade_in_length] *= np.arange(fade_in_length) / fade_in_length
    samples[-fade_out_length:] *= np.arange(fade_out_length, 0, -1) / fade_out_length
    return samples / INT16_SCALE


def render_span(random: Generator, span: Span, voice: Voice) -> Segment:
    source_frames, boundaries = draw_time_warp(random, span, voice)
    utterance = span.utterance
    pitch_hz = utterance.clip.pitch_hz[source_frames[:-1].astype(int)].astype(np.float64)
    if not voice.is_resampled:
        range_ratio = random.uniform(0.7, 1.3)
        pitch_hz = (
            utterance.speaker_pitch_hz * (pitch_hz / utterance.speaker_pitch_hz) ** range_ratio
        )
    pitch_hz *= voice.pitch_ratio
    labels = create_frame_labels(len(pitch_hz), boundaries, utterance.labels[span.first : span.end])
    samples = synthesize_audio(random, span, voice, source_frames, pitch_hz)
    return Segment(samples, labels, pitch_hz, draw_vowel_expansion(random, span, voice))


def render_with_random_tone(random: Generator, span: Span, voice: Voice) -> Segment:
    """Render a one-syllable `span` with the citation contour of a tone from 1 to 4."""
    source_frames, boundaries = draw_time_warp(random, span, voice)
    utterance = span.utterance
    is_voiced = utterance.clip.pitch_hz[source_frames[:-1].astype(int)] > 0
    _, final_start, end = boundaries[0]
    voiced_frames = final_start + np.flatnonzero(is_voiced[final_start:end])
    if len(voiced_frames) < max(8, 0.7 * (end - final_start)):
        return render_span(random, span, voice)
    tone = int(random.integers(1, 5))
    positions = (np.arange(len(is_voiced)) - voiced_frames[0]) / np.ptp(voiced_frames)
    semitones = draw_contour(random, tone, positions)
    pitch_hz = is_voiced * utterance.speaker_pitch_hz * voice.pitch_ratio * 2 ** (semitones / 12)
    creak_ratios = draw_creak_ratios(random, semitones)
    samples = synthesize_audio(random, span, voice, source_frames, pitch_hz * creak_ratios)
    # A voice is quieter at the bottom of its range.
    gains = 10 ** (random.uniform(0, 0.9) * (semitones - semitones.max()) / 20)
    samples *= np.repeat(gains, HOP_LENGTH)
    initial, final, _ = utterance.labels[span.first]
    labels = create_frame_labels(len(pitch_hz), boundaries, np.array([[initial, final, tone - 1]]))
    pitch_hz = np.where(creak_ratios == 1, pitch_hz, 0)
    return Segment(samples, labels, pitch_hz, draw_vowel_expansion(random, span, voice))


def create_silence(frame_count: int) -> Segment:
    return Segment(
        np.zeros(frame_count * HOP_LENGTH, np.float32),
        np.zeros((frame_count, len(LABEL_COLUMNS)), np.int16),
        np.zeros(frame_count),
    )


def concatenate_segments(segments: list[Segment]) -> Segment:
    return Segment(
        np.concatenate([segment.samples for segment in segments]),
        np.concatenate([segment.labels for segment in segments]),
        np.concatenate([segment.pitch_hz for segment in segments]),
        max(segment.vowel_expansion for segment in segments),
    )
