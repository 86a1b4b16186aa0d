"""The daily retention job."""

from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from tsideb.businesses.models import Business
from tsideb.database import db
from tsideb.retention.deletion import delete_expired_records, delete_orphaned_images
from tsideb.retention.notices import send_notice_if_due
from tsideb.sync.sequences import delete_old_results


@shared_task
def schedule_retention() -> None:
    """Queue one task a business, so that a failure in one does not stop the others."""
    for business_id in db.session.scalars(select(Business.id)).all():
        apply_retention.delay(business_id)


@shared_task(time_limit=15 * 60)
def apply_retention(business_id: UUID) -> None:
    delete_expired_records(business_id)
    delete_orphaned_images(business_id)
    delete_old_results(business_id)
    send_notice_if_due(business_id)
