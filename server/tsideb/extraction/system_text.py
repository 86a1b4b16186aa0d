"""Removes the text of a screen that is not about the payment."""

import re
from itertools import pairwise

from tsideb.extraction.layout import Page, Row, join_text
from tsideb.extraction.text_boxes import TextBox
from tsideb.extraction.vocabulary import KEYWORDS, has_keyword

STATUS_BAR_PATTERN = re.compile(r"\d:\d\d|\d ?%|\b[345]G\b|LTE|[KM]B/s", re.IGNORECASE)
DATE_PATTERN = re.compile(r"\d[/.-]\d+[/.-]\d|20\d\d|\d [JFMASOND][a-z]{2}|[JFMASOND][a-z]{2} \d|Time|Today")
NOTIFICATION_HEADER_PATTERN = re.compile(r"(?<!pay )(?:\bnow|\b\d+ ?m(?:ins?)? ago)\W*$", re.IGNORECASE)
CLAUSE_BOUNDARY_PATTERN = re.compile(r"(?<=[A-Za-z]{4}[.,!])")
CONTENT_KEYWORDS = KEYWORDS["screen"] + KEYWORDS["failed"] + KEYWORDS["pending"]
STATUS_BAR_ROW_COUNT = 2
MAX_NOTIFICATION_ROW_COUNT = 3
MAX_NOTIFICATION_LINE_PITCH = 1.5
"""Line heights."""


def remove_system_text(page: Page) -> Page:
    """Return `page` without its status bar and a notification beneath it."""
    rows = page.rows
    for _ in range(STATUS_BAR_ROW_COUNT):
        if rows and _is_status_bar(join_text(rows[0])):
            rows = rows[1:]
    return Page(rows[_count_notification_rows(rows) :])


def remove_boilerplate(page: Page) -> Page:
    """Return `page` without advertisements and help text."""
    rows = [[_truncate_at_boilerplate(box) for box in row] for row in page.rows]
    return Page([[box for box in row if box.text] for row in rows])


def _truncate_at_boilerplate(box: TextBox) -> TextBox:
    """Keep "Payment failed." of "Payment failed. If debited, ..."."""
    for clause in CLAUSE_BOUNDARY_PATTERN.split(box.text):
        if has_keyword(clause, KEYWORDS["boilerplate"]):
            return box.slice_text(0, box.text.index(clause))
    return box


def _is_status_bar(text: str) -> bool:
    is_content = DATE_PATTERN.search(text) or has_keyword(text, CONTENT_KEYWORDS)
    return bool(STATUS_BAR_PATTERN.search(text)) and not is_content


def _count_notification_rows(rows: list[Row]) -> int:
    """A notification is a header such as "Messages · now", a line of text, and lines that continue it."""
    if not rows or not any(NOTIFICATION_HEADER_PATTERN.search(box.text) for box in rows[0]):
        return 0
    row_count = 2
    for previous_row, row in pairwise(rows[1:MAX_NOTIFICATION_ROW_COUNT]):
        previous, box = previous_row[0], row[0]
        height = max(previous.height, box.height)
        is_aligned = abs(box.left - previous.left) < height and box.height < 1.5 * previous.height
        is_adjacent = box.center_y - previous.center_y < MAX_NOTIFICATION_LINE_PITCH * height
        if not (is_aligned and is_adjacent):
            break
        row_count += 1
    return row_count
