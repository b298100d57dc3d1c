"""The training objective, and syllable accuracy on held-out speakers."""

import torch
from torch import Tensor

from recipe.audio import INT16_SCALE, OUTPUT_STRIDE
from recipe.batches import Batch
from recipe.features import MIN_PITCH_HZ, PITCH_BIN_COUNT, PITCH_BINS_PER_OCTAVE
from recipe.model import AcousticModel
from recipe.units import SILENCE
from recipe.utterances import SANDHI_TONE_LABEL, Utterance

LABEL_SMOOTHING = 0.05
STATE_LOSS_WEIGHT = 0.5
TONE_LOSS_WEIGHT = 1.5
PITCH_LOSS_WEIGHT = 0.3
TYPICAL_SYLLABLE_FRAMES = 24
PARTS = ["initial", "final", "tone"]


def compute_cross_entropy(log_probabilities: Tensor, labels: Tensor) -> Tensor:
    labelled = log_probabilities.gather(2, labels[:, :, None])[:, :, 0]
    return -torch.lerp(labelled, log_probabilities.mean(dim=2), LABEL_SMOOTHING)


def compute_masked_mean(values: Tensor, mask: Tensor) -> Tensor:
    return (values * mask).sum() / mask.sum().clamp(min=1)


def compute_pitch_loss(log_probabilities: Tensor, pitch_hz: Tensor) -> Tensor:
    bins = torch.arange(PITCH_BIN_COUNT, device=pitch_hz.device)
    positions = PITCH_BINS_PER_OCTAVE * torch.log2(pitch_hz.clamp(min=1) / MIN_PITCH_HZ)
    targets = torch.softmax(-((bins - positions[:, :, None]) ** 2) / 2, dim=2)
    return compute_masked_mean(-(targets * log_probabilities).sum(dim=2), pitch_hz > 0)


def compute_losses(outputs: dict[str, Tensor], batch: Batch) -> dict[str, Tensor]:
    states, initials, finals, tones, syllable_frames = batch.labels.unbind(dim=2)
    # A slow syllable has more frames than a fast one, but holds little more information.
    weights = (states != SILENCE) * (TYPICAL_SYLLABLE_FRAMES / syllable_frames.clamp(min=16)).sqrt()
    # The appended column is SANDHI_TONE_LABEL: the probability of tone 2 or tone 3.
    sandhi_column = outputs["tone"][:, :, 1:3].logsumexp(dim=2, keepdim=True)
    tone_outputs = torch.cat([outputs["tone"], sandhi_column], dim=2)
    voicing_loss = compute_cross_entropy(outputs["voicing"], (batch.pitch_hz > 0).long()).mean()
    return {
        "state": STATE_LOSS_WEIGHT * compute_cross_entropy(outputs["state"], states).mean(),
        "initial": (weights * compute_cross_entropy(outputs["initial"], initials)).mean(),
        "final": (weights * compute_cross_entropy(outputs["final"], finals)).mean(),
        "tone": TONE_LOSS_WEIGHT * (weights * compute_cross_entropy(tone_outputs, tones)).mean(),
        "pitch": PITCH_LOSS_WEIGHT * compute_pitch_loss(outputs["pitch"], batch.pitch_hz),
        "voicing": PITCH_LOSS_WEIGHT * voicing_loss,
    }


@torch.no_grad()
def measure_accuracy(model: AcousticModel, utterances: list[Utterance]) -> dict[str, float]:
    """Return the share of syllables whose most probable class is the label. Runs on the CPU."""
    matches: dict[str, list[bool]] = {part: [] for part in PARTS}
    for utterance in utterances:
        outputs = model(torch.tensor(utterance.clip.samples)[None] / INT16_SCALE)
        boundaries = utterance.boundaries // OUTPUT_STRIDE
        for (start, _, end), labels in zip(boundaries, utterance.labels, strict=True):
            for part, label in zip(PARTS, labels, strict=True):
                if (part, label) != ("tone", SANDHI_TONE_LABEL):
                    predicted = int(outputs[part][0, start:end].sum(dim=0).argmax())
                    matches[part].append(predicted == int(label))
    return {part: round(sum(values) / len(values), 4) for part, values in matches.items()}
