"""Selects the body rows that stand for a transaction, whether or not they can be read."""

import re
from collections.abc import Iterable, Iterator

from tsideb.statements.dates import parse_date
from tsideb.statements.layout import Layout
from tsideb.statements.schemas import StatementColumns
from tsideb.statements.table import Row, clean_cell

# A whole cell must match, so that a payment from "Total Solutions" stays a payment.
SUMMARY_PATTERN = re.compile(
    r"""
    (?: (?:opening|closing|available|ledger)\ ?bal(?:ance)?
      | (?:bal(?:ance)?\ )? (?:[bc]/[fd] | (?:brought|carried)\ forward) (?:\ balance)?
      | (?:(?:grand|sub|page|transaction)[\ -]?)? totals?
        (?:[\ /](?:amount|credits?|debits?|deposits?|withdrawals?|transactions|for\ the\ period))*
    )
    (?: \ as\ (?:on|of|at)\b.* | (?:[\W\d]|nu|btn|rs|inr|cr|dr|[bc]/f)* )
    """,
    re.IGNORECASE | re.VERBOSE,
)
SUMMARY_TITLE_PATTERN = re.compile(r"(?:statement|account) summary\W*", re.IGNORECASE)
DECIMAL_PATTERN = re.compile(r"(?<![\d.])\d+\.\d\d(?![\d.])")


def filter_transaction_rows(layout: Layout, columns: StatementColumns) -> Iterator[Row]:
    """Skip page headers, balances, totals and remarks."""
    page_header = {tuple(layout.headings), *(tuple(row.cells) for row in layout.title_rows)}
    rows = _skip_summary_tables(layout.body_rows, columns)
    for row in _join_wrapped_rows(rows, columns.description):
        if not (tuple(row.cells) in page_header or _is_summary(row, columns) or _is_remark(row, columns)):
            yield row


def _skip_summary_tables(rows: list[Row], columns: StatementColumns) -> Iterator[Row]:
    """A summary table has its totals beneath their labels. It ends at the next date or description."""
    is_in_summary = False
    for row in rows:
        if SUMMARY_TITLE_PATTERN.fullmatch(row.join_cells()):
            is_in_summary = True
        elif not is_in_summary or row.get_cell(columns.description) or parse_date(row.get_cell(columns.date)):
            is_in_summary = False
            yield row


def _join_wrapped_rows(rows: Iterable[Row], description_index: int | None) -> list[Row]:
    """A row with nothing but a description continues the description of the row directly above."""
    joined_rows: list[Row] = []
    previous_number = None
    for row in rows:
        description = row.get_cell(description_index)
        is_continuation = previous_number == row.number - 1 and description == row.join_cells()
        if description_index is not None and is_continuation:
            number, cells = joined_rows[-1]
            joined = clean_cell(f"{joined_rows[-1].get_cell(description_index)} {description}")
            joined_rows[-1] = Row(
                number, [*cells[:description_index], joined, *cells[description_index + 1 :]]
            )
        else:
            joined_rows.append(row)
        previous_number = row.number
    return joined_rows


def _is_summary(row: Row, columns: StatementColumns) -> bool:
    is_described_transaction = row.get_cell(columns.description) and parse_date(row.get_cell(columns.date))
    labels = [row.get_cell(columns.description)] if is_described_transaction else row.cells
    return any(map(SUMMARY_PATTERN.fullmatch, labels))


def _is_remark(row: Row, columns: StatementColumns) -> bool:
    return not (
        any(row.get_cell(index) for index in (columns.credit, columns.debit, columns.amount))
        or parse_date(row.get_cell(columns.date))
        or row.get_cell(columns.date)[:1].isdigit()
        or DECIMAL_PATTERN.search(row.join_cells())
    )
