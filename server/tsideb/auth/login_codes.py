"""One-time sign-in codes. An account has at most one, stored as a keyed digest."""

import secrets
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from tsideb.auth.models import LoginCode
from tsideb.clock import MINUTE_MS, get_time_ms
from tsideb.database import db
from tsideb.encryption import get_key_ring

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def create_code(user_id: UUID) -> str:
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "digest": get_key_ring().compute_digest(f"{user_id}:{code}"),
        "expires_at": get_time_ms() + CODE_LIFETIME_MINUTES * MINUTE_MS,
        "attempt_count": 0,
    }
    statement = insert(LoginCode).values(user_id=user_id, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=[LoginCode.user_id], set_=values))
    db.session.commit()
    return code


def consume_code(user_id: UUID, code: str) -> bool:
    """Count one attempt and return whether the code is valid, which it is only once."""
    stored = db.session.get(LoginCode, user_id, with_for_update=True)
    if stored is None or stored.expires_at <= get_time_ms():
        return False
    is_valid = stored.digest in get_key_ring().compute_lookup_digests(f"{user_id}:{code}")
    stored.attempt_count += 1
    if is_valid or stored.attempt_count >= MAX_ATTEMPT_COUNT:
        db.session.delete(stored)
    db.session.commit()
    return is_valid
