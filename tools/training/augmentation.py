"""Random transformations of batches of RGBA crops."""

import math

import torch
from torch import Tensor
from torch.nn import functional


def sample_uniform(low: float, high: float, *shape: int) -> Tensor:
    return torch.empty(shape).uniform_(low, high)


def sample_flags(probability: float, count: int) -> Tensor:
    """Return booleans shaped (count, 1, 1, 1), to select whole crops with `torch.where`."""
    return torch.rand(count, 1, 1, 1) < probability


def create_noise(count: int, channels: int, cell_count: int, size: int) -> Tensor:
    """Return smooth Gaussian noise with `cell_count` features along each side."""
    cells = torch.randn(count, channels, cell_count, cell_count)
    noise: Tensor = functional.interpolate(cells, size=(size, size), mode="bicubic")
    return noise


def create_grid(size: int) -> Tensor:
    """Return the (x, y) of pixel centres in the range -1..1, shaped (size, size, 2)."""
    axis = (torch.arange(size) + 0.5) * 2 / size - 1
    return torch.stack(torch.meshgrid(axis, axis, indexing="xy"), 2)


def warp_crops(crops: Tensor, size: int) -> Tensor:
    """Apply flip, rotation, scale, shift, perspective and an elastic deformation."""
    count = len(crops)
    quarter_turns = torch.randint(-1, 2, (count,)) * (torch.rand(count) < 0.08)
    angle = torch.randn(count) * 0.12 + quarter_turns * math.pi / 2
    scale = sample_uniform(0.86, 1.12, count)
    aspect = sample_uniform(0.92, 1.08, count)
    scale_x = scale * aspect * (torch.randint(2, (count,)) * 2 - 1)
    scale_y = scale / aspect
    matrix = torch.stack(
        [
            angle.cos() * scale_x,
            angle.sin() * scale_x,
            -angle.sin() * scale_y,
            angle.cos() * scale_y,
        ],
        1,
    ).view(count, 2, 2)

    # The deformation is smooth, so it is computed on a coarse grid and interpolated.
    axis = torch.linspace(-1, 1, 6) * (1 - 1 / size)
    points = torch.stack(torch.meshgrid(axis, axis, indexing="xy"), 2).view(1, -1, 2)
    depth = 1 + points @ (torch.randn(count, 2, 1) * torch.tensor([[0.04], [0.09]]))
    points = (points / depth) @ matrix + sample_uniform(-0.07, 0.07, count, 1, 2)
    points = points + torch.randn_like(points) * 0.02
    coarse_grid = points.view(count, 6, 6, 2).permute(0, 3, 1, 2)
    grid = functional.interpolate(coarse_grid, (size, size), mode="bilinear", align_corners=True)
    return functional.grid_sample(crops, grid.permute(0, 2, 3, 1), align_corners=False)


def recolour_crops(crops: Tensor) -> Tensor:
    """Shuffle the channels, and vary saturation and lighting."""
    count, _, size, _ = crops.shape
    rgb = crops[:, torch.randperm(3)]
    grey = rgb.mean(1, keepdim=True)
    rgb = grey + (rgb - grey) * sample_uniform(0.3, 1.4, count, 1, 1, 1)
    rgb = torch.where(sample_flags(0.1, count), 1 - rgb, rgb)
    lighting = sample_uniform(0.65, 1.25, count, 1, 1, 1) + create_noise(count, 1, 3, size) * 0.07
    return torch.cat([(rgb * lighting).clamp(0, 1), crops[:, 3:]], 1)


def sample_rectangles(count: int, size: int, min_extent: float, max_extent: float) -> Tensor:
    """Return one random rectangle per crop as booleans shaped (count, 1, size, size)."""
    distance = (torch.linspace(-1, 1, size) - sample_uniform(-0.7, 0.7, count, 2, 1)).abs()
    is_inside = distance < sample_uniform(min_extent, max_extent, count, 2, 1)
    return is_inside[:, :1, :, None] & is_inside[:, 1:, None, :]


def corrupt_crops(crops: Tensor) -> Tensor:
    """Imitate prints and segmentation errors, so that the type does not depend on either."""
    count, _, size, _ = crops.shape
    rgb, mask = crops[:, :3], crops[:, 3:]

    margin = size // 4
    other_fabric = rgb.roll(1, 0)[:, :, margin:-margin, margin:-margin].repeat(1, 1, 2, 2)
    rgb = torch.lerp(rgb, other_fabric, sample_flags(0.2, count) * torch.rand(count, 1, 1, 1) / 2)
    is_patch = sample_rectangles(count, size, 0.1, 0.35) & sample_flags(0.3, count)
    rgb = torch.where(is_patch, other_fabric, rgb)

    mask_error = create_noise(count, 1, 5, size) * sample_flags(0.3, count)
    is_in_photo = crops[:, :3].sum(1, keepdim=True) > 0.02
    mask = (mask + (mask_error > 1.3) * is_in_photo) * (mask_error > -1.3)
    return torch.cat([rgb, mask.clamp(0, 1)], 1)
