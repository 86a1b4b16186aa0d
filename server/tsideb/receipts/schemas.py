"""Parameters of the receipt image routes."""

from uuid import UUID

from flask_openapi3.models.file import FileStorage

from tsideb.schemas import ApiModel, ParameterModel


class ReceiptPath(ApiModel):
    receipt_id: UUID


class ImageQuery(ParameterModel):
    image_id: UUID


class ImageUpload(ParameterModel):
    image: FileStorage


class ImageList(ApiModel):
    image_ids: list[UUID]
