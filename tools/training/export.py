"""Combines three checkpoints into the ONNX model and the manifest that the backend loads."""

import argparse
import hashlib
import json
from pathlib import Path

import torch
from torch import Tensor, nn

from dataset import COLOURS, CROP_SIZE, LABELS, PATTERNS, SUBTYPES
from networks import (
    COLOUR_INPUT_SIZE,
    PATTERN_INPUT_SIZE,
    TYPE_INPUT_SIZE,
    ColourNetwork,
    PatternNetwork,
    TypeNetwork,
    resize_crops,
)

OUTPUT_NAMES = ["labels", "subtypes", "patterns", "colours"]


class GarmentClassifier(nn.Module):
    """Averages each network over the crop and its mirror image."""

    def __init__(self) -> None:
        super().__init__()
        self.type_network = TypeNetwork()
        self.pattern_network = PatternNetwork()
        self.colour_network = ColourNetwork()

    def forward(self, crop: Tensor) -> tuple[Tensor, ...]:
        """Return the class probabilities in the order of OUTPUT_NAMES."""
        crops = torch.cat([crop, crop.flip(3)])
        labels, subtypes = self.type_network(resize_crops(crops, TYPE_INPUT_SIZE))
        patterns = self.pattern_network(resize_crops(crops, PATTERN_INPUT_SIZE))
        colours = self.colour_network(resize_crops(crops, COLOUR_INPUT_SIZE))
        return tuple(logits.mean(0).softmax(0) for logits in (labels, subtypes, patterns, colours))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    for name in ["type_checkpoint", "pattern_checkpoint", "colour_checkpoint", "output_directory"]:
        parser.add_argument(name, type=Path)
    arguments = parser.parse_args()

    classifier = GarmentClassifier().eval()
    classifier.type_network.load_state_dict(torch.load(arguments.type_checkpoint))
    classifier.pattern_network.load_state_dict(torch.load(arguments.pattern_checkpoint))
    classifier.colour_network.load_state_dict(torch.load(arguments.colour_checkpoint))

    model_path = arguments.output_directory / "garment-classifier.onnx"
    torch.onnx.export(
        classifier,
        (torch.rand(1, 4, CROP_SIZE, CROP_SIZE),),
        model_path,
        input_names=["crop"],
        output_names=OUTPUT_NAMES,
        opset_version=17,
        dynamo=False,
    )
    manifest = {
        "classifierSha256": hashlib.sha256(model_path.read_bytes()).hexdigest(),
        "labels": LABELS,
        "subtypes": SUBTYPES,
        "patterns": PATTERNS,
        "colours": COLOURS,
    }
    model_path.with_name("manifest.json").write_text(json.dumps(manifest, indent=4) + "\n")


if __name__ == "__main__":
    main()
