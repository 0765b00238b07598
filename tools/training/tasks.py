"""What each network is trained on, and how it is scored on the holdout contributors."""

import random
from typing import Protocol

import torch
from torch import Tensor, nn
from torch.nn import functional

from augmentation import corrupt_crops, recolour_crops, sample_flags, sample_uniform, warp_crops
from dataset import (
    COLOURS,
    LABEL_CATEGORIES,
    LABELS,
    PATTERNS,
    SUBTYPE_LABELS,
    UNLABELLED,
    Photos,
)
from networks import (
    COLOUR_INPUT_SIZE,
    PATTERN_INPUT_SIZE,
    TYPE_INPUT_SIZE,
    ColourNetwork,
    PatternNetwork,
    TypeNetwork,
    resize_crops,
)
from synthetic import PATTERN_RENDERERS, render_colour, render_pattern

BATCH_SIZE = 64
SYNTHETIC_COUNT = 8

CATEGORIES = sorted(set(LABEL_CATEGORIES.values()))
CATEGORY_INDICES = torch.tensor([CATEGORIES.index(name) for name in LABEL_CATEGORIES.values()])
SUBTYPE_LABEL_INDICES = torch.tensor([LABELS.index(name) for name in SUBTYPE_LABELS.values()])


class Task(Protocol):
    @property
    def network(self) -> nn.Module: ...

    def compute_batch_loss(self) -> Tensor: ...

    def score_holdout(self) -> dict[str, float]: ...


def compute_sample_weights(classes: Tensor, is_training: Tensor, balance: float) -> Tensor:
    """Weight each labelled training photo by its class's frequency to the power of -`balance`."""
    is_used = is_training & (classes != UNLABELLED)
    class_sizes = torch.bincount(classes[is_used]).clamp(min=1)
    weights: Tensor = is_used * class_sizes[classes] ** -balance
    return weights


def sample_indices(weights: Tensor, count: int) -> Tensor:
    return torch.multinomial(weights, count, replacement=True)


def get_holdout_indices(photos: Photos, classes: Tensor) -> Tensor:
    return (photos.is_holdout & (classes != UNLABELLED)).nonzero().flatten()


def compute_accuracy(predicted: Tensor, expected: Tensor) -> float:
    return round((predicted == expected)[expected != UNLABELLED].float().mean().item(), 3)


def restrict_subtypes(subtype_logits: Tensor, labels: Tensor) -> Tensor:
    """Rule out the subtypes that do not refine each photo's label."""
    return subtype_logits.masked_fill(labels[:, None] != SUBTYPE_LABEL_INDICES, -1e4)


class TypeTask:
    def __init__(self, photos: Photos, is_training: Tensor) -> None:
        self.photos = photos
        self.network = TypeNetwork()
        # Two contributors took a quarter of the photos, each on one background.
        contributor_weights = photos.contributor_sizes.clamp(min=30) ** -0.25
        self.weights = compute_sample_weights(photos.labels, is_training, 0.3) * contributor_weights

    def compute_batch_loss(self) -> Tensor:
        indices = sample_indices(self.weights, BATCH_SIZE)
        crops = warp_crops(self.photos.get_crops(indices), TYPE_INPUT_SIZE)
        label_logits, subtype_logits = self.network(corrupt_crops(recolour_crops(crops)))
        labels = self.photos.labels[indices]
        label_loss = functional.cross_entropy(label_logits, labels, label_smoothing=0.1)
        subtype_loss = functional.cross_entropy(
            restrict_subtypes(subtype_logits, labels),
            self.photos.subtypes[indices],
            ignore_index=UNLABELLED,
            reduction="sum",
        )
        return label_loss + 0.7 * subtype_loss / BATCH_SIZE

    def score_holdout(self) -> dict[str, float]:
        indices = get_holdout_indices(self.photos, self.photos.labels)
        crops = resize_crops(self.photos.get_crops(indices), TYPE_INPUT_SIZE)
        label_logits, subtype_logits = self.network(crops)
        predicted, labels = label_logits.argmax(1), self.photos.labels[indices]
        subtypes = restrict_subtypes(subtype_logits, labels).argmax(1)
        return {
            "label": compute_accuracy(predicted, labels),
            "category": compute_accuracy(CATEGORY_INDICES[predicted], CATEGORY_INDICES[labels]),
            "subtype": compute_accuracy(subtypes, self.photos.subtypes[indices]),
        }


class PatternTask:
    def __init__(self, photos: Photos, is_training: Tensor) -> None:
        self.photos = photos
        self.network = PatternNetwork()
        # Not balanced: the annotations already over-represent patterned garments.
        self.weights = compute_sample_weights(photos.patterns, is_training, 0.0)
        self.solid_weights = self.weights * (photos.patterns == PATTERNS.index("solid"))

    def compute_batch_loss(self) -> Tensor:
        indices = sample_indices(self.weights, BATCH_SIZE)
        indices[:SYNTHETIC_COUNT] = sample_indices(self.solid_weights, SYNTHETIC_COUNT)
        crops = warp_crops(self.photos.get_crops(indices), PATTERN_INPUT_SIZE)
        patterns = self.photos.patterns[indices]
        for row, pattern in enumerate(random.choices(list(PATTERN_RENDERERS), k=SYNTHETIC_COUNT)):
            crops[row] = render_pattern(crops[row], pattern)
            patterns[row] = PATTERNS.index(pattern)
        logits = self.network(recolour_crops(crops))
        return functional.cross_entropy(logits, patterns, label_smoothing=0.1)

    def score_holdout(self) -> dict[str, float]:
        indices = get_holdout_indices(self.photos, self.photos.patterns)
        logits = self.network(resize_crops(self.photos.get_crops(indices), PATTERN_INPUT_SIZE))
        return {"pattern": compute_accuracy(logits.argmax(1), self.photos.patterns[indices])}


class ColourTask:
    def __init__(self, photos: Photos, is_training: Tensor) -> None:
        self.photos = photos
        self.network = ColourNetwork()
        self.weights = compute_sample_weights(photos.colours, is_training, 0.2)
        self.solid_weights = self.weights * (photos.patterns == PATTERNS.index("solid"))
        chunks = torch.arange(len(photos.crops)).split(BATCH_SIZE)
        self.crops = torch.cat(
            [resize_crops(photos.get_crops(chunk), COLOUR_INPUT_SIZE) for chunk in chunks]
        )

    def compute_batch_loss(self) -> Tensor:
        indices = sample_indices(self.weights, BATCH_SIZE)
        indices[:SYNTHETIC_COUNT] = sample_indices(self.solid_weights, SYNTHETIC_COUNT)
        crops, colours = self.crops[indices], self.photos.colours[indices]
        for row, family in enumerate(random.choices(COLOURS, k=SYNTHETIC_COUNT)):
            crops[row] = render_colour(crops[row], family)
            colours[row] = COLOURS.index(family)
        exposure = sample_uniform(0.88, 1.12, BATCH_SIZE, 1, 1, 1)
        white_balance = sample_uniform(0.975, 1.025, BATCH_SIZE, 3, 1, 1)
        mask = crops[:, 3:]
        rgb = (crops[:, :3] * exposure * white_balance).clamp(0, 1)
        # A photo that is already cut out has no background.
        rgb = torch.where(sample_flags(0.15, BATCH_SIZE), rgb * (mask > 0.5), rgb)
        return functional.nll_loss(self.network(torch.cat([rgb, mask], 1)), colours)

    def score_holdout(self) -> dict[str, float]:
        indices = get_holdout_indices(self.photos, self.photos.colours)
        predicted = self.network(self.crops[indices]).argmax(1)
        return {"colour": compute_accuracy(predicted, self.photos.colours[indices])}
