"""Draws training examples: lone syllables, words and sentences, at native and learner tempos."""

from collections import defaultdict
from dataclasses import replace

import numpy as np
from numpy.random import Generator

from recipe.audio import HOP_LENGTH, INT16_SCALE
from recipe.sampling import (
    CITATION_EXPONENTS,
    CLEAR_TOKEN_EXPONENTS,
    SENTENCE_EXPONENTS,
    SyllableSampler,
)
from recipe.segments import (
    Segment,
    Span,
    Voice,
    concatenate_segments,
    create_silence,
    draw_log_uniform,
    draw_psola_voice,
    draw_resampled_voice,
    render_span,
    render_with_random_tone,
)
from recipe.utterances import Utterance, is_citation_form

SPEECH_MARGIN_FRAMES = 20


def draw_voice(random: Generator, utterance: Utterance) -> Voice:
    if random.random() < 0.45:
        return draw_resampled_voice(random)
    if is_citation_form(utterance):
        duration_range = (0.4, 1.4)
    else:
        duration_range = (1.2, 2.6) if random.random() < 0.25 else (0.75, 1.25)
    return draw_psola_voice(random, utterance, draw_log_uniform(random, *duration_range))


def draw_span(random: Generator, utterance: Utterance, index: int, syllable_count: int) -> Span:
    """Return up to `syllable_count` consecutive syllables that include the one at `index`."""
    last_first = len(utterance.labels) - syllable_count
    first = max(0, min(last_first, index - int(random.integers(syllable_count))))
    end = min(len(utterance.labels), first + syllable_count)
    margin_frames = int(random.integers(2, min(100, 15 * syllable_count)))
    return Span(utterance, first, end, margin_frames)


class ExampleGenerator:
    def __init__(self, utterances: list[Utterance]) -> None:
        citations = [utterance for utterance in utterances if is_citation_form(utterance)]
        sentences = [utterance for utterance in utterances if not is_citation_form(utterance)]
        self.citation_sampler = SyllableSampler(citations, CITATION_EXPONENTS)
        self.sentence_sampler = SyllableSampler(sentences, SENTENCE_EXPONENTS)
        self.clear_token_sampler = SyllableSampler(sentences, CLEAR_TOKEN_EXPONENTS)
        self.utterances_by_speaker = defaultdict(list)
        for utterance in utterances:
            self.utterances_by_speaker[utterance.clip.speaker].append(utterance)

    def draw_example(self, random: Generator) -> Segment:
        kinds = [self.draw_lone_syllable, self.draw_word, self.draw_sentence, self.draw_background]
        return kinds[int(random.choice(len(kinds), p=[0.60, 0.16, 0.20, 0.04]))](random)

    def draw_source(self, random: Generator, citation_share: float) -> tuple[Utterance, int]:
        if random.random() < citation_share:
            return self.citation_sampler.draw_syllable(random)
        return self.sentence_sampler.draw_syllable(random)

    def draw_background(self, random: Generator) -> Segment:
        """Return no speech: only channel noise, or the breaths and clicks around a sentence."""
        utterance, _ = self.sentence_sampler.draw_syllable(random)
        frames = utterance.clip.samples.reshape(-1, HOP_LENGTH)
        before = frames[: max(0, utterance.boundaries[0, 0] - SPEECH_MARGIN_FRAMES)]
        after = frames[utterance.boundaries[-1, 2] + SPEECH_MARGIN_FRAMES :]
        background = np.concatenate([before, after])
        if len(background) == 0 or random.random() < 0.4:
            return create_silence(int(draw_log_uniform(random, 30, 200)))
        samples = background.ravel().astype(np.float32) / INT16_SCALE
        return replace(create_silence(len(background)), samples=samples)

    def draw_lone_syllable(self, random: Generator) -> Segment:
        sampler = self.citation_sampler if random.random() < 0.4 else self.clear_token_sampler
        utterance, index = sampler.draw_syllable(random)
        span = draw_span(random, utterance, index, 1)
        if is_citation_form(utterance) and random.random() < 0.75:
            return render_span(random, span, draw_voice(random, utterance))
        if random.random() < 0.2:
            return render_span(random, span, draw_resampled_voice(random))
        start, _, end = utterance.boundaries[index]
        duration_ratio = min(4, draw_log_uniform(random, 18, 85) / (end - start))
        voice = draw_psola_voice(random, utterance, duration_ratio)
        return render_with_random_tone(random, span, voice)

    def draw_word(self, random: Generator) -> Segment:
        utterance, index = self.draw_source(random, citation_share=0.35)
        span = draw_span(random, utterance, index, int(random.integers(2, 6)))
        return render_span(random, span, draw_voice(random, utterance))

    def draw_sentence(self, random: Generator) -> Segment:
        if random.random() < 0.25:
            return self.draw_spliced_sentence(random)
        utterance, index = self.sentence_sampler.draw_syllable(random)
        span = draw_span(random, utterance, index, 20)
        return render_span(random, span, draw_voice(random, utterance))

    def draw_spliced_sentence(self, random: Generator) -> Segment:
        """Join unrelated spans of one speaker, so that context does not predict a syllable."""
        source, _ = self.draw_source(random, citation_share=0.25)
        voice = draw_voice(random, source)
        utterances = self.utterances_by_speaker[source.clip.speaker]
        pause_probability = random.random()
        segments = []
        for _ in range(7):
            utterance = utterances[random.integers(len(utterances))]
            first = int(random.integers(len(utterance.labels)))
            end = min(len(utterance.labels), first + int(random.integers(1, 5)))
            segments.append(render_span(random, Span(utterance, first, end, 2), voice))
            if random.random() < pause_probability:
                segments.append(create_silence(int(draw_log_uniform(random, 3, 70))))
        return concatenate_segments(segments)
