"""Every synced table, by its entity name in the API."""

from tsideb.businesses.models import BusinessProfileRow, DeviceRow, SettingsRow, StaffMemberRow
from tsideb.ledger.models import (
    AuditEntryRow,
    BankConfirmationRow,
    CashMovementRow,
    CatalogItemRow,
    CustomerRow,
    PayableRow,
    ReviewItemRow,
    TransactionRow,
)
from tsideb.receipts.models import ReceiptRow
from tsideb.retention.models import RetentionBatchRow
from tsideb.sync.models import AnyRecordRow

ROW_TYPES: tuple[type[AnyRecordRow], ...] = (
    BusinessProfileRow,
    SettingsRow,
    StaffMemberRow,
    DeviceRow,
    CustomerRow,
    TransactionRow,
    ReceiptRow,
    PayableRow,
    CatalogItemRow,
    CashMovementRow,
    BankConfirmationRow,
    ReviewItemRow,
    AuditEntryRow,
    RetentionBatchRow,
)

ROW_TYPE_BY_ENTITY = {row_type.entity: row_type for row_type in ROW_TYPES}
