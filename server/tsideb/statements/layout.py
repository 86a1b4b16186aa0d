"""Splits a statement into title rows, header and body, and finds the role of each column."""

from dataclasses import dataclass
from itertools import islice

from tsideb.errors import ApiError, ErrorCode
from tsideb.statements.amounts import parse_amount, parse_direction
from tsideb.statements.dates import parse_date
from tsideb.statements.headings import match_headings
from tsideb.statements.limits import MAX_LEADING_ROW_COUNT
from tsideb.statements.schemas import ColumnPreview, StatementColumns
from tsideb.statements.table import Row

PREVIEW_SAMPLE_COUNT = 3
DIRECTION_SAMPLE_COUNT = 50


@dataclass(frozen=True)
class Layout:
    title_rows: list[Row]
    # Empty strings when the statement has no header.
    headings: list[str]
    body_rows: list[Row]

    def list_samples(self, column_index: int, sample_count: int) -> list[str]:
        return list(
            islice(filter(None, (row.get_cell(column_index) for row in self.body_rows)), sample_count)
        )


def find_header_index(rows: list[Row]) -> int | None:
    leading_rows = enumerate(rows[:MAX_LEADING_ROW_COUNT])
    return next((index for index, row in leading_rows if match_headings(row.cells).is_complete), None)


def detect_layout(rows: list[Row]) -> Layout:
    header_index = find_header_index(rows)
    if header_index is None:
        body_index = _find_body_index(rows)
        column_count = len(rows[body_index].cells)
        if body_index == 0 or len(rows[body_index - 1].cells) < column_count:
            return Layout(rows[:body_index], [""] * column_count, rows[body_index:])
        header_index = body_index - 1
    return Layout(rows[:header_index], rows[header_index].cells, rows[header_index + 1 :])


def detect_columns(layout: Layout) -> StatementColumns:
    """An amount column stays unassigned when nothing distinguishes its credits from its debits."""
    columns = match_headings(layout.headings)
    if columns.amount is not None and columns.credit is None:
        direction_index = _find_direction_column(layout, columns.amount)
        amounts = (parse_amount(row.get_cell(columns.amount)) for row in layout.body_rows)
        has_direction = direction_index is not None or any(amount and amount.direction for amount in amounts)
        if has_direction or not layout.body_rows:
            return columns.model_copy(update={"direction": direction_index})
    return columns.model_copy(update={"amount": None})


def build_preview(layout: Layout) -> list[ColumnPreview]:
    return [
        ColumnPreview(heading=heading, samples=layout.list_samples(index, PREVIEW_SAMPLE_COUNT))
        for index, heading in enumerate(layout.headings)
    ]


def _find_body_index(rows: list[Row]) -> int:
    for index, row in enumerate(rows[:MAX_LEADING_ROW_COUNT]):
        if any(map(parse_date, row.cells)) and (amount_indexes := _find_amount_indexes(row)):
            # Rows above with an amount in the same column are transactions whose date is unreadable.
            while index > 0 and amount_indexes & _find_amount_indexes(rows[index - 1]):
                index -= 1
            return index
    message = "no row has both a date and an amount; download the account statement as CSV or XLSX"
    raise ApiError(ErrorCode.STATEMENT_EMPTY, message)


def _find_amount_indexes(row: Row) -> set[int]:
    return {index for index, cell in enumerate(row.cells) if parse_amount(cell)}


def _find_direction_column(layout: Layout, amount_index: int) -> int | None:
    """The balance may have a Dr/Cr column too, so the one nearest to the amount wins, right before left."""
    indexes = sorted(range(len(layout.headings)), key=lambda index: (abs(index - amount_index), -index))
    for index in indexes:
        samples = layout.list_samples(index, DIRECTION_SAMPLE_COUNT)
        if samples and 2 * sum(parse_direction(cell) is not None for cell in samples) >= len(samples):
            return index
    return None
