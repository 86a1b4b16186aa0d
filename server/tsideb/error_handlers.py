"""Converts every exception to the API's error format."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from flask import Response
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from tsideb.errors import HTTP_STATUS_BY_CODE, ApiError, ErrorCode, ErrorResponse
from tsideb.routing import build_response

logger = logging.getLogger(__name__)

CODE_BY_HTTP_STATUS: dict[int | None, ErrorCode] = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
}


def convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, HTTPException):
        return ApiError(CODE_BY_HTTP_STATUS.get(error.code, ErrorCode.INVALID_REQUEST), error.name)
    if isinstance(error, RecursionError):
        return ApiError(ErrorCode.INVALID_REQUEST, "JSON is nested too deeply")
    if _is_outage(error):
        logger.error("PostgreSQL or Redis is unavailable or overloaded: %s", type(error).__name__)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "a backing service is unavailable; retry later")
    logger.error("unhandled exception", exc_info=error)
    return ApiError(ErrorCode.INTERNAL_ERROR, "internal server error")


def build_error_response(error: Exception) -> Response:
    body = convert_exception(error).body
    response = build_response(ErrorResponse(error=body))
    response.status_code = HTTP_STATUS_BY_CODE[body.code]
    if body.details.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(body.details.retry_after_seconds)
    return response


@contextmanager
def refuse_connection_on_error() -> Iterator[None]:
    """The client's connect_error gets the code as its message and the ErrorResponse as its data."""
    try:
        yield
    except Exception as error:
        body = convert_exception(error).body
        raise SocketRefusedError(body.code, ErrorResponse(error=body).model_dump(mode="json")) from error


def _is_outage(error: Exception) -> bool:
    is_disconnected = isinstance(error, DBAPIError) and error.connection_invalidated
    return is_disconnected or isinstance(
        error, OperationalError | PoolTimeoutError | RedisError | BrokerError
    )
