"""Adds, lists, renames and revokes devices."""

from string import ascii_uppercase
from uuid import UUID, uuid4

from tsideb.businesses.models import DeviceRow
from tsideb.businesses.records import DeviceKind, DeviceRecord
from tsideb.database import db
from tsideb.sync import live
from tsideb.sync.changes import ChangeSet, change_business
from tsideb.till.status import announce_status


def list_devices(business_id: UUID) -> list[DeviceRecord]:
    """Return the devices in the order in which they were linked."""
    rows = db.session.scalars(DeviceRow.select_rows(business_id))
    devices = [row.record.model_copy(update={"last_seen_at": row.last_seen_at}) for row in rows]
    return sorted(devices, key=lambda device: (len(device.bill_series), device.bill_series))


def add_device(changes: ChangeSet, label: str, kind: DeviceKind) -> DeviceRecord:
    device = DeviceRecord(
        id=uuid4(),
        updated_at=changes.time,
        label=label,
        kind=kind,
        revoked=False,
        last_seen_at=changes.time,
        # Devices are never deleted, so their count is an unused index.
        bill_series=format_bill_series(len(list_devices(changes.business_id))),
    )
    changes.save_record(DeviceRow(last_seen_at=changes.time), device)
    return device


def format_bill_series(index: int) -> str:
    """Return A for 0, Z for 25 and AA for 26."""
    prefix_count, letter_index = divmod(index, len(ascii_uppercase))
    prefix = format_bill_series(prefix_count - 1) if prefix_count else ""
    return prefix + ascii_uppercase[letter_index]


def rename_device(business_id: UUID, device_id: UUID, label: str) -> DeviceRecord:
    with change_business(business_id) as changes:
        row = DeviceRow.get_row(business_id, device_id)
        return changes.edit_record(row, label=label, last_seen_at=row.last_seen_at)


def revoke_device(business_id: UUID, device_id: UUID) -> DeviceRecord:
    with change_business(business_id) as changes:
        device = mark_revoked(changes, DeviceRow.get_row(business_id, device_id))
    # The device pulls in response, and the refusal tells it that it is revoked.
    live.announce_revision([device_id])
    if device.kind == "till":
        announce_status(business_id)
    return device


def mark_revoked(changes: ChangeSet, row: DeviceRow) -> DeviceRecord:
    return changes.edit_record(row, revoked=True, last_seen_at=row.last_seen_at)
