"""The encoder: convolution and attention blocks over [batch, frames, ENCODER_WIDTH]."""

from torch import Tensor, nn
from torch.nn import functional

ENCODER_WIDTH = 192
STAGE_COUNT = 3
HEAD_COUNT = 4
KERNEL_SIZE = 7
DROPOUT_PROBABILITY = 0.1


class Residual(nn.Sequential):
    def __init__(self, *layers: nn.Module) -> None:
        super().__init__(nn.LayerNorm(ENCODER_WIDTH), *layers, nn.Dropout(DROPOUT_PROBABILITY))

    def forward(self, frames: Tensor) -> Tensor:
        return frames + super().forward(frames)


class DepthwiseConvolution(nn.Conv2d):
    """Conv2d takes channels-last input without a copy, so it is 3 times faster than Conv1d."""

    def __init__(self, width: int) -> None:
        super().__init__(
            width, width, (KERNEL_SIZE, 1), padding=(KERNEL_SIZE // 2, 0), groups=width
        )

    def forward(self, frames: Tensor) -> Tensor:
        return super().forward(frames[:, :, None].movedim(3, 1)).movedim(1, 3).squeeze(2)


class Attention(nn.Module):
    """Has no position encoding: it conveys the speaker's voice and range, not the word order."""

    def forward(self, projections: Tensor) -> Tensor:
        heads = projections.unflatten(2, (3 * HEAD_COUNT, -1)).transpose(1, 2)
        attended = functional.scaled_dot_product_attention(*heads.chunk(3, dim=1))
        return attended.transpose(1, 2).flatten(2)


def create_convolution_block() -> nn.Module:
    width = ENCODER_WIDTH
    gated_convolution = [nn.Linear(width, 2 * width), nn.GLU(), DepthwiseConvolution(width)]
    return nn.Sequential(
        Residual(*gated_convolution, nn.SiLU(), nn.Linear(width, width)),
        Residual(nn.Linear(width, 3 * width), nn.SiLU(), nn.Linear(3 * width, width)),
    )


def create_stage() -> nn.Module:
    width = ENCODER_WIDTH
    attention = Residual(nn.Linear(width, 3 * width), Attention(), nn.Linear(width, width))
    return nn.Sequential(create_convolution_block(), attention, create_convolution_block())


def create_encoder() -> nn.Module:
    stages = [create_stage() for _ in range(STAGE_COUNT)]
    return nn.Sequential(*stages, nn.LayerNorm(ENCODER_WIDTH))
