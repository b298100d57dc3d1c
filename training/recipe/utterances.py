"""Joins clips with their alignments, and separates the calibration speakers."""

import json
import zlib
from collections import Counter, defaultdict
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from recipe.audio import FloatArray, IntArray
from recipe.corpus import Clip
from recipe.units import FINALS, INITIALS, TONES

# A third tone before another third tone is spoken as tone 2 or tone 3, depending on phrasing.
SANDHI_TONE_LABEL = len(TONES)
# Sets with these prefixes hold careful speech in citation form. The rest hold read sentences.
CITATION_SET_PREFIXES = ("words", "syllables")
MAX_SYLLABLE_FRAMES = 130
MIN_SENTENCE_SYLLABLES = 5
MIN_SENTENCE_CLARITY = 0.2
CALIBRATION_SPEAKER_INTERVAL = 8
CALIBRATION_CLIP_COUNTS = range(4, 21)


@dataclass(frozen=True)
class Utterance:
    clip: Clip
    # One [start, final start, end] row of frame indices a syllable.
    boundaries: IntArray
    # One [initial, final, tone] row of class indices a syllable.
    labels: IntArray
    # The probability that each syllable sounds like its initial and its final.
    clarity: FloatArray
    speaker_pitch_hz: float


def is_citation_form(utterance: Utterance) -> bool:
    return utterance.clip.set_name.startswith(CITATION_SET_PREFIXES)


def encode_labels(clip: Clip) -> IntArray:
    next_tones = [syllable.tone for syllable in clip.syllables[1:]] + [0]
    return np.array(
        [
            [
                INITIALS.index(syllable.initial),
                FINALS.index(syllable.final),
                SANDHI_TONE_LABEL if syllable.tone == next_tone == 3 else syllable.tone - 1,
            ]
            for syllable, next_tone in zip(clip.syllables, next_tones, strict=True)
        ]
    )


def compute_speaker_pitches(clips: list[Clip]) -> dict[str, float]:
    tracks = defaultdict(list)
    for clip in clips:
        tracks[clip.speaker].append(clip.pitch_hz[clip.pitch_hz > 0])
    return {speaker: float(np.median(np.concatenate(tracks[speaker]))) for speaker in tracks}


def is_plausibly_aligned(clip: Clip, boundaries: IntArray, clarity: FloatArray) -> bool:
    """Return False when the audio probably differs from its transcript."""
    if len(clarity) >= MIN_SENTENCE_SYLLABLES and clarity.mean() < MIN_SENTENCE_CLARITY:
        return False
    durations = boundaries[:, 2] - boundaries[:, 0]
    has_voice = [clip.pitch_hz[start:end].any() for _, start, end in boundaries]
    has_valid_durations = durations.min() > 0 and durations.max() <= MAX_SYLLABLE_FRAMES
    return bool(has_valid_durations and np.mean(has_voice) >= 0.8)


def load_utterances(clips: list[Clip], alignments_path: Path) -> list[Utterance]:
    alignments = json.loads(alignments_path.read_text())
    boundaries = {path: np.array(alignment["boundaries"]) for path, alignment in alignments.items()}
    clarity = {path: np.array(alignment["clarity"]) for path, alignment in alignments.items()}
    aligned_clips = [
        clip
        for clip in clips
        if is_plausibly_aligned(clip, boundaries[clip.path], clarity[clip.path])
    ]
    speaker_pitches = compute_speaker_pitches(aligned_clips)
    return [
        Utterance(
            clip,
            boundaries[clip.path],
            encode_labels(clip),
            clarity[clip.path],
            speaker_pitches[clip.speaker],
        )
        for clip in aligned_clips
    ]


def select_calibration_speakers(clips: list[Clip]) -> set[str]:
    """Return a stable sample of the speakers with few clips. The model is not trained on them."""
    return {
        speaker
        for speaker, clip_count in Counter(clip.speaker for clip in clips).items()
        if clip_count in CALIBRATION_CLIP_COUNTS
        and zlib.crc32(speaker.encode()) % CALIBRATION_SPEAKER_INTERVAL == 0
    }
