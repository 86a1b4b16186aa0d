"""Messages of the till link. `docs/till-protocol.md` describes them for till vendors."""

from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, PlainSerializer, model_validator

from tsideb.ledger.records import MAX_LINE_ITEM_COUNT, PaymentMethod
from tsideb.schemas import MAX_AMOUNT, Amount, ApiModel, Instant, Name, PositiveAmount, Reference, Unit

PAIRING_CODE_LENGTH = 8


class TillStatus(ApiModel):
    paired: bool
    connected: bool
    device_id: UUID | None
    label: str | None
    last_seen_at: Instant | None


class PairingCode(ApiModel):
    code: str = Field(description=f"{PAIRING_CODE_LENGTH} digits")
    expires_at: Instant


class PairTillRequest(ApiModel):
    code: str = Field(pattern=f"^[0-9]{{{PAIRING_CODE_LENGTH}}}$")
    label: Name


class TillPairing(ApiModel):
    till_token: str


class TillItem(ApiModel):
    name: Name
    quantity: Annotated[Decimal, PlainSerializer(float)] = Field(gt=0, le=1_000_000, decimal_places=3)
    unit: Unit | None = None
    unit_price: Amount

    def compute_amount(self) -> int:
        return int((self.quantity * self.unit_price).to_integral_value(ROUND_HALF_UP))


class TillSale(ApiModel):
    till_sale_id: Annotated[Reference, Field(min_length=1)]
    amount: PositiveAmount
    method: PaymentMethod
    items: list[TillItem] = Field(default=[], max_length=MAX_LINE_ITEM_COUNT)
    occurred_at: AwareDatetime

    def compute_item_total(self) -> int:
        return sum(item.compute_amount() for item in self.items)

    @model_validator(mode="after")
    def validate_item_total(self) -> Self:
        if self.compute_item_total() > MAX_AMOUNT:
            raise ValueError(f"items must total at most {MAX_AMOUNT} chhertum")
        return self


class SaleAcknowledgement(ApiModel):
    status: Literal["recorded", "duplicate", "conflict"]
    transaction_id: UUID
