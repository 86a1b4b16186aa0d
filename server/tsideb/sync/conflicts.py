"""Decides between the stored and the pushed version of a record."""

from tsideb.ledger.records import PayableRecord, VoidableRecord
from tsideb.schemas import Record


def resolve_conflict(stored: Record | None, pushed: Record, server_time: int) -> Record | None:
    """Return the version to store, or None if the stored one stays.

    A void or cancellation wins over any edit and is final. Otherwise the later updatedAt wins. A future
    updatedAt is clamped, so that a fast clock does not also win against the edits that follow.
    """
    updated_at = min(pushed.updated_at, server_time)
    if stored is not None:
        if _is_final(stored) or (pushed.updated_at <= stored.updated_at and not _is_final(pushed)):
            return None
        updated_at = max(updated_at, stored.updated_at + 1)
    return pushed if updated_at == pushed.updated_at else pushed.model_copy(update={"updated_at": updated_at})


def _is_final(record: Record) -> bool:
    # Voiding an expense on credit cancels its payable, which a concurrent edit must not reopen.
    if isinstance(record, PayableRecord):
        return record.cancelled
    return isinstance(record, VoidableRecord) and record.voided
