"""The base of every synced table, and the bookkeeping tables of sync."""

from typing import Any, ClassVar, Generic, Self, TypeVar
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, Select, select, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column
from sqlalchemy.schema import SchemaItem

from tsideb.database import Base, EncryptedText
from tsideb.errors import ApiError, ErrorCode
from tsideb.schemas import Record

RecordT = TypeVar("RecordT", bound=Record)


class BusinessScopedRow(Base):
    """The business is part of the primary key, so an id of one business never addresses another's row."""

    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(
        ForeignKey("businesses.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )

    @classmethod
    def select_rows(cls, business_id: UUID) -> Select[Self]:
        return select(cls).where(cls.business_id == business_id)


class RecordRow(BusinessScopedRow, Generic[RecordT]):
    """A record as one encrypted JSON payload, with plain copies of the fields that SQL needs."""

    __abstract__ = True

    entity: ClassVar[str]
    record_type: ClassVar[type[RecordT]]
    # Maps a column name to the record field that it copies.
    copied_fields: ClassVar[dict[str, str]] = {}
    constraints: ClassVar[tuple[SchemaItem, ...]] = ()

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    revision: Mapped[int]
    payload: Mapped[str] = mapped_column(EncryptedText)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[SchemaItem, ...]:
        return (Index(None, "business_id", "revision"), *cls.constraints)

    @classmethod
    def get_row(cls, business_id: UUID, record_id: UUID) -> Self:
        row = cls.find_row(business_id, record_id)
        if row is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"{cls.entity} {record_id} does not exist")
        return row

    @property
    def record(self) -> RecordT:
        return self.record_type.model_validate_json(self.payload)

    def set_record(self, record: RecordT) -> None:
        self.id = record.id
        self.payload = record.model_dump_json()
        for column_name, field_name in self.copied_fields.items():
            setattr(self, column_name, getattr(record, field_name))
        self.update_digests()


class ExpiringRow(RecordRow[RecordT]):
    """A record that retention deletes, counted from `dated_at`."""

    __abstract__ = True

    dated_at: Mapped[int]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[SchemaItem, ...]:
        indexes = (Index(None, "business_id", "revision"), Index(None, "business_id", "dated_at"))
        return (*indexes, *cls.constraints)


AnyRecordRow = RecordRow[Any]


def build_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Reference a record of the same business. Checked at commit, because one flush writes both rows."""
    return ForeignKeyConstraint(
        ["business_id", column_name],
        [f"{table_name}.business_id", f"{table_name}.id"],
        deferrable=True,
        initially="DEFERRED",
    )


def build_sparse_index(column_name: str) -> Index:
    return Index(None, "business_id", column_name, postgresql_where=text(f"{column_name} IS NOT NULL"))


class ProcessedSequence(BusinessScopedRow):
    """The result of one pushed record, which a replay receives again."""

    __tablename__ = "processed_sequences"

    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(primary_key=True)
    outcome: Mapped[str]
    code: Mapped[str | None]
    processed_at: Mapped[int]


class Tombstone(BusinessScopedRow):
    """A record that retention deleted. Its effect is carried forward, so it must never return."""

    __tablename__ = "tombstones"

    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    entity: Mapped[str] = mapped_column(primary_key=True)
