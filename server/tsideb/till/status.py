"""Whether the till is paired and connected, shared by all API processes through PostgreSQL."""

from uuid import UUID

from sqlalchemy import update

from tsideb.auth.tokens import TillClaims
from tsideb.businesses.models import DeviceRow
from tsideb.businesses.presence import COLUMN_INTERVAL_MS
from tsideb.clock import get_time_ms
from tsideb.database import db
from tsideb.sync import live
from tsideb.till.schemas import TillStatus

HEARTBEAT_INTERVAL_MS = COLUMN_INTERVAL_MS
# A crashed API process reports no disconnection, so a connection also ends when its heartbeats stop.
HEARTBEAT_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS


def find_paired_till(business_id: UUID) -> DeviceRow | None:
    return db.session.scalar(DeviceRow.select_rows(business_id).filter_by(kind="till", revoked=False))


def get_status(business_id: UUID) -> TillStatus:
    till = find_paired_till(business_id)
    if till is None:
        return TillStatus(paired=False, connected=False, device_id=None, label=None, last_seen_at=None)
    has_heartbeat = get_time_ms() - till.last_seen_at < HEARTBEAT_TIMEOUT_MS
    return TillStatus(
        paired=True,
        connected=till.till_socket_id is not None and has_heartbeat,
        device_id=till.id,
        label=till.record.label,
        last_seen_at=till.last_seen_at,
    )


def announce_status(business_id: UUID) -> None:
    status = get_status(business_id).model_dump(mode="json")
    live.emit_event(live.list_linked_device_ids(business_id), "till_status", status)


def mark_connected(till: TillClaims, socket_id: str) -> None:
    statement = update(DeviceRow).filter_by(business_id=till.business_id, id=till.device_id)
    db.session.execute(statement.values(till_socket_id=socket_id, last_seen_at=get_time_ms()))
    db.session.commit()
    announce_status(till.business_id)


def mark_disconnected(till: TillClaims, socket_id: str) -> None:
    # An old socket can time out after the till has reconnected on a new one.
    statement = update(DeviceRow).filter_by(business_id=till.business_id, till_socket_id=socket_id)
    db.session.execute(statement.values(till_socket_id=None, last_seen_at=get_time_ms()))
    db.session.commit()
    announce_status(till.business_id)
