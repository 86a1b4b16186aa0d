"""The server's running totals of what retention carried forward."""

from collections.abc import Collection, Iterable
from uuid import UUID

from tsideb.database import db
from tsideb.retention.models import CarriedTotal
from tsideb.retention.records import CarryForward, CarryForwardSubject


def load_carried_totals(
    business_id: UUID, subject: CarryForwardSubject, subject_ids: Collection[UUID]
) -> dict[UUID, int]:
    query = CarriedTotal.select_rows(business_id).where(
        CarriedTotal.subject == subject, CarriedTotal.subject_id.in_(subject_ids)
    )
    return {total.subject_id: int(total.amount) for total in db.session.scalars(query)}


def add_to_carried_totals(business_id: UUID, carry_forwards: Iterable[CarryForward]) -> None:
    for carried in carry_forwards:
        if carried.subject_id is not None:
            key = {"business_id": business_id, "subject": carried.subject, "subject_id": carried.subject_id}
            total = db.session.get(CarriedTotal, key) or CarriedTotal(**key, amount="0")
            total.amount = str(int(total.amount) + carried.amount)
            db.session.add(total)
