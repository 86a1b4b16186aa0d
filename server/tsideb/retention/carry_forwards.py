"""Sums the effect of the records that a batch deletes."""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID, uuid4

from tsideb.ledger.effects import compute_balance_effect, compute_cash_effect, compute_payable_effect
from tsideb.ledger.records import CashMovementRecord, TransactionRecord
from tsideb.retention.records import CarryForward, CarryForwardSubject
from tsideb.schemas import Record


def compute_carry_forwards(records: Iterable[Record], cutoff_at: int) -> list[CarryForward]:
    totals: Counter[tuple[CarryForwardSubject, UUID | None]] = Counter()
    for record in records:
        if isinstance(record, CashMovementRecord) and not record.voided:
            totals["cash", None] += record.amount
        elif isinstance(record, TransactionRecord):
            totals["cash", None] += compute_cash_effect(record)
            if record.customer_id:
                totals["customer", record.customer_id] += compute_balance_effect(record)
            if record.payable_id:
                totals["payable", record.payable_id] += compute_payable_effect(record)
    return [
        CarryForward(id=uuid4(), subject=subject, subject_id=subject_id, amount=amount, cutoff_at=cutoff_at)
        for (subject, subject_id), amount in totals.items()
        if amount != 0
    ]
