"""How long records are kept, and which tables expire by date alone."""

from typing import Any

from dateutil.relativedelta import relativedelta

from tsideb.clock import DAY_MS, convert_to_local_time, convert_to_ms
from tsideb.ledger.models import AuditEntryRow, CashMovementRow, PayableRow, ReviewItemRow, TransactionRow
from tsideb.receipts.models import ReceiptRow
from tsideb.sync.models import ExpiringRow

RETENTION_MONTHS = 24
NOTICE_PERIOD_MS = 60 * DAY_MS
NOTICE_INTERVAL_MS = 30 * DAY_MS

# A payable also has to be closed, and a bank confirmation is deleted with its transaction.
DATED_ROW_TYPES: tuple[type[ExpiringRow[Any]], ...] = (
    ReceiptRow,
    TransactionRow,
    CashMovementRow,
    ReviewItemRow,
    AuditEntryRow,
)
ANNOUNCED_ROW_TYPES: tuple[type[ExpiringRow[Any]], ...] = (*DATED_ROW_TYPES, PayableRow)

START_OF_DAY = relativedelta(hour=0, minute=0, second=0, microsecond=0)


def compute_cutoff(instant: int) -> int:
    """Return the start of the oldest day that is still kept at `instant`, so that days expire whole."""
    return convert_to_ms(
        convert_to_local_time(instant) - relativedelta(months=RETENTION_MONTHS) + START_OF_DAY
    )


def compute_expiry(dated_at: int) -> int:
    """Return the start of the first day on which a record dated `dated_at` is no longer kept."""
    retention_period = relativedelta(months=RETENTION_MONTHS, days=1)
    return convert_to_ms(convert_to_local_time(dated_at) + retention_period + START_OF_DAY)
