"""Simulates rooms and microphones on whole batches, on the training device."""

import math

import torch
from torch import Tensor
from torch.nn import functional

from recipe.audio import SAMPLE_RATE

IMPULSE_RESPONSE_LENGTH = 5_120


def draw_uniform(batch: Tensor, low: float, high: float) -> Tensor:
    """Return one value for each row of `batch`, with shape [rows, 1]."""
    return torch.empty(len(batch), 1, device=batch.device).uniform_(low, high)


def draw_mask(batch: Tensor, probability: float) -> Tensor:
    return draw_uniform(batch, 0, 1) < probability


def draw_curves(batch: Tensor, point_count: int, length: int) -> Tensor:
    """Return one piecewise-linear curve through standard normal points for each row."""
    points = torch.randn(len(batch), point_count, device=batch.device)
    positions = torch.linspace(0, point_count - 1, length, device=batch.device)
    distances = positions - torch.arange(point_count, device=batch.device)[:, None]
    return points @ (1 - distances.abs()).clamp(min=0)


def to_amplitude(decibels: Tensor) -> Tensor:
    return torch.exp(decibels * (math.log(10) / 20))


def normalize_power(waveforms: Tensor) -> Tensor:
    return waveforms * (waveforms.square().mean(dim=1, keepdim=True) + 1e-12).rsqrt()


def draw_impulse_responses(waveforms: Tensor) -> Tensor:
    times = torch.arange(IMPULSE_RESPONSE_LENGTH, device=waveforms.device) / SAMPLE_RATE
    decays = to_amplitude(-60 * times / draw_uniform(waveforms, 0.08, 0.6))
    responses = functional.normalize(torch.randn_like(decays) * decays)
    responses *= to_amplitude(draw_uniform(waveforms, -20, 0)) * draw_mask(waveforms, 0.3)
    responses[:, 0] = 1
    return responses


def apply_filters(waveforms: Tensor) -> Tensor:
    """Apply reverberation, equalisation, and Butterworth high-pass and low-pass filters."""
    length = waveforms.shape[1] + IMPULSE_RESPONSE_LENGTH
    frequencies_hz = torch.fft.rfftfreq(length, 1 / SAMPLE_RATE, device=waveforms.device) + 1
    # The square root makes the equaliser's bands narrower at low frequencies.
    band_indices = (511 * (frequencies_hz / frequencies_hz[-1]).sqrt()).long()
    equalizer = draw_curves(waveforms, 9, 512)[:, band_indices] * draw_uniform(waveforms, 0, 7)
    high_pass = torch.sigmoid(4 * torch.log(frequencies_hz / draw_uniform(waveforms, 3, 17) ** 2))
    low_pass = torch.sigmoid(
        24 * torch.log(draw_uniform(waveforms, 4_800, 20_000) / frequencies_hz)
    )
    gains = to_amplitude(equalizer) * (high_pass * low_pass).sqrt()
    response = torch.fft.rfft(draw_impulse_responses(waveforms), length) * gains
    return torch.fft.irfft(torch.fft.rfft(waveforms, length) * response)[:, : waveforms.shape[1]]


def draw_room_noise(waveforms: Tensor) -> Tensor:
    """Return unit-power coloured noise, sometimes with a varying level or with mains hum."""
    length = waveforms.shape[1]
    frequencies_hz = torch.fft.rfftfreq(length, 1 / SAMPLE_RATE, device=waveforms.device)
    gains = torch.exp((frequencies_hz + 40).log() * draw_uniform(waveforms, -1.1, 0.1))
    gains *= to_amplitude(draw_curves(waveforms, 24, gains.shape[1]) * draw_uniform(gains, 0, 6))
    noise = normalize_power(torch.fft.irfft(torch.randn_like(gains, dtype=torch.cfloat) * gains))
    noise *= to_amplitude(5 * draw_curves(waveforms, 10, length) * draw_mask(waveforms, 0.3))
    times = torch.arange(length, device=waveforms.device) / SAMPLE_RATE
    hum = torch.sin(2 * math.pi * times * draw_uniform(waveforms, 48, 125)) ** 3
    return normalize_power(noise + 3 * hum * draw_mask(waveforms, 0.08))


def draw_clicks(waveforms: Tensor) -> Tensor:
    """Return one short burst a row, like a finger touching the phone."""
    length = waveforms.shape[1]
    delays = torch.arange(length, device=waveforms.device) - draw_uniform(waveforms, 0, length)
    envelopes = torch.exp(-delays.abs() / draw_uniform(waveforms, 20, 300)) * (delays > 0)
    return envelopes * to_amplitude(draw_uniform(waveforms, -20, 6))


def simulate_channel(waveforms: Tensor, extents: Tensor) -> Tensor:
    starts, ends = extents[:, :1], extents[:, 1:]
    # The speech has unit power inside its extent, so the noise levels below are negated SNRs.
    speech = normalize_power(apply_filters(waveforms))
    speech *= ((ends - starts) / waveforms.shape[1]).sqrt()
    speech = torch.where(draw_mask(speech, 0.1), 3 * torch.tanh(speech / 3), speech)
    noise = draw_room_noise(speech)
    noise_db = torch.where(
        draw_mask(speech, 0.4), draw_uniform(speech, -24, -10), draw_uniform(speech, -65, -24)
    )
    babble = (speech.roll(1, 0) + speech.roll(2, 0) + speech.roll(3, 0)).flip(1)
    babble *= to_amplitude(draw_uniform(speech, -36, -20)) * draw_mask(speech, 0.1)
    clicks = noise.roll(1, 0) * draw_clicks(speech) * draw_mask(speech, 0.15)
    has_speech = waveforms.any(dim=1, keepdim=True)
    mixture = speech + noise * to_amplitude(noise_db) + clicks + babble * has_speech
    # The exported graph pads recordings with zeros, so some examples end in digital silence.
    indices = torch.arange(waveforms.shape[1], device=waveforms.device)
    is_padding = ((indices < starts) | (indices >= ends)) & draw_mask(speech, 0.6)
    return mixture.masked_fill(is_padding, 0)


def distort_bands(log_mel: Tensor, mask_count: int) -> Tensor:
    """Warp the frequency axis unevenly, as vocal tracts differ, and mask random bands."""
    band_count = log_mel.shape[1]
    bands = torch.arange(band_count, device=log_mel.device)
    positions = (bands + 0.8 * draw_curves(log_mel, 6, band_count)).clamp(0, band_count - 1)
    weights = (1 - (positions[:, :, None] - bands).abs()).clamp(min=0)
    for _ in range(mask_count):
        distances = (bands - draw_uniform(log_mel, 0, band_count)).abs()
        weights *= (distances > draw_uniform(log_mel, -2, 6))[:, :, None]
    return weights @ log_mel
