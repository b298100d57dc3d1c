"""Writes the trained model as model.onnx, and its class names as classes.json."""

import argparse
import json
from pathlib import Path

import numpy as np
import onnx
import torch
from torch import Tensor, nn
from torch.nn import functional

from recipe.audio import HOP_LENGTH, OUTPUT_STRIDE, SAMPLE_RATE
from recipe.features import MIN_PITCH_HZ, PITCH_BIN_COUNT, PITCH_BINS_PER_OCTAVE
from recipe.model import MODEL_SIZES, AcousticModel
from recipe.units import FINALS, INITIALS, STATES, TONES

CLASSES = {"state": STATES, "initial": INITIALS, "final": FINALS, "tone": TONES}
PADDING_FRAMES = 8
PITCH_PEAK_RADIUS_BINS = 3


def decode_pitch(log_probabilities: Tensor) -> Tensor:
    """Return Hz from the bins around the peak, so that a second octave is not averaged in."""
    bins = torch.arange(PITCH_BIN_COUNT)
    distances = (bins - log_probabilities.argmax(dim=1, keepdim=True)).abs()
    weights = log_probabilities.exp() * (distances <= PITCH_PEAK_RADIUS_BINS)
    positions = (weights * bins).sum(dim=1) / weights.sum(dim=1)
    return MIN_PITCH_HZ * 2 ** (positions / PITCH_BINS_PER_OCTAVE)


class ServingModel(nn.Module):
    """Maps [samples] to [frames, classes] for each of CLASSES, and to pitch (0 if unvoiced)."""

    def __init__(self, model: AcousticModel) -> None:
        super().__init__()
        self.model = model

    def forward(self, waveform: Tensor) -> tuple[Tensor, ...]:
        padding = PADDING_FRAMES * OUTPUT_STRIDE * HOP_LENGTH
        padded_outputs = self.model(functional.pad(waveform, (padding, padding))[None])
        outputs = {
            name: values[0, PADDING_FRAMES:-PADDING_FRAMES]
            for name, values in padded_outputs.items()
        }
        pitch_hz = decode_pitch(outputs["pitch"]) * outputs["voicing"].argmax(dim=1)
        return *(outputs[name] for name in CLASSES), pitch_hz


def store_weights_as_float16(graph: onnx.GraphProto) -> None:
    """Halve each initializer that float16 holds exactly. The runtime casts it back on loading."""
    casts = []
    for initializer in graph.initializer:
        values = onnx.numpy_helper.to_array(initializer)
        if values.dtype != np.float32 or not np.array_equal(values, values.astype(np.float16)):
            continue
        name = initializer.name
        initializer.CopyFrom(onnx.numpy_helper.from_array(values.astype(np.float16), f"{name}.f16"))
        casts.append(
            onnx.helper.make_node("Cast", [initializer.name], [name], to=onnx.TensorProto.FLOAT)
        )
    for cast in casts:
        graph.node.insert(0, cast)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("weights_path", type=Path)
    parser.add_argument("model_directory", type=Path)
    parser.add_argument("--model-size", choices=MODEL_SIZES, default="small")
    arguments = parser.parse_args()
    model = AcousticModel(MODEL_SIZES[arguments.model_size])
    model.load_state_dict(torch.load(arguments.weights_path))
    exported = torch.onnx.export(
        ServingModel(model).eval(),
        (torch.randn(SAMPLE_RATE),),
        input_names=["waveform"],
        output_names=[*CLASSES, "pitchHz"],
        dynamic_shapes=[{0: torch.export.Dim.DYNAMIC}],
    ).model_proto
    store_weights_as_float16(exported.graph)
    # Node metadata holds stack traces with the exporting machine's paths.
    for node in exported.graph.node:
        node.ClearField("metadata_props")
    onnx.save(exported, arguments.model_directory / "model.onnx")
    (arguments.model_directory / "classes.json").write_text(json.dumps(CLASSES, indent=2) + "\n")


if __name__ == "__main__":
    main()
