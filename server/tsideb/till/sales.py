"""Turns a till's sale message into exactly one transaction."""

import hashlib
from uuid import UUID, uuid5

from pydantic_core import to_json

from tsideb.auth.tokens import TillClaims
from tsideb.clock import convert_to_ms
from tsideb.database import db
from tsideb.ledger.models import ReviewItemRow, TransactionRow
from tsideb.ledger.records import LineItem, TransactionRecord
from tsideb.ledger.review_items import add_review_item
from tsideb.sync.changes import ChangeSet, change_business
from tsideb.sync.models import Tombstone
from tsideb.till.schemas import SaleAcknowledgement, TillSale

TILL_CATEGORY = "Till sales"


def record_sale(till: TillClaims, sale: TillSale) -> SaleAcknowledgement:
    # Derived from the business, not the device, so that a sale sent again after re-pairing is a repeat.
    transaction_id = uuid5(till.business_id, f"till-sale:{sale.till_sale_id}")
    fingerprint = _compute_fingerprint(sale)
    with change_business(till.business_id) as changes:
        stored = TransactionRow.find_row(till.business_id, transaction_id)
        if stored is None and not _is_expired(till.business_id, transaction_id):
            transaction = _build_transaction(changes, till, sale, transaction_id)
            changes.save_record(TransactionRow(till_fingerprint=fingerprint), transaction)
            if transaction.kind == "credit_sale":
                add_review_item(changes, "till_credit_sale", transaction_id, {})
            return SaleAcknowledgement(status="recorded", transaction_id=transaction_id)

        # A sale that a device uploaded again after a server restore has no fingerprint.
        if stored is None or stored.till_fingerprint in (fingerprint, None):
            return SaleAcknowledgement(status="duplicate", transaction_id=transaction_id)
        _report_conflict(changes, sale, transaction_id)
        return SaleAcknowledgement(status="conflict", transaction_id=transaction_id)


def _is_expired(business_id: UUID, transaction_id: UUID) -> bool:
    return db.session.get(Tombstone, (business_id, transaction_id, TransactionRow.entity)) is not None


def _report_conflict(changes: ChangeSet, sale: TillSale, transaction_id: UUID) -> None:
    """List each differing message once, however often the till sends it."""
    details = sale.model_dump(mode="json")
    query = ReviewItemRow.select_rows(changes.business_id).filter_by(target_id=transaction_id)
    if all(row.record.details != details for row in db.session.scalars(query)):
        add_review_item(changes, "till_sale_conflict", transaction_id, details)


def _compute_fingerprint(sale: TillSale) -> str:
    content = (sale.amount, sale.method, _build_line_items(sale), convert_to_ms(sale.occurred_at))
    return hashlib.sha256(to_json(content)).hexdigest()


def _build_line_items(sale: TillSale) -> list[LineItem]:
    return [
        LineItem(
            name=item.name,
            quantity=int(item.quantity * 1000),
            unit=item.unit,
            unit_price=item.unit_price,
            amount=item.compute_amount(),
        )
        for item in sale.items
    ]


def _build_transaction(
    changes: ChangeSet, till: TillClaims, sale: TillSale, transaction_id: UUID
) -> TransactionRecord:
    return TransactionRecord(
        id=transaction_id,
        updated_at=changes.time,
        kind="credit_sale" if sale.method == "credit" else "sale",
        amount=sale.amount,
        method=sale.method,
        category=TILL_CATEGORY,
        occurred_at=min(convert_to_ms(sale.occurred_at), changes.time),
        created_by=changes.business.owner_member_id,
        device_id=till.device_id,
        source="till",
        till_sale_id=sale.till_sale_id,
        items=_build_line_items(sale),
        discount=max(0, sale.compute_item_total() - sale.amount),
        voided=False,
        void_reason=None,
        customer_id=None,
        reference=None,
        note=None,
        bill_number=None,
        due_date=None,
        served_by=None,
        payable_id=None,
        group_id=None,
        limit_approved_by=None,
    )
