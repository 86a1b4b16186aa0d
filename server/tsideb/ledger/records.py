"""The synced records of the books."""

from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StrictBool, StrictInt, model_validator

from tsideb.schemas import (
    MAX_SAFE_INTEGER,
    Amount,
    ApiModel,
    Fingerprint,
    Instant,
    JsonObject,
    LongText,
    Name,
    PositiveAmount,
    Record,
    Reference,
    ShortText,
    SignedAmount,
    Unit,
)

MAX_LINE_ITEM_COUNT = 200

PaymentMethod = Literal["cash", "bank", "card", "credit"]
ReviewKind = Literal[
    "credit_limit_exceeded",
    "receipt_field_override",
    "mistake_report",
    "till_sale_conflict",
    "till_credit_sale",
    "revoked_device_record",
]


class VoidableRecord(Record):
    voided: StrictBool
    void_reason: LongText | None

    @model_validator(mode="after")
    def validate_void_reason(self) -> Self:
        if self.voided and not self.void_reason:
            raise ValueError("voidReason is required when voided is true")
        return self


class CustomerRecord(Record):
    name: Name
    phone_e164: Annotated[str, Field(pattern=r"^\+975[0-9]{7,8}$")] | None
    credit_limit: Amount | None
    note: LongText | None
    archived: StrictBool
    opening_balance: SignedAmount
    payment_term_days: Annotated[StrictInt, Field(ge=0, le=3650)] | None
    created_at: Instant


class LineItem(ApiModel):
    name: Name
    quantity: StrictInt = Field(ge=1, le=MAX_SAFE_INTEGER, description="Thousandths")
    unit: Unit | None
    unit_price: Amount
    amount: Amount


class TransactionRecord(VoidableRecord):
    kind: Literal["sale", "expense", "credit_sale", "repayment", "write_off", "supplier_payment"]
    amount: PositiveAmount
    method: PaymentMethod
    category: ShortText
    customer_id: UUID | None
    reference: Reference | None
    note: LongText | None
    occurred_at: Instant
    created_by: UUID
    device_id: UUID
    source: Literal["app", "till"]
    items: list[LineItem] = Field(max_length=MAX_LINE_ITEM_COUNT)
    discount: Amount
    bill_number: Reference | None
    due_date: date | None
    served_by: UUID | None
    payable_id: UUID | None = Field(description="The payable that this entry pays")
    group_id: UUID | None = Field(description="The id of the first part of a split payment")
    limit_approved_by: UUID | None = Field(description="The owner who overrode the credit limit")
    till_sale_id: Reference | None

    @property
    def is_expense_on_credit(self) -> bool:
        return self.kind == "expense" and self.method == "credit"

    @model_validator(mode="after")
    def validate_kind(self) -> Self:
        requires_credit = self.kind in ("credit_sale", "write_off")
        if self.kind != "expense" and requires_credit != (self.method == "credit"):
            raise ValueError(f"kind {self.kind} cannot have method {self.method}")
        if self.kind in ("sale", "expense", "credit_sale") and not self.category:
            raise ValueError(f"category is required for kind {self.kind}")
        requires_customer = self.kind in ("credit_sale", "repayment", "write_off")
        is_till_credit_sale = self.kind == "credit_sale" and self.source == "till"
        if requires_customer and self.customer_id is None and not is_till_credit_sale:
            raise ValueError(f"customerId is required for kind {self.kind}")
        return self


class PayableRecord(Record):
    supplier_name: Name
    amount: PositiveAmount
    due_date: date
    category: ShortText | None
    note: LongText | None
    expense_transaction_id: UUID | None = Field(description="The expense on credit that opened it")
    receipt_id: UUID | None
    cancelled: StrictBool
    cancel_reason: LongText | None
    created_at: Instant


class CatalogItemRecord(Record):
    name: Name
    price: Amount
    unit: Unit | None
    category: ShortText | None
    archived: StrictBool


class CashMovementRecord(VoidableRecord):
    kind: Literal["cash_in", "cash_out", "bank_deposit", "count_difference"]
    amount: SignedAmount = Field(description="The signed effect on cash, in chhertum")
    counted_amount: Amount | None
    note: LongText | None
    occurred_at: Instant
    created_by: UUID
    device_id: UUID

    @model_validator(mode="after")
    def validate_sign(self) -> Self:
        if self.kind == "cash_in" and self.amount <= 0:
            raise ValueError("amount must be positive for kind cash_in")
        if self.kind in ("cash_out", "bank_deposit") and self.amount >= 0:
            raise ValueError(f"amount must be negative for kind {self.kind}")
        return self


class BankConfirmationRecord(Record):
    """Its id is the id of the transaction."""

    confirmed: StrictBool
    source: Literal["statement", "manual"]
    credit_key: Fingerprint | None = Field(description="Fingerprint of the statement row")
    credit_date: date | None
    confirmed_by: UUID


class ReviewItemRecord(Record):
    kind: ReviewKind
    target_id: UUID
    note: LongText | None
    details: JsonObject
    created_by: UUID | None
    created_at: Instant
    resolved_at: Instant | None
    resolved_by: UUID | None


class AuditEntryRecord(Record):
    actor_id: UUID
    action: Name
    target_id: UUID
    at: Instant
    details: JsonObject
