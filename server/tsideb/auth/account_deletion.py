"""Deletes an account with its business."""

from uuid import UUID

from sqlalchemy import delete

from tsideb.auth.models import User
from tsideb.businesses.models import DeletedBusiness
from tsideb.database import db
from tsideb.receipts.storage import get_image_storage
from tsideb.sync import live
from tsideb.sync.changes import change_business


def delete_account(business_id: UUID) -> None:
    with change_business(business_id) as changes:
        device_ids = live.list_linked_device_ids(business_id)
        # Foreign keys cascade from the user to the business and all of its rows.
        db.session.execute(delete(User).filter_by(id=changes.business.owner_user_id))
        db.session.add(DeletedBusiness(id=business_id))
        # Before the commit, so that a storage failure leaves an account whose deletion can be repeated.
        get_image_storage().delete_path(str(business_id))
    live.announce_revision(device_ids)
