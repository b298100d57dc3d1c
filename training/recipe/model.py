"""The acoustic model: a waveform in, and a description of the current syllable for each frame."""

import torch
from torch import Tensor, nn

from recipe.audio import OUTPUT_STRIDE
from recipe.encoder import ENCODER_WIDTH, create_encoder
from recipe.features import MEL_BAND_COUNT, LogMel, PitchSalience, subtract_band_means
from recipe.pitch_tracker import CONTOUR_CHANNEL_COUNT, PitchTracker, compute_contour
from recipe.units import FINALS, INITIALS, STATES, TONES

MEL_CHANNELS = 24
CONTOUR_WIDTH = 64
# The encoder runs on groups of this many output frames, which halves its cost.
ENCODER_STRIDE = 2
OUTPUT_CLASSES = {"state": STATES, "initial": INITIALS, "final": FINALS, "tone": TONES}
OUTPUT_SIZES = [len(classes) for classes in OUTPUT_CLASSES.values()]


class MelSubsampler(nn.Module):
    """Maps [batch, mel bands, input frames] to [batch, encoder frames, ENCODER_WIDTH]."""

    def __init__(self) -> None:
        super().__init__()
        channels = MEL_CHANNELS
        self.convolutions = nn.Sequential(
            nn.Conv2d(2, channels, (4, 5), (OUTPUT_STRIDE, 2), (1, 2)),
            nn.ReLU(inplace=True),
            nn.Conv2d(channels, 2 * channels, (4, 3), (ENCODER_STRIDE, 2), (1, 1)),
            nn.ReLU(inplace=True),
            nn.Conv2d(2 * channels, 2 * channels, (3, 5), (1, 2), (1, 2)),
            nn.SiLU(),
            nn.Conv2d(2 * channels, 4 * channels, (1, 3), 1, (0, 1)),
            nn.SiLU(),
        )
        self.projection = nn.Linear(4 * channels * MEL_BAND_COUNT // 8, ENCODER_WIDTH)
        self.norm = nn.LayerNorm(ENCODER_WIDTH)

    def forward(self, log_mel: Tensor) -> Tensor:
        images = torch.stack([log_mel.mT, subtract_band_means(log_mel).mT], dim=3).movedim(3, 1)
        return self.norm(self.projection(self.convolutions(images).movedim(1, 3).flatten(2)))


class AcousticModel(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.log_mel = LogMel()
        self.pitch_salience = PitchSalience()
        self.pitch_tracker = PitchTracker()
        self.mel_subsampler = MelSubsampler()
        self.contour_subsampler = nn.Sequential(
            nn.Conv1d(CONTOUR_CHANNEL_COUNT, CONTOUR_WIDTH, 7, padding=3),
            nn.SiLU(),
            nn.Conv1d(CONTOUR_WIDTH, ENCODER_WIDTH, 4, ENCODER_STRIDE, 1),
        )
        self.encoder = create_encoder()
        self.head = nn.Linear(ENCODER_WIDTH, ENCODER_STRIDE * sum(OUTPUT_SIZES))

    def forward(self, waveforms: Tensor, band_warps: Tensor | None = None) -> dict[str, Tensor]:
        """Return [batch, output frames, classes] log probabilities.

        The keys are those of OUTPUT_CLASSES, "pitch" and "voicing". `band_warps` is a training
        augmentation: one [mel bands, mel bands] matrix for each waveform.
        """
        log_mel = self.log_mel(waveforms)
        if band_warps is not None:
            log_mel = band_warps @ log_mel
        track = self.pitch_tracker(self.pitch_salience(waveforms))
        frames = self.mel_subsampler(log_mel) + self.contour_subsampler(compute_contour(track)).mT
        logits = self.head(self.encoder(frames)).unflatten(2, (ENCODER_STRIDE, -1)).flatten(1, 2)
        groups = zip(OUTPUT_CLASSES, logits.split(OUTPUT_SIZES, dim=2), strict=True)
        return {**track, **{name: group.log_softmax(2) for name, group in groups}}
