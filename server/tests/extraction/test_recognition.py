from dataclasses import replace

import pytest

from tests.extraction.images import draw_rows
from tsideb.extraction.preprocessing import preprocess_image
from tsideb.extraction.readings import merge_readings, normalize_reading
from tsideb.extraction.recognition import read_deferred_regions, recognize_text, reread_low_confidence_regions
from tsideb.extraction.text_boxes import Reading, get_lowest_score

FOOTER = "Goods once sold will not be taken back"


def build_reading(text, score=1.0):
    return Reading(text, (score,) * len(text))


def list_texts(regions):
    return sorted(region.reading.text for region in regions if region.reading.text)


@pytest.fixture(scope="module")
def dense_page():
    pixels = preprocess_image(draw_rows([("Total", "750.00"), *[(FOOTER, "")] * 14]))
    return pixels, recognize_text(pixels)


def test_long_line_of_a_sparse_page_is_read():
    regions = recognize_text(preprocess_image(draw_rows([("Total", "750.00"), (FOOTER, "")])))

    assert list_texts(regions) == ["750.00", FOOTER, "Total"]


def test_long_lines_of_a_dense_page_are_deferred(dense_page):
    _, regions = dense_page

    assert list_texts(regions) == ["750.00", "Total"]


def test_deferred_lines_are_read_within_two_rows_of_an_anchor(dense_page):
    pixels, regions = dense_page
    anchor_regions = [region for region in regions if region.reading.text == "Total"]

    assert list_texts(read_deferred_regions(pixels, regions, anchor_regions)).count(FOOTER) == 2


def test_second_read_corrects_a_misread_digit(dense_page):
    pixels, regions = dense_page
    region = next(region for region in regions if region.reading.text == "750.00")
    misread_region = replace(region, reading=build_reading("150.00", 0.9))

    assert list_texts(reread_low_confidence_regions(pixels, [misread_region], [misread_region])) == ["750.00"]


@pytest.mark.parametrize(
    ("text", "expected"), [("き500", "₹500"), ("••4821", "**4821"), ("Time\uff1a10", "Time:10"), ("围", " ")]
)
def test_reading_is_normalized_to_ascii_and_the_rupee_sign(text, expected):
    assert normalize_reading(build_reading(text)).text == expected


def test_majority_of_readings_wins():
    assert merge_readings([build_reading(text) for text in ("150", "750", "750")]).text == "750"


@pytest.mark.parametrize("dissenting_text", ["7600", "75000", "750", "75.00"])
def test_differing_reading_lowers_the_score(dissenting_text):
    merged = merge_readings([build_reading(text) for text in ("7500", "7500", dissenting_text)])

    assert get_lowest_score(merged) == pytest.approx(2 / 3)
