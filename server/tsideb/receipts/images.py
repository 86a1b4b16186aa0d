"""Validates, stores and returns receipt photos."""

from io import BytesIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tsideb.auth.tokens import DeviceClaims
from tsideb.businesses.models import DeviceRow
from tsideb.database import db, release_connection
from tsideb.errors import ApiError, ErrorCode
from tsideb.extraction.image_loading import ImageTooLargeError, InvalidImageError, load_image
from tsideb.ledger.models import ReviewItemRow
from tsideb.receipts.models import ReceiptImage, ReceiptRow
from tsideb.receipts.storage import get_image_storage
from tsideb.threads import run_in_thread

MAX_UNMODIFIED_BYTE_COUNT = 1024 * 1024
MAX_STORED_SIDE_PIXELS = 2560
JPEG_QUALITY = 88


def store_image(device: DeviceClaims, receipt_id: UUID, image_id: UUID, data: bytes) -> None:
    if not _can_upload(device, receipt_id):
        raise ApiError(ErrorCode.NOT_FOUND, f"receipt {receipt_id} does not exist")
    release_connection()
    jpeg = run_in_thread(lambda: _convert_to_jpeg(data))

    key = {"business_id": device.business_id, "receipt_id": receipt_id, "id": image_id}
    statement = insert(ReceiptImage).values(key).on_conflict_do_nothing().returning(ReceiptImage.id)
    is_new = db.session.scalar(statement) is not None
    image = db.session.get_one(ReceiptImage, key, with_for_update=True)
    # The row is committed after its file is written. Only a restore can leave a row without a file.
    if is_new or not get_image_storage().has_file(image.path):
        get_image_storage().write_file(image.path, jpeg)
    db.session.commit()


def list_image_ids(business_id: UUID) -> list[UUID]:
    return list(db.session.scalars(select(ReceiptImage.id).filter_by(business_id=business_id)))


def get_image(business_id: UUID, receipt_id: UUID, image_id: UUID) -> ReceiptImage:
    image = db.session.get(ReceiptImage, (business_id, receipt_id, image_id))
    if image is None or not get_image_storage().has_file(image.path):
        raise ApiError(ErrorCode.NOT_FOUND, f"receipt {receipt_id} has no image {image_id}")
    return image


def read_image(image: ReceiptImage) -> bytes:
    return get_image_storage().read_file(image.path)


def _can_upload(device: DeviceClaims, receipt_id: UUID) -> bool:
    """A revoked device can upload only for a receipt that it photographed or that is held from it."""
    receipt = ReceiptRow.find_row(device.business_id, receipt_id)
    if not DeviceRow.get_row(device.business_id, device.device_id).revoked:
        return receipt is not None
    if receipt is not None and receipt.record.device_id == device.device_id:
        return True
    reviews = db.session.scalars(
        ReviewItemRow.select_rows(device.business_id).filter_by(target_id=receipt_id)
    )
    return any(review.record.details.get("deviceId") == str(device.device_id) for review in reviews)


def _convert_to_jpeg(data: bytes) -> bytes:
    try:
        image = load_image(data)
    except ImageTooLargeError as error:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, str(error)) from error
    except InvalidImageError as error:
        raise ApiError(ErrorCode.INVALID_IMAGE, str(error)) from error
    # The app already compresses its photos, and a second pass would blur the digits.
    if image.format == "JPEG" and len(data) <= MAX_UNMODIFIED_BYTE_COUNT:
        return data
    image.thumbnail((MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS))
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
