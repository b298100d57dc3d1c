"""Data-parallel training: single-thread processes share one model in memory.

In each step, every process computes the gradient of one batch. It then updates its own shard of
the parameters with the mean of all processes' gradients.
"""

import time
from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor, nn

from recipe.band_warps import draw_band_warps
from recipe.batches import Batch, stream_batches
from recipe.channel import simulate_channel
from recipe.examples import ExampleGenerator
from recipe.losses import compute_losses
from recipe.model import AcousticModel
from recipe.muon import Muon

WARMUP_FRACTION = 0.01
DECAY_FRACTION = 0.95
WEIGHT_DECAY = 0.1
CHECKPOINT_INTERVAL_STEPS = 50


@dataclass(frozen=True)
class RunOptions:
    """The shards and the learning rate schedule depend on these, so resuming needs the same."""

    worker_count: int
    duration_sec: float
    peak_learning_rate: float


def create_optimizers(shard: dict[str, nn.Parameter]) -> list[torch.optim.Optimizer]:
    hidden_weights, other_parameters = [], []
    for name, parameter in shard.items():
        if parameter.ndim > 1 and parameter.shape[1] > 1 and "head." not in name:
            hidden_weights.append(parameter)
        else:
            other_parameters.append(parameter)
    return [
        Muon(hidden_weights, WEIGHT_DECAY),
        torch.optim.AdamW(other_parameters, betas=(0.9, 0.98), fused=True),
    ]


def compute_learning_rate(peak_learning_rate: float, progress: float) -> float:
    return peak_learning_rate * min(progress / WARMUP_FRACTION, 1, (1 - progress) / DECAY_FRACTION)


def format_mean_losses(loss_history: list[dict[str, Tensor]]) -> str:
    means = {
        name: torch.stack([losses[name] for losses in loss_history]).mean()
        for name in loss_history[0]
    }
    return " ".join(f"{name} {mean:.3f}" for name, mean in means.items())


class Trainer:
    def __init__(
        self,
        model: AcousticModel,
        generator: ExampleGenerator,
        checkpoint_path: Path,
        options: RunOptions,
    ) -> None:
        worker_count = options.worker_count
        self.generator = generator
        self.checkpoint_path = checkpoint_path
        self.options = options
        self.model = model.share_memory()
        self.barrier = torch.multiprocessing.Barrier(worker_count)
        self.elapsed_sec = torch.zeros(()).share_memory_()
        # Sorted by size, so that the shards take equally long to update.
        parameters = sorted(self.model.named_parameters(), key=lambda item: item[1].numel())
        self.shards = [dict(parameters[index::worker_count]) for index in range(worker_count)]
        self.optimizers = [create_optimizers(shard) for shard in self.shards]
        self.gradients = {
            name: torch.zeros(worker_count, *parameter.shape).share_memory_()
            for name, parameter in parameters
        }
        # A step at learning rate 0 allocates the state, which the checkpoint reads from here.
        for worker_index in range(worker_count):
            self.update_shard(worker_index, learning_rate=0)
        self.optimizer_tensors = [
            tensor.share_memory_()
            for optimizers in self.optimizers
            for optimizer in optimizers
            for state in optimizer.state.values()
            for tensor in state.values()
        ]

    def load_checkpoint(self) -> None:
        checkpoint = torch.load(self.checkpoint_path)
        if checkpoint["run_options"] != repr(self.options):
            raise ValueError(f"Resuming {self.checkpoint_path} needs {checkpoint['run_options']}")
        self.model.load_state_dict(checkpoint["model"])
        for tensor, stored in zip(self.optimizer_tensors, checkpoint["optimizers"], strict=True):
            tensor.copy_(stored)
        self.elapsed_sec.copy_(checkpoint["elapsed_sec"])

    def save_checkpoint(self) -> None:
        checkpoint = {
            "model": self.model.state_dict(),
            "optimizers": self.optimizer_tensors,
            "elapsed_sec": self.elapsed_sec,
            "run_options": repr(self.options),
        }
        temporary_path = self.checkpoint_path.with_suffix(".tmp")
        torch.save(checkpoint, temporary_path)
        temporary_path.replace(self.checkpoint_path)

    def compute_gradients(self, worker_index: int, batch: Batch) -> dict[str, Tensor]:
        waveforms = simulate_channel(batch.waveforms, batch.extents)
        outputs = self.model(waveforms, draw_band_warps(batch.vowel_expansions))
        losses = compute_losses(outputs, batch)
        self.model.zero_grad()
        torch.stack(list(losses.values())).sum().backward()
        nn.utils.clip_grad_norm_(self.model.parameters(), 1.0, error_if_nonfinite=True)
        for name, parameter in self.model.named_parameters():
            self.gradients[name][worker_index] = parameter.grad
        return {name: loss.detach() for name, loss in losses.items()}

    def update_shard(self, worker_index: int, learning_rate: float) -> None:
        for name, parameter in self.shards[worker_index].items():
            parameter.grad = self.gradients[name].mean(dim=0)
        for optimizer in self.optimizers[worker_index]:
            for group in optimizer.param_groups:
                group["lr"] = learning_rate
            optimizer.step()

    def record_progress(self, loss_history: list[dict[str, Tensor]]) -> None:
        self.save_checkpoint()
        print(f"{self.elapsed_sec:.0f} s:", format_mean_losses(loss_history), flush=True)

    def run_worker(self, worker_index: int) -> None:
        # A forked process would otherwise repeat the other processes' noise.
        torch.seed()
        batches = stream_batches(self.generator)
        start_time = time.monotonic() - float(self.elapsed_sec)
        loss_history = []
        while (progress := float(self.elapsed_sec) / self.options.duration_sec) < 1:
            loss_history.append(self.compute_gradients(worker_index, next(batches)))
            self.barrier.wait()
            learning_rate = compute_learning_rate(self.options.peak_learning_rate, progress)
            self.update_shard(worker_index, learning_rate)
            # Written only between the barriers, so that all processes stop after the same step.
            self.elapsed_sec.fill_(time.monotonic() - start_time)
            self.barrier.wait()
            if len(loss_history) == CHECKPOINT_INTERVAL_STEPS:
                # No update starts until process 0 has saved and reached the next barrier.
                if worker_index == 0:
                    self.record_progress(loss_history)
                loss_history.clear()

    def train_model(self) -> None:
        if self.checkpoint_path.exists():
            self.load_checkpoint()
        torch.multiprocessing.start_processes(
            self.run_worker, nprocs=len(self.shards), start_method="fork"
        )
        self.save_checkpoint()
