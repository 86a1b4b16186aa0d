"""Receipts and their photos."""

from typing import ClassVar
from uuid import UUID

from sqlalchemy import Index, LargeBinary
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tsideb.database import EncryptedText
from tsideb.encryption import get_key_ring
from tsideb.receipts.records import ReceiptRecord
from tsideb.receipts.unique_keys import list_unique_keys
from tsideb.sync.models import BusinessScopedRow, ExpiringRow


class ReceiptRow(ExpiringRow[ReceiptRecord]):
    __tablename__ = "receipts"
    entity = "receipt"
    record_type = ReceiptRecord
    copied_fields: ClassVar = {"dated_at": "created_at"}
    constraints = (Index(None, "unique_key_digests", postgresql_using="gin"),)

    unique_key_digests: Mapped[list[bytes]] = mapped_column(ARRAY(LargeBinary))

    def update_digests(self) -> None:
        keys = list_unique_keys(self.record)
        self.unique_key_digests = [
            get_key_ring().compute_digest(key.format_for_digest(self.business_id)) for key in keys
        ]


class ReceiptImage(BusinessScopedRow):
    """An immutable photo. `receipt_id` has no foreign key, because a held receipt has no row yet."""

    __tablename__ = "receipt_images"

    receipt_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    extraction: Mapped[str | None] = mapped_column(EncryptedText)

    @property
    def path(self) -> str:
        return f"{self.business_id}/{self.receipt_id}.{self.id}"
