"""Builds records and request bodies as the app sends them."""

import secrets
from datetime import datetime
from io import BytesIO
from uuid import uuid4

from PIL import Image

from tsideb.clock import BUSINESS_TIME_ZONE, MINUTE_MS, convert_to_ms, get_time_ms

OWNER_PIN = "4821"
STAFF_PIN = "1357"
PASSWORD = "correct horse battery"


def generate_id():
    return str(uuid4())


def generate_email():
    return f"owner-{secrets.token_hex(6)}@example.com"


def get_recent_time():
    """In the past, so that an edit made after it is not clamped."""
    return get_time_ms() - MINUTE_MS


def build_record(null_fields, **fields):
    return {
        "id": generate_id(),
        "updatedAt": get_recent_time(),
        **dict.fromkeys(null_fields.split()),
        **fields,
    }


def edit_record(record, **fields):
    return {**record, "updatedAt": record["updatedAt"] + 1, **fields}


def void_record(record, **fields):
    return edit_record(record, voided=True, voidReason="Entered twice", **fields)


def build_business_request(**fields):
    return {
        "name": "Norzin Grocery",
        "type": "retail",
        "openingCash": 100_000,
        "ownerName": "Pema Wangmo",
        "ownerPin": OWNER_PIN,
        "saleCategories": ["Groceries"],
        "expenseCategories": ["Rent"],
        "device": {"label": "Counter phone", "kind": "phone"},
    } | fields


def build_transaction(**fields):
    defaults = build_record(
        "customerId reference note voidReason billNumber dueDate servedBy payableId groupId"
        " limitApprovedBy tillSaleId",
        kind="sale",
        amount=50_000,
        method="cash",
        category="Groceries",
        occurredAt=get_recent_time(),
        createdBy=generate_id(),
        deviceId=generate_id(),
        source="app",
        voided=False,
        items=[],
        discount=0,
    )
    return defaults | fields


def build_credit_sale(customer, **fields):
    return build_transaction(kind="credit_sale", method="credit", customerId=customer["id"]) | fields


def build_customer(**fields):
    defaults = build_record(
        "phoneE164 creditLimit note paymentTermDays",
        name="Karma Dorji",
        archived=False,
        openingBalance=0,
        createdAt=get_recent_time(),
    )
    return defaults | fields


def build_receipt(**fields):
    defaults = build_record(
        "extraction extractedAmount extractedAt extractedReference extractedSender payeeAccountEnding"
        " matchedTransactionId targetTransactionId duplicateKey duplicateOfId duplicateClearedBy"
        " rejectionReason",
        imageId=generate_id(),
        imageHash=secrets.token_hex(32),
        kind="screenshot",
        status="processing",
        reasons=[],
        corrections=[],
        confidence=0,
        checkedBy=generate_id(),
        deviceId=generate_id(),
        createdAt=get_recent_time(),
    )
    return defaults | fields


def build_verified_receipt(**fields):
    return build_receipt(status="verified", matchedTransactionId=generate_id()) | fields


def build_payable(**fields):
    defaults = build_record(
        "category note expenseTransactionId receiptId cancelReason",
        supplierName="Druk Wholesale",
        amount=90_000,
        dueDate="2027-02-01",
        cancelled=False,
        createdAt=get_recent_time(),
    )
    return defaults | fields


def build_catalog_item(**fields):
    return build_record("unit category", name="Red rice", price=12_000, archived=False) | fields


def build_cash_movement(**fields):
    defaults = build_record(
        "countedAmount note voidReason",
        kind="cash_out",
        amount=-10_000,
        occurredAt=get_recent_time(),
        createdBy=generate_id(),
        deviceId=generate_id(),
        voided=False,
    )
    return defaults | fields


def build_bank_confirmation(transaction):
    defaults = build_record(
        "creditKey creditDate", confirmed=True, source="manual", confirmedBy=generate_id()
    )
    return defaults | {"id": transaction["id"]}


def build_review_item(**fields):
    defaults = build_record(
        "note createdBy resolvedAt resolvedBy",
        kind="mistake_report",
        targetId=generate_id(),
        details={},
        createdAt=get_recent_time(),
    )
    return defaults | fields


def build_audit_entry(**fields):
    defaults = build_record(
        "",
        actorId=generate_id(),
        action="transaction.created",
        targetId=generate_id(),
        at=get_recent_time(),
        details={},
    )
    return defaults | fields


def build_till_sale(**fields):
    return {
        "tillSaleId": "T-1001",
        "amount": 18_000,
        "method": "cash",
        "items": [{"name": "Red rice", "quantity": 1.5, "unit": "kg", "unitPrice": 12_000}],
        "occurredAt": "2025-01-09T14:05:00+06:00",
    } | fields


def build_image(image_format="JPEG", size=(64, 48), color="white", mode="RGB"):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format)
    return output.getvalue()


def parse_local_time(text):
    return convert_to_ms(datetime.fromisoformat(text).replace(tzinfo=BUSINESS_TIME_ZONE))
