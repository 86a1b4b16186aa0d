"""Reads the rows of a UTF-8 CSV file."""

import csv
from collections.abc import Iterator
from io import StringIO
from itertools import islice

from tsideb.errors import ApiError, ErrorCode
from tsideb.statements.dates import parse_date
from tsideb.statements.headings import count_headings
from tsideb.statements.limits import MAX_COLUMN_COUNT, MAX_LEADING_ROW_COUNT
from tsideb.statements.table import Row, build_rows, clean_cell

DELIMITERS = ",;\t|"
SAMPLE_LENGTH = 64 * 1024


def read_csv_rows(data: bytes) -> list[Row]:
    try:
        text = data.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        message = f"byte {error.start} is not UTF-8; save the statement as CSV UTF-8 or XLSX"
        raise ApiError(ErrorCode.STATEMENT_NOT_UTF8, message) from error
    if "\0" in text:
        message = "statement contains NUL bytes; save it as CSV UTF-8 or XLSX"
        raise ApiError(ErrorCode.STATEMENT_NOT_UTF8, message)
    # csv.Sniffer is misled by title rows and by the commas of digit grouping.
    delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(text[:SAMPLE_LENGTH], candidate))
    try:
        return build_rows(_read_checked_records(text, delimiter))
    except csv.Error as error:
        message = f"CSV is malformed: {error}; download the statement again"
        raise ApiError(ErrorCode.STATEMENT_MALFORMED, message) from error


def _read_records(text: str, delimiter: str) -> Iterator[list[str]]:
    return csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)


def _read_checked_records(text: str, delimiter: str) -> Iterator[list[str]]:
    """An unclosed quote would hide the following transactions inside one cell."""
    for number, record in enumerate(_read_records(text, delimiter), start=1):
        for line in (line for cell in record for line in cell.split("\n")[1:]):
            cells = line.split(delimiter, MAX_COLUMN_COUNT)
            if len(cells) > 2 and any(parse_date(clean_cell(cell)) for cell in cells):
                raise csv.Error(f"row {number} has an unclosed quote")
        yield record


def _score_delimiter(sample: str, delimiter: str) -> int:
    """Count the headings and dates that `delimiter` puts in cells of their own."""
    records = islice(filter(None, _read_records(sample, delimiter)), MAX_LEADING_ROW_COUNT)
    return sum(
        count_headings(record) + any(parse_date(clean_cell(cell)) for cell in record)
        for record in records
        if len(record) > 1
    )
