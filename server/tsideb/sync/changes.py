"""The one way to write synced records: under the business's row lock, with a revision for each."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from tsideb.businesses.models import Business
from tsideb.clock import get_time_ms
from tsideb.database import db
from tsideb.errors import ApiError, ErrorCode
from tsideb.sync import live
from tsideb.sync.models import AnyRecordRow, RecordRow, RecordT


class ChangeSet:
    def __init__(self, business: Business) -> None:
        self.business = business
        self.business_id = business.id
        self.last_revision = business.last_revision
        self.time = get_time_ms()

    def save_record(self, row: RecordRow[RecordT], record: RecordT) -> None:
        """Store the record in a new or an existing row."""
        row.business_id = self.business_id
        row.set_record(record)
        self.assign_revision(row)
        db.session.add(row)

    def edit_record(self, row: RecordRow[RecordT], **fields: object) -> RecordT:
        updated_at = max(self.time, row.record.updated_at + 1)
        record = row.record.model_copy(update={**fields, "updated_at": updated_at})
        self.save_record(row, record)
        return record

    def assign_revision(self, row: AnyRecordRow) -> None:
        """Include the row in every device's next pull."""
        self.last_revision += 1
        row.revision = self.last_revision


@contextmanager
def change_business(business_id: UUID, announce: bool = True) -> Iterator[ChangeSet]:
    """Commit the block as one transaction, then tell the devices.

    The lock lasts until the commit, so revisions become visible in order and no pull can skip one.
    """
    # Rows that were read before the lock may be stale.
    db.session.expire_all()
    business = db.session.get(Business, business_id, with_for_update={"key_share": True})
    if business is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, f"business {business_id} was deleted")
    changes = ChangeSet(business)
    try:
        yield changes
    except BaseException:
        db.session.rollback()
        raise
    has_new_revision = changes.last_revision > business.last_revision
    business.last_revision = changes.last_revision
    db.session.flush()
    device_ids = live.list_linked_device_ids(business_id) if announce and has_new_revision else []
    db.session.commit()
    live.announce_revision(device_ids)
