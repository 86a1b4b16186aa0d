"""Routes for receipt images and their extraction."""

from flask import Response
from werkzeug.exceptions import RequestEntityTooLarge

from tsideb.auth.access import Access, get_business_id, get_device_claims
from tsideb.error_handlers import build_error_response
from tsideb.errors import ApiError, ErrorCode
from tsideb.extraction.image_loading import MAX_BYTE_COUNT
from tsideb.extraction.schemas import Extraction
from tsideb.receipts import extraction_jobs, images
from tsideb.receipts.schemas import ImageList, ImageQuery, ImageUpload, ReceiptPath
from tsideb.routing import MULTIPART_OVERHEAD_BYTES, FeatureBlueprint

JPEG_RESPONSE: dict[str, object] = {
    "content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}
}

blueprint = FeatureBlueprint("receipts", __name__)


@blueprint.add_operation(
    "POST",
    "/receipts/<receiptId>/image",
    Access.DEVICE_OR_REVOKED,
    max_body_bytes=MAX_BYTE_COUNT + MULTIPART_OVERHEAD_BYTES,
)
def upload_receipt_image(path: ReceiptPath, query: ImageQuery, form: ImageUpload) -> None:
    """Store the photo of a pushed receipt. A repeated imageId changes nothing."""
    images.store_image(get_device_claims(), path.receipt_id, query.image_id, form.image.read())


@blueprint.add_operation("GET", "/receipts/<receiptId>/image", Access.DEVICE, JPEG_RESPONSE)
def download_receipt_image(path: ReceiptPath, query: ImageQuery) -> Response:
    """Return a receipt's photo."""
    image = images.get_image(get_business_id(), path.receipt_id, query.image_id)
    return Response(images.read_image(image), mimetype="image/jpeg")


@blueprint.add_operation("GET", "/receipts/images", Access.DEVICE, ImageList)
def list_receipt_images() -> ImageList:
    """List the uploaded photos, so that a device can upload those that a restored backup lacks."""
    return ImageList(image_ids=images.list_image_ids(get_business_id()))


@blueprint.add_operation("POST", "/receipts/<receiptId>/extract", Access.DEVICE, Extraction)
def extract_receipt(path: ReceiptPath, query: ImageQuery) -> Extraction:
    """Read the fields of an uploaded photo."""
    image = images.get_image(get_business_id(), path.receipt_id, query.image_id)
    return extraction_jobs.request_extraction(image)


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_upload(_error: RequestEntityTooLarge) -> Response:
    message = f"image must be at most {MAX_BYTE_COUNT} bytes"
    return build_error_response(ApiError(ErrorCode.IMAGE_TOO_LARGE, message))
