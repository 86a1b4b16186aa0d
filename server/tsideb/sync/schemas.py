"""Requests and responses of push and pull."""

from enum import StrEnum
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import Field, StrictInt, model_validator
from pydantic.json_schema import SkipJsonSchema
from pydantic_core import PydanticSerializationError
from typing_extensions import TypeAliasType

from tsideb.businesses.records import BusinessRecord, DeviceRecord, SettingsRecord, StaffMemberRecord
from tsideb.ledger.records import (
    AuditEntryRecord,
    BankConfirmationRecord,
    CashMovementRecord,
    CatalogItemRecord,
    CustomerRecord,
    PayableRecord,
    ReviewItemRecord,
    TransactionRecord,
)
from tsideb.receipts.records import ReceiptRecord
from tsideb.retention.records import RetentionBatchRecord
from tsideb.schemas import MAX_SAFE_INTEGER, ApiModel, Instant, ParameterModel, Record

MAX_PUSH_RECORD_COUNT = 500
MAX_RECORD_LENGTH = 1024 * 1024

SequenceNumber = Annotated[StrictInt, Field(ge=0, le=MAX_SAFE_INTEGER, description="Unique for the device")]


class RejectionCode(StrEnum):
    INVALID_RECORD = "invalid_record"
    FORBIDDEN = "forbidden"
    UNKNOWN_REFERENCE = "unknown_reference"
    RECORD_EXPIRED = "record_expired"


class PushOutcome(StrEnum):
    APPLIED = "applied"
    SUPERSEDED = "superseded"
    REJECTED = "rejected"
    HELD = "held"


class PushEnvelope(ApiModel):
    sequence: SequenceNumber
    actor_id: UUID
    entity: str
    data: Record

    @model_validator(mode="after")
    def validate_payload(self) -> Self:
        try:
            payload = self.data.model_dump_json()
        except PydanticSerializationError as error:
            raise ValueError("data must be encodable as UTF-8 JSON") from error
        if len(payload) > MAX_RECORD_LENGTH:
            raise ValueError(f"data must be at most {MAX_RECORD_LENGTH} characters, got {len(payload)}")
        return self


class PushedBusiness(PushEnvelope):
    entity: Literal["business"]
    data: BusinessRecord


class PushedSettings(PushEnvelope):
    entity: Literal["settings"]
    data: SettingsRecord


class PushedCustomer(PushEnvelope):
    entity: Literal["customer"]
    data: CustomerRecord


class PushedTransaction(PushEnvelope):
    entity: Literal["transaction"]
    data: TransactionRecord


class PushedReceipt(PushEnvelope):
    entity: Literal["receipt"]
    data: ReceiptRecord


class PushedPayable(PushEnvelope):
    entity: Literal["payable"]
    data: PayableRecord


class PushedCatalogItem(PushEnvelope):
    entity: Literal["catalogItem"]
    data: CatalogItemRecord


class PushedCashMovement(PushEnvelope):
    entity: Literal["cashMovement"]
    data: CashMovementRecord


class PushedBankConfirmation(PushEnvelope):
    entity: Literal["bankConfirmation"]
    data: BankConfirmationRecord


class PushedReviewItem(PushEnvelope):
    entity: Literal["reviewItem"]
    data: ReviewItemRecord


class PushedAuditEntry(PushEnvelope):
    entity: Literal["auditEntry"]
    data: AuditEntryRecord


PushedRecord = TypeAliasType(
    "PushedRecord",
    Annotated[
        PushedBusiness
        | PushedSettings
        | PushedCustomer
        | PushedTransaction
        | PushedReceipt
        | PushedPayable
        | PushedCatalogItem
        | PushedCashMovement
        | PushedBankConfirmation
        | PushedReviewItem
        | PushedAuditEntry,
        Field(discriminator="entity"),
    ],
)


class InvalidEnvelope(ApiModel):
    """Matches what PushedRecord refuses, so that one invalid record does not fail its batch."""

    sequence: SequenceNumber
    entity: Any = None
    data: Any = None


PushItem = PushEnvelope | InvalidEnvelope
ParsedItem = Annotated[PushedRecord | SkipJsonSchema[InvalidEnvelope], Field(union_mode="left_to_right")]


class PushRequest(ApiModel):
    records: list[ParsedItem] = Field(max_length=MAX_PUSH_RECORD_COUNT)

    @model_validator(mode="after")
    def validate_sequences(self) -> Self:
        if len({item.sequence for item in self.records}) < len(self.records):
            raise ValueError("each record must have its own sequence")
        return self


class PushResult(ApiModel):
    sequence: int
    outcome: PushOutcome
    code: RejectionCode | None


class PushResponse(ApiModel):
    results: list[PushResult]
    server_time: Instant


class PullQuery(ParameterModel):
    since: str | None = Field(default=None, description="The last cursor; absent for the first pull")


class Changes(ApiModel):
    business: list[BusinessRecord]
    settings: list[SettingsRecord]
    staff_member: list[StaffMemberRecord]
    device: list[DeviceRecord]
    customer: list[CustomerRecord]
    transaction: list[TransactionRecord]
    receipt: list[ReceiptRecord]
    payable: list[PayableRecord]
    catalog_item: list[CatalogItemRecord]
    cash_movement: list[CashMovementRecord]
    bank_confirmation: list[BankConfirmationRecord]
    review_item: list[ReviewItemRecord]
    audit_entry: list[AuditEntryRecord]
    retention_batch: list[RetentionBatchRecord]


class PullResponse(ApiModel):
    changes: Changes
    cursor: str
    remaining_count: int
    server_time: Instant
