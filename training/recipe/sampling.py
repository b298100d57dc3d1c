"""Weighted sampling of the corpus's syllables."""

from collections import Counter
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from recipe.utterances import Utterance

MAX_WEIGHTED_FRAME_COUNT = 35


@dataclass(frozen=True)
class WeightExponents:
    """How strongly each property of a syllable raises its weight. 0 ignores the property."""

    duration: float
    clarity: float
    speaker_rarity: float
    spelling_rarity: float


CITATION_EXPONENTS = WeightExponents(duration=2, clarity=1, speaker_rarity=0.5, spelling_rarity=0.7)
# A syllable cut from a sentence stands in for a learner's only if it is long and clear.
CLEAR_TOKEN_EXPONENTS = WeightExponents(
    duration=2, clarity=2, speaker_rarity=0.35, spelling_rarity=0.7
)
# Nearly uniform: with steeper weights, the model memorises the few sentences that it sees most.
SENTENCE_EXPONENTS = WeightExponents(duration=0, clarity=0, speaker_rarity=0.3, spelling_rarity=0.3)


class SyllableSampler:
    def __init__(self, utterances: list[Utterance], exponents: WeightExponents) -> None:
        self.entries = [
            (utterance, index) for utterance in utterances for index in range(len(utterance.labels))
        ]
        speaker_counts = Counter(utterance.clip.speaker for utterance, _ in self.entries)
        speaker_sizes = np.array([speaker_counts[entry[0].clip.speaker] for entry in self.entries])
        boundaries = np.concatenate([utterance.boundaries for utterance in utterances])
        durations = (boundaries[:, 2] - boundaries[:, 0]).clip(max=MAX_WEIGHTED_FRAME_COUNT)
        clarity = np.concatenate([utterance.clarity for utterance in utterances]) + 1e-3
        weights = durations**exponents.duration * clarity**exponents.clarity
        weights /= speaker_sizes**exponents.speaker_rarity
        spellings = np.concatenate([utterance.labels[:, :2] for utterance in utterances])
        _, indices = np.unique(spellings, axis=0, return_inverse=True)
        spelling_weights = np.bincount(indices, weights)[indices]
        self.cumulative_weights = np.cumsum(weights / spelling_weights**exponents.spelling_rarity)

    def draw_syllable(self, random: Generator) -> tuple[Utterance, int]:
        weight = random.uniform(0, self.cumulative_weights[-1])
        return self.entries[int(np.searchsorted(self.cumulative_weights, weight))]
