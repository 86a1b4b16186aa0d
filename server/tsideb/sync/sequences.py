"""Stores the result of each sequence number, so that a replay changes nothing."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select

from tsideb.auth.tokens import DeviceClaims
from tsideb.clock import DAY_MS, get_time_ms
from tsideb.database import db, query_columns
from tsideb.sync.models import ProcessedSequence
from tsideb.sync.schemas import PushResult

# An older replay still duplicates nothing, because its record has the same id.
RESULT_LIFETIME_MS = 90 * DAY_MS

RESULTS_QUERY = (
    select(ProcessedSequence.sequence, ProcessedSequence.outcome, ProcessedSequence.code)
    .filter_by(business_id=bindparam("business_id"), device_id=bindparam("device_id"))
    .where(ProcessedSequence.sequence.in_(bindparam("sequences")))
)


def load_results(device: DeviceClaims, sequences: Sequence[int]) -> dict[int, PushResult]:
    rows = query_columns(RESULTS_QUERY, {**device.model_dump(), "sequences": sequences})
    return {row.sequence: PushResult.model_validate(row, from_attributes=True) for row in rows}


def save_results(device: DeviceClaims, results: Sequence[PushResult]) -> None:
    shared = {"business_id": device.business_id, "device_id": device.device_id, "processed_at": get_time_ms()}
    if results:
        rows = [shared | result.model_dump() for result in results]
        db.session.connection().execute(insert(ProcessedSequence), rows)


def delete_old_results(business_id: UUID) -> None:
    is_old = ProcessedSequence.processed_at < get_time_ms() - RESULT_LIFETIME_MS
    db.session.execute(delete(ProcessedSequence).filter_by(business_id=business_id).where(is_old))
    db.session.commit()
