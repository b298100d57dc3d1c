"""The hidden Markov model of forced alignment: its classes, a clip's graph, and the search."""

from dataclasses import dataclass

import numpy as np
from numba import njit

from recipe.audio import FloatArray, IntArray
from recipe.corpus import Clip
from recipe.units import FINALS, INITIALS

SILENCE_CLASS = 0
STATES_PER_INITIAL = 2
STATES_PER_FINAL = 4
FIRST_FINAL_CLASS = len(INITIALS) * STATES_PER_INITIAL
CLASS_COUNT = FIRST_FINAL_CLASS + len(FINALS) * STATES_PER_FINAL


@dataclass(frozen=True)
class Graph:
    """A left-to-right HMM with an optional silence state around each syllable."""

    classes: IntArray
    # One row a syllable: its first state, its final's first state, and the silence after it.
    boundary_states: IntArray


def build_graph(clip: Clip) -> Graph:
    classes = [SILENCE_CLASS]
    boundary_states = []
    for syllable in clip.syllables:
        start = len(classes)
        if syllable.initial:
            first_class = INITIALS.index(syllable.initial) * STATES_PER_INITIAL
            classes += range(first_class, first_class + STATES_PER_INITIAL)
        final_start = len(classes)
        first_class = FIRST_FINAL_CLASS + FINALS.index(syllable.final) * STATES_PER_FINAL
        classes += range(first_class, first_class + STATES_PER_FINAL)
        boundary_states.append([start, final_start, len(classes)])
        classes.append(SILENCE_CLASS)
    return Graph(np.array(classes), np.array(boundary_states))


@njit(cache=True)
def find_best_path(log_likelihoods: FloatArray, classes: IntArray) -> IntArray:
    """Return the state of each frame on the Viterbi path."""
    frame_count, state_count = len(log_likelihoods), len(classes)
    scores = np.full(state_count, -np.inf)
    scores[0] = 0
    steps = np.zeros((frame_count, state_count), np.int8)
    for frame in range(frame_count):
        for state in range(state_count - 1, -1, -1):
            step = 1 if state > 0 and scores[state - 1] > scores[state] else 0
            follows_silence = state > 1 and classes[state - 1] == SILENCE_CLASS
            if follows_silence and scores[state - 2] > scores[state - step]:
                step = 2
            scores[state] = scores[state - step] + log_likelihoods[frame, classes[state]]
            steps[frame, state] = step
    path = np.zeros(frame_count, np.int64)
    state = state_count - 1 if scores[-1] > scores[-2] else state_count - 2
    for frame in range(frame_count - 1, -1, -1):
        path[frame] = state
        state -= steps[frame, state]
    return path
