"""Rates how clearly each aligned syllable was spoken.

Many speakers merge sh with s or -n with -ng, and running speech reduces ao towards ou. Such a
token is a wrong example of a learner's careful syllable.
"""

from torch import Tensor

from recipe.audio import IntArray
from recipe.hmm import FIRST_FINAL_CLASS, STATES_PER_FINAL, STATES_PER_INITIAL
from recipe.units import FINALS, INITIALS, Syllable

# How many independent frames a sound counts as. Higher moves clarity closer to 0 or 1.
EFFECTIVE_FRAME_COUNT = 3


def compute_posterior(log_likelihoods: Tensor, state_count: int, label: int) -> float:
    """`log_likelihoods` is [frames, sounds * state_count]. With no frames, return 1."""
    if len(log_likelihoods) == 0:
        return 1.0
    sound_scores = log_likelihoods.unflatten(1, (-1, state_count)).logsumexp(dim=2).mean(dim=0)
    return float((EFFECTIVE_FRAME_COUNT * sound_scores).softmax(dim=0)[label])


def measure_clarity(
    log_likelihoods: Tensor, syllables: list[Syllable], boundaries: IntArray
) -> list[float]:
    """Return the probability that each syllable sounds like its initial and its final."""
    initial_scores, final_scores = log_likelihoods.tensor_split([FIRST_FINAL_CLASS], dim=1)
    clarity = []
    for syllable, (start, final_start, end) in zip(syllables, boundaries, strict=True):
        initial_posterior = compute_posterior(
            initial_scores[start:final_start], STATES_PER_INITIAL, INITIALS.index(syllable.initial)
        )
        final_posterior = compute_posterior(
            final_scores[final_start:end], STATES_PER_FINAL, FINALS.index(syllable.final)
        )
        clarity.append(round(initial_posterior * final_posterior, 4))
    return clarity
