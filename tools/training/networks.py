"""The three networks. Each takes RGBA crops in the range 0..1, with the garment mask in alpha."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from dataset import COLOURS, LABELS, PATTERNS, SUBTYPES

TYPE_INPUT_SIZE = 112
PATTERN_INPUT_SIZE = 160
COLOUR_INPUT_SIZE = 28


def compute_masked_mean(values: Tensor, mask: Tensor) -> Tensor:
    total = (values * mask).sum((2, 3), keepdim=True)
    return total / (mask.sum((2, 3), keepdim=True) + 1e-3)


def normalise_crops(crops: Tensor, contrast_floor: float) -> Tensor:
    """Remove the background, the garment's mean colour and most of the exposure."""
    mask = crops[:, 3:]
    log_rgb = torch.log(crops[:, :3] + 0.12)
    centred = (log_rgb - compute_masked_mean(log_rgb, mask)) * mask
    contrast = compute_masked_mean(centred.abs(), mask).mean(1, keepdim=True)
    texture = torch.tanh(centred / (2 * contrast + contrast_floor)) * 2
    return torch.cat([texture, mask], 1).contiguous(memory_format=torch.channels_last)


def create_convolution(input_width: int, output_width: int, stride: int = 1) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_width, output_width, 3, stride, padding=1, bias=False),
        nn.BatchNorm2d(output_width),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, width: int) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            create_convolution(width, width), create_convolution(width, width)
        )

    def forward(self, features: Tensor) -> Tensor:
        residual: Tensor = self.layers(features)
        return features + residual


class TypeNetwork(nn.Module):
    """Predicts the data set's label and our finer subtype from shape and construction."""

    def __init__(self) -> None:
        super().__init__()
        self.body = nn.Sequential(
            create_convolution(4, 16, stride=2),
            create_convolution(16, 40, stride=2),
            ResidualBlock(40),
            create_convolution(40, 96, stride=2),
            ResidualBlock(96),
            create_convolution(96, 192, stride=2),
            ResidualBlock(192),
        )
        self.dropout = nn.Dropout(0.2)
        self.label_head = nn.Linear(192, len(LABELS))
        self.subtype_head = nn.Linear(192, len(SUBTYPES))

    def forward(self, crops: Tensor) -> tuple[Tensor, Tensor]:
        """Return label logits and subtype logits."""
        features = self.body(normalise_crops(crops, contrast_floor=0.1)).mean((2, 3))
        dropped = self.dropout(features)
        return self.label_head(dropped), self.subtype_head(dropped)


class PatternNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.body = nn.Sequential(
            create_convolution(4, 16, stride=2),
            create_convolution(16, 32, stride=2),
            create_convolution(32, 48, stride=2),
            ResidualBlock(48),
            create_convolution(48, 80, stride=2),
            ResidualBlock(80),
        )
        self.dropout = nn.Dropout(0.2)
        self.head = nn.Linear(160, len(PATTERNS))

    def forward(self, crops: Tensor) -> Tensor:
        feature_map = self.body(normalise_crops(crops, contrast_floor=0.5))
        mask = functional.avg_pool2d(crops[:, 3:], 16)
        # The mean describes all-over patterns; the maximum detects a single print.
        features = torch.cat(
            [compute_masked_mean(feature_map, mask).flatten(1), feature_map.amax((2, 3)) / 4], 1
        )
        logits: Tensor = self.head(self.dropout(features))
        return logits


class ColourNetwork(nn.Module):
    """Names each pixel's colour, given the scene's lighting, and averages inside the mask."""

    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            nn.Linear(12, 48), nn.SiLU(), nn.Linear(48, 48), nn.SiLU(), nn.Linear(48, len(COLOURS))
        )

    def forward(self, crops: Tensor) -> Tensor:
        """Return the logarithm of each colour family's share."""
        red, green, blue, mask = crops.split([1, 1, 1, 1], 1)
        lightness = (red + green + blue) / 3
        chroma = torch.cat([red - green, (red + green) / 2 - blue], 1) / (lightness + 0.25)
        pixels = torch.cat([lightness * 4 - 2, chroma * 8 / (1 + chroma.abs() * 8).sqrt()], 1)
        # Padding outside the photo is black, and is not background.
        background = (1 - mask) * (lightness > 0.01)
        garment_mean = compute_masked_mean(pixels, mask)
        context = torch.cat(
            [
                garment_mean,
                compute_masked_mean((pixels - garment_mean).abs(), mask),
                compute_masked_mean(pixels, background) / 3,
            ],
            1,
        )
        inputs = torch.cat([pixels, context.expand(-1, -1, *pixels.shape[2:])], 1)
        shares = self.layers(inputs.permute(0, 2, 3, 1)).softmax(3).permute(0, 3, 1, 2)
        return torch.log(compute_masked_mean(shares, mask).flatten(1) + 1e-5)


def resize_crops(crops: Tensor, size: int) -> Tensor:
    """Sample bilinearly without antialiasing, as `warp_crops` does during training."""
    resized: Tensor = functional.interpolate(crops, size=(size, size), mode="bilinear")
    return resized
