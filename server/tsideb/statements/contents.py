"""Reads each transaction row as a credit, a debit or an unreadable row."""

from datetime import date

from tsideb.errors import ApiError, ErrorCode
from tsideb.statements.amounts import CellAmount, Direction, is_blank_amount, parse_amount, parse_direction
from tsideb.statements.dates import find_month_first_date, parse_date, parse_serial_date
from tsideb.statements.layout import Layout
from tsideb.statements.period import find_period
from tsideb.statements.row_filter import filter_transaction_rows
from tsideb.statements.schemas import (
    RowErrorCode,
    StatementColumns,
    StatementContents,
    StatementCredit,
    UnreadableRow,
)
from tsideb.statements.table import Row


class RowError(Exception):
    def __init__(self, code: RowErrorCode) -> None:
        super().__init__(code)
        self.code = code


def read_contents(layout: Layout, columns: StatementColumns) -> StatementContents:
    rows = list(filter_transaction_rows(layout, columns))
    _check_date_order(rows, columns)
    default_direction = _infer_default_direction(rows, columns)
    dates, statement_credits, unreadable_rows = set(), [], []
    for row in rows:
        try:
            _check_cell_count(row, len(layout.headings))
            row_date = _read_date(row, columns)
            amount = _read_credit_amount(row, columns, default_direction)
        except RowError as error:
            unreadable_rows.append(
                UnreadableRow(row_number=row.number, code=error.code, text=row.join_cells())
            )
            continue
        dates.add(row_date)
        if amount > 0:
            description, reference = row.get_cell(columns.description), row.get_cell(columns.reference)
            statement_credits.append(
                StatementCredit(date=row_date, amount=amount, description=description, reference=reference)
            )
    period = find_period(layout.title_rows, dates) if dates else None
    return StatementContents(period=period, credits=statement_credits, unreadable_rows=unreadable_rows)


def _check_date_order(rows: list[Row], columns: StatementColumns) -> None:
    cells = [row.get_cell(columns.date) for row in rows]
    if cell := find_month_first_date(cells):
        message = (
            f"row {rows[cells.index(cell)].number}: date {cell!r} is month first, which makes the other "
            "dates ambiguous; save the statement with DD/MM/YYYY dates"
        )
        raise ApiError(ErrorCode.STATEMENT_DATES_AMBIGUOUS, message)


def _infer_default_direction(rows: list[Row], columns: StatementColumns) -> Direction | None:
    """In an amount column that marks only its debits, an unmarked amount is a credit."""
    if columns.amount is None or columns.direction is not None:
        return None
    directions = {amount.direction for row in rows if (amount := parse_amount(row.get_cell(columns.amount)))}
    return "credit" if directions == {"debit", None} else None


def _check_cell_count(row: Row, column_count: int) -> None:
    """An unquoted delimiter shifts the following cells, so that a debit could be read as a credit."""
    if any(row.cells[column_count:]):
        raise RowError("extra_cells")


def _read_date(row: Row, columns: StatementColumns) -> date:
    cell = row.get_cell(columns.date)
    if value := parse_date(cell) or parse_serial_date(cell):
        return value
    raise RowError("invalid_date")


def _read_credit_amount(row: Row, columns: StatementColumns, default_direction: Direction | None) -> int:
    """Return the chhertum that `row` credits, which is 0 for a debit."""
    if columns.credit is not None:
        return _read_two_column_credit(row, columns)
    amount = _read_amount(row.get_cell(columns.amount))
    direction = amount.direction or parse_direction(row.get_cell(columns.direction)) or default_direction
    if direction is None and amount.chhertum > 0:
        raise RowError("unknown_direction")
    return amount.chhertum if direction == "credit" else 0


def _read_two_column_credit(row: Row, columns: StatementColumns) -> int:
    credit, debit = (
        None if is_blank_amount(cell) else _read_amount(cell)
        for cell in (row.get_cell(columns.credit), row.get_cell(columns.debit))
    )
    if credit is None and debit is None and columns.debit is not None:
        raise RowError("invalid_amount")
    if credit is None or "debit" in (credit.direction, parse_direction(row.get_cell(columns.direction))):
        return 0
    if credit.chhertum > 0 and debit is not None and debit.chhertum > 0:
        raise RowError("unknown_direction")
    return credit.chhertum


def _read_amount(cell: str) -> CellAmount:
    if amount := parse_amount(cell):
        return amount
    raise RowError("invalid_amount")
