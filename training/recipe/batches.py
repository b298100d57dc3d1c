"""Packs examples into fixed-size batches."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from recipe.audio import HOP_LENGTH, OUTPUT_STRIDE
from recipe.examples import ExampleGenerator
from recipe.segments import LABEL_COLUMNS, Segment

BUCKET_FRAME_COUNTS = [48, 64, 80, 104, 136, 176, 232, 280, 352, 464, 560]
BATCH_FRAME_COUNT = 2_750
MIN_PADDING_FRAMES = 10


class Batch(NamedTuple):
    waveforms: Tensor
    # [batch, output frames, LABEL_COLUMNS]
    labels: Tensor
    pitch_hz: Tensor
    # The [start, end] sample indices of each example inside its padding.
    extents: Tensor
    vowel_expansions: Tensor


def pack_segments(random: Generator, segments: list[Segment], frame_count: int) -> Batch:
    """Crop or pad each segment to `frame_count` frames, at a random offset."""
    waveforms = np.zeros((len(segments), frame_count, HOP_LENGTH), np.float32)
    labels = np.zeros((len(segments), frame_count, len(LABEL_COLUMNS)), np.int64)
    pitch_hz = np.zeros((len(segments), frame_count), np.float32)
    extents = np.zeros((len(segments), 2), np.int64)
    for row, segment in enumerate(segments):
        length = min(frame_count, len(segment.labels))
        source_start = random.integers(len(segment.labels) - length + 1)
        target_start = random.integers(frame_count - length + 1)
        source = slice(source_start, source_start + length)
        target = slice(target_start, target_start + length)
        waveforms[row, target] = segment.samples.reshape(-1, HOP_LENGTH)[source]
        labels[row, target] = segment.labels[source]
        pitch_hz[row, target] = segment.pitch_hz[source]
        extents[row] = target.start * HOP_LENGTH, target.stop * HOP_LENGTH
    return Batch(
        torch.from_numpy(waveforms).flatten(1),
        torch.tensor(labels[:, ::OUTPUT_STRIDE]),
        torch.tensor(pitch_hz[:, ::OUTPUT_STRIDE]),
        torch.from_numpy(extents),
        torch.tensor([segment.vowel_expansion for segment in segments], dtype=torch.float32),
    )


def stream_batches(generator: ExampleGenerator) -> Iterator[Batch]:
    """Yield batches without end. Each holds about BATCH_FRAME_COUNT input frames."""
    random = np.random.default_rng()
    buckets = defaultdict(list)
    while True:
        segment = generator.draw_example(random)
        index = np.searchsorted(BUCKET_FRAME_COUNTS[:-1], len(segment.labels) + MIN_PADDING_FRAMES)
        frame_count = BUCKET_FRAME_COUNTS[index]
        buckets[frame_count].append(segment)
        if len(buckets[frame_count]) * frame_count >= BATCH_FRAME_COUNT:
            yield pack_segments(random, buckets.pop(frame_count), frame_count)
