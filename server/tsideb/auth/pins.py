"""PIN verification with lockout."""

import math
from uuid import UUID

from tsideb.auth.hashing import check_secret
from tsideb.auth.schemas import PinVerification
from tsideb.auth.tokens import DeviceClaims, OwnerClaims
from tsideb.businesses.models import StaffMemberRow
from tsideb.businesses.records import StaffMemberRecord
from tsideb.clock import MINUTE_MS, SECOND_MS, get_time_ms
from tsideb.database import release_connection
from tsideb.errors import ApiError, ErrorCode, ErrorDetails
from tsideb.sync.changes import ChangeSet, change_business

MAX_ATTEMPT_COUNT = 5
LOCKOUT_MS = 15 * MINUTE_MS


def unlock_member(device: DeviceClaims, member_id: UUID, pin: str) -> PinVerification:
    member = check_pin(device.business_id, member_id, pin)
    claims = OwnerClaims(**device.model_dump(), member_id=member.id, pin_version=member.pin_version)
    owner_token = claims.encode_token() if member.is_active_owner else None
    return PinVerification(pin_version=member.pin_version, owner_token=owner_token)


def check_pin(business_id: UUID, member_id: UUID, pin: str) -> StaffMemberRecord:
    """Count one attempt and return the member, or raise wrong_pin or member_locked."""
    member = StaffMemberRow.get_row(business_id, member_id)
    if not member.record.active:
        raise ApiError(ErrorCode.NOT_FOUND, f"staffMember {member_id} is deactivated")
    _raise_if_locked(member.record)
    checked_hash = member.pin_hash
    release_connection()
    matches_hash = check_secret(pin, checked_hash)

    # bcrypt runs outside the lock. Results count under it, so parallel guesses still get five attempts.
    with change_business(business_id) as changes:
        _raise_if_locked(member.record)
        is_correct = matches_hash and member.pin_hash == checked_hash
        _count_attempt(changes, member, is_correct)

    _raise_if_locked(member.record)
    if not is_correct:
        details = ErrorDetails(remaining_attempts=MAX_ATTEMPT_COUNT - member.failed_attempts)
        raise ApiError(ErrorCode.WRONG_PIN, "pin is incorrect", details)
    return member.record


def _count_attempt(changes: ChangeSet, member: StaffMemberRow, is_correct: bool) -> None:
    member.failed_attempts = 0 if is_correct else member.failed_attempts + 1
    if member.failed_attempts == MAX_ATTEMPT_COUNT:
        member.failed_attempts = 0
        changes.edit_record(member, locked_until=changes.time + LOCKOUT_MS)


def _raise_if_locked(member: StaffMemberRecord) -> None:
    remaining_ms = (member.locked_until or 0) - get_time_ms()
    if remaining_ms > 0:
        details = ErrorDetails(retry_after_seconds=math.ceil(remaining_ms / SECOND_MS))
        raise ApiError(ErrorCode.MEMBER_LOCKED, f"locked after {MAX_ATTEMPT_COUNT} incorrect PINs", details)
