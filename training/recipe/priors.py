"""Removes part of the corpus's class frequencies from the model's predictions."""

import numpy as np
import torch

from recipe.model import ENCODER_STRIDE, OUTPUT_CLASSES, OUTPUT_SIZES, AcousticModel
from recipe.utterances import Utterance

# In the column order of Utterance.labels. 1 removes the whole prior, and 0 keeps it.
PRIOR_EXPONENTS = {"initial": 0.1, "final": 0.3, "tone": 0.8}


@torch.no_grad()
def reduce_class_priors(model: AcousticModel, utterances: list[Utterance]) -> None:
    """Shift the output biases, so that an unclear tone 3 is not heard as the commoner tone 4."""
    labels = np.concatenate([utterance.labels for utterance in utterances])
    bias_groups = model.head.bias.view(ENCODER_STRIDE, -1).split(OUTPUT_SIZES, dim=1)
    biases = dict(zip(OUTPUT_CLASSES, bias_groups, strict=True))
    for column, (part, exponent) in enumerate(PRIOR_EXPONENTS.items()):
        counts = torch.tensor(np.bincount(labels[:, column])[: len(OUTPUT_CLASSES[part])])
        biases[part].sub_(exponent * (counts / counts.max()).log())
