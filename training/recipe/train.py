"""Trains the acoustic model for a fixed wall-clock time. Running it again resumes the run."""

import argparse
from pathlib import Path

import torch
from torch import Tensor

from recipe.corpus import load_clips
from recipe.examples import ExampleGenerator
from recipe.losses import measure_accuracy
from recipe.model import AcousticModel
from recipe.priors import reduce_class_priors
from recipe.trainer import RunOptions, Trainer
from recipe.utterances import load_utterances, select_calibration_speakers

# Further training improves sentences but overfits the few voices that speak lone syllables, so a
# run that starts from earlier weights keeps this share of them.
INITIAL_WEIGHTS_SHARE = 1 / 3


def interpolate_weights(model: AcousticModel, initial_weights: dict[str, Tensor]) -> None:
    for name, tensor in model.state_dict().items():
        tensor.lerp_(initial_weights[name].float(), INITIAL_WEIGHTS_SHARE)


def write_calibration_list(list_path: Path, speakers: set[str], output_path: Path) -> None:
    """Copy the rows of `speakers` to `output_path`, with absolute audio paths."""
    header, *lines = list_path.read_text(encoding="utf-8").splitlines()
    output_lines = [header]
    for line in lines:
        set_name, speaker, path, *transcript = line.split("\t")
        if speaker in speakers:
            absolute_path = str((list_path.parent / path).resolve())
            output_lines.append("\t".join([set_name, speaker, absolute_path, *transcript]))
    output_path.write_text("\n".join(output_lines) + "\n", encoding="utf-8")


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("list_path", type=Path)
    parser.add_argument("--duration-sec", type=float, required=True)
    parser.add_argument("--initial-weights", type=Path, help="an earlier run's weights.pt")
    parser.add_argument("--peak-learning-rate", type=float, default=6e-3)
    parser.add_argument("--output-directory", type=Path, default=Path("output"))
    parser.add_argument("--worker-count", type=int, default=4)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    directory = arguments.output_directory
    clips = load_clips(arguments.list_path, directory, arguments.worker_count)
    utterances = load_utterances(clips, directory / "alignments.json")
    held_out_speakers = select_calibration_speakers(clips)
    write_calibration_list(arguments.list_path, held_out_speakers, directory / "calibration.tsv")
    training_set = [item for item in utterances if item.clip.speaker not in held_out_speakers]
    held_out_set = [item for item in utterances if item.clip.speaker in held_out_speakers]
    print(f"{len(training_set)} training clips, {len(held_out_set)} held out", flush=True)

    torch.set_flush_denormal(True)
    torch.set_num_threads(1)
    model = AcousticModel()
    if arguments.initial_weights:
        model.load_state_dict(torch.load(arguments.initial_weights))
    options = RunOptions(
        arguments.worker_count, arguments.duration_sec, arguments.peak_learning_rate
    )
    generator = ExampleGenerator(training_set)
    Trainer(model, generator, directory / "checkpoint.pt", options).train_model()
    model.eval()
    reduce_class_priors(model, training_set)
    if arguments.initial_weights:
        interpolate_weights(model, torch.load(arguments.initial_weights))
    weights = {name: tensor.half() for name, tensor in model.state_dict().items()}
    torch.save(weights, directory / "weights.pt")
    print("held-out accuracy:", measure_accuracy(model, held_out_set))


if __name__ == "__main__":
    main()
