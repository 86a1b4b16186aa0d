"""Rate limits of the routes without a token, counted in Redis across all processes."""

import math
import time

from flask import current_app, request
from limits import parse_many
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter, RateLimiter

from tsideb.config import get_config
from tsideb.encryption import get_key_ring
from tsideb.errors import ApiError, ErrorCode, ErrorDetails


def create_rate_limiter(redis_url: str, timeout_seconds: float) -> RateLimiter:
    storage = RedisStorage(redis_url, socket_connect_timeout=timeout_seconds, socket_timeout=timeout_seconds)
    return MovingWindowRateLimiter(storage)


def limit_by_ip() -> None:
    _enforce_limits(get_config().rate_limit_per_ip, f"{request.endpoint}:{request.remote_addr}")


def limit_code_requests(email: str) -> None:
    _enforce_limits(get_config().rate_limit_code_per_email, f"code:{email}")


def limit_password_attempts(email: str) -> None:
    _enforce_limits(get_config().rate_limit_login_per_email, f"password:{email}")


def reset_password_attempts(email: str) -> None:
    for limit in parse_many(get_config().rate_limit_login_per_email):
        _get_limiter().clear(limit, _hash_key(f"password:{email}"))


def _enforce_limits(limits: str, key: str) -> None:
    limiter, hashed_key = _get_limiter(), _hash_key(key)
    for limit in parse_many(limits):
        if not limiter.hit(limit, hashed_key):
            delay_seconds = limiter.get_window_stats(limit, hashed_key).reset_time - time.time()
            details = ErrorDetails(retry_after_seconds=max(1, math.ceil(delay_seconds)))
            raise ApiError(ErrorCode.RATE_LIMITED, f"rate limit of {limit} exceeded", details)


def _hash_key(key: str) -> str:
    return get_key_ring().compute_digest(key).hex()


def _get_limiter() -> RateLimiter:
    limiter: RateLimiter = current_app.extensions["rate_limiter"]
    return limiter
