"""Renders patterns and flat colours onto real solid garments, keeping their folds and masks."""

import math
import random
from collections.abc import Callable

import torch
from torch import Tensor

from augmentation import create_grid, create_noise, sample_uniform
from networks import compute_masked_mean

# Typical shades of each family in even light, which the data set's photos rarely have.
FAMILY_SHADES = {
    "black": ["1F1F23", "0E0E0E"],
    "white": ["FAFAF8", "F3EBD8", "EDEDF0"],
    "grey": ["8E9095", "B4B6BA", "55575C"],
    "beige": ["D9C6A5", "BF9560", "A89B73"],
    "brown": ["65432D", "9C6638"],
    "red": ["C42B30", "6F1F30"],
    "pink": ["E895B2", "EFCBC8", "CC2F7B"],
    "orange": ["E97B2C", "AF522B", "F08068"],
    "yellow": ["F2D04B", "CB9D2C"],
    "green": ["37864F", "63683C", "A3B59A", "234A38"],
    "blue": ["2F62B8", "AAC8E6", "4A6A91", "3DB4C6"],
    "navy": ["202C4D"],
    "purple": ["6C3F9B", "BFA9DA", "5B2C50"],
}


def sample_coordinates(size: int, angle: float) -> tuple[Tensor, Tensor]:
    """Return fabric coordinates, rotated by `angle` and bent as if by folds."""
    x, y = create_grid(size).permute(2, 0, 1) + create_noise(1, 2, 6, size)[0] * 0.012
    return x * math.cos(angle) + y * math.sin(angle), y * math.cos(angle) - x * math.sin(angle)


def sample_frequency(low: float, high: float) -> float:
    return math.exp(random.uniform(math.log(low), math.log(high)))


def render_bands(coordinate: Tensor, frequency: float, threshold: float) -> Tensor:
    return torch.sigmoid((torch.sin(coordinate * frequency) - threshold) * 150 / frequency)


def render_stripes(size: int) -> Tensor:
    _, y = sample_coordinates(size, random.choice([0, 0, math.pi / 2]) + random.gauss(0, 0.06))
    return render_bands(y, sample_frequency(14, 150), random.uniform(-0.2, 0.85))


def render_checks(size: int) -> Tensor:
    x, y = sample_coordinates(size, random.choice([0, 0, 0, math.pi / 4]) + random.gauss(0, 0.06))
    frequency, threshold = sample_frequency(18, 110), random.uniform(-0.2, 0.85)
    bands = render_bands(x, frequency, threshold) + render_bands(y, frequency, threshold)
    overcheck = render_bands(x, frequency, -0.92) + render_bands(y, frequency, -0.92) - 2
    return (bands / 2 - overcheck * random.choice([0, 0.6])).clamp(0, 1)


def render_dots(size: int) -> Tensor:
    x, y = sample_coordinates(size, random.uniform(0, math.pi))
    frequency = sample_frequency(22, 100)
    height = torch.cos(x * frequency) + torch.cos(y * frequency)
    return torch.sigmoid((height - random.uniform(0.7, 1.7)) * 250 / frequency)


def render_blotches(size: int) -> Tensor:
    noise = create_noise(1, 1, random.randint(14, 60), size)[0, 0]
    return torch.sigmoid((noise - random.uniform(0, 0.6)) * 10)


def render_print(size: int) -> Tensor:
    x, y = sample_coordinates(size, 0)
    x, y = x / random.uniform(0.15, 0.35), (y + random.uniform(0, 0.35)) / random.uniform(0.08, 0.4)
    exponent = random.choice([2, 8])
    return render_blotches(size) * (x**exponent + y**exponent < 1)


def render_solid(size: int) -> Tensor:
    return torch.zeros(size, size)


PATTERN_RENDERERS: dict[str, Callable[[int], Tensor]] = {
    "solid": render_solid,
    "striped": render_stripes,
    "checked": render_checks,
    "dotted": render_dots,
    "graphic": render_print,
    "other": render_blotches,
}


def replace_fabric(crop: Tensor, fabric: Tensor) -> Tensor:
    """Replace the garment in `crop` with the RGB `fabric`, shaded like the original."""
    mask = crop[3:]
    lightness = crop[:3].mean(0, keepdim=True) + 0.15
    shading = lightness / (compute_masked_mean(lightness[None], mask[None])[0] + 1e-3)
    shaded = (fabric * shading ** random.uniform(0.2, 1)).clamp(0, 1)
    return torch.cat([torch.lerp(crop[:3], shaded, mask), mask])


def render_pattern(crop: Tensor, pattern: str) -> Tensor:
    dark, light = torch.rand(2, 3, 1, 1) * 0.3 + sample_uniform(0, 0.2, 2, 1, 1, 1)
    colours = [dark, light + random.uniform(0.25, 0.6)]
    random.shuffle(colours)
    coverage = PATTERN_RENDERERS[pattern](crop.shape[1])
    return replace_fabric(crop, colours[0] + (colours[1] - colours[0]) * coverage)


def render_colour(crop: Tensor, family: str) -> Tensor:
    shade = torch.tensor(list(bytes.fromhex(random.choice(FAMILY_SHADES[family])))) / 255
    return replace_fabric(crop, shade.view(3, 1, 1))
