"""Corrects U²-Netp's saliency where it is unsure, using what garments look like."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from networks import ResidualBlock, create_convolution


class DecoderBlock(nn.Module):
    def __init__(self, input_width: int, output_width: int) -> None:
        super().__init__()
        self.projection = nn.Sequential(
            nn.Conv2d(input_width, output_width, 1, bias=False), nn.BatchNorm2d(output_width)
        )
        self.convolution = create_convolution(output_width, output_width)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        upsampled = functional.interpolate(self.projection(features), scale_factor=2.0)
        decoded: Tensor = self.convolution(upsampled + skip)
        return decoded


class MaskNetwork(nn.Module):
    """A small U-Net from a scene (the whole photo, with saliency in alpha) to mask logits."""

    def __init__(self) -> None:
        super().__init__()
        self.encoders = nn.ModuleList(
            [
                create_convolution(4, 16, stride=2),
                create_convolution(16, 24, stride=2),
                nn.Sequential(create_convolution(24, 40, stride=2), create_convolution(40, 40)),
                nn.Sequential(create_convolution(40, 56, stride=2), create_convolution(56, 56)),
                nn.Sequential(create_convolution(56, 72, stride=2), ResidualBlock(72)),
            ]
        )
        self.decoders = nn.ModuleList(
            [DecoderBlock(72, 56), DecoderBlock(56, 40), DecoderBlock(40, 24), DecoderBlock(24, 16)]
        )
        self.head = nn.Linear(16, 4)

    def forward(self, scenes: Tensor) -> Tensor:
        rgb = scenes[:, :3] - scenes[:, :3].mean((2, 3), keepdim=True)
        rgb = rgb / (rgb.abs().mean((1, 2, 3), keepdim=True) + 0.05)
        features = torch.cat([rgb, scenes[:, 3:] * 2 - 1], 1)
        features = features.contiguous(memory_format=torch.channels_last)
        skips = []
        for encoder in self.encoders:
            skips.append(features)
            features = encoder(features)
        for decoder in self.decoders:
            features = decoder(features, skips.pop())
        logits = self.head(features.permute(0, 2, 3, 1)).permute(0, 3, 1, 2)
        return functional.pixel_shuffle(logits, 2)
