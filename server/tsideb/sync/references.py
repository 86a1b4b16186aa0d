"""The stored records that a pushed item names."""

from collections.abc import Iterator
from uuid import UUID

from tsideb.ledger.records import BankConfirmationRecord, PayableRecord, TransactionRecord
from tsideb.schemas import Record
from tsideb.sync.entities import ROW_TYPE_BY_ENTITY
from tsideb.sync.schemas import InvalidEnvelope, PushEnvelope
from tsideb.sync.working_set import RecordKey


def list_foreign_keys(record: Record) -> Iterator[RecordKey]:
    """Yield the records that must exist. Other ids may outlive their target, which retention deletes."""
    if isinstance(record, TransactionRecord):
        if record.customer_id:
            yield RecordKey("customer", record.customer_id)
        if record.payable_id:
            yield RecordKey("payable", record.payable_id)
    elif isinstance(record, BankConfirmationRecord):
        yield RecordKey("transaction", record.id)


def list_prefetch_keys(item: PushEnvelope | InvalidEnvelope) -> Iterator[RecordKey]:
    if isinstance(item, InvalidEnvelope):
        if key := parse_invalid_key(item):
            yield key
        return
    yield RecordKey(item.entity, item.data.id)
    yield from list_foreign_keys(item.data)
    if isinstance(item.data, PayableRecord) and item.data.expense_transaction_id:
        yield RecordKey("transaction", item.data.expense_transaction_id)


def parse_invalid_key(item: InvalidEnvelope) -> RecordKey | None:
    if str(item.entity) not in ROW_TYPE_BY_ENTITY or not isinstance(item.data, dict):
        return None
    try:
        return RecordKey(item.entity, UUID(str(item.data.get("id"))))
    except ValueError:
        return None
