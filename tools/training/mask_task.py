"""Self-training for the mask network. No mask was drawn by a person.

The target is the teacher's mask (U²-Netp at its full size) on photos where the teacher is sure.
The input is the backend's cheaper saliency, damaged to imitate the failures on the other photos.
"""

import torch
from torch import Tensor
from torch.nn import functional

from augmentation import (
    create_noise,
    recolour_crops,
    sample_flags,
    sample_rectangles,
    sample_uniform,
)
from dataset import SCENE_SIZE, Photos, to_float_images
from mask_network import MaskNetwork
from networks import compute_masked_mean
from tasks import sample_indices

BATCH_SIZE = 16
MAX_TARGET_UNCERTAINTY = 0.09
MIN_TARGET_COVERAGE = 0.17


def is_reliable_target(saliency: Tensor) -> bool:
    area = (saliency > 127).sum()
    uncertainty = ((saliency > 25) & (saliency < 230)).sum() / area
    return bool(uncertainty < MAX_TARGET_UNCERTAINTY and area > MIN_TARGET_COVERAGE * SCENE_SIZE**2)


def zoom_scenes(scenes: Tensor) -> Tensor:
    """Flip, rotate and zoom in, since U²-Netp fails most on garments that fill the frame."""
    count = len(scenes)
    matrix = torch.diag_embed(
        sample_uniform(0.7, 1, count, 1) + sample_uniform(-0.07, 0.07, count, 2)
    )
    matrix[:, 0, 0] *= torch.randint(2, (count,)) * 2 - 1
    matrix = matrix + torch.randn(count, 2, 2) * 0.04
    matrix = torch.where(sample_flags(0.06, count)[:, 0], matrix.flip(2), matrix)
    transform = torch.cat([matrix, sample_uniform(-0.08, 0.08, count, 2, 1)], 2)
    grid = functional.affine_grid(transform, list(scenes.shape), align_corners=False)
    return functional.grid_sample(scenes, grid, padding_mode="border", align_corners=False)


def tile_fabric(rgb: Tensor) -> Tensor:
    """Mirror the centre of each photo, which is nearly always garment, into a full frame."""
    margin = SCENE_SIZE // 4
    centre = rgb[:, :, margin:-margin, margin:-margin]
    row = torch.cat([centre, centre.flip(3)], 3)
    return torch.cat([row, row.flip(2)], 2)


def sample_field(count: int, cell_count: int, threshold: float) -> Tensor:
    """Return soft random blobs in the range 0..1. A higher `threshold` gives fewer."""
    noise = create_noise(count, 1, cell_count, SCENE_SIZE)
    return torch.sigmoid((noise - threshold) * sample_uniform(3, 12, count, 1, 1, 1))


def imitate_failures(rgb: Tensor, saliency: Tensor, mask: Tensor) -> Tensor:
    """Return scenes with busy or low-contrast backgrounds, prints and a damaged saliency."""
    count = len(rgb)
    fabric = tile_fabric(rgb)
    background = torch.where(sample_flags(0.2, count), fabric.roll(1, 0), rgb)
    difference = compute_masked_mean(background, 1 - mask) - compute_masked_mean(rgb, mask)
    garment = rgb + difference * sample_flags(0.2, count) * sample_uniform(0.3, 0.9, count, 1, 1, 1)

    is_printed = sample_flags(0.2, count)
    patch = sample_rectangles(count, SCENE_SIZE, 0.2, 0.5).float()
    centre_prior = functional.pad(torch.ones(1, 1, 112, 112), [(SCENE_SIZE - 112) // 2] * 4)
    print_mask = patch * centre_prior * mask * sample_field(count, 14, -0.5)
    garment = torch.lerp(garment, fabric.roll(2, 0).flip(1), print_mask * is_printed)
    rgb = torch.lerp(background, garment, mask)

    # U²-Netp's errors follow colour boundaries, so the blobs are modulated by a colour projection.
    projection = ((rgb - compute_masked_mean(rgb, mask)) * torch.randn(count, 3, 1, 1)).sum(1, True)
    colour_field = torch.sigmoid(projection * 25 + sample_uniform(-2, 4, count, 1, 1, 1))
    missing = sample_field(count, 4, 0.4) * torch.where(sample_flags(0.5, count), colour_field, 1)
    missing = missing * sample_flags(0.55, count) * sample_uniform(0.8, 1.8, count, 1, 1, 1)
    saliency = saliency * (1 - missing).clamp(min=0)

    nearby = functional.interpolate(
        functional.avg_pool2d(mask, 24), scale_factor=24.0, mode="bilinear"
    )
    excess = sample_field(count, 5, 0.6) * (nearby * 2).clamp(max=1) * sample_flags(0.4, count)
    saliency = saliency + (1 - saliency) * (
        excess * sample_uniform(0.3, 1.5, count, 1, 1, 1)
    ).clamp(max=1)

    saliency = torch.where(is_printed & sample_flags(0.6, count), print_mask, saliency)
    return recolour_crops(torch.cat([rgb.clamp(0, 1), saliency], 1))


class MaskTask:
    def __init__(self, photos: Photos, is_training: Tensor) -> None:
        self.network = MaskNetwork()
        targets = photos.read_images(".teacher", SCENE_SIZE, 1)
        self.scenes = torch.cat([photos.read_images(".scene", SCENE_SIZE, 4), targets], 3)
        is_reliable = torch.tensor([is_reliable_target(target) for target in targets])
        self.weights = (is_reliable & is_training) * photos.contributor_sizes.clamp(min=15) ** -0.5
        self.holdout_indices = (is_reliable & photos.is_holdout).nonzero().flatten()

    def predict_masks(self, indices: Tensor) -> tuple[Tensor, Tensor]:
        """Return logits for damaged versions of the scenes at `indices`, and the true masks."""
        scenes = zoom_scenes(to_float_images(self.scenes[indices]))
        masks = ((scenes[:, 4:] - 0.5) * 2 + 0.5).clamp(0, 1)
        return self.network(imitate_failures(scenes[:, :3], scenes[:, 3:4], masks)), masks

    def compute_batch_loss(self) -> Tensor:
        logits, masks = self.predict_masks(sample_indices(self.weights, BATCH_SIZE))
        return functional.binary_cross_entropy_with_logits(logits, masks)

    def score_holdout(self) -> dict[str, float]:
        logits, masks = self.predict_masks(self.holdout_indices)
        predicted, expected = logits > 0, masks > 0.5
        overlap = (predicted & expected).sum() / (predicted | expected).sum()
        return {"intersection_over_union": round(overlap.item(), 3)}
