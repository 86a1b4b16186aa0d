"""Sends events to devices. Each device has its own room, so a revoked one is no longer addressed."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from tsideb.businesses.models import DeviceRow
from tsideb.database import query_columns
from tsideb.extensions import socketio

LINKED_DEVICES_QUERY = select(DeviceRow.id).filter_by(business_id=bindparam("business_id"), revoked=False)


def get_room_name(device_id: UUID) -> str:
    return f"device:{device_id}"


def list_linked_device_ids(business_id: UUID) -> Sequence[UUID]:
    return query_columns(LINKED_DEVICES_QUERY, {"business_id": business_id}).scalars().all()


def announce_revision(device_ids: Sequence[UUID]) -> None:
    """Ask the devices to pull. The event carries no data."""
    emit_event(device_ids, "revision", {})


def emit_event(device_ids: Sequence[UUID], event: str, data: dict[str, object]) -> None:
    # Socket.IO reads an empty list of rooms as a broadcast.
    if device_ids:
        socketio.emit(event, data, namespace="/", to=[get_room_name(device_id) for device_id in device_ids])
