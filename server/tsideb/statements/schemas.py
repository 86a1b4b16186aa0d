"""The result of parsing a statement, shared by the API and the command line."""

import datetime
from typing import Literal

from pydantic import Field, NonNegativeInt

from tsideb.schemas import ApiModel, ParameterModel, PositiveAmount

RowErrorCode = Literal["invalid_date", "invalid_amount", "unknown_direction", "extra_cells"]


class StatementColumns(ParameterModel):
    """The zero-based column index of each role. `amount` holds credits and debits; `direction` says which."""

    date: NonNegativeInt | None = None
    description: NonNegativeInt | None = None
    reference: NonNegativeInt | None = None
    credit: NonNegativeInt | None = None
    debit: NonNegativeInt | None = None
    amount: NonNegativeInt | None = None
    direction: NonNegativeInt | None = None

    @property
    def is_complete(self) -> bool:
        return self.date is not None and (self.credit is not None or self.amount is not None)


class ColumnPreview(ApiModel):
    heading: str
    samples: list[str]


class StatementCredit(ApiModel):
    date: datetime.date
    amount: PositiveAmount
    description: str
    reference: str


class UnreadableRow(ApiModel):
    row_number: int
    code: RowErrorCode
    text: str


class StatementPeriod(ApiModel):
    start_date: datetime.date
    end_date: datetime.date


class StatementContents(ApiModel):
    period: StatementPeriod | None = Field(description="Inclusive; null when no row could be read")
    credits: list[StatementCredit]
    unreadable_rows: list[UnreadableRow]


class ParsedStatement(ApiModel):
    columns: StatementColumns
    preview: list[ColumnPreview]
    contents: StatementContents | None = Field(description="Null until the columns are assigned")
