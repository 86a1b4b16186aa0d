"""Tracks when each device was last seen, without a write for every request."""

from tsideb.auth.tokens import DeviceClaims
from tsideb.businesses.models import DeviceRow
from tsideb.clock import MINUTE_MS, SECOND_MS, get_time_ms
from tsideb.database import db
from tsideb.sync.changes import change_business

COLUMN_INTERVAL_MS = 30 * SECOND_MS
RECORD_INTERVAL_MS = 5 * MINUTE_MS


def update_last_seen(claims: DeviceClaims, last_seen_at: int) -> None:
    now = get_time_ms()
    if now - last_seen_at < COLUMN_INTERVAL_MS:
        return
    device = DeviceRow.get_row(claims.business_id, claims.device_id)
    if now - device.record.last_seen_at < RECORD_INTERVAL_MS:
        device.last_seen_at = now
        db.session.commit()
        return
    with change_business(device.business_id, announce=False) as changes:
        changes.edit_record(device, last_seen_at=now)
        device.last_seen_at = now
