"""Deletes expired records in batches. Each batch is one transaction, so an interruption loses nothing."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import Select

from tsideb.clock import get_time_ms
from tsideb.database import db
from tsideb.ledger.models import BankConfirmationRow, PayableRow, ReviewItemRow, TransactionRow
from tsideb.receipts.models import ReceiptImage, ReceiptRow
from tsideb.receipts.storage import get_image_storage
from tsideb.retention.carried_totals import add_to_carried_totals, load_carried_totals
from tsideb.retention.carry_forwards import compute_carry_forwards
from tsideb.retention.models import RetentionBatchRow
from tsideb.retention.notices import find_latest_notice
from tsideb.retention.policy import DATED_ROW_TYPES, NOTICE_PERIOD_MS, compute_cutoff
from tsideb.retention.records import DeletedIds, RetentionBatchRecord
from tsideb.sync.changes import ChangeSet, change_business
from tsideb.sync.entities import ROW_TYPE_BY_ENTITY
from tsideb.sync.models import AnyRecordRow, ExpiringRow, Tombstone

# Rows of each table.
BATCH_SIZE = 250

RowT = TypeVar("RowT", bound=ExpiringRow[Any])


@dataclass(frozen=True)
class DeletionScope:
    """The records that have expired and whose notice period has ended."""

    business_id: UUID
    cutoff_at: int
    max_revision: int

    def select_rows(self, row_type: type[RowT]) -> Select[RowT]:
        query = row_type.select_rows(self.business_id).order_by(row_type.dated_at)
        return query.where(row_type.dated_at < self.cutoff_at, row_type.revision <= self.max_revision)


def delete_expired_records(business_id: UUID) -> None:
    now = get_time_ms()
    notice = find_latest_notice(business_id, now - NOTICE_PERIOD_MS)
    if notice is None:
        return
    scope = DeletionScope(business_id, min(compute_cutoff(now), notice.covers_before), notice.covers_revision)
    while True:
        with change_business(business_id) as changes:
            rows = _list_dated_rows(scope) or _list_closed_payables(scope)
            if not rows:
                return
            _delete_rows(changes, rows, scope.cutoff_at)


def delete_orphaned_images(business_id: UUID) -> None:
    """Delete the images that belong to neither a receipt nor a held receipt."""
    receipt = ReceiptRow.select_rows(business_id).where(ReceiptRow.id == ReceiptImage.receipt_id)
    review = ReviewItemRow.select_rows(business_id).where(ReviewItemRow.target_id == ReceiptImage.receipt_id)
    tombstone = Tombstone.select_rows(business_id).where(Tombstone.record_id == ReceiptImage.receipt_id)
    is_orphaned = ~receipt.exists() & (tombstone.exists() | ~review.exists())
    query = ReceiptImage.select_rows(business_id).where(is_orphaned).limit(BATCH_SIZE).with_for_update()
    while images := db.session.scalars(query).all():
        for image in images:
            get_image_storage().delete_path(image.path)
            db.session.delete(image)
        db.session.commit()


def _list_dated_rows(scope: DeletionScope) -> Sequence[AnyRecordRow]:
    rows: list[AnyRecordRow] = []
    for row_type in DATED_ROW_TYPES:
        rows += db.session.scalars(scope.select_rows(row_type).limit(BATCH_SIZE))
    transaction_ids = [row.id for row in rows if isinstance(row, TransactionRow)]
    confirmations = BankConfirmationRow.select_rows(scope.business_id)
    return [*rows, *db.session.scalars(confirmations.where(BankConfirmationRow.id.in_(transaction_ids)))]


def _list_closed_payables(scope: DeletionScope) -> Sequence[AnyRecordRow]:
    """A payable is deleted after its last payment, when all that was paid is in its carried total."""
    payment = TransactionRow.select_rows(scope.business_id).where(TransactionRow.payable_id == PayableRow.id)
    rows = db.session.scalars(scope.select_rows(PayableRow).where(~payment.exists())).all()
    paid = load_carried_totals(scope.business_id, "payable", [row.id for row in rows])
    closed = [row for row in rows if row.record.cancelled or paid.get(row.id, 0) >= row.record.amount]
    return closed[:BATCH_SIZE]


def _delete_rows(changes: ChangeSet, rows: Sequence[AnyRecordRow], cutoff_at: int) -> None:
    ids_by_entity: dict[str, list[UUID]] = {entity: [] for entity in ROW_TYPE_BY_ENTITY}
    for row in rows:
        ids_by_entity[row.entity].append(row.id)
        db.session.add(Tombstone(business_id=row.business_id, record_id=row.id, entity=row.entity))
        db.session.delete(row)
    batch = RetentionBatchRecord(
        id=uuid4(),
        updated_at=changes.time,
        carry_forwards=compute_carry_forwards((row.record for row in rows), cutoff_at),
        deleted_ids=DeletedIds.model_validate(ids_by_entity),
    )
    add_to_carried_totals(changes.business_id, batch.carry_forwards)
    changes.save_record(RetentionBatchRow(), batch)
