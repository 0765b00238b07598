"""Trains one of the three networks from scratch, or continues from a checkpoint."""

import argparse
import random
import time
from collections.abc import Callable
from pathlib import Path

import torch
from torch import Tensor

from dataset import Photos, load_photos
from optimiser import Optimiser
from tasks import ColourTask, PatternTask, Task, TypeTask

TASKS: dict[str, Callable[[Photos, Tensor], Task]] = {
    "type": TypeTask,
    "pattern": PatternTask,
    "colour": ColourTask,
}
WARMUP_STEP_COUNT = 50
REPORT_COUNT = 10


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("task", choices=TASKS)
    parser.add_argument("data_directory", type=Path, help="contains labels.csv")
    parser.add_argument("crop_directory", type=Path, help="written by prepareCrops.ts")
    parser.add_argument("checkpoint", type=Path, help="output file")
    parser.add_argument("--minutes", type=float, required=True, help="length of the schedule")
    parser.add_argument("--threads", type=int, default=2)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--initial-checkpoint", type=Path)
    parser.add_argument("--learning-rate-factor", type=float, default=1)
    parser.add_argument(
        "--include-holdout",
        action="store_true",
        help="also train on the holdout contributors, whose scores then mean nothing",
    )
    return parser.parse_args()


def train_network(task: Task, minutes: float, peak_factor: float, checkpoint: Path) -> None:
    """Train for `minutes` of wall time, with a learning rate that decays linearly to 0."""
    optimiser = Optimiser(task.network)
    start_time = time.monotonic()
    step_count = 0
    for report_index in range(1, REPORT_COUNT + 1):
        task.network.train()
        losses = []
        while (
            progress := (time.monotonic() - start_time) / (minutes * 60)
        ) < report_index / REPORT_COUNT:
            step_count += 1
            loss = task.compute_batch_loss()
            torch.autograd.backward(loss)
            warmup = min(step_count / WARMUP_STEP_COUNT, 1)
            optimiser.apply_gradients(peak_factor * warmup * (1 - progress))
            losses.append(loss.item())

        task.network.eval()
        with torch.no_grad():
            scores = task.score_holdout()
        torch.save(task.network.state_dict(), checkpoint)
        print(f"step {step_count}: loss {torch.tensor(losses).mean():.3f}, {scores}", flush=True)


def main() -> None:
    arguments = parse_arguments()
    torch.set_num_threads(arguments.threads)
    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.seed)
    random.seed(arguments.seed)

    photos = load_photos(arguments.data_directory, arguments.crop_directory)
    is_training = ~photos.is_holdout | arguments.include_holdout
    print(f"{is_training.sum()} training photos, {photos.is_holdout.sum()} holdout photos")
    task = TASKS[arguments.task](photos, is_training)
    if arguments.initial_checkpoint:
        task.network.load_state_dict(torch.load(arguments.initial_checkpoint))
    train_network(task, arguments.minutes, arguments.learning_rate_factor, arguments.checkpoint)


if __name__ == "__main__":
    main()
