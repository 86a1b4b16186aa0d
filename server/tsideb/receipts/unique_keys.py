"""The values that only one verified receipt of a business may have."""

from typing import Literal, NamedTuple
from uuid import UUID

from tsideb.receipts.records import ReceiptRecord


class UniqueKey(NamedTuple):
    # The reason that a later receipt with the same key is given.
    reason: Literal["duplicate_reference", "duplicate_image", "entry_already_linked"]
    value: str

    def format_for_digest(self, business_id: UUID) -> str:
        return f"{business_id}:{self.reason}:{self.value}"


def list_unique_keys(receipt: ReceiptRecord) -> list[UniqueKey]:
    """Return the keys in order of precedence. A receipt that is not verified has none."""
    if receipt.status != "verified":
        return []
    keys = [
        UniqueKey("duplicate_reference", receipt.duplicate_key or ""),
        UniqueKey("duplicate_image", receipt.image_hash),
        UniqueKey("entry_already_linked", str(receipt.matched_transaction_id or "")),
    ]
    return [key for key in keys if key.value]
