"""The one way to write synced records: under the business's row lock, with a revision for each."""

from collections.abc import Iterator
from contextlib import contextmanager
from itertools import count
from uuid import UUID

from sqlalchemy import bindparam, select

from tsideb.businesses.models import Business
from tsideb.clock import get_time_ms
from tsideb.database import db
from tsideb.errors import ApiError, ErrorCode
from tsideb.sync import live
from tsideb.sync.models import AnyRecordRow, RecordRow, RecordT

# FOR NO KEY UPDATE, which does not block the foreign key checks of other transactions.
LOCK_QUERY = select(Business).filter_by(id=bindparam("id")).with_for_update(key_share=True)


class ChangeSet:
    def __init__(self, business: Business) -> None:
        self.business = business
        self.business_id = business.id
        self.time = get_time_ms()
        self.revision_by_entity: dict[str, int] = {}
        self._revisions = count(business.last_revision + 1)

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
        row.revision = self.revision_by_entity[row.entity] = next(self._revisions)


@contextmanager
def change_business(business_id: UUID, announce: bool = True) -> Iterator[ChangeSet]:
    """Commit the block as one transaction, then notify the devices.

    The lock lasts until the commit, so revisions become visible in order and no pull can skip one.
    """
    # Rows that were read before the lock may be stale.
    db.session.expire_all()
    business = db.session.scalar(LOCK_QUERY, {"id": business_id})
    if business is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, f"business {business_id} was deleted")
    changes = ChangeSet(business)
    try:
        yield changes
    except BaseException:
        db.session.rollback()
        raise
    business.last_revision_by_entity = business.last_revision_by_entity | changes.revision_by_entity
    db.session.flush()
    device_ids = live.list_linked_device_ids(business_id) if announce and changes.revision_by_entity else []
    db.session.commit()
    live.announce_revision(device_ids)
