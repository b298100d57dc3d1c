"""Random values for augmentation, drawn independently for each row of a batch."""

import torch
from torch import Tensor
from torch.nn import functional


def draw_uniform(batch: Tensor, low: float, high: float) -> Tensor:
    """Return one value for each row of `batch`, with shape [rows, 1]."""
    return torch.empty(len(batch), 1).uniform_(low, high)


def draw_mask(batch: Tensor, probability: float) -> Tensor:
    return draw_uniform(batch, 0, 1) < probability


def draw_curves(batch: Tensor, point_count: int, length: int) -> Tensor:
    """Return one piecewise-linear curve through standard normal points for each row."""
    points = torch.randn(len(batch), 1, point_count)
    return functional.interpolate(points, length, mode="linear", align_corners=True)[:, 0]
