"""The result of an extraction, shared by the API and the command line."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

ReceiptKind = Literal["screenshot", "paper"]
PaymentState = Literal["success", "failed", "pending"]


class ExtractionModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, serialize_by_alias=True, frozen=True
    )


class BoundingBox(ExtractionModel):
    """A rectangle in fractions of the displayed image, after its EXIF orientation."""

    x: float = Field(ge=0, le=1)
    y: float = Field(ge=0, le=1)
    width: float = Field(ge=0, le=1)
    height: float = Field(ge=0, le=1)


class AmountField(ExtractionModel):
    value: int = Field(description="Chhertum")
    confidence: float = Field(ge=0, le=1)
    box: BoundingBox | None


class TextField(ExtractionModel):
    value: str
    confidence: float = Field(ge=0, le=1)
    box: BoundingBox | None


class ExtractedFields(ExtractionModel):
    amount: AmountField | None
    date: TextField | None = Field(description="YYYY-MM-DD")
    time: TextField | None = Field(description="HH:MM, 24-hour")
    reference: TextField | None = Field(description="The 12-digit RRN where there is one")
    secondary_reference: TextField | None
    sender: TextField | None
    payee_account_ending: TextField | None = Field(description="The visible trailing digits, at most four")
    payee_name: TextField | None


class Extraction(ExtractionModel):
    kind: ReceiptKind
    payment_state: PaymentState | None
    fields: ExtractedFields
