"""Creates the review items that originate on the server."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from tsideb.ledger.models import ReviewItemRow
from tsideb.ledger.records import ReviewItemRecord, ReviewKind
from tsideb.sync.changes import ChangeSet


def add_review_item(
    changes: ChangeSet,
    kind: ReviewKind,
    target_id: UUID,
    details: Mapping[str, object],
    item_id: UUID | None = None,
) -> None:
    record = ReviewItemRecord(
        id=item_id or uuid4(),
        updated_at=changes.time,
        kind=kind,
        target_id=target_id,
        note=None,
        details=dict(details),
        created_by=None,
        created_at=changes.time,
        resolved_at=None,
        resolved_by=None,
    )
    changes.save_record(ReviewItemRow(), record)
