"""Augmentation of the mel frequency axis."""

import numpy as np
import torch
from torch import Tensor

from recipe.features import MEL_BAND_COUNT, MEL_EDGES_HZ, to_tensor
from recipe.random_tensors import draw_curves, draw_uniform

MASK_COUNT = 2
# Careful speech opens the jaw: the first formant of a rises, and that of i and u stays.
VOWEL_EXPANSION_BANDS = to_tensor(np.interp(MEL_EDGES_HZ[1:-1], [400, 900, 1_800], [0, 3.5, 0]))


def draw_band_warps(vowel_expansions: Tensor) -> Tensor:
    """Return [rows, bands, bands] matrices that warp the axis unevenly and mask random bands."""
    rows = vowel_expansions[:, None]
    bands = torch.arange(MEL_BAND_COUNT)
    shifts = 0.8 * draw_curves(rows, 6, MEL_BAND_COUNT)
    shifts += rows * draw_uniform(rows, 0.2, 1) * VOWEL_EXPANSION_BANDS
    positions = (bands - shifts).clamp(0, MEL_BAND_COUNT - 1)
    warps = (1 - (positions[:, :, None] - bands).abs()).clamp(min=0)
    for _ in range(MASK_COUNT):
        distances = (bands - draw_uniform(rows, 0, MEL_BAND_COUNT)).abs()
        warps *= (distances > draw_uniform(rows, -3, 5))[:, :, None]
    return warps
