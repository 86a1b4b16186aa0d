"""Pairs and unpairs the one till of a business."""

import secrets
from string import digits
from uuid import UUID

from sqlalchemy import delete, select

from tsideb.auth.tokens import TillClaims
from tsideb.businesses.devices import add_device, mark_revoked
from tsideb.clock import MINUTE_MS, get_time_ms
from tsideb.database import db
from tsideb.encryption import get_key_ring
from tsideb.errors import ApiError, ErrorCode
from tsideb.sync.changes import ChangeSet, change_business
from tsideb.till.models import TillPairingCode
from tsideb.till.schemas import PAIRING_CODE_LENGTH, PairingCode
from tsideb.till.status import announce_status, find_paired_till

CODE_LIFETIME_MS = 10 * MINUTE_MS


def create_code(business_id: UUID) -> PairingCode:
    with change_business(business_id) as changes:
        code = _generate_unused_code()
        digest, expires_at = get_key_ring().compute_digest(code), changes.time + CODE_LIFETIME_MS
        db.session.merge(TillPairingCode(business_id=business_id, digest=digest, expires_at=expires_at))
    return PairingCode(code=code, expires_at=expires_at)


def pair_till(code: str, label: str) -> str:
    business_id = _get_code_business_id(code)
    with change_business(business_id) as changes:
        # Read again under the lock, so that of two tills with the same code only one pairs.
        _get_code_business_id(code)
        _remove_pairing(changes)
        till = add_device(changes, label, "till")
    announce_status(business_id)
    return TillClaims(business_id=business_id, device_id=till.id).encode_token()


def unpair_till(business_id: UUID) -> None:
    with change_business(business_id) as changes:
        _remove_pairing(changes)
    announce_status(business_id)


def _remove_pairing(changes: ChangeSet) -> None:
    db.session.execute(delete(TillPairingCode).filter_by(business_id=changes.business_id))
    if till := find_paired_till(changes.business_id):
        mark_revoked(changes, till)


def _generate_unused_code() -> str:
    while True:
        code = "".join(secrets.choice(digits) for _ in range(PAIRING_CODE_LENGTH))
        if _find_code(code) is None:
            return code


def _get_code_business_id(code: str) -> UUID:
    stored = _find_code(code)
    if stored is None or stored.expires_at <= get_time_ms():
        raise ApiError(ErrorCode.INVALID_CODE, "code is incorrect, used or expired")
    return stored.business_id


def _find_code(code: str) -> TillPairingCode | None:
    digests = get_key_ring().compute_lookup_digests(code)
    return db.session.scalar(select(TillPairingCode).where(TillPairingCode.digest.in_(digests)))
