"""Parameters of the receipt image routes."""

from uuid import UUID

from flask_openapi3.models.file import FileStorage

from tsideb.schemas import ApiModel


class ReceiptPath(ApiModel):
    receipt_id: UUID


class ImageQuery(ApiModel):
    image_id: UUID


class ImageUpload(ApiModel):
    image: FileStorage
