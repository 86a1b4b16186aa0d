"""Finds the period that a statement covers."""

import re
from collections.abc import Iterator
from datetime import date
from itertools import pairwise

from tsideb.statements.dates import find_dates
from tsideb.statements.schemas import StatementPeriod
from tsideb.statements.table import Row

PERIOD_PATTERN = re.compile(r"\b(?:period|from|to|between)\b", re.IGNORECASE)
PERIOD_START_PATTERN = re.compile(r"\b(?:from|start)\b", re.IGNORECASE)
PERIOD_END_PATTERN = re.compile(r"\b(?:to|end)\b", re.IGNORECASE)


def find_period(title_rows: list[Row], row_dates: set[date]) -> StatementPeriod:
    """Prefer a title's two dates that enclose every row, since a period can end on days without a row."""
    for text in _list_period_texts(title_rows):
        title_dates = sorted(find_dates(text))
        if len(title_dates) == 2 and title_dates[0] <= min(row_dates) and max(row_dates) <= title_dates[1]:
            return StatementPeriod(start_date=title_dates[0], end_date=title_dates[1])
    return StatementPeriod(start_date=min(row_dates), end_date=max(row_dates))


def _list_period_texts(title_rows: list[Row]) -> Iterator[str]:
    """A period is stated in one cell, in one row, or in a start row above an end row."""
    for row in title_rows:
        yield from filter(PERIOD_PATTERN.search, [*row.cells, row.join_cells()])
    for upper, lower in pairwise(row.join_cells() for row in title_rows):
        if PERIOD_START_PATTERN.search(upper) and PERIOD_END_PATTERN.search(lower):
            yield f"{upper} | {lower}"
