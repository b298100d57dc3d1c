"""The acoustic model: a waveform in, and a description of the current syllable for each frame."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from recipe.audio import OUTPUT_STRIDE
from recipe.channel import distort_bands
from recipe.features import MEL_BAND_COUNT, PITCH_BIN_COUNT, LogMel, PitchSalience
from recipe.units import FINALS, INITIALS, STATES, TONES

WIDTH = 256
STAGE_COUNT = 4
HEAD_COUNT = 4
KERNEL_SIZE = 9
DROPOUT = 0.1
OUTPUT_SIZES = {
    "state": len(STATES),
    "initial": len(INITIALS),
    "final": len(FINALS),
    "tone": len(TONES),
    "pitch": PITCH_BIN_COUNT,
    "voicing": 2,
}


class Subsampler(nn.Module):
    """Maps [batch, channels, bins, input frames] to [batch, output frames, WIDTH]."""

    def __init__(self, input_channels: int, hidden_channels: int, bin_count: int) -> None:
        super().__init__()
        self.convolutions = nn.Sequential(
            nn.Conv2d(input_channels, hidden_channels, (5, 3), (2, OUTPUT_STRIDE), (2, 1)),
            nn.ReLU(),
            nn.Conv2d(hidden_channels, hidden_channels, (5, 3), (2, 1), (2, 1)),
            nn.ReLU(),
        )
        self.projection = nn.Linear(hidden_channels * bin_count // 4, WIDTH)
        self.norm = nn.LayerNorm(WIDTH)

    def forward(self, features: Tensor) -> Tensor:
        return self.norm(self.projection(self.convolutions(features).flatten(1, 2).mT))


class Residual(nn.Sequential):
    def __init__(self, *layers: nn.Module) -> None:
        super().__init__(nn.LayerNorm(WIDTH), *layers, nn.Dropout(DROPOUT))

    def forward(self, frames: Tensor) -> Tensor:
        return frames + super().forward(frames)


class DepthwiseConvolution(nn.Conv1d):
    def __init__(self) -> None:
        super().__init__(WIDTH, WIDTH, KERNEL_SIZE, padding=KERNEL_SIZE // 2, groups=WIDTH)

    def forward(self, frames: Tensor) -> Tensor:
        return super().forward(frames.mT).mT.contiguous()


class Attention(nn.Module):
    """Has no position encoding: it conveys the speaker's voice and range, not the word order."""

    def forward(self, projections: Tensor) -> Tensor:
        heads = projections.unflatten(2, (3 * HEAD_COUNT, WIDTH // HEAD_COUNT)).transpose(1, 2)
        attended = functional.scaled_dot_product_attention(*heads.chunk(3, dim=1))
        return attended.transpose(1, 2).flatten(2)


def create_convolution_block() -> nn.Module:
    return nn.Sequential(
        Residual(
            nn.Linear(WIDTH, 2 * WIDTH),
            nn.GLU(),
            DepthwiseConvolution(),
            nn.SiLU(),
            nn.Linear(WIDTH, WIDTH),
        ),
        Residual(nn.Linear(WIDTH, 3 * WIDTH), nn.SiLU(), nn.Linear(3 * WIDTH, WIDTH)),
    )


def create_stage() -> nn.Module:
    return nn.Sequential(
        create_convolution_block(),
        Residual(nn.Linear(WIDTH, 3 * WIDTH), Attention(), nn.Linear(WIDTH, WIDTH)),
        create_convolution_block(),
    )


class AcousticModel(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.log_mel = LogMel()
        self.pitch_salience = PitchSalience()
        self.mel_subsampler = Subsampler(1, 48, MEL_BAND_COUNT)
        self.pitch_subsampler = Subsampler(PitchSalience.channel_count, 16, PITCH_BIN_COUNT)
        self.encoder = nn.Sequential(*(create_stage() for _ in range(STAGE_COUNT)))
        self.head = nn.Sequential(nn.LayerNorm(WIDTH), nn.Linear(WIDTH, sum(OUTPUT_SIZES.values())))

    def forward(self, waveforms: Tensor) -> dict[str, Tensor]:
        """Return [batch, output frames, classes] log probabilities for each of OUTPUT_SIZES."""
        log_mel = self.log_mel(waveforms)
        if self.training:
            log_mel = distort_bands(log_mel)
        salience = self.pitch_salience(waveforms)
        with torch.autocast(waveforms.device.type, torch.bfloat16, enabled=waveforms.is_cuda):
            frames = self.mel_subsampler(log_mel[:, None]) + self.pitch_subsampler(salience)
            logits = self.head(self.encoder(frames))
        groups = logits.float().split(list(OUTPUT_SIZES.values()), dim=2)
        return {
            name: group.log_softmax(2) for name, group in zip(OUTPUT_SIZES, groups, strict=True)
        }
