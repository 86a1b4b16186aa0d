"""Finds credit sales that pass a limit only once the sales of all devices are added up."""

from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from tsideb.businesses.records import StaffMemberRecord
from tsideb.database import db
from tsideb.ledger.effects import compute_balance_effect
from tsideb.ledger.models import CustomerRow, TransactionRow
from tsideb.ledger.records import CustomerRecord, TransactionRecord
from tsideb.ledger.review_items import add_review_item
from tsideb.retention.carried_totals import load_carried_totals
from tsideb.schemas import Record
from tsideb.sync.changes import ChangeSet


class CreditLimitMonitor:
    """Follows the running balances of one push, for its credit customers who have a limit."""

    def __init__(
        self, changes: ChangeSet, records: Sequence[Record], members: Iterable[StaffMemberRecord]
    ) -> None:
        customer_ids = {
            record.customer_id
            for record in records
            if isinstance(record, TransactionRecord) and record.kind == "credit_sale" and record.customer_id
        }
        self._changes = changes
        self._owner_ids = {member.id for member in members if member.role == "owner"}
        self._customers = _load_customers(changes.business_id, customer_ids)
        limited_ids = {
            record.id
            for record in (*self._customers.values(), *records)
            if isinstance(record, CustomerRecord) and record.credit_limit is not None
        }
        self._entry_totals = _load_entry_totals(changes.business_id, customer_ids & limited_ids)

    def track_customer(self, customer: CustomerRecord) -> None:
        self._customers[customer.id] = customer

    def track_transaction(self, previous: TransactionRecord | None, transaction: TransactionRecord) -> None:
        self._entry_totals[transaction.customer_id] += compute_balance_effect(transaction)
        if previous is not None:
            self._entry_totals[previous.customer_id] -= compute_balance_effect(previous)
        elif transaction.customer_id and compute_balance_effect(transaction) > 0:
            self._check_limit(self._customers[transaction.customer_id], transaction)

    def _check_limit(self, customer: CustomerRecord, sale: TransactionRecord) -> None:
        if customer.credit_limit is None or sale.limit_approved_by in self._owner_ids:
            return
        balance = customer.opening_balance + self._entry_totals[customer.id]
        if balance > customer.credit_limit:
            details = {"limit": customer.credit_limit, "balance": balance}
            add_review_item(self._changes, "credit_limit_exceeded", sale.id, details)


def _load_customers(business_id: UUID, customer_ids: Collection[UUID]) -> dict[UUID, CustomerRecord]:
    if not customer_ids:
        return {}
    query = CustomerRow.select_rows(business_id).where(CustomerRow.id.in_(customer_ids))
    return {row.id: row.record for row in db.session.scalars(query)}


def _load_entry_totals(business_id: UUID, customer_ids: Collection[UUID]) -> Counter[UUID | None]:
    """Return each customer's balance without the opening balance."""
    totals: Counter[UUID | None] = Counter()
    if not customer_ids:
        return totals
    for customer_id, amount in load_carried_totals(business_id, "customer", customer_ids).items():
        totals[customer_id] = amount
    query = TransactionRow.select_rows(business_id).where(TransactionRow.customer_id.in_(customer_ids))
    for row in db.session.scalars(query):
        totals[row.customer_id] += compute_balance_effect(row.record)
    return totals
