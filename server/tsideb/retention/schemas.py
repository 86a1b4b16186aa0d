"""Responses of the retention routes."""

from pydantic import Field

from tsideb.schemas import ApiModel, Instant


class RetentionStatus(ApiModel):
    retention_months: int
    expiring_record_count: int = Field(description="Records that expire within 60 days; offer the export")
    expiring_before: Instant = Field(description="The expiring records are dated before this instant")
    next_deletion_at: Instant | None = Field(description="No record is deleted before this instant")
