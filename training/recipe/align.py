"""Finds the syllable boundaries that give the acoustic model its frame labels.

Monophone Gaussians are trained from a flat start, then a small network refines their alignment.
"""

import argparse
import json
from collections import defaultdict
from pathlib import Path

import numpy as np
import torch
from scipy import fft
from torch import Tensor, nn

from recipe.audio import INT16_SCALE, IntArray
from recipe.clarity import measure_clarity
from recipe.corpus import Clip, load_clips
from recipe.features import LogMel
from recipe.hmm import CLASS_COUNT, SILENCE_CLASS, Graph, build_graph, find_best_path
from recipe.trimming import trim_boundaries

CEPSTRUM_LENGTH = 13
GAUSSIAN_ITERATION_COUNT = 7
NETWORK_ITERATION_COUNT = 3
NETWORK_STEP_COUNT = 6_000
CONTEXT_OFFSETS = torch.tensor([-4, -2, 0, 2, 4])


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


def align_clips(clips: list[Clip]) -> dict[str, dict[str, object]]:
    """Map each clip's path to the `boundaries` and `clarity` of its Utterance."""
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
    alignments = {}
    for clip, frames, graph, path in zip(clips, features, graphs, paths, strict=True):
        boundaries = trim_boundaries(clip.samples, path.searchsorted(graph.boundary_states))
        clarity = measure_clarity(model.compute_log_likelihoods(frames), clip.syllables, boundaries)
        alignments[clip.path] = {"boundaries": boundaries.tolist(), "clarity": clarity}
    return alignments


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
