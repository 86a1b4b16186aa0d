"""The pending pairing code of a business."""

from sqlalchemy.orm import Mapped, mapped_column

from tsideb.sync.models import BusinessScopedRow


class TillPairingCode(BusinessScopedRow):
    __tablename__ = "till_pairing_codes"

    digest: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[int]
