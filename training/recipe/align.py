"""Finds the syllable boundaries that give the acoustic model its frame labels.

Monophone Gaussians are trained from a flat start, then a small network refines their alignment.
"""

import argparse
import json
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from numba import njit
from scipy import fft
from torch import Tensor, nn

from recipe.audio import INT16_SCALE, FloatArray, IntArray
from recipe.corpus import Clip, load_clips
from recipe.features import LogMel
from recipe.trimming import trim_boundaries
from recipe.units import FINALS, INITIALS

SILENCE_CLASS = 0
STATES_PER_INITIAL = 2
STATES_PER_FINAL = 4
FIRST_FINAL_CLASS = len(INITIALS) * STATES_PER_INITIAL
CLASS_COUNT = FIRST_FINAL_CLASS + len(FINALS) * STATES_PER_FINAL
CEPSTRUM_LENGTH = 13
GAUSSIAN_ITERATION_COUNT = 7
NETWORK_ITERATION_COUNT = 2
NETWORK_STEP_COUNT = 3_000
CONTEXT_OFFSETS = torch.tensor([-4, -2, 0, 2, 4])


@dataclass(frozen=True)
class Graph:
    """A left-to-right HMM with an optional silence state around each syllable."""

    classes: IntArray
    # One row a syllable: its first state, its final's first state, and the silence after it.
    boundary_states: IntArray


def build_graph(clip: Clip) -> Graph:
    classes = [SILENCE_CLASS]
    boundary_states = []
    for syllable in clip.syllables:
        start = len(classes)
        if syllable.initial:
            first_class = INITIALS.index(syllable.initial) * STATES_PER_INITIAL
            classes += range(first_class, first_class + STATES_PER_INITIAL)
        final_start = len(classes)
        first_class = FIRST_FINAL_CLASS + FINALS.index(syllable.final) * STATES_PER_FINAL
        classes += range(first_class, first_class + STATES_PER_FINAL)
        boundary_states.append([start, final_start, len(classes)])
        classes.append(SILENCE_CLASS)
    return Graph(np.array(classes), np.array(boundary_states))


def compute_features(clips: list[Clip]) -> list[Tensor]:
    """Return cepstra with their first two derivatives, normalised for each speaker."""
    log_mel = LogMel()
    features = []
    indices_by_speaker = defaultdict(list)
    for index, clip in enumerate(clips):
        waveform = torch.tensor(clip.samples) / INT16_SCALE
        # Dither keeps digital silence from collapsing the variance of the silence Gaussian.
        bands = log_mel(waveform[None] + 5e-4 * torch.randn(len(waveform)))[0].T.numpy()
        cepstra = fft.dct(bands)[:, :CEPSTRUM_LENGTH]
        deltas = np.gradient(cepstra, axis=0)
        features.append(torch.tensor(np.hstack([cepstra, deltas, np.gradient(deltas, axis=0)])))
        indices_by_speaker[clip.speaker].append(index)
    for indices in indices_by_speaker.values():
        voiced = torch.cat([features[index][clips[index].pitch_hz > 0] for index in indices])
        deviation, mean = torch.std_mean(voiced, dim=0)
        for index in indices:
            features[index] = torch.nan_to_num((features[index] - mean) / deviation)
    return features


def create_flat_path(clip: Clip, graph: Graph) -> IntArray:
    """Spread the speech states evenly over the voiced frames and a margin before them."""
    is_speech = np.convolve(clip.pitch_hz > 0, np.ones(12))[9:-2] > 0
    speech_states = np.flatnonzero(graph.classes != SILENCE_CLASS)
    positions = np.linspace(0, len(speech_states), is_speech.sum(), endpoint=False)
    path = np.zeros(len(is_speech), np.int64)
    path[is_speech] = speech_states[positions.astype(int)]
    return path


@njit(cache=True)
def find_best_path(log_likelihoods: FloatArray, classes: IntArray) -> IntArray:
    """Return the state of each frame on the Viterbi path."""
    frame_count, state_count = len(log_likelihoods), len(classes)
    scores = np.full(state_count, -np.inf)
    scores[0] = 0
    steps = np.zeros((frame_count, state_count), np.int8)
    for frame in range(frame_count):
        for state in range(state_count - 1, -1, -1):
            step = 1 if state > 0 and scores[state - 1] > scores[state] else 0
            follows_silence = state > 1 and classes[state - 1] == SILENCE_CLASS
            if follows_silence and scores[state - 2] > scores[state - step]:
                step = 2
            scores[state] = scores[state - step] + log_likelihoods[frame, classes[state]]
            steps[frame, state] = step
    path = np.zeros(frame_count, np.int64)
    state = state_count - 1 if scores[-1] > scores[-2] else state_count - 2
    for frame in range(frame_count - 1, -1, -1):
        path[frame] = state
        state -= steps[frame, state]
    return path


def collect_labels(graphs: list[Graph], paths: list[IntArray]) -> Tensor:
    labels = [graph.classes[path] for graph, path in zip(graphs, paths, strict=True)]
    return torch.tensor(np.concatenate(labels))


class GaussianModel:
    """One diagonal Gaussian a class."""

    def __init__(self, frames: Tensor, labels: Tensor) -> None:
        counts = torch.bincount(labels, minlength=CLASS_COUNT).clamp(min=1)[:, None]
        zeros = torch.zeros(CLASS_COUNT, frames.shape[1])
        self.means = zeros.index_add(0, labels, frames) / counts
        second_moments = zeros.index_add(0, labels, frames**2) / counts
        self.precisions = 1 / (second_moments - self.means**2).clamp(min=0.05)

    def compute_log_likelihoods(self, frames: Tensor) -> Tensor:
        constants = (self.precisions.log() - self.means**2 * self.precisions).sum(dim=1)
        linear_terms = frames @ (self.means * self.precisions).T
        return linear_terms + (constants - frames**2 @ self.precisions.T) / 2


def stack_context(frames: Tensor, indices: Tensor) -> Tensor:
    return frames[(indices[:, None] + CONTEXT_OFFSETS).clamp(0, len(frames) - 1)].flatten(1)


class NetworkModel:
    """A perceptron whose context is too short to move a boundary away from its sound."""

    def __init__(self, frames: Tensor, labels: Tensor) -> None:
        self.log_priors = torch.bincount(labels, minlength=CLASS_COUNT).clamp(min=1).log()
        self.network = nn.Sequential(
            nn.Linear(len(CONTEXT_OFFSETS) * frames.shape[1], 256),
            nn.ReLU(),
            nn.Linear(256, 256),
            nn.ReLU(),
            nn.Linear(256, CLASS_COUNT),
        )
        optimizer = torch.optim.Adam(self.network.parameters())
        schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, 4e-3, NETWORK_STEP_COUNT)
        for indices in torch.randint(len(frames), (NETWORK_STEP_COUNT, 512)):
            logits = self.network(stack_context(frames, indices))
            optimizer.zero_grad()
            nn.functional.cross_entropy(logits, labels[indices]).backward()
            optimizer.step()
            schedule.step()

    @torch.no_grad()
    def compute_log_likelihoods(self, frames: Tensor) -> Tensor:
        return self.network(stack_context(frames, torch.arange(len(frames)))) - self.log_priors / 2


def align_clips(clips: list[Clip]) -> dict[str, list[list[int]]]:
    """Map each clip's path to one [start, final start, end] frame triple a syllable."""
    features = compute_features(clips)
    all_frames = torch.cat(features)
    graphs = [build_graph(clip) for clip in clips]
    paths = [create_flat_path(clip, graph) for clip, graph in zip(clips, graphs, strict=True)]
    for iteration in range(GAUSSIAN_ITERATION_COUNT + NETWORK_ITERATION_COUNT):
        model_class = GaussianModel if iteration < GAUSSIAN_ITERATION_COUNT else NetworkModel
        model = model_class(all_frames, collect_labels(graphs, paths))
        paths = [
            find_best_path(model.compute_log_likelihoods(frames).numpy(), graph.classes)
            for frames, graph in zip(features, graphs, strict=True)
        ]
        print(f"iteration {iteration}: {model_class.__name__}", flush=True)
    return {
        clip.path: trim_boundaries(clip.samples, path.searchsorted(graph.boundary_states)).tolist()
        for clip, graph, path in zip(clips, graphs, paths, strict=True)
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("list_path", type=Path)
    parser.add_argument("--output-directory", type=Path, default=Path("output"))
    parser.add_argument("--worker-count", type=int, default=2)
    arguments = parser.parse_args()
    torch.manual_seed(0)
    clips = load_clips(arguments.list_path, arguments.output_directory, arguments.worker_count)
    (arguments.output_directory / "alignments.json").write_text(json.dumps(align_clips(clips)))


if __name__ == "__main__":
    main()
