"""A business with its profile, settings, members and devices."""

from typing import ClassVar
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tsideb.businesses.records import BusinessRecord, DeviceRecord, SettingsRecord, StaffMemberRecord
from tsideb.database import Base, EncryptedText
from tsideb.sync.models import RecordRow


class Business(Base):
    """The parent of all of a business's rows. Writers lock it to advance `last_revision`."""

    __tablename__ = "businesses"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    owner_member_id: Mapped[UUID]
    # Lets a pull skip the tables that have nothing new, which is most of them.
    last_revision_by_entity: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    # Part of every cursor, so that replacing it after a restore invalidates them all.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)

    @property
    def last_revision(self) -> int:
        return max(self.last_revision_by_entity.values(), default=0)


class DeletedBusiness(Base):
    """All that remains of a deleted account: it tells the linked devices to wipe their data."""

    __tablename__ = "deleted_businesses"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class BusinessProfileRow(RecordRow[BusinessRecord]):
    __tablename__ = "business_profiles"
    entity = "business"
    record_type = BusinessRecord


class SettingsRow(RecordRow[SettingsRecord]):
    __tablename__ = "settings"
    entity = "settings"
    record_type = SettingsRecord


class StaffMemberRow(RecordRow[StaffMemberRecord]):
    __tablename__ = "staff_members"
    entity = "staffMember"
    record_type = StaffMemberRecord

    # Encrypted, because bcrypt alone does not protect a secret with 10,000 possible values.
    pin_hash: Mapped[str] = mapped_column(EncryptedText)
    failed_attempts: Mapped[int] = mapped_column(default=0)


class DeviceRow(RecordRow[DeviceRecord]):
    __tablename__ = "devices"
    entity = "device"
    record_type = DeviceRecord
    copied_fields: ClassVar = {"kind": "kind", "revoked": "revoked"}

    kind: Mapped[str]
    revoked: Mapped[bool]
    # More recent than the record's lastSeenAt, which costs a revision to change.
    last_seen_at: Mapped[int]
    till_socket_id: Mapped[str | None]
