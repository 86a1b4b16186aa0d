"""Runs the extraction stages on one image. Not thread-safe: a process reads one image at a time."""

from datetime import UTC, datetime
from functools import cache

import numpy as np

from tsideb.extraction.field_extraction import extract_fields
from tsideb.extraction.image_loading import load_image
from tsideb.extraction.layout import analyze_layout
from tsideb.extraction.ocr_engine import LINE_HEIGHT, detect_lines, is_upside_down, recognize_line
from tsideb.extraction.preprocessing import preprocess_image
from tsideb.extraction.recognition import read_deferred_regions, recognize_text, reread_low_confidence_regions
from tsideb.extraction.results import build_extraction
from tsideb.extraction.schemas import Extraction


@cache
def load_models() -> None:
    """Load the models now. Otherwise each loads on its first use."""
    blank_pixels = np.zeros((LINE_HEIGHT, LINE_HEIGHT), np.uint8)
    detect_lines(blank_pixels)
    is_upside_down(blank_pixels)
    recognize_line(blank_pixels)


def extract_receipt(data: bytes) -> Extraction:
    """Read the image in `data`. Raises InvalidImageError or ImageTooLargeError."""
    today = datetime.now(UTC).date()
    pixels = preprocess_image(load_image(data))
    regions = recognize_text(pixels)
    candidates = extract_fields(analyze_layout(regions), today)
    # With its total and date certain, a bill can only lack details that are printed next to each other.
    anchor_regions = candidates.list_text_regions() if candidates.is_high_confidence_bill() else regions
    regions = read_deferred_regions(pixels, regions, anchor_regions)
    candidates = extract_fields(analyze_layout(regions), today)
    regions = reread_low_confidence_regions(pixels, regions, candidates.list_low_confidence_regions())
    candidates = extract_fields(analyze_layout(regions), today)
    height, width = pixels.shape
    return build_extraction(candidates, (width, height))
