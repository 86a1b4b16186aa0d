"""The synced records that describe a business, its members and its devices."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from tsideb.schemas import Amount, Instant, LongText, Name, NameList, Record, ShortText

BusinessType = Literal["retail", "service", "wholesale"]
Role = Literal["owner", "staff"]
DeviceKind = Literal["phone", "tablet", "till"]

# 200 kB in base64, and the data URI's prefix.
MAX_QR_IMAGE_LENGTH = 200 * 1024 * 4 // 3 + 32

AccountEnding = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,20}$")]
ImageDataUri = Annotated[
    str,
    StringConstraints(
        max_length=MAX_QR_IMAGE_LENGTH, pattern=r"^data:image/(jpeg|png);base64,[A-Za-z0-9+/]+={0,2}$"
    ),
]


class BusinessRecord(Record):
    name: Name
    type: BusinessType
    currency: Literal["BTN"]
    opening_cash: Amount
    created_at: Instant
    owner_user_id: UUID


class SettingsRecord(Record):
    """Its id is the id of the business."""

    payee_account_endings: list[AccountEnding] = Field(max_length=200)
    payee_names: NameList
    sale_categories: NameList
    expense_categories: NameList
    phone: ShortText | None
    address: LongText | None
    payment_instructions: LongText | None
    payment_qr_image: ImageDataUri | None


class StaffMemberRecord(Record):
    name: Name
    role: Role
    active: bool
    pin_version: int = Field(description="Raised by a PIN reset or a deactivation")
    locked_until: Instant | None

    @property
    def is_active_owner(self) -> bool:
        return self.active and self.role == "owner"


class DeviceRecord(Record):
    label: Name
    kind: DeviceKind
    revoked: bool
    last_seen_at: Instant
    bill_series: str = Field(description="A, B, ... AA: unique in the business")
