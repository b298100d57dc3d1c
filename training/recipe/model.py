"""The acoustic model: a waveform in, and a description of the current syllable for each frame."""

from dataclasses import dataclass

import torch
from torch import Tensor, nn
from torch.nn import functional

from recipe.audio import OUTPUT_STRIDE
from recipe.channel import distort_bands
from recipe.features import MEL_BAND_COUNT, PITCH_BIN_COUNT, LogMel, PitchSalience
from recipe.units import FINALS, INITIALS, STATES, TONES

HEAD_COUNT = 4
KERNEL_SIZE = 7
PITCH_CHANNELS = 8
# The encoder runs on groups of this many output frames, which halves its cost.
ENCODER_STRIDE = 2
OUTPUT_SIZES = {
    "state": len(STATES),
    "initial": len(INITIALS),
    "final": len(FINALS),
    "tone": len(TONES),
    "pitch": PITCH_BIN_COUNT,
    "voicing": 2,
}


@dataclass(frozen=True)
class ModelSize:
    width: int
    stage_count: int
    mel_channels: int
    band_mask_count: int
    dropout: float


MODEL_SIZES = {
    "small": ModelSize(width=160, stage_count=2, mel_channels=16, band_mask_count=0, dropout=0),
    "large": ModelSize(width=256, stage_count=4, mel_channels=32, band_mask_count=2, dropout=0.1),
}


class Subsampler(nn.Module):
    """Maps [batch, channels, bins, input frames] to [batch, encoder frames, width]."""

    def __init__(self, input_channels: int, channels: int, bin_count: int, width: int) -> None:
        super().__init__()
        self.convolutions = nn.Sequential(
            nn.Conv2d(input_channels, channels, (5, 4), (2, OUTPUT_STRIDE), (2, 1)),
            nn.ReLU(),
            nn.Conv2d(channels, 2 * channels, (3, 4), (2, ENCODER_STRIDE), (1, 1)),
            nn.ReLU(),
        )
        self.projection = nn.Linear(2 * channels * bin_count // 4, width)
        self.norm = nn.LayerNorm(width)

    def forward(self, features: Tensor) -> Tensor:
        return self.norm(self.projection(self.convolutions(features).flatten(1, 2).mT))


class Residual(nn.Sequential):
    def __init__(self, size: ModelSize, *layers: nn.Module) -> None:
        super().__init__(nn.LayerNorm(size.width), *layers, nn.Dropout(size.dropout))

    def forward(self, frames: Tensor) -> Tensor:
        return frames + super().forward(frames)


class DepthwiseConvolution(nn.Conv1d):
    def __init__(self, width: int) -> None:
        super().__init__(width, width, KERNEL_SIZE, padding=KERNEL_SIZE // 2, groups=width)

    def forward(self, frames: Tensor) -> Tensor:
        return super().forward(frames.mT).mT.contiguous()


class Attention(nn.Module):
    """Has no position encoding: it conveys the speaker's voice and range, not the word order."""

    def forward(self, projections: Tensor) -> Tensor:
        heads = projections.unflatten(2, (3 * HEAD_COUNT, -1)).transpose(1, 2)
        attended = functional.scaled_dot_product_attention(*heads.chunk(3, dim=1))
        return attended.transpose(1, 2).flatten(2)


def create_convolution_block(size: ModelSize) -> nn.Module:
    width = size.width
    gated_convolution = [nn.Linear(width, 2 * width), nn.GLU(), DepthwiseConvolution(width)]
    return nn.Sequential(
        Residual(size, *gated_convolution, nn.SiLU(), nn.Linear(width, width)),
        Residual(size, nn.Linear(width, 3 * width), nn.SiLU(), nn.Linear(3 * width, width)),
    )


def create_stage(size: ModelSize) -> nn.Module:
    width = size.width
    attention = Residual(size, nn.Linear(width, 3 * width), Attention(), nn.Linear(width, width))
    return nn.Sequential(create_convolution_block(size), attention, create_convolution_block(size))


class AcousticModel(nn.Module):
    def __init__(self, size: ModelSize) -> None:
        super().__init__()
        self.band_mask_count = size.band_mask_count
        self.log_mel = LogMel()
        self.pitch_salience = PitchSalience()
        self.mel_subsampler = Subsampler(1, size.mel_channels, MEL_BAND_COUNT, size.width)
        self.pitch_subsampler = Subsampler(
            PitchSalience.channel_count, PITCH_CHANNELS, PITCH_BIN_COUNT, size.width
        )
        stages = [create_stage(size) for _ in range(size.stage_count)]
        self.encoder = nn.Sequential(*stages, nn.LayerNorm(size.width))
        self.head = nn.Linear(size.width, ENCODER_STRIDE * sum(OUTPUT_SIZES.values()))

    def forward(self, waveforms: Tensor) -> dict[str, Tensor]:
        """Return [batch, output frames, classes] log probabilities for each of OUTPUT_SIZES."""
        log_mel = self.log_mel(waveforms)
        if self.training:
            log_mel = distort_bands(log_mel, self.band_mask_count)
        salience = self.pitch_salience(waveforms)
        with torch.autocast(waveforms.device.type, torch.bfloat16, enabled=waveforms.is_cuda):
            frames = self.mel_subsampler(log_mel[:, None]) + self.pitch_subsampler(salience)
            logits = self.head(self.encoder(frames))
        logits = logits.float().unflatten(2, (ENCODER_STRIDE, -1)).flatten(1, 2)
        groups = logits.split(list(OUTPUT_SIZES.values()), dim=2)
        return {
            name: group.log_softmax(2) for name, group in zip(OUTPUT_SIZES, groups, strict=True)
        }
