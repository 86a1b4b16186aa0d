"""Authenticates requests and socket connections. Revocation is read from the database every time."""

from enum import Enum, auto
from uuid import UUID

from flask import g, request
from sqlalchemy import bindparam, select

from tsideb.auth.models import User
from tsideb.auth.tokens import DeviceClaims, OwnerClaims, SessionClaims
from tsideb.businesses.models import DeletedBusiness, DeviceRow, StaffMemberRow
from tsideb.businesses.presence import update_last_seen
from tsideb.database import db, query_columns, release_connection
from tsideb.errors import ApiError, ErrorCode

DEVICE_STATE_QUERY = select(DeviceRow.revoked, DeviceRow.last_seen_at).filter_by(
    business_id=bindparam("business_id"), id=bindparam("device_id")
)


class Access(Enum):
    PUBLIC = auto()
    SESSION = auto()
    DEVICE = auto()
    DEVICE_OR_REVOKED = auto()
    OWNER = auto()


def authenticate_request(access: Access) -> None:
    if access is Access.PUBLIC:
        return
    token = (request.authorization.token if request.authorization else None) or ""
    if access is Access.SESSION:
        g.user_id = _authenticate_session(token)
    elif access is Access.OWNER:
        g.device_claims = _authenticate_owner(token)
    else:
        g.device_claims = DeviceClaims.decode_token(token)
        authenticate_device(g.device_claims, allow_revoked=access is Access.DEVICE_OR_REVOKED)
    if request.method != "GET":
        # The body can take minutes to arrive over a mobile network.
        release_connection()


def authenticate_device(claims: DeviceClaims, allow_revoked: bool = False) -> None:
    device = query_columns(DEVICE_STATE_QUERY, claims.model_dump()).first()
    if device is None:
        # A device that is merely absent, as after a server restore, must keep its data.
        if db.session.get(DeletedBusiness, claims.business_id):
            raise ApiError(ErrorCode.ACCOUNT_DELETED, "the account of this device was deleted")
        raise ApiError(ErrorCode.INVALID_TOKEN, "the token's device does not exist")
    if not device.revoked:
        update_last_seen(claims, device.last_seen_at)
    elif not allow_revoked:
        raise ApiError(ErrorCode.DEVICE_REVOKED, "the device is revoked")


def get_socket_token(auth: object) -> str:
    token = auth.get("token") if isinstance(auth, dict) else None
    return token if isinstance(token, str) else ""


def get_user_id() -> UUID:
    user_id: UUID = g.user_id
    return user_id


def get_device_claims() -> DeviceClaims:
    claims: DeviceClaims = g.device_claims
    return claims


def get_business_id() -> UUID:
    return get_device_claims().business_id


def _authenticate_session(token: str) -> UUID:
    user_id = SessionClaims.decode_token(token).user_id
    if db.session.get(User, user_id) is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "the token's account does not exist")
    return user_id


def _authenticate_owner(token: str) -> OwnerClaims:
    claims = OwnerClaims.decode_token(token)
    authenticate_device(claims)
    member = StaffMemberRow.find_row(claims.business_id, claims.member_id)
    if member is None or not member.record.is_active_owner or member.record.pin_version != claims.pin_version:
        raise ApiError(ErrorCode.OWNER_TOKEN_REQUIRED, "the member's role or PIN changed")
    return claims
