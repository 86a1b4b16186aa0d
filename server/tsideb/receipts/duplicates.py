"""Keeps the first of two receipts that offline devices both verified."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from tsideb.database import db
from tsideb.encryption import get_key_ring
from tsideb.receipts.models import ReceiptRow
from tsideb.receipts.records import ReceiptRecord
from tsideb.receipts.unique_keys import UniqueKey, list_unique_keys
from tsideb.schemas import Record


class VerifiedReceiptIndex:
    """The verified receipts that share a unique key with a receipt of one push."""

    def __init__(self, business_id: UUID, records: Sequence[Record]) -> None:
        self._receipt_ids_by_key: dict[UniqueKey, list[UUID]] = defaultdict(list)
        self._keys_by_receipt_id: dict[UUID, list[UniqueKey]] = {}
        pushed_receipts = [record for record in records if isinstance(record, ReceiptRecord)]
        for receipt in _load_overlapping_receipts(business_id, pushed_receipts):
            self._index_receipt(receipt)

    def register_receipt(self, pushed: ReceiptRecord) -> ReceiptRecord:
        """Return the receipt to store, with its status changed if another receipt has one of its keys."""
        receipt = self._resolve_status(pushed)
        self._index_receipt(receipt)
        return receipt

    def _resolve_status(self, receipt: ReceiptRecord) -> ReceiptRecord:
        for key in list_unique_keys(receipt):
            receipt_ids = self._receipt_ids_by_key[key]
            is_cleared = key.reason == "duplicate_reference" and receipt.duplicate_cleared_by is not None
            if receipt_ids and receipt.id not in receipt_ids and not is_cleared:
                return _mark_conflict(receipt, key, receipt_ids[0])
        return receipt

    def _index_receipt(self, receipt: ReceiptRecord) -> None:
        for key in self._keys_by_receipt_id.get(receipt.id, []):
            self._receipt_ids_by_key[key].remove(receipt.id)
        self._keys_by_receipt_id[receipt.id] = list_unique_keys(receipt)
        for key in self._keys_by_receipt_id[receipt.id]:
            self._receipt_ids_by_key[key].append(receipt.id)


def _mark_conflict(receipt: ReceiptRecord, key: UniqueKey, first_receipt_id: UUID) -> ReceiptRecord:
    is_duplicate = key.reason != "entry_already_linked"
    return receipt.model_copy(
        update={
            "status": "duplicate" if is_duplicate else "mismatch",
            "reasons": [key.reason],
            "duplicate_of_id": first_receipt_id if is_duplicate else None,
            "matched_transaction_id": None,
        }
    )


def _load_overlapping_receipts(business_id: UUID, receipts: Sequence[ReceiptRecord]) -> list[ReceiptRecord]:
    digests = [
        digest
        for receipt in receipts
        for key in list_unique_keys(receipt)
        for digest in get_key_ring().compute_lookup_digests(key.format_for_digest(business_id))
    ]
    if not digests:
        return []
    query = ReceiptRow.select_rows(business_id).where(ReceiptRow.unique_key_digests.overlap(digests))
    return [row.record for row in db.session.scalars(query.order_by(ReceiptRow.dated_at))]
