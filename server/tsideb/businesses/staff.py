"""Manages the members of a business."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from tsideb.auth.accounts import get_owned_business
from tsideb.auth.hashing import hash_secret
from tsideb.businesses.models import StaffMemberRow
from tsideb.businesses.records import Role, StaffMemberRecord
from tsideb.businesses.schemas import CreateStaffMemberRequest, UpdateStaffMemberRequest
from tsideb.database import db
from tsideb.errors import ApiError, ErrorCode
from tsideb.sync.changes import ChangeSet, change_business

MEMBERS_QUERY = (
    select(StaffMemberRow).filter_by(business_id=bindparam("business_id")).order_by(StaffMemberRow.revision)
)


def list_members(business_id: UUID) -> list[StaffMemberRecord]:
    return [row.record for row in db.session.scalars(MEMBERS_QUERY, {"business_id": business_id})]


def add_member(
    changes: ChangeSet, member_id: UUID, name: str, role: Role, pin_hash: str
) -> StaffMemberRecord:
    member = StaffMemberRecord(
        id=member_id,
        updated_at=changes.time,
        name=name,
        role=role,
        active=True,
        pin_version=1,
        locked_until=None,
    )
    changes.save_record(StaffMemberRow(pin_hash=pin_hash), member)
    return member


def create_member(business_id: UUID, request: CreateStaffMemberRequest) -> StaffMemberRecord:
    pin_hash = hash_secret(request.pin)
    with change_business(business_id) as changes:
        return add_member(changes, uuid4(), request.name, request.role, pin_hash)


def update_member(business_id: UUID, member_id: UUID, request: UpdateStaffMemberRequest) -> StaffMemberRecord:
    with change_business(business_id) as changes:
        row = StaffMemberRow.get_row(business_id, member_id)
        fields = request.model_dump(exclude_none=True, by_alias=False)
        if row.record.active and request.active is False:
            fields["pin_version"] = row.record.pin_version + 1
        member = changes.edit_record(row, **fields)
        if not any(other.is_active_owner for other in list_members(business_id)):
            raise ApiError(ErrorCode.LAST_OWNER, "a business must keep one active owner")
        return member


def set_member_pin(business_id: UUID, member_id: UUID, pin: str, **fields: object) -> StaffMemberRecord:
    """Replace the PIN and clear the lockout. `fields` are changed in the same revision."""
    pin_hash = hash_secret(pin)
    with change_business(business_id) as changes:
        row = StaffMemberRow.get_row(business_id, member_id)
        row.pin_hash = pin_hash
        row.failed_attempts = 0
        return changes.edit_record(row, pin_version=row.record.pin_version + 1, locked_until=None, **fields)


def reset_owner_pin(user_id: UUID, pin: str) -> StaffMemberRecord:
    """Also restores the role, so that another owner cannot lock the account holder out."""
    business = get_owned_business(user_id)
    return set_member_pin(business.id, business.owner_member_id, pin, role="owner", active=True)
