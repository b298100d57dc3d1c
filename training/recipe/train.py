"""Trains the acoustic model for a fixed wall-clock time. Running it again resumes the run."""

import argparse
import time
from collections import defaultdict
from pathlib import Path

import torch
from torch import Tensor
from torch.utils.data import DataLoader

from recipe.batches import Batch, BatchStream
from recipe.channel import simulate_channel
from recipe.corpus import load_clips
from recipe.examples import ExampleGenerator
from recipe.losses import compute_losses, measure_accuracy
from recipe.model import MODEL_SIZES, AcousticModel, ModelSize
from recipe.muon import Muon
from recipe.priors import reduce_class_priors
from recipe.utterances import load_utterances, select_calibration_speakers

PEAK_LEARNING_RATE = 3e-3
WARMUP_FRACTION = 0.02
DECAY_FRACTION = 0.9
WEIGHT_DECAY = 0.1
CHECKPOINT_INTERVAL_SEC = 30


def create_optimizers(model: AcousticModel) -> list[torch.optim.Optimizer]:
    matrices, other_parameters = [], []
    for name, parameter in model.named_parameters():
        if parameter.ndim == 2 and not name.startswith("head."):
            matrices.append(parameter)
        else:
            other_parameters.append(parameter)
    return [
        Muon(matrices, WEIGHT_DECAY),
        torch.optim.AdamW(other_parameters, betas=(0.9, 0.98), fused=True),
    ]


class Trainer:
    def __init__(self, size: ModelSize, checkpoint_path: Path) -> None:
        self.checkpoint_path = checkpoint_path
        self.device = torch.device("cuda" if torch.cuda.is_available() else "cpu")
        self.model = AcousticModel(size).to(self.device)
        self.optimizers = create_optimizers(self.model)
        self.elapsed_sec = 0.0
        if checkpoint_path.exists():
            checkpoint = torch.load(checkpoint_path, map_location=self.device)
            self.model.load_state_dict(checkpoint["model"])
            for optimizer, state in zip(self.optimizers, checkpoint["optimizers"], strict=True):
                optimizer.load_state_dict(state)
            self.elapsed_sec = checkpoint["elapsed_sec"]

    def save_checkpoint(self) -> None:
        checkpoint = {
            "model": self.model.state_dict(),
            "optimizers": [optimizer.state_dict() for optimizer in self.optimizers],
            "elapsed_sec": self.elapsed_sec,
        }
        temporary_path = self.checkpoint_path.with_suffix(".tmp")
        torch.save(checkpoint, temporary_path)
        temporary_path.replace(self.checkpoint_path)

    def run_step(self, host_batch: Batch, progress: float) -> dict[str, Tensor]:
        schedule = min(progress / WARMUP_FRACTION, 1, (1 - progress) / DECAY_FRACTION)
        batch = Batch(*(tensor.to(self.device, non_blocking=True) for tensor in host_batch))
        waveforms = simulate_channel(batch.waveforms.float(), batch.extents)
        losses = compute_losses(self.model(waveforms), batch)
        self.model.zero_grad()
        torch.stack(list(losses.values())).sum().backward()
        torch.nn.utils.clip_grad_norm_(self.model.parameters(), 1.0)
        for optimizer in self.optimizers:
            for group in optimizer.param_groups:
                group["lr"] = PEAK_LEARNING_RATE * schedule
            optimizer.step()
        return losses

    def train_model(self, loader: DataLoader, duration_sec: float) -> None:
        batches = iter(loader)
        # The first step compiles and selects kernels, so it is not counted as training time.
        self.run_step(next(batches), progress=0)
        start_time = time.monotonic() - self.elapsed_sec
        while self.elapsed_sec < duration_sec:
            checkpoint_sec = min(duration_sec, self.elapsed_sec + CHECKPOINT_INTERVAL_SEC)
            history = defaultdict(list)
            while self.elapsed_sec < checkpoint_sec:
                losses = self.run_step(next(batches), self.elapsed_sec / duration_sec)
                for name, loss in losses.items():
                    history[name].append(loss.detach())
                self.elapsed_sec = time.monotonic() - start_time
            self.save_checkpoint()
            means = [f"{name} {torch.stack(values).mean():.3f}" for name, values in history.items()]
            print(f"{self.elapsed_sec:.0f} s, {len(history['state'])} steps:", *means, flush=True)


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
    parser.add_argument("--model-size", choices=MODEL_SIZES, default="small")
    parser.add_argument("--batch-frame-count", type=int, default=4_000)
    parser.add_argument("--output-directory", type=Path, default=Path("output"))
    parser.add_argument("--worker-count", type=int, default=2)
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
    torch.backends.cudnn.benchmark = True
    loader = DataLoader(
        BatchStream(ExampleGenerator(training_set), arguments.batch_frame_count),
        batch_size=None,
        num_workers=arguments.worker_count,
        pin_memory=torch.cuda.is_available(),
    )
    trainer = Trainer(MODEL_SIZES[arguments.model_size], directory / "checkpoint.pt")
    trainer.train_model(loader, arguments.duration_sec)
    model = trainer.model.cpu().eval()
    reduce_class_priors(model, training_set)
    weights = {name: tensor.half() for name, tensor in model.state_dict().items()}
    torch.save(weights, directory / "weights.pt")
    print("held-out accuracy:", measure_accuracy(model, held_out_set))


if __name__ == "__main__":
    main()
