"""Re-encrypts stored data under the current key. It runs beside the API and can be repeated."""

from sqlalchemy import func, inspect, or_, select
from sqlalchemy.orm.attributes import flag_modified

from tsideb.businesses.models import Business
from tsideb.database import Base, EncryptedText, db
from tsideb.encryption import get_key_ring
from tsideb.receipts.models import ReceiptImage
from tsideb.receipts.storage import get_image_storage

BATCH_SIZE = 500


def rotate_rows() -> int:
    """Return the number of rewritten rows."""
    return sum(_rotate_table(mapper.class_) for mapper in Base.registry.mappers)


def rotate_images() -> int:
    """Return the number of rewritten images."""
    image_count = 0
    for business_id in db.session.scalars(select(Business.id)).all():
        query = select(ReceiptImage.business_id, ReceiptImage.receipt_id, ReceiptImage.id)
        for key in db.session.execute(query.filter_by(business_id=business_id)).all():
            image = db.session.get(ReceiptImage, tuple(key), with_for_update=True)
            if image is not None and _rotate_file(image.path):
                image_count += 1
            db.session.commit()
    return image_count


def _rotate_table(model: type[Base]) -> int:
    columns = [column for column in inspect(model).columns if isinstance(column.type, EncryptedText)]
    if not columns:
        return 0
    version = get_key_ring().current_version
    outdated = select(model).where(or_(*(func.get_byte(column, 0) != version for column in columns)))
    row_count = 0
    while db.session.scalar(select(outdated.exists())):
        # Waiting for a locked row could deadlock with a push; a later batch takes it.
        for row in db.session.scalars(outdated.limit(BATCH_SIZE).with_for_update(skip_locked=True)).all():
            for column in columns:
                flag_modified(row, column.name)
            row.update_digests()
            row_count += 1
        db.session.commit()
    return row_count


def _rotate_file(path: str) -> bool:
    storage = get_image_storage()
    if not storage.has_file(path) or storage.read_key_version(path) == get_key_ring().current_version:
        return False
    storage.write_file(path, storage.read_file(path))
    return True
