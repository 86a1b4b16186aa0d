"""Parses the dates of a statement. Numeric dates are day first."""

import calendar
import re
from datetime import date, timedelta

DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
YEAR = r"(?P<year>(?:20)?\d\d)"
SEPARATOR = r"[ ./,'\-\u2010-\u2015]"
WEEKDAY = r"(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6},? )?"
TIME = r"(?:(?:,? |T)\d{1,2}[:.]\d\d(?:[:.]\d\d(?:\.\d+)?)? ?(?:[ap]m)? ?(?:Z|BTT|[+-]\d\d:?\d\d)?)?"
NUMERIC_FORMAT = rf"{DAY}{SEPARATOR}{{1,3}}(?P<month>\d{{1,2}}){SEPARATOR}{{1,3}}{YEAR}"
SEPARATED_FORMATS = (
    NUMERIC_FORMAT,
    rf"(?P<year>20\d\d){SEPARATOR}(?P<month>\d{{1,2}}|[a-z]{{3,9}}){SEPARATOR}{DAY}",
    rf"{DAY}{SEPARATOR}{{0,3}}(?P<month>[a-z]{{3,9}}){SEPARATOR}{{0,3}}{YEAR}",
    rf"(?P<month>[a-z]{{3,9}}){SEPARATOR}{{1,3}}{DAY}{SEPARATOR}{{1,3}}{YEAR}",
)
COMPACT_FORMATS = (
    r"(?P<year>20\d\d)(?P<month>\d\d)(?P<day>\d\d)",
    r"(?P<day>\d\d)(?P<month>\d\d)(?P<year>20\d\d)",
)
CELL_PATTERN_BY_FORMAT = {
    date_format: re.compile(WEEKDAY + date_format + TIME, re.IGNORECASE)
    for date_format in SEPARATED_FORMATS + COMPACT_FORMATS
}
MONTH_BY_PREFIX = {
    name[:length].lower(): month
    for month, name in enumerate(calendar.month_name)
    for length in range(3, len(name) + 1)
}
# A spreadsheet cell that has lost its date format shows the days since this date.
SERIAL_EPOCH = date(1899, 12, 30)
SERIAL_PATTERN = re.compile(r"([45]\d{4})(?:\.\d+)?")


def parse_date(cell: str) -> date | None:
    for pattern in CELL_PATTERN_BY_FORMAT.values():
        if (match := pattern.fullmatch(cell)) and (value := _build_date(**match.groupdict())):
            return value
    return None


def parse_serial_date(cell: str) -> date | None:
    match = SERIAL_PATTERN.fullmatch(cell)
    return SERIAL_EPOCH + timedelta(days=int(match[1])) if match else None


def find_dates(text: str) -> set[date]:
    return {
        value
        for date_format in SEPARATED_FORMATS
        for match in re.finditer(rf"\b{date_format}\b", text, re.IGNORECASE)
        if (value := _build_date(**match.groupdict()))
    }


def find_month_first_date(cells: list[str]) -> str | None:
    """Return a cell that is a date only when read month first, unless another is one only day first."""
    month_first_cell = None
    for cell in dict.fromkeys(cells):
        if match := CELL_PATTERN_BY_FORMAT[NUMERIC_FORMAT].fullmatch(cell):
            day_first = _build_date(**match.groupdict())
            month_first = _build_date(year=match["year"], month=match["day"], day=match["month"])
            if day_first and not month_first:
                return None
            if month_first and not day_first:
                month_first_cell = month_first_cell or cell
    return month_first_cell


def _build_date(year: str, month: str, day: str) -> date | None:
    month_number = int(month) if month.isdigit() else MONTH_BY_PREFIX.get(month.lower(), 0)
    try:
        return date(2000 + int(year) % 100, month_number, int(day))
    except ValueError:
        return None
