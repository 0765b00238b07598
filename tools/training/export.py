"""Converts the four checkpoints to the two ONNX models and the manifest that the backend loads."""

import argparse
import hashlib
import json
from pathlib import Path

import torch
from torch import Tensor, nn

from dataset import COLOURS, CROP_SIZE, LABELS, PATTERNS, SCENE_SIZE, SUBTYPES
from mask_network import MaskNetwork
from networks import (
    COLOUR_INPUT_SIZE,
    PATTERN_INPUT_SIZE,
    TYPE_INPUT_SIZE,
    ColourNetwork,
    PatternNetwork,
    TypeNetwork,
    resize_crops,
)

OUTPUT_NAMES = ["labels", "subtypes", "patterns", "colours", "typeFeatures", "patternFeatures"]


class GarmentClassifier(nn.Module):
    """Averages each network over the crop and its mirror image."""

    def __init__(self) -> None:
        super().__init__()
        self.type_network = TypeNetwork()
        self.pattern_network = PatternNetwork()
        self.colour_network = ColourNetwork()

    def forward(self, crop: Tensor) -> tuple[Tensor, ...]:
        """Return the tensors of OUTPUT_NAMES: four of probabilities, then two of features."""
        crops = torch.cat([crop, crop.flip(3)])
        labels, subtypes, type_features = self.type_network(resize_crops(crops, TYPE_INPUT_SIZE))
        patterns, pattern_features = self.pattern_network(resize_crops(crops, PATTERN_INPUT_SIZE))
        colours = self.colour_network(resize_crops(crops, COLOUR_INPUT_SIZE))
        probabilities = [
            logits.mean(0).softmax(0) for logits in (labels, subtypes, patterns, colours)
        ]
        return (*probabilities, type_features.mean(0), pattern_features.mean(0))


def export_model(model: nn.Module, size: int, output_names: list[str], path: Path) -> str:
    """Write `model` for one RGBA input of `size` pixels, and return the file's SHA-256."""
    torch.onnx.export(
        model.eval(),
        (torch.rand(1, 4, size, size),),
        path,
        input_names=["image"],
        output_names=output_names,
        opset_version=17,
        dynamo=False,
    )
    return hashlib.sha256(path.read_bytes()).hexdigest()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    for task in ["type", "pattern", "colour", "mask"]:
        parser.add_argument(f"{task}_checkpoint", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    classifier = GarmentClassifier()
    classifier.type_network.load_state_dict(torch.load(arguments.type_checkpoint))
    classifier.pattern_network.load_state_dict(torch.load(arguments.pattern_checkpoint))
    classifier.colour_network.load_state_dict(torch.load(arguments.colour_checkpoint))
    mask_network = MaskNetwork()
    mask_network.load_state_dict(torch.load(arguments.mask_checkpoint))
    mask_model = nn.Sequential(mask_network, nn.Sigmoid())

    directory = arguments.output_directory
    manifest = {
        "classifierSha256": export_model(
            classifier, CROP_SIZE, OUTPUT_NAMES, directory / "garment-classifier.onnx"
        ),
        "maskSha256": export_model(
            mask_model, SCENE_SIZE, ["mask"], directory / "garment-mask.onnx"
        ),
        "labels": LABELS,
        "subtypes": SUBTYPES,
        "patterns": PATTERNS,
        "colours": COLOURS,
    }
    (directory / "manifest.json").write_text(json.dumps(manifest, indent=4) + "\n")


if __name__ == "__main__":
    main()
