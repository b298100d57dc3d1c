"""Input features. They are part of the exported graph, so serving has no second implementation."""

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from recipe.audio import HOP_LENGTH, SAMPLE_RATE, FloatArray

MEL_BAND_COUNT = 80
MEL_WINDOW_LENGTH = 400
MEL_EDGES_HZ = np.geomspace(700 + 60, 700 + 7_600, MEL_BAND_COUNT + 2) - 700
# With this many frames of speech, half of their mean spectrum is attributed to the microphone.
BAND_MEAN_PRIOR_FRAMES = 60

PITCH_BIN_COUNT = 80
PITCH_WINDOW_LENGTH = 720
MIN_PITCH_HZ = 60
PITCH_BINS_PER_OCTAVE = 24
PITCH_BINS_HZ = MIN_PITCH_HZ * 2 ** (np.arange(PITCH_BIN_COUNT) / PITCH_BINS_PER_OCTAVE)

# Power more than 70 dB below the loudest band of the recording is treated as silence.
POWER_FLOOR = 1e-7


def to_tensor(values: FloatArray) -> Tensor:
    return torch.tensor(values, dtype=torch.float32)


def to_relative_log_power(power: Tensor) -> Tensor:
    """Return log power relative to each recording's maximum, scaled to about [-2, 2]."""
    relative_power = power / power.amax(dim=(1, 2), keepdim=True).clamp(min=1e-12)
    return torch.log(relative_power.clamp(min=POWER_FLOOR)) / 4 + 2


class PowerSpectrum(nn.Module):
    """A short-time DFT at `frequencies_hz`: [batch, samples] to [batch, frequencies, frames]."""

    def __init__(self, window_length: int, frequencies_hz: FloatArray) -> None:
        super().__init__()
        phases = 2 * np.pi * np.outer(frequencies_hz, np.arange(window_length)) / SAMPLE_RATE
        basis = np.concatenate([np.cos(phases), np.sin(phases)]) * np.hanning(window_length)
        self.register_buffer("basis", to_tensor(basis[:, None]), persistent=False)
        self.padding = (window_length - HOP_LENGTH) // 2

    def forward(self, waveform: Tensor) -> Tensor:
        spectrum = functional.conv1d(waveform[:, None], self.basis, None, HOP_LENGTH, self.padding)
        real, imaginary = spectrum.chunk(2, dim=1)
        return real * real + imaginary * imaginary


class LogMel(nn.Module):
    """Maps [batch, samples] to [batch, mel bands, frames]."""

    def __init__(self) -> None:
        super().__init__()
        frequencies_hz = np.linspace(0, SAMPLE_RATE / 2, 256, endpoint=False)
        filters = [
            np.interp(frequencies_hz, MEL_EDGES_HZ[band : band + 3], [0, 1, 0])
            for band in range(MEL_BAND_COUNT)
        ]
        self.spectrum = PowerSpectrum(MEL_WINDOW_LENGTH, frequencies_hz)
        self.register_buffer("filters", to_tensor(np.array(filters)), persistent=False)

    def forward(self, waveform: Tensor) -> Tensor:
        return to_relative_log_power(self.filters @ self.spectrum(waveform))


def subtract_band_means(log_mel: Tensor) -> Tensor:
    """Remove the channel's response. A lone syllable keeps most of its mean: that is its vowel."""
    speech_weights = torch.sigmoid(6 * (log_mel.amax(dim=1, keepdim=True) - 0.9))
    band_sums = (log_mel * speech_weights).sum(dim=2, keepdim=True)
    return log_mel - band_sums / (speech_weights.sum(dim=2, keepdim=True) + BAND_MEAN_PRIOR_FRAMES)


class PitchSalience(nn.Module):
    """Maps [batch, samples] to [batch, 4, pitch bins, frames].

    The channels are two autocorrelations at each bin's period, of the spectrum compressed to
    different degrees, and the log power at the bin's first two harmonics.
    """

    channel_count = 4

    def __init__(self) -> None:
        super().__init__()
        step_hz = 15.0
        frequencies_hz = 50 + step_hz * np.arange(128)
        taper = np.hanning(2 * len(frequencies_hz))[len(frequencies_hz) :]
        cosines = np.cos(2 * np.pi * frequencies_hz / PITCH_BINS_HZ[:, None])
        harmonics_hz = np.concatenate([PITCH_BINS_HZ, 2 * PITCH_BINS_HZ])
        interpolation = np.maximum(0, 1 - np.abs(harmonics_hz[:, None] - frequencies_hz) / step_hz)
        self.spectrum = PowerSpectrum(PITCH_WINDOW_LENGTH, frequencies_hz)
        self.register_buffer("taper", to_tensor(taper[:, None]), persistent=False)
        self.register_buffer("cosines", to_tensor(cosines), persistent=False)
        self.register_buffer("interpolation", to_tensor(interpolation), persistent=False)

    def forward(self, waveform: Tensor) -> Tensor:
        power = self.spectrum(waveform)
        magnitude = power.sqrt()
        autocorrelations = [self.autocorrelate(magnitude), self.autocorrelate(magnitude.sqrt())]
        harmonics = to_relative_log_power(self.interpolation @ power).chunk(2, dim=1)
        return torch.stack([*autocorrelations, *harmonics], dim=1)

    def autocorrelate(self, spectrum: Tensor) -> Tensor:
        """Return the normalised autocorrelation, scaled to the range of the log powers."""
        tapered = spectrum * self.taper
        return 6 * (self.cosines @ tapered) / tapered.sum(dim=1, keepdim=True).clamp(min=1e-6)
