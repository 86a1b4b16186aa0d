"""The worker's side of an extraction."""

import logging
from uuid import UUID

from celery import shared_task

from tsideb.database import db, release_connection
from tsideb.extensions import get_redis
from tsideb.extraction.pipeline import extract_receipt
from tsideb.receipts.extraction_jobs import EXTRACTION_TASK_NAME
from tsideb.receipts.images import get_image, read_image

REPLY_LIFETIME_SECONDS = 60

logger = logging.getLogger(__name__)


@shared_task(name=EXTRACTION_TASK_NAME)
def extract_image(business_id: UUID, receipt_id: UUID, image_id: UUID, reply_key: str) -> None:
    """Store the image's extraction, then wake the request that blocks on `reply_key`."""
    try:
        image = get_image(business_id, receipt_id, image_id)
        release_connection()
        image.extraction = extract_receipt(read_image(image)).model_dump_json()
        db.session.commit()
    except Exception:
        # Celery would log the exception's message, which can quote the receipt.
        logger.exception("extraction of image %s failed", image_id)
    reply = get_redis().pipeline()
    reply.rpush(reply_key, 1)
    reply.expire(reply_key, REPLY_LIFETIME_SECONDS)
    reply.execute()
