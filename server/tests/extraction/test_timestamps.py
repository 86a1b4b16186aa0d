import pytest

from tests.extraction.pages import REVIEW_THRESHOLD, extract_bill, extract_page


@pytest.mark.parametrize(
    "text",
    [
        "05 Nov 2026 10:01:11",
        "Thursday, 05 November 2026,03:10 PM",
        "Nov 5, 2026 at 7:10 AM",
        "5th Nov '26",
        "05-NOV-26",
        "O5 N0v 2026",
        "05/11/2026",
        "05/11/202613:20:36",
        "5.11.26",
        "2026.11.05",
    ],
)
def test_date_is_parsed(text):
    assert extract_page(text).fields.date.value == "2026-11-05"


def test_date_is_month_first_only_when_day_first_is_impossible():
    assert extract_page("12/25/2026").fields.date.value == "2026-12-25"


def test_impossible_date_is_absent():
    assert extract_page("Date: 31/02/2026").fields.date is None


def test_date_without_a_year_is_the_most_recent_one_and_needs_review():
    date = extract_page("Paid\n22 Nov, 12:13 PM").fields.date

    assert date.value == "2026-11-22"
    assert date.confidence < REVIEW_THRESHOLD


def test_due_date_is_not_the_date():
    assert extract_bill("Due Date: 05/12/2026\nDate: 05/11/2026").fields.date.value == "2026-11-05"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("12:12:20 AM", "00:12"),
        ("12:12 PM", "12:12"),
        ("1:05pm", "13:05"),
        ("21:36:15", "21:36"),
        ("10.00.53PM", "22:00"),
        ("05/11/202613:20:36", "13:20"),
        ("09:00\npm on 01 Mar 2026", "21:00"),
    ],
)
def test_time_is_converted_to_24_hours(text, expected):
    assert extract_page(f"Time: {text}").fields.time.value == expected


@pytest.mark.parametrize("status_bar", ["9:41                4G 80%", "9:41 PM    TashiCell"])
def test_status_bar_clock_is_never_the_time(status_bar):
    assert extract_page(f"{status_bar}\nPayment Successful\n05 Nov 2026").fields.time is None
