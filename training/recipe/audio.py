"""Sample formats and time units shared by every stage."""

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
# Alignments, pitch tracks and input features use 10 ms frames.
HOP_LENGTH = 160
# The model emits one output frame for this many input frames.
OUTPUT_STRIDE = 2
INT16_SCALE = 32_767

FloatArray = NDArray[np.floating]
IntArray = NDArray[np.integer]
