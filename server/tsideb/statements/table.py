"""The rows of text that both file formats are read into."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from tsideb.statements.limits import (
    MAX_COLUMN_COUNT,
    MAX_LEADING_ROW_COUNT,
    MAX_ROW_COUNT,
    MAX_ROW_NUMBER,
    enforce_limit,
)

MAX_CELL_LENGTH = 500


class Row(NamedTuple):
    number: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""

    def join_cells(self) -> str:
        return " | ".join(filter(None, self.cells))[:MAX_CELL_LENGTH]


def build_rows(records: Iterable[Sequence[str]]) -> list[Row]:
    """Return the non-empty records, numbered from 1 as a spreadsheet shows them."""
    rows: list[Row] = []
    for number, record in enumerate(records, start=1):
        enforce_limit(number, MAX_ROW_NUMBER, "rows")
        enforce_limit(len(record), MAX_COLUMN_COUNT, "columns")
        if any(cells := [clean_cell(cell) for cell in record]):
            rows.append(Row(number, cells))
            enforce_limit(len(rows) - MAX_LEADING_ROW_COUNT, MAX_ROW_COUNT, "rows")
    return rows


def clean_cell(cell: str) -> str:
    """Collapse whitespace, and unwrap '0012 and ="0012", by which banks keep a number as text."""
    text = " ".join(cell[:MAX_CELL_LENGTH].split())
    return text[2:-1] if text.startswith('="') and text.endswith('"') else text.removeprefix("'")
