"""The size limits of a statement."""

from tsideb.errors import ApiError, ErrorCode

MAX_BYTE_COUNT = 10 * 1024 * 1024
MAX_ROW_COUNT = 50_000
# The header must be among this many leading rows, which do not count towards MAX_ROW_COUNT.
MAX_LEADING_ROW_COUNT = 100
# The height of an Excel sheet. It bounds the empty rows, which MAX_ROW_COUNT does not count.
MAX_ROW_NUMBER = 1_048_576
MAX_COLUMN_COUNT = 100
MAX_SHEET_COUNT = 12


def enforce_limit(count: int, max_count: int, unit: str) -> None:
    if count > max_count:
        raise build_size_error(max_count, unit)


def build_size_error(max_count: int, unit: str) -> ApiError:
    message = f"statement has more than {max_count} {unit}; download a shorter period"
    return ApiError(ErrorCode.STATEMENT_TOO_LARGE, message)
