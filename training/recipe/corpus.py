"""Reads a clip list, and decodes and analyses its audio once."""

import csv
import pickle
from concurrent.futures import ProcessPoolExecutor
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import numpy as np
import soundfile
from scipy import signal

from recipe.audio import HOP_LENGTH, INT16_SCALE, SAMPLE_RATE, FloatArray, IntArray
from recipe.pitch import find_pitch_marks, track_pitch
from recipe.units import FINALS, Syllable, parse_pinyin


@dataclass(frozen=True)
class Clip:
    path: str
    set_name: str
    speaker: str
    syllables: list[Syllable]
    samples: IntArray
    pitch_hz: FloatArray
    pitch_marks: IntArray


def load_clips(list_path: Path, output_directory: Path, worker_count: int) -> list[Clip]:
    """Return the clips of `list_path`. The result is cached in `output_directory`."""
    cache_path = output_directory / f"{list_path.stem}-clips.pickle"
    if cache_path.exists():
        with cache_path.open("rb") as cache_file:
            cached_clips: list[Clip] = pickle.load(cache_file)
        return cached_clips
    with list_path.open(encoding="utf-8") as list_file:
        reader = csv.DictReader(list_file, delimiter="\t", quoting=csv.QUOTE_NONE)
        rows = [row for row in reader if has_known_finals(row["pinyin"])]
    with ProcessPoolExecutor(worker_count) as executor:
        clips = list(executor.map(partial(read_clip, list_path.parent), rows, chunksize=32))
    output_directory.mkdir(parents=True, exist_ok=True)
    with cache_path.open("wb") as output_file:
        pickle.dump(clips, output_file, protocol=pickle.HIGHEST_PROTOCOL)
    return clips


def has_known_finals(pinyin: str) -> bool:
    """Return False for interjections such as ng and yo, which have no class."""
    return all(syllable.final in FINALS for syllable in parse_pinyin(pinyin))


def read_clip(base_directory: Path, row: dict[str, str]) -> Clip:
    channels, sample_rate = soundfile.read(base_directory / row["path"], always_2d=True)
    samples = signal.resample_poly(channels.mean(axis=1), SAMPLE_RATE, sample_rate)
    samples = samples[: len(samples) // HOP_LENGTH * HOP_LENGTH]
    samples = (samples / max(np.abs(samples).max(), 1e-6)).astype(np.float32)
    pitch_hz = track_pitch(samples)
    return Clip(
        path=row["path"],
        set_name=row["set"],
        speaker=row["speaker"],
        syllables=parse_pinyin(row["pinyin"]),
        samples=(samples * INT16_SCALE).astype(np.int16),
        pitch_hz=pitch_hz,
        pitch_marks=find_pitch_marks(samples, pitch_hz),
    )
