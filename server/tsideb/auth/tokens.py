"""Signed tokens. The audience claim keeps one kind from being used as another."""

from functools import lru_cache
from typing import ClassVar, Self
from uuid import UUID

import jwt
from pydantic import BaseModel, ConfigDict

from tsideb.clock import MINUTE_MS, SECOND_MS, get_time_ms
from tsideb.config import get_config
from tsideb.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
MAX_CACHED_TOKEN_COUNT = 10_000


def _get_secret_key() -> str:
    return get_config().secret_key.get_secret_value()


def _verify_token(token: str, secret_key: str, audience: str) -> object:
    return jwt.decode(token, jwt.Key.from_secret(secret_key, ALGORITHM), [ALGORITHM], audience=audience)


# A token without an expiry always gives the same result. Revocation is checked separately.
_verify_permanent_token = lru_cache(MAX_CACHED_TOKEN_COUNT)(_verify_token)


class Claims(BaseModel):
    model_config = ConfigDict(frozen=True)

    audience: ClassVar[str]
    lifetime_ms: ClassVar[int | None] = None
    error_code: ClassVar[ErrorCode] = ErrorCode.INVALID_TOKEN

    def encode_token(self) -> str:
        payload = {**self.model_dump(mode="json"), "aud": self.audience}
        if self.lifetime_ms is not None:
            payload["exp"] = (get_time_ms() + self.lifetime_ms) // SECOND_MS
        return jwt.encode(payload, jwt.Key.from_secret(_get_secret_key(), ALGORITHM), ALGORITHM)

    @classmethod
    def decode_token(cls, token: str) -> Self:
        verify_token = _verify_permanent_token if cls.lifetime_ms is None else _verify_token
        try:
            return cls.model_validate(verify_token(token, _get_secret_key(), cls.audience))
        except (jwt.InvalidTokenError, ValueError) as error:
            raise ApiError(cls.error_code, f"a valid {cls.audience} token is required") from error


class SessionClaims(Claims):
    audience = "session"
    lifetime_ms = 60 * MINUTE_MS

    user_id: UUID


class DeviceClaims(Claims):
    audience = "device"

    business_id: UUID
    device_id: UUID


class TillClaims(DeviceClaims):
    audience = "till"


class OwnerClaims(DeviceClaims):
    audience = "owner"
    lifetime_ms = 15 * MINUTE_MS
    error_code = ErrorCode.OWNER_TOKEN_REQUIRED

    member_id: UUID
    pin_version: int
