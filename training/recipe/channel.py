"""Simulates rooms and microphones on whole batches."""

import math

import torch
from torch import Tensor
from torch.nn import functional

from recipe.audio import SAMPLE_RATE
from recipe.random_tensors import draw_curves, draw_mask, draw_uniform

IMPULSE_RESPONSE_LENGTH = 5_120
# A lone syllable has no context to make up for a masked consonant, so short examples get loud noise
# more often.
SHORT_EXAMPLE_SEC = 1.5
LOUD_NOISE_PROBABILITY = 0.3
SHORT_EXAMPLE_LOUD_NOISE_PROBABILITY = 0.55


def to_amplitude(decibels: Tensor) -> Tensor:
    return torch.exp(decibels * (math.log(10) / 20))


def normalize_power(waveforms: Tensor) -> Tensor:
    return waveforms * (waveforms.square().mean(dim=1, keepdim=True) + 1e-12).rsqrt()


def draw_impulse_responses(waveforms: Tensor) -> Tensor:
    times = torch.arange(IMPULSE_RESPONSE_LENGTH) / SAMPLE_RATE
    decays = to_amplitude(-60 * times / draw_uniform(waveforms, 0.08, 0.6))
    responses = functional.normalize(torch.randn_like(decays) * decays)
    responses *= to_amplitude(draw_uniform(waveforms, -20, 0)) * draw_mask(waveforms, 0.3)
    responses[:, 0] = 1
    return responses


def apply_filters(waveforms: Tensor) -> Tensor:
    """Apply reverberation, equalisation, and Butterworth high-pass and low-pass filters."""
    length = waveforms.shape[1] + IMPULSE_RESPONSE_LENGTH
    frequencies_hz = torch.fft.rfftfreq(length, 1 / SAMPLE_RATE) + 1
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
    frequencies_hz = torch.fft.rfftfreq(length, 1 / SAMPLE_RATE)
    # Half of the slopes are 0, because white noise hides consonants most.
    slopes = draw_uniform(waveforms, -1.1, 1.1).clamp(max=0)
    gains = torch.exp((frequencies_hz + 40).log() * slopes)
    ripple_db = draw_uniform(gains, -3, 6).clamp(min=0)
    gains *= to_amplitude(draw_curves(waveforms, 24, gains.shape[1]) * ripple_db)
    noise = normalize_power(torch.fft.irfft(torch.randn_like(gains, dtype=torch.cfloat) * gains))
    noise *= to_amplitude(5 * draw_curves(waveforms, 10, length) * draw_mask(waveforms, 0.3))
    times = torch.arange(length) / SAMPLE_RATE
    hum = torch.sin(2 * math.pi * times * draw_uniform(waveforms, 48, 125)) ** 3
    return normalize_power(noise + 3 * hum * draw_mask(waveforms, 0.08))


def draw_noise_db(waveforms: Tensor) -> Tensor:
    is_short = waveforms.shape[1] < SHORT_EXAMPLE_SEC * SAMPLE_RATE
    loud_probability = SHORT_EXAMPLE_LOUD_NOISE_PROBABILITY if is_short else LOUD_NOISE_PROBABILITY
    loud_db, quiet_db = draw_uniform(waveforms, -22, -10), draw_uniform(waveforms, -65, -22)
    return torch.where(draw_mask(waveforms, loud_probability), loud_db, quiet_db)


def draw_clicks(waveforms: Tensor) -> Tensor:
    """Return one short burst a row, like a finger touching the phone."""
    length = waveforms.shape[1]
    delays = torch.arange(length) - draw_uniform(waveforms, 0, length)
    envelopes = torch.exp(-delays.abs() / draw_uniform(waveforms, 20, 300)) * (delays > 0)
    return envelopes * to_amplitude(draw_uniform(waveforms, -20, 6))


def draw_beeps(waveforms: Tensor) -> Tensor:
    """Return one steady tone a row, from a sine to a square wave, like a phone's notification."""
    times = torch.arange(waveforms.shape[1]) / SAMPLE_RATE
    frequencies_hz = 2 ** draw_uniform(waveforms, 7, 11.5)
    tones = torch.sin(2 * math.pi * frequencies_hz * times) * draw_uniform(waveforms, 0.5, 2) ** 2
    distances = (times - draw_uniform(waveforms, 0, float(times[-1]))).abs()
    return tones.clamp(-1, 1) * (distances < draw_uniform(waveforms, 0.04, 0.5))


def simulate_channel(waveforms: Tensor, extents: Tensor) -> Tensor:
    starts, ends = extents[:, :1], extents[:, 1:]
    # The speech has unit power inside its extent, so a noise level is a negated SNR.
    speech = normalize_power(apply_filters(waveforms))
    speech *= ((ends - starts) / waveforms.shape[1]).sqrt()
    speech = torch.where(draw_mask(speech, 0.1), 3 * torch.tanh(speech / 3), speech)
    noise = draw_room_noise(speech)
    babble = (speech.roll(1, 0) + speech.roll(2, 0) + speech.roll(3, 0)).flip(1)
    babble *= to_amplitude(draw_uniform(speech, -36, -20)) * draw_mask(speech, 0.1)
    clicks = noise.roll(1, 0) * draw_clicks(speech) * draw_mask(speech, 0.15)
    has_speech = waveforms.any(dim=1, keepdim=True)
    mixture = speech + noise * to_amplitude(draw_noise_db(speech)) + clicks + babble * has_speech
    has_beep = (~has_speech & draw_mask(speech, 0.5))[:, 0]
    mixture[has_beep] += draw_beeps(speech[has_beep])
    # The exported graph pads recordings with zeros, so some examples end in digital silence.
    indices = torch.arange(waveforms.shape[1])
    is_padding = ((indices < starts) | (indices >= ends)) & draw_mask(speech, 0.6)
    return mixture.masked_fill(is_padding, 0)
