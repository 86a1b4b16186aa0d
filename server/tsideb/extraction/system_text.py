"""Removes the text that the phone draws over a payment screen."""

import re
from itertools import pairwise

from tsideb.extraction.layout import Page, Row, join_text

CLOCK_PATTERN = re.compile(r"\d:\d\d")
INDICATOR_PATTERN = re.compile(r"\d ?%|\b[345]G\b|LTE|[KM]B/s", re.IGNORECASE)
CONTENT_PATTERN = re.compile(
    r"[A-Za-z][a-z]{3}|\d[/.-]\d+[/.-]\d|\d [A-Za-z]{3},? ?'?\d\d|[a-z]{2} \d+, ?\d{4}"
)
NOTIFICATION_HEADER_PATTERN = re.compile(r"(?<!pay )(?:\bnow|\b\d+ ?m(?:ins?)? ago)\W*$", re.IGNORECASE)
STATUS_BAR_ROW_COUNT = 2
MAX_NOTIFICATION_ROW_COUNT = 3
MAX_NOTIFICATION_LINE_PITCH = 2.2
"""Line heights."""


def remove_system_text(page: Page) -> Page:
    """Return `page` without its status bar and a notification beneath it."""
    rows = page.rows
    for _ in range(STATUS_BAR_ROW_COUNT):
        if rows and _is_status_bar(join_text(rows[0])):
            rows = rows[1:]
    return Page(rows[_count_notification_rows(rows) :])


def _is_status_bar(text: str) -> bool:
    if INDICATOR_PATTERN.search(text):
        return not NOTIFICATION_HEADER_PATTERN.search(text)
    return bool(CLOCK_PATTERN.search(text)) and not CONTENT_PATTERN.search(text)


def _count_notification_rows(rows: list[Row]) -> int:
    if not rows or not any(NOTIFICATION_HEADER_PATTERN.search(box.text) for box in rows[0]):
        return 0
    row_count = 1
    for previous_row, row in pairwise(rows[:MAX_NOTIFICATION_ROW_COUNT]):
        previous, box = previous_row[0], row[0]
        height = max(previous.height, box.height)
        is_aligned = abs(box.left - previous.left) < height and box.height < 1.5 * previous.height
        if not is_aligned or box.center_y - previous.center_y > MAX_NOTIFICATION_LINE_PITCH * height:
            break
        row_count += 1
    return row_count
