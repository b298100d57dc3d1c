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
from recipe.features import MIN_PITCH_HZ
from recipe.model import OUTPUT_CLASSES, AcousticModel
from recipe.pitch_tracker import decode_pitch

PADDING_FRAMES = 8


class ServingModel(nn.Module):
    """Maps [samples] to [frames, classes] for each output, and to pitch in Hz (0 if unvoiced)."""

    def __init__(self, model: AcousticModel) -> None:
        super().__init__()
        self.model = model

    def forward(self, waveform: Tensor) -> tuple[Tensor, ...]:
        padding = PADDING_FRAMES * OUTPUT_STRIDE * HOP_LENGTH
        outputs = self.model(functional.pad(waveform, (padding, padding))[None])
        semitones, _ = decode_pitch(outputs["pitch"])
        pitch_hz = MIN_PITCH_HZ * 2 ** (semitones / 12) * outputs["voicing"].argmax(dim=2)
        # The encoder drops an odd last frame, which the pitch tracker keeps.
        end_frame = outputs["state"].shape[1] - PADDING_FRAMES
        tracks = [*(outputs[name] for name in OUTPUT_CLASSES), pitch_hz]
        return tuple(track[0, PADDING_FRAMES:end_frame] for track in tracks)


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
    arguments = parser.parse_args()
    model = AcousticModel()
    model.load_state_dict(torch.load(arguments.weights_path))
    exported = torch.onnx.export(
        ServingModel(model).eval(),
        (torch.randn(SAMPLE_RATE),),
        input_names=["waveform"],
        output_names=[*OUTPUT_CLASSES, "pitchHz"],
        dynamic_shapes=[{0: torch.export.Dim.DYNAMIC}],
    ).model_proto
    store_weights_as_float16(exported.graph)
    # Node metadata holds stack traces with the exporting machine's paths.
    for node in exported.graph.node:
        node.ClearField("metadata_props")
    onnx.save(exported, arguments.model_directory / "model.onnx")
    (arguments.model_directory / "classes.json").write_text(
        json.dumps(OUTPUT_CLASSES, indent=2) + "\n"
    )


if __name__ == "__main__":
    main()
