"""Straightens recognised regions into rows of text boxes."""

import cmath
from dataclasses import dataclass
from statistics import median

import numpy as np
from numpy.typing import NDArray

from tsideb.extraction.text_boxes import TextBox, TextRegion

Row = list[TextBox]

ROW_TOLERANCE = 0.55
"""The vertical offset within a row, in line heights."""
MAX_ICON_LENGTH = 2
MIN_SHORT_TEXT_SCORE = 0.8
MIN_SLOPE_SAMPLE_COUNT = 5
SLOPE_FIT_COUNT = 3


@dataclass(frozen=True)
class Page:
    rows: list[Row]
    """Top to bottom, each from left to right."""

    @property
    def boxes(self) -> list[TextBox]:
        return [box for row in self.rows for box in row]

    @property
    def line_height(self) -> float:
        return median([box.height for box in self.boxes] or [1])


def analyze_layout(regions: list[TextRegion]) -> Page:
    """Lay out the regions that hold text rather than an icon."""
    return Page(group_rows([region for region in regions if not _is_icon(region)]))


def group_rows(regions: list[TextRegion]) -> list[Row]:
    """Undo rotation and perspective tilt, and group the regions into rows."""
    rows: list[Row] = []
    for box in sorted(_straighten_regions(regions) if regions else [], key=lambda box: box.center_y):
        if rows and _fits_row(box, rows[-1]):
            rows[-1].append(box)
        else:
            rows.append([box])
    return [sorted(row, key=lambda box: box.left) for row in rows]


def join_text(boxes: list[TextBox]) -> str:
    return " ".join(box.text for box in boxes)


def _is_icon(region: TextRegion) -> bool:
    pairs = zip(region.reading.text, region.reading.scores, strict=True)
    scores = [score for character, score in pairs if character.isalnum()]
    return len(scores) <= MAX_ICON_LENGTH and max(scores, default=0) < MIN_SHORT_TEXT_SCORE


def _straighten_regions(regions: list[TextRegion]) -> list[TextBox]:
    # Points are complex numbers, so that a rotation is a multiplication.
    corners = np.array([[complex(*corner) for corner in region.corners] for region in regions])
    top_edges = corners[:, 1] - corners[:, 0]
    corners = (corners - corners.mean()) * cmath.rect(1, -cmath.phase((top_edges * abs(top_edges)).sum()))
    top_edges, centers = corners[:, 1] - corners[:, 0], corners.mean(axis=1)
    widths, heights = abs(top_edges), abs(corners[:, 3] - corners[:, 0])
    center_ys = _remove_perspective(centers, top_edges)
    return [
        TextBox(region.reading.text, region.reading.scores, x - width / 2, x + width / 2, y, height, region)
        for region, x, y, width, height in zip(regions, centers.real, center_ys, widths, heights, strict=True)
    ]


def _remove_perspective(
    centers: NDArray[np.complex128], top_edges: NDArray[np.complex128]
) -> NDArray[np.float64]:
    """Return the y at which each line crosses the page's vertical axis.

    Under perspective a line's slope is linear in that y. Each fit refines the y for the next one.
    """
    center_ys = centers.imag
    weights = abs(top_edges) ** 1.5
    for _ in range(SLOPE_FIT_COUNT if len(centers) >= MIN_SLOPE_SAMPLE_COUNT else 0):
        terms = np.column_stack([np.ones(len(centers)), center_ys])
        coefficients = np.linalg.lstsq(terms * weights[:, None], np.angle(top_edges) * weights)[0]
        center_ys = centers.imag - centers.real * (terms @ coefficients)
    return center_ys


def _fits_row(box: TextBox, row: Row) -> bool:
    if any(other.left < box.center_x < other.right for other in row):
        return False
    height = (box.height + median(other.height for other in row)) / 2
    return box.center_y - median(other.center_y for other in row) < ROW_TOLERANCE * height
