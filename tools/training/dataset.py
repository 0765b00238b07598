"""Loads the training split: garment crops, the data set's labels and our annotations."""

import csv
import zlib
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor

CROP_SIZE = 224
UNLABELLED = -1

LABEL_CATEGORIES = {
    "Blazer": "outer",
    "Blouse": "top",
    "Body": "top",
    "Dress": "dress",
    "Hat": "accessory",
    "Hoodie": "top",
    "Longsleeve": "top",
    "Outwear": "outer",
    "Pants": "bottom",
    "Polo": "top",
    "Shirt": "top",
    "Shoes": "shoes",
    "Shorts": "bottom",
    "Skirt": "bottom",
    "T-Shirt": "top",
    "Top": "top",
    "Undershirt": "top",
}
# The label of which each subtype is a refinement.
SUBTYPE_LABELS = {
    **dict.fromkeys(["hat", "beanie"], "Hat"),
    **dict.fromkeys(["longSleeve", "sweater", "sweatshirt", "cardigan"], "Longsleeve"),
    **dict.fromkeys(["jacket", "coat", "pufferJacket", "raincoat", "gilet"], "Outwear"),
    **dict.fromkeys(["trousers", "jeans", "joggers", "leggings"], "Pants"),
    **dict.fromkeys(
        ["sneakers", "boots", "sandals", "heels", "flats", "loafers", "dressShoes"], "Shoes"
    ),
}
LABELS = list(LABEL_CATEGORIES)
SUBTYPES = list(SUBTYPE_LABELS)
PATTERNS = ["solid", "striped", "checked", "dotted", "floral", "graphic", "other"]
COLOURS = [
    "black",
    "white",
    "grey",
    "beige",
    "brown",
    "red",
    "pink",
    "orange",
    "yellow",
    "green",
    "blue",
    "navy",
    "purple",
]

# Large contributors always train: one of them would dominate the holdout set.
MAX_HOLDOUT_CONTRIBUTOR_SIZE = 50
HOLDOUT_MODULUS = 4


@dataclass(frozen=True)
class Photos:
    """Parallel tensors with one row per photo. Class tensors hold an index or UNLABELLED."""

    crops: Tensor
    labels: Tensor
    subtypes: Tensor
    patterns: Tensor
    colours: Tensor
    contributor_sizes: Tensor
    is_holdout: Tensor

    def get_crops(self, indices: Tensor) -> Tensor:
        """Return float RGBA crops in the range 0..1, shaped (N, 4, CROP_SIZE, CROP_SIZE)."""
        return self.crops[indices].permute(0, 3, 1, 2).float().div_(255)


def read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(newline="") as file:
        return list(csv.DictReader(file))


def encode_classes(values: list[str], classes: list[str]) -> Tensor:
    return torch.tensor([classes.index(value) if value else UNLABELLED for value in values])


def is_holdout_contributor(contributor: str, photo_count: int) -> bool:
    is_selected = zlib.crc32(contributor.encode()) % HOLDOUT_MODULUS == 0
    return is_selected and photo_count <= MAX_HOLDOUT_CONTRIBUTOR_SIZE


def load_photos(data_directory: Path, crop_directory: Path) -> Photos:
    """Load the rows whose split is `train`. The evaluation split is never read."""
    rows = [row for row in read_rows(data_directory / "labels.csv") if row["split"] == "train"]
    photo_ids = [Path(row["file"]).stem for row in rows]
    annotations = {
        row["photo_id"]: row for row in read_rows(Path(__file__).with_name("annotations.csv"))
    }
    sizes = Counter(row["contributor"] for row in rows)

    def encode_annotations(column: str, classes: list[str]) -> Tensor:
        values = [annotations.get(photo_id, {}).get(column, "") for photo_id in photo_ids]
        return encode_classes(values, classes)

    crops = torch.empty((len(rows), CROP_SIZE, CROP_SIZE, 4), dtype=torch.uint8)
    for crop, photo_id in zip(crops, photo_ids, strict=True):
        pixels = bytearray((crop_directory / f"{photo_id}.crop").read_bytes())
        crop.copy_(torch.frombuffer(pixels, dtype=torch.uint8).view_as(crop))

    contributors = [row["contributor"] for row in rows]
    return Photos(
        crops=crops,
        labels=encode_classes([row["label"] for row in rows], LABELS),
        subtypes=encode_annotations("subtype", SUBTYPES),
        patterns=encode_annotations("pattern", PATTERNS),
        colours=encode_annotations("main_colour", COLOURS),
        contributor_sizes=torch.tensor([sizes[name] for name in contributors]),
        is_holdout=torch.tensor(
            [is_holdout_contributor(name, sizes[name]) for name in contributors]
        ),
    )
