"""Runs an extraction in the worker and waits for it."""

from uuid import uuid4

from celery import signature
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

from tsideb.config import get_config
from tsideb.database import db, release_connection
from tsideb.errors import ApiError, ErrorCode
from tsideb.extensions import get_redis
from tsideb.extraction.schemas import Extraction
from tsideb.receipts.models import ReceiptImage

# The task is addressed by name, so that API processes never import the OCR libraries.
EXTRACTION_TASK_NAME = "tsideb.receipts.tasks.extract_image"


def request_extraction(image: ReceiptImage) -> Extraction:
    """The result is stored with the image, so a retry after a timeout returns at once."""
    if image.extraction is None:
        release_connection()
        _wait_for_worker(image)
        db.session.refresh(image)
    if image.extraction is None:
        raise ApiError(ErrorCode.EXTRACTION_UNAVAILABLE, "the worker failed or did not answer in time")
    return Extraction.model_validate_json(image.extraction)


def _wait_for_worker(image: ReceiptImage) -> None:
    timeout_seconds = get_config().extraction_timeout_seconds
    reply_key = f"tsideb:extraction-reply:{uuid4()}"
    task = signature(EXTRACTION_TASK_NAME, args=(image.business_id, image.receipt_id, image.id, reply_key))
    try:
        task.apply_async(expires=timeout_seconds)
        get_redis().blpop([reply_key], timeout=timeout_seconds)
    except (BrokerError, RedisError) as error:
        raise ApiError(ErrorCode.EXTRACTION_UNAVAILABLE, "the task queue is unreachable") from error
