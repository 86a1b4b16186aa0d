"""Reads the detected lines: relevant ones once, and low-confidence ones again."""

from dataclasses import replace
from itertools import accumulate
from statistics import median

import numpy as np
from cv2.typing import MatLike

from tsideb.extraction.detection import detect_text
from tsideb.extraction.layout import group_rows
from tsideb.extraction.ocr_engine import LINE_HEIGHT, recognize_line
from tsideb.extraction.preprocessing import CropStyle, crop_line
from tsideb.extraction.readings import merge_readings, normalize_reading
from tsideb.extraction.text_boxes import Reading, TextRegion, get_lowest_score

UNREAD = Reading("", ())
MAX_LINE_COUNT = 300
# A cost is a sum of aspect ratios, to which recognition time is proportional.
MAX_PAGE_COST = 1200
DENSE_PAGE_COST = 125
SECOND_READ_COST = 30
MIN_DEFERRED_ASPECT_RATIO = 6
MAX_ANCHOR_ROW_DISTANCE = 2
CHARACTER_WIDTH = 15
"""Pixels of the crop. The model drops characters that are narrower."""
WIDTH_SCALE_RANGE = (0.6, 1.2)
MIN_FONT_SAMPLE_LENGTH = 8
REREAD_SCORE_THRESHOLD = 0.8
SECOND_READ_STYLES = (
    CropStyle(width_scale=1.35, margin_x=0.3, margin_y=0.1),
    CropStyle(width_scale=1.2, margin_x=0.2, margin_y=0.02, blur_sigma=1.2),
)


def recognize_text(pixels: MatLike) -> list[TextRegion]:
    """Detect and read the lines.

    On a dense page, a long line that is alone in its row stays UNREAD. It is usually an address, an item's
    description or a greeting; read_deferred_regions reads it on demand.
    """
    regions = [TextRegion(tuple(map(tuple, line.tolist())), UNREAD) for line in detect_text(pixels)]
    regions = _keep_largest_regions(regions)
    selected = set(regions)
    if _is_dense(regions):
        isolated_regions = [row[0].region for row in group_rows(regions) if len(row) == 1]
        selected -= {region for region in isolated_regions if region.aspect_ratio > MIN_DEFERRED_ASPECT_RATIO}
    return _read_regions(pixels, regions, selected)


def read_deferred_regions(
    pixels: MatLike, regions: list[TextRegion], anchor_regions: list[TextRegion]
) -> list[TextRegion]:
    """Read the UNREAD regions in the rows around `anchor_regions`."""
    row_indexes = {box.region: index for index, row in enumerate(group_rows(regions)) for box in row}
    anchor_indexes = {row_indexes[region] for region in anchor_regions}
    selected = {
        region
        for region, row_index in row_indexes.items()
        if region.reading is UNREAD
        and any(abs(row_index - index) <= MAX_ANCHOR_ROW_DISTANCE for index in anchor_indexes)
    }
    return _read_regions(pixels, regions, selected)


def reread_low_confidence_regions(
    pixels: MatLike, regions: list[TextRegion], field_regions: list[TextRegion]
) -> list[TextRegion]:
    """Read `field_regions` again and, unless the page is dense, its worst lines."""
    selected = set(field_regions)
    remaining_cost: float = 0 if _is_dense(regions) else SECOND_READ_COST
    for region in sorted(regions, key=lambda region: get_lowest_score(region.reading)):
        has_low_score = (
            len(region.reading.text) > 1 and get_lowest_score(region.reading) < REREAD_SCORE_THRESHOLD
        )
        if has_low_score and region.aspect_ratio <= remaining_cost:
            selected.add(region)
            remaining_cost -= region.aspect_ratio
    return [_reread_region(pixels, region) if region in selected else region for region in regions]


def _keep_largest_regions(regions: list[TextRegion]) -> list[TextRegion]:
    """Bound the time spent on an image with far more text than a receipt has."""
    regions = sorted(regions, key=lambda region: -region.height)[:MAX_LINE_COUNT]
    costs = accumulate(region.aspect_ratio for region in regions)
    return [region for region, cost in zip(regions, costs, strict=True) if cost <= MAX_PAGE_COST]


def _is_dense(regions: list[TextRegion]) -> bool:
    return sum(region.aspect_ratio for region in regions) > DENSE_PAGE_COST


def _read_regions(pixels: MatLike, regions: list[TextRegion], selected: set[TextRegion]) -> list[TextRegion]:
    is_dense = _is_dense(regions)
    regions = list(regions)
    for index, region in enumerate(regions):
        if region in selected:
            style = CropStyle(width_scale=_choose_width_scale(regions) if is_dense else 1)
            regions[index] = replace(region, reading=_read_line(pixels, region, style))
    return regions


def _choose_width_scale(regions: list[TextRegion]) -> float:
    """Return the scale that narrows the font of the lines read so far to CHARACTER_WIDTH."""
    scales = [
        CHARACTER_WIDTH * len(region.reading.text) / (LINE_HEIGHT * region.aspect_ratio)
        for region in regions
        if len(region.reading.text) >= MIN_FONT_SAMPLE_LENGTH
    ]
    return float(np.clip(round(median(scales or [1]), 1), *WIDTH_SCALE_RANGE))


def _reread_region(pixels: MatLike, region: TextRegion) -> TextRegion:
    readings = [region.reading]
    for style in SECOND_READ_STYLES:
        readings.append(_read_line(pixels, region, style))
        if readings[-1].text.replace(" ", "") == region.reading.text.replace(" ", ""):
            break
    return replace(region, reading=merge_readings(readings))


def _read_line(pixels: MatLike, region: TextRegion, style: CropStyle) -> Reading:
    return normalize_reading(recognize_line(crop_line(pixels, np.array(region.corners), style)))
