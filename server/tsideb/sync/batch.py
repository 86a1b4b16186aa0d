"""Applies the records of a linked device."""

from collections.abc import Sequence

from tsideb.businesses.staff import list_members
from tsideb.ledger.credit_limits import CreditLimitMonitor
from tsideb.ledger.records import CustomerRecord, TransactionRecord
from tsideb.receipts.duplicates import VerifiedReceiptIndex
from tsideb.receipts.records import ReceiptRecord
from tsideb.schemas import Record
from tsideb.sync.changes import ChangeSet
from tsideb.sync.conflicts import resolve_conflict
from tsideb.sync.permissions import is_push_allowed, keep_owner_fields, list_changed_fields
from tsideb.sync.references import list_foreign_keys, list_prefetch_keys, parse_invalid_key
from tsideb.sync.schemas import InvalidEnvelope, PushEnvelope, PushItem, PushOutcome, RejectionCode
from tsideb.sync.working_set import RecordKey, WorkingSet


class PushBatch:
    """Loads what the batch needs once; `apply_items` then decides in memory."""

    def __init__(self, changes: ChangeSet, items: Sequence[PushItem]) -> None:
        records = [item.data for item in items if isinstance(item, PushEnvelope)]
        self._items = items
        self._time = changes.time
        self._members = {member.id: member for member in list_members(changes.business_id)}
        self._working_set = WorkingSet(changes, {key for item in items for key in list_prefetch_keys(item)})
        self._verified_receipts = VerifiedReceiptIndex(changes.business_id, records)
        self._credit_limits = CreditLimitMonitor(changes, records, self._members.values())

    def apply_items(self) -> list[PushOutcome | RejectionCode]:
        return [self._apply_item(item) for item in self._items]

    def _apply_item(self, item: PushItem) -> PushOutcome | RejectionCode:
        outcome: PushOutcome | RejectionCode
        if isinstance(item, InvalidEnvelope):
            key, outcome = parse_invalid_key(item), RejectionCode.INVALID_RECORD
        else:
            key = RecordKey(item.entity, item.data.id)
            outcome = self._apply_record(key, item)
        if key is not None and outcome is not PushOutcome.APPLIED:
            self._working_set.resend_if_different(key, item.data)
        return outcome

    def _apply_record(self, key: RecordKey, item: PushEnvelope) -> PushOutcome | RejectionCode:
        if self._working_set.is_expired(key):
            return RejectionCode.RECORD_EXPIRED
        stored = self._working_set.find_record(key)
        record = resolve_conflict(stored, item.data, self._time)
        if record is None:
            return PushOutcome.SUPERSEDED
        actor = self._members.get(item.actor_id)
        if actor is not None and stored is not None and not actor.is_active_owner:
            record = keep_owner_fields(stored, record)
        if actor is None or not is_push_allowed(actor, stored, record, self._working_set):
            # A record whose future updatedAt was clamped looks like an edit when it is queued again.
            is_repeat = stored is not None and not list_changed_fields(stored, record)
            return PushOutcome.SUPERSEDED if is_repeat else RejectionCode.FORBIDDEN
        if not all(map(self._working_set.has_record, list_foreign_keys(record))):
            return RejectionCode.UNKNOWN_REFERENCE
        self._working_set.save_record(key, self._apply_business_rules(stored, record))
        return PushOutcome.APPLIED

    def _apply_business_rules(self, stored: Record | None, record: Record) -> Record:
        """Enforce what an offline device cannot see. These rules never reject a record."""
        if isinstance(record, TransactionRecord):
            previous = stored if isinstance(stored, TransactionRecord) else None
            self._credit_limits.track_transaction(previous, record)
        elif isinstance(record, CustomerRecord):
            self._credit_limits.track_customer(record)
        elif isinstance(record, ReceiptRecord):
            return self._verified_receipts.register_receipt(record)
        return record
