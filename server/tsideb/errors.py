"""The one error format of the API and the socket."""

from enum import StrEnum

from pydantic import ValidationError

from tsideb.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_IMAGE = "invalid_image"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_CODE = "invalid_code"
    INVALID_TOKEN = "invalid_token"
    OWNER_TOKEN_REQUIRED = "owner_token_required"
    WRONG_PIN = "wrong_pin"
    DEVICE_REVOKED = "device_revoked"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    EMAIL_TAKEN = "email_taken"
    BUSINESS_EXISTS = "business_exists"
    LAST_OWNER = "last_owner"
    CURSOR_INVALID = "cursor_invalid"
    ACCOUNT_DELETED = "account_deleted"
    REQUEST_TOO_LARGE = "request_too_large"
    IMAGE_TOO_LARGE = "image_too_large"
    STATEMENT_FORMAT_UNSUPPORTED = "statement_format_unsupported"
    STATEMENT_NOT_UTF8 = "statement_not_utf8"
    STATEMENT_MALFORMED = "statement_malformed"
    STATEMENT_EMPTY = "statement_empty"
    STATEMENT_DATES_AMBIGUOUS = "statement_dates_ambiguous"
    STATEMENT_SHEETS_AMBIGUOUS = "statement_sheets_ambiguous"
    STATEMENT_TOO_LARGE = "statement_too_large"
    MEMBER_LOCKED = "member_locked"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    EXTRACTION_UNAVAILABLE = "extraction_unavailable"


HTTP_STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.OWNER_TOKEN_REQUIRED: 401,
    ErrorCode.WRONG_PIN: 401,
    ErrorCode.DEVICE_REVOKED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.BUSINESS_EXISTS: 409,
    ErrorCode.LAST_OWNER: 409,
    ErrorCode.CURSOR_INVALID: 409,
    ErrorCode.ACCOUNT_DELETED: 410,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.IMAGE_TOO_LARGE: 413,
    ErrorCode.STATEMENT_FORMAT_UNSUPPORTED: 422,
    ErrorCode.STATEMENT_NOT_UTF8: 422,
    ErrorCode.STATEMENT_MALFORMED: 422,
    ErrorCode.STATEMENT_EMPTY: 422,
    ErrorCode.STATEMENT_DATES_AMBIGUOUS: 422,
    ErrorCode.STATEMENT_SHEETS_AMBIGUOUS: 422,
    ErrorCode.STATEMENT_TOO_LARGE: 413,
    ErrorCode.MEMBER_LOCKED: 423,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.EXTRACTION_UNAVAILABLE: 503,
}


class ErrorDetails(ApiModel):
    fields: dict[str, str] | None = None
    remaining_attempts: int | None = None
    retry_after_seconds: int | None = None


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    details: ErrorDetails


class ErrorResponse(ApiModel):
    error: ErrorBody


class ApiError(Exception):
    """A refusal that the client receives as an ErrorResponse."""

    def __init__(self, code: ErrorCode, message: str, details: ErrorDetails | None = None) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message, details=details or ErrorDetails())


def convert_validation_error(error: ValidationError) -> ApiError:
    fields = {".".join(map(str, issue["loc"])) or "body": issue["msg"] for issue in error.errors()}
    return ApiError(ErrorCode.INVALID_REQUEST, "request failed validation", ErrorDetails(fields=fields))
