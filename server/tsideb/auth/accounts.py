"""Account creation and sign-in."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from tsideb.auth import rate_limits
from tsideb.auth.hashing import check_secret, hash_secret
from tsideb.auth.login_codes import consume_code
from tsideb.auth.models import User
from tsideb.auth.schemas import AccountSession
from tsideb.auth.tokens import SessionClaims
from tsideb.businesses.models import Business
from tsideb.database import db, release_connection
from tsideb.encryption import get_key_ring
from tsideb.errors import ApiError, ErrorCode


def find_user(email: str) -> User | None:
    digests = get_key_ring().compute_lookup_digests(email)
    return db.session.scalar(select(User).where(User.email_digest.in_(digests)))


def find_owned_business(user_id: UUID) -> Business | None:
    return db.session.scalar(select(Business).filter_by(owner_user_id=user_id))


def get_owned_business(user_id: UUID) -> Business:
    business = find_owned_business(user_id)
    if business is None:
        raise ApiError(ErrorCode.NOT_FOUND, "the account has no business")
    return business


def get_business_owner(business_id: UUID) -> User:
    return db.session.scalars(select(User).join(Business).where(Business.id == business_id)).one()


def create_account(email: str, password: str) -> AccountSession:
    email_taken = ApiError(ErrorCode.EMAIL_TAKEN, "an account with this email exists")
    user = User(id=uuid4(), email=email, password_hash=hash_secret(password))
    if find_user(email):
        raise email_taken
    user.update_digests()
    db.session.add(user)
    try:
        db.session.commit()
    except IntegrityError as error:
        raise email_taken from error
    return _create_session(user)


def log_in_with_password(email: str, password: str) -> AccountSession:
    rate_limits.limit_password_attempts(email)
    user = find_user(email)
    release_connection()
    if user is None:
        # An unknown address takes as long as a wrong password.
        hash_secret(password)
    if user is None or not check_secret(password, user.password_hash):
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    rate_limits.reset_password_attempts(email)
    return _create_session(user)


def log_in_with_code(email: str, code: str) -> AccountSession:
    user = find_user(email)
    if user is None or not consume_code(user.id, code):
        raise ApiError(ErrorCode.INVALID_CODE, "code is incorrect or expired")
    rate_limits.reset_password_attempts(email)
    return _create_session(user)


def set_password(user_id: UUID, password: str) -> None:
    password_hash = hash_secret(password)
    db.session.get_one(User, user_id).password_hash = password_hash
    db.session.commit()


def _create_session(user: User) -> AccountSession:
    business = find_owned_business(user.id)
    token = SessionClaims(user_id=user.id).encode_token()
    return AccountSession(session_token=token, business_id=business.id if business else None)
