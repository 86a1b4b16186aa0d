"""The synced record of one retention step."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from tsideb.schemas import ApiModel, Instant, Record

CarryForwardSubject = Literal["cash", "customer", "payable"]


class CarryForward(ApiModel):
    id: UUID
    subject: CarryForwardSubject
    subject_id: UUID | None
    amount: int = Field(
        description="The deleted rows' signed effect on cash or a balance, or what they paid of a payable"
    )
    cutoff_at: Instant


class DeletedIds(ApiModel):
    transaction: list[UUID]
    receipt: list[UUID]
    payable: list[UUID]
    cash_movement: list[UUID]
    bank_confirmation: list[UUID]
    review_item: list[UUID]
    audit_entry: list[UUID]


class RetentionBatchRecord(Record):
    """Immutable. A device applies its deletions and carry-forwards in one transaction."""

    carry_forwards: list[CarryForward]
    deleted_ids: DeletedIds
