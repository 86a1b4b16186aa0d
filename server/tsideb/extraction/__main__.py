"""Command line: prints one JSON line for each image."""

import argparse
import json
from pathlib import Path

from tsideb.extraction.image_loading import ImageTooLargeError, InvalidImageError
from tsideb.extraction.pipeline import extract_receipt


def extract_file(image_path: Path) -> dict[str, object]:
    try:
        extraction = extract_receipt(image_path.read_bytes())
    except (OSError, InvalidImageError, ImageTooLargeError) as error:
        return {"image": str(image_path), "error": str(error)}
    return {"image": str(image_path), **extraction.model_dump()}


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m tsideb.extraction", description=__doc__)
    parser.add_argument("image_paths", metavar="IMAGE", nargs="+", type=Path)
    for image_path in parser.parse_args().image_paths:
        print(json.dumps(extract_file(image_path)), flush=True)


if __name__ == "__main__":
    main()
