"""Log output that holds no request or record values."""

import logging
import traceback

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"


class RedactingFormatter(logging.Formatter):
    """Prints an exception's stack and type without its message, which can quote a user's data."""

    def __init__(self) -> None:
        super().__init__(LOG_FORMAT)

    def format(self, record: logging.LogRecord) -> str:
        line = super().format(logging.makeLogRecord({**vars(record), "exc_info": None, "exc_text": None}))
        if not record.exc_info:
            return line
        _, error, stack = record.exc_info
        return f"{line}\n{''.join(traceback.format_tb(stack))}{type(error).__qualname__}"


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
