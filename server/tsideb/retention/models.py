"""Retention's batches, running totals and notices."""

from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tsideb.database import EncryptedText
from tsideb.retention.records import RetentionBatchRecord
from tsideb.sync.models import BusinessScopedRow, RecordRow


class RetentionBatchRow(RecordRow[RetentionBatchRecord]):
    __tablename__ = "retention_batches"
    entity = "retentionBatch"
    record_type = RetentionBatchRecord


class CarriedTotal(BusinessScopedRow):
    """The sum of all carry-forwards of one customer or payable."""

    __tablename__ = "carried_totals"

    subject: Mapped[str] = mapped_column(primary_key=True)
    subject_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Chhertum, in decimal digits.
    amount: Mapped[str] = mapped_column(EncryptedText)


class RetentionNotice(BusinessScopedRow):
    """An e-mail that was sent. It covers the records that existed then, dated before `covers_before`."""

    __tablename__ = "retention_notices"

    sent_at: Mapped[int] = mapped_column(primary_key=True)
    covers_before: Mapped[int]
    covers_revision: Mapped[int]
