"""Accounts and their one-time codes."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tsideb.database import Base, EncryptedText
from tsideb.encryption import get_key_ring


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(EncryptedText)
    email_digest: Mapped[bytes] = mapped_column(unique=True)
    password_hash: Mapped[str] = mapped_column(EncryptedText)

    def update_digests(self) -> None:
        self.email_digest = get_key_ring().compute_digest(self.email)


class LoginCode(Base):
    __tablename__ = "login_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    digest: Mapped[bytes]
    expires_at: Mapped[int]
    attempt_count: Mapped[int]
