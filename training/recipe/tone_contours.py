"""Random citation-form pitch contours, which let any speaker's syllable carry any tone."""

import numpy as np
from numpy.random import Generator

from recipe.audio import FloatArray

# Semitones from the speaker's median pitch at five evenly spaced points of the final.
# The variants include the flatter second tone of Taiwan, the half third and the half fourth.
CONTOURS: dict[int, list[list[float]]] = {
    1: [[4, 4, 4, 4, 4], [3, 3.8, 4, 4, 3.6]],
    2: [[-1.5, -2.3, -1, 2, 5], [-2, -1.5, 0, 2.5, 4], [-1, -2, -2, -1, 1]],
    3: [
        [-2, -6, -8, -5, 0],
        [-3, -6, -8, -7, -4],
        [-1.5, -4, -6.5, -8, -8],
        [-2, -3.5, -5, -6, -7],
        [0, -1.5, -4, -6.5, -8],
    ],
    4: [[6, 5.5, 2, -3, -7], [6, 6, 4, 1, -1.5], [6, 4, 1, -2, -4]],
}
CREAK_PROBABILITY = 0.25
CREAK_CEILING_SEMITONES = -6


def draw_contour(random: Generator, tone: int, positions: FloatArray) -> FloatArray:
    """Return semitones at `positions`, which run from 0 to 1 over the final."""
    variants = CONTOURS[tone]
    points = np.array(variants[random.integers(len(variants))]) * random.uniform(0.55, 1.3)
    points += random.normal(0, 1) + random.normal(0, 0.3, len(points))
    polynomial = np.polyfit(np.linspace(0, 1, len(points)), points, len(points) - 1)
    jitter = random.normal(0, 0.08, len(positions))
    return np.polyval(polynomial, positions.clip(0, 1)) + jitter


def draw_creak_ratios(random: Generator, semitones: FloatArray) -> FloatArray:
    """Return pitch ratios that sometimes make the lowest part of a contour irregular."""
    is_creaky = (semitones < CREAK_CEILING_SEMITONES) & (random.random() < CREAK_PROBABILITY)
    return np.where(is_creaky, random.uniform(0.35, 0.9, len(semitones)), 1)
