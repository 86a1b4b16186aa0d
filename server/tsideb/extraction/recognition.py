"""Reads every detected line once, and doubtful lines again."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import replace
from statistics import fmean

import numpy as np
from cv2.typing import MatLike
from rapidfuzz.distance import Levenshtein

from tsideb.extraction.detection import detect_text
from tsideb.extraction.ocr_engine import Corners, recognize_line
from tsideb.extraction.preprocessing import CropStyle, crop_line, measure_line
from tsideb.extraction.text_boxes import Reading, TextRegion

MAX_LINE_COUNT = 300
# Budgets are sums of aspect ratios, to which recognition time is proportional.
FIRST_READ_BUDGET = 130
SECOND_READ_BUDGET = 45
MIN_WIDTH_SCALE = 0.75
CERTAIN_SCORE = 0.98
DOUBTFUL_SCORE = 0.8
SECOND_READ_STYLES = (
    CropStyle(width_scale=1.35, margin_x=0.3, margin_y=0.1),
    CropStyle(width_scale=1.2, margin_x=0.2, margin_y=0.02, blur_sigma=1.2),
)
ASCII_EQUIVALENTS = str.maketrans("•●∙・\u00d7\u2013\u2014\u2212\u2018\u2019…", "****X---''.")


def recognize_text(pixels: MatLike) -> list[TextRegion]:
    """Read each line once. The lines of a dense page are narrowed, which saves time."""
    lines = sorted(detect_text(pixels), key=lambda line: -measure_line(line)[1])[:MAX_LINE_COUNT]
    total_cost = sum(map(_get_aspect_ratio, lines))
    style = CropStyle(
        width_scale=max(FIRST_READ_BUDGET / max(total_cost, FIRST_READ_BUDGET), MIN_WIDTH_SCALE)
    )
    return [TextRegion(tuple(map(tuple, line.tolist())), _read_line(pixels, line, style)) for line in lines]


def reread_doubtful_regions(
    pixels: MatLike, regions: list[TextRegion], field_regions: list[TextRegion]
) -> list[TextRegion]:
    """Read again the `field_regions` that are not certain, then other doubtful regions within the budget."""
    selected = {region for region in field_regions if get_lowest_score(region.reading) < CERTAIN_SCORE}
    first_read_cost = sum(_get_aspect_ratio(np.array(region.corners)) for region in regions)
    budget = min(SECOND_READ_BUDGET, SECOND_READ_BUDGET + FIRST_READ_BUDGET - first_read_cost)
    for region in sorted(regions, key=lambda region: get_lowest_score(region.reading)):
        cost = _get_aspect_ratio(np.array(region.corners))
        if get_lowest_score(region.reading) < DOUBTFUL_SCORE and cost <= budget:
            selected.add(region)
            budget -= cost
    return [_reread_region(pixels, region) if region in selected else region for region in regions]


def get_lowest_score(reading: Reading) -> float:
    """Return the lowest score of a letter or digit."""
    pairs = zip(reading.text, reading.scores, strict=True)
    return min((score for character, score in pairs if character.isalnum()), default=1)


def merge_readings(readings: Sequence[Reading]) -> Reading:
    """Return the reading that the others support best, with each score averaged over all readings."""
    merged_readings = []
    for reading in readings:
        aligned_scores = [_align_scores(reading, other) for other in readings]
        merged_readings.append(Reading(reading.text, tuple(map(fmean, zip(*aligned_scores, strict=True)))))
    return max(merged_readings, key=lambda reading: sum(score - 0.4 for score in reading.scores))


def normalize_reading(reading: Reading) -> Reading:
    """Map the text to ASCII and the rupee sign, character for character."""
    text = reading.text.translate(ASCII_EQUIVALENTS)
    text = "".join(unicodedata.normalize("NFKD", character)[0] for character in text)
    # The model often reads the rupee sign as a similar kana, ideograph or currency sign.
    text = re.sub(r"(?<!\S)(?:[^\W\x00-\x7f]|[¥€£])(?= ?\d)", "₹", text)
    return replace(reading, text=re.sub(r"[^ -~₹]", " ", text))


def _read_line(pixels: MatLike, corners: Corners, style: CropStyle) -> Reading:
    return normalize_reading(recognize_line(crop_line(pixels, corners, style)))


def _reread_region(pixels: MatLike, region: TextRegion) -> TextRegion:
    readings = [_read_line(pixels, np.array(region.corners), style) for style in SECOND_READ_STYLES]
    return replace(region, reading=merge_readings([region.reading, *readings]))


def _align_scores(reading: Reading, other: Reading) -> list[float]:
    """Return the score that `other` gives each character of `reading`, 0 where they differ."""
    scores = [0.0] * len(reading.text)
    opcodes = Levenshtein.opcodes(reading.text.lower(), other.text.lower())
    for opcode in opcodes:
        if opcode.tag == "equal":
            scores[opcode.src_start : opcode.src_end] = other.scores[opcode.dest_start : opcode.dest_end]
    for opcode in opcodes:
        # A digit that only `other` saw casts doubt on its neighbour.
        if scores and opcode.tag == "insert" and other.text[opcode.dest_start : opcode.dest_end].isdigit():
            scores[min(opcode.src_start, len(scores) - 1)] = 1 - other.scores[opcode.dest_start]
    return scores


def _get_aspect_ratio(corners: Corners) -> float:
    width, height = measure_line(corners)
    return width / height
