"""Derives the backend's segmentation model from U²-Netp. No weight is changed.

As published, U²-Netp takes over two seconds in WebAssembly. This model accepts any square input
and ends at the second side output, because the last decoder stage is half of the operations.
"""

import argparse
import hashlib
from pathlib import Path

import onnx

SOURCE_SHA256 = "309c8469258dda742793dce0ebea8e6dd393174f89934733ecc8b14c76f4ddd8"
SIDE_OUTPUT_INDEX = 2


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("source", type=Path, help="u2netp.onnx of rembg's release")
    parser.add_argument("output", type=Path)
    arguments = parser.parse_args()

    source = arguments.source.read_bytes()
    if hashlib.sha256(source).hexdigest() != SOURCE_SHA256:
        raise SystemExit(f"Expected {arguments.source} to have the SHA-256 {SOURCE_SHA256}")
    model = onnx.load_from_string(source)
    for value in [*model.graph.input, *model.graph.output]:
        for dimension in value.type.tensor_type.shape.dim[2:]:
            dimension.dim_param = "size"
    pruned = onnx.utils.Extractor(model).extract_model(
        [model.graph.input[0].name], [model.graph.output[SIDE_OUTPUT_INDEX].name]
    )
    onnx.save(pruned, arguments.output)


if __name__ == "__main__":
    main()
