import cmath
import math
from dataclasses import replace

import pytest

from tests.extraction.pages import build_region, build_regions
from tsideb.extraction.layout import analyze_layout, join_text

TABLE = """
    Amount                                  750.00
    Reference                               482913
    Date                                    09 Jan 2027
"""
EXPECTED_ROWS = ["Amount 750.00", "Reference 482913", "Date 09 Jan 2027"]


def transform_regions(regions, transform_point):
    def transform_region(region):
        points = [transform_point(complex(*corner)) for corner in region.corners]
        return replace(region, corners=tuple((point.real, point.imag) for point in points))

    return [transform_region(region) for region in regions]


def list_rows(regions):
    return [join_text(row) for row in analyze_layout(regions).rows]


def test_rows_are_in_reading_order():
    assert list_rows(build_regions(TABLE)[::-1]) == EXPECTED_ROWS


@pytest.mark.parametrize("degrees", [10, 90, 180, 250])
def test_rotation_is_undone(degrees):
    rotation = cmath.rect(1, math.radians(degrees))

    assert list_rows(transform_regions(build_regions(TABLE), lambda point: point * rotation)) == EXPECTED_ROWS


def test_rows_that_diverge_under_perspective_stay_together():
    def apply_perspective(point):
        return complex(point.real, point.imag * (1 + point.real / 400))

    assert list_rows(transform_regions(build_regions(TABLE), apply_perspective)) == EXPECTED_ROWS


def test_icon_read_as_an_uncertain_digit_is_dropped():
    assert list_rows([build_region("7", scores=(0.6,))]) == []


def test_certain_single_digit_is_kept():
    assert list_rows([build_region("7")]) == ["7"]
