"""The synced record of a scanned receipt."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictInt

from tsideb.extraction.schemas import Extraction, ReceiptKind
from tsideb.schemas import MAX_SAFE_INTEGER, ApiModel, Fingerprint, Instant, LongText, Record, ShortText


class FieldCorrection(ApiModel):
    field: Literal["amount", "date", "time", "reference", "sender", "payeeAccountEnding", "payeeName"]
    value: LongText | None = Field(description="Chhertum digits for the amount")
    corrected_by: UUID
    corrected_at: Instant


class ReceiptRecord(Record):
    image_id: UUID = Field(description="The current photo")
    image_hash: str = Field(pattern=r"^[0-9a-f]{64}$", description="SHA-256 of the original image")
    kind: ReceiptKind
    status: Literal["processing", "verified", "mismatch", "duplicate", "unreadable", "rejected"]
    reasons: list[ShortText] = Field(max_length=50)
    extraction: Extraction | None
    corrections: list[FieldCorrection] = Field(max_length=500)
    # Extracted values have wider limits than typed ones, so that a misread receipt still syncs.
    extracted_amount: Annotated[StrictInt, Field(ge=0, le=MAX_SAFE_INTEGER)] | None
    extracted_at: Instant | None
    extracted_reference: LongText | None
    extracted_sender: LongText | None
    payee_account_ending: ShortText | None
    confidence: float = Field(ge=0, le=1)
    matched_transaction_id: UUID | None
    target_transaction_id: UUID | None = Field(description="The entry that the user chose to compare with")
    duplicate_key: Fingerprint | None
    duplicate_of_id: UUID | None
    duplicate_cleared_by: UUID | None
    rejection_reason: LongText | None
    checked_by: UUID
    device_id: UUID = Field(description="The device that took the current photo")
    created_at: Instant
