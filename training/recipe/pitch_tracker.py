"""The model's own pitch tracker, and the speaker-independent contour that it derives."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from recipe.audio import OUTPUT_STRIDE
from recipe.features import PITCH_BIN_COUNT, PITCH_BINS_PER_OCTAVE, PitchSalience

TRACKER_WIDTH = 80
PEAK_RADIUS_BINS = 3
# The centres of the soft one-hot code of relative pitch.
LEVELS_SEMITONES = list(range(-12, 13, 2))
# 1.2 s: long enough to span the neighbouring syllables, short enough to follow declination.
LOCAL_MEAN_FRAMES = 61
CONTOUR_CHANNEL_COUNT = len(LEVELS_SEMITONES) + 7


class PitchTracker(nn.Module):
    """Maps PitchSalience to [batch, output frames, classes] log probabilities."""

    def __init__(self) -> None:
        super().__init__()
        width = TRACKER_WIDTH
        input_width = PitchSalience.channel_count * PITCH_BIN_COUNT
        self.projection = nn.Conv1d(input_width, width, OUTPUT_STRIDE, OUTPUT_STRIDE)
        self.recording_context = nn.Conv1d(width, width, 1)
        self.near_context = nn.Conv1d(width, width, 3, padding=1)
        self.far_context = nn.Conv1d(width, width, 5, padding=6, dilation=3)
        self.head = nn.Conv1d(width, PITCH_BIN_COUNT + 2, 1)
        # The autocorrelations give each peak its exact position. The network chooses the peak.
        self.salience_weights = nn.Parameter(torch.tensor([1.0, 1.0, 0.0, 0.0])[:, None, None])

    def forward(self, salience: Tensor) -> dict[str, Tensor]:
        hidden = self.projection(salience.flatten(1, 2)).relu()
        recording_context = self.recording_context(hidden.mean(dim=2, keepdim=True))
        hidden = hidden + (self.near_context(hidden) + recording_context).relu()
        hidden = hidden + self.far_context(hidden).relu()
        pitch, voicing = self.head(hidden).split([PITCH_BIN_COUNT, 2], dim=1)
        peaks = functional.avg_pool1d((salience * self.salience_weights).sum(dim=1), OUTPUT_STRIDE)
        return {"pitch": (pitch + peaks).mT.log_softmax(2), "voicing": voicing.mT.log_softmax(2)}


def decode_pitch(log_probabilities: Tensor) -> tuple[Tensor, Tensor]:
    """Return each frame's semitones above MIN_PITCH_HZ, and the probability of that peak.

    Only the bins around the peak count, so that a second octave is not averaged in.
    """
    bins = torch.arange(PITCH_BIN_COUNT)
    distances = (bins - log_probabilities.argmax(dim=-1, keepdim=True)).abs()
    weights = log_probabilities.exp() * (distances <= PEAK_RADIUS_BINS)
    confidence = weights.sum(dim=-1)
    return (weights * bins).sum(dim=-1) / confidence * (12 / PITCH_BINS_PER_OCTAVE), confidence


def compute_local_sum(values: Tensor) -> Tensor:
    window = torch.ones(1, 1, LOCAL_MEAN_FRAMES)
    return functional.conv1d(values[:, None], window, padding=LOCAL_MEAN_FRAMES // 2)[:, 0]


def compute_contour(track: dict[str, Tensor]) -> Tensor:
    """Map a PitchTracker's output to [batch, CONTOUR_CHANNEL_COUNT, output frames]."""
    semitones, confidence = decode_pitch(track["pitch"].detach())
    voicing = track["voicing"].detach()[:, :, 1].exp()
    weights = voicing * confidence
    # The fourth power keeps a long silence from pulling the means.
    mean_weights = weights**4 + 1e-6
    weighted = semitones * mean_weights
    level = semitones - weighted.sum(dim=1, keepdim=True) / mean_weights.sum(dim=1, keepdim=True)
    local_level = semitones - compute_local_sum(weighted) / compute_local_sum(mean_weights)
    slope = semitones - functional.pad(semitones[:, :-1], (1, 0))
    previous_weights = functional.pad(weights[:, :-1], (1, 0))
    scalars = [
        (semitones - 18) / 12,
        4 * torch.tanh(level / 8),
        4 * torch.tanh(local_level / 8),
        2 * torch.tanh(slope / 0.6) * previous_weights,
        4 * torch.tanh(slope / 3) * previous_weights,
        confidence,
    ]
    level_code = 2 * torch.exp(
        -((level[:, None] - torch.tensor(LEVELS_SEMITONES)[:, None]) ** 2) / 4
    )
    voiced_channels = torch.cat([torch.stack(scalars, dim=1), level_code], dim=1)
    return torch.cat([voiced_channels * weights[:, None], voicing[:, None]], dim=1)
