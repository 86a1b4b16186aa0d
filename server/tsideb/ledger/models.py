"""The tables of the books."""

from typing import ClassVar
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tsideb.database import EncryptedText
from tsideb.ledger.records import (
    AuditEntryRecord,
    BankConfirmationRecord,
    CashMovementRecord,
    CatalogItemRecord,
    CustomerRecord,
    PayableRecord,
    ReviewItemRecord,
    TransactionRecord,
)
from tsideb.sync.models import ExpiringRow, RecordRow, build_foreign_key, build_sparse_index


class CustomerRow(RecordRow[CustomerRecord]):
    __tablename__ = "customers"
    entity = "customer"
    record_type = CustomerRecord


class TransactionRow(ExpiringRow[TransactionRecord]):
    __tablename__ = "transactions"
    entity = "transaction"
    record_type = TransactionRecord
    copied_fields: ClassVar = {
        "dated_at": "occurred_at",
        "customer_id": "customer_id",
        "payable_id": "payable_id",
    }
    constraints = (
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("payable_id", "payables"),
        build_sparse_index("customer_id"),
        build_sparse_index("payable_id"),
    )

    customer_id: Mapped[UUID | None]
    payable_id: Mapped[UUID | None]
    # Identifies the till's original message, which the record no longer does once the owner edits it.
    till_fingerprint: Mapped[str | None] = mapped_column(EncryptedText)


class PayableRow(ExpiringRow[PayableRecord]):
    __tablename__ = "payables"
    entity = "payable"
    record_type = PayableRecord
    copied_fields: ClassVar = {"dated_at": "created_at"}


class CatalogItemRow(RecordRow[CatalogItemRecord]):
    __tablename__ = "catalog_items"
    entity = "catalogItem"
    record_type = CatalogItemRecord


class CashMovementRow(ExpiringRow[CashMovementRecord]):
    __tablename__ = "cash_movements"
    entity = "cashMovement"
    record_type = CashMovementRecord
    copied_fields: ClassVar = {"dated_at": "occurred_at"}


class BankConfirmationRow(RecordRow[BankConfirmationRecord]):
    __tablename__ = "bank_confirmations"
    entity = "bankConfirmation"
    record_type = BankConfirmationRecord
    constraints = (build_foreign_key("id", "transactions"),)


class ReviewItemRow(ExpiringRow[ReviewItemRecord]):
    __tablename__ = "review_items"
    entity = "reviewItem"
    record_type = ReviewItemRecord
    copied_fields: ClassVar = {"dated_at": "created_at", "target_id": "target_id"}
    constraints = (Index(None, "business_id", "target_id"),)

    target_id: Mapped[UUID]


class AuditEntryRow(ExpiringRow[AuditEntryRecord]):
    __tablename__ = "audit_entries"
    entity = "auditEntry"
    record_type = AuditEntryRecord
    copied_fields: ClassVar = {"dated_at": "at"}
