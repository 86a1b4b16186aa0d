"""The stored rows that one push needs, loaded with one query an entity."""

from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from tsideb.database import db, query_columns
from tsideb.schemas import Record
from tsideb.sync.changes import ChangeSet
from tsideb.sync.entities import ROW_TYPE_BY_ENTITY
from tsideb.sync.models import AnyRecordRow, Tombstone

TOMBSTONES_QUERY = select(Tombstone.entity, Tombstone.record_id).where(
    Tombstone.business_id == bindparam("business_id"), Tombstone.record_id.in_(bindparam("ids"))
)


class RecordKey(NamedTuple):
    entity: str
    id: UUID


class WorkingSet:
    def __init__(self, changes: ChangeSet, keys: set[RecordKey]) -> None:
        self._changes = changes
        self._rows = _load_rows(changes.business_id, keys)
        self._expired_keys = _load_expired_keys(changes.business_id, keys - self._rows.keys())

    def find_record(self, key: RecordKey) -> Record | None:
        row = self._rows.get(key)
        return row.record if row else None

    def has_record(self, key: RecordKey) -> bool:
        return key in self._rows

    def is_expired(self, key: RecordKey) -> bool:
        return key in self._expired_keys

    def save_record(self, key: RecordKey, record: Record) -> None:
        if key not in self._rows:
            self._rows[key] = ROW_TYPE_BY_ENTITY[key.entity]()
        self._changes.save_record(self._rows[key], record)

    def resend_if_different(self, key: RecordKey, pushed: object) -> None:
        """Put the stored version, if any, in the next pull, where it replaces the device's own."""
        if key in self._rows and self._rows[key].record != pushed:
            self._changes.assign_revision(self._rows[key])


def _load_rows(business_id: UUID, keys: Iterable[RecordKey]) -> dict[RecordKey, AnyRecordRow]:
    ids_by_entity: dict[str, list[UUID]] = defaultdict(list)
    for key in keys:
        ids_by_entity[key.entity].append(key.id)
    rows = {}
    for entity, ids in ids_by_entity.items():
        for row in db.session.scalars(_build_rows_query(entity), {"business_id": business_id, "ids": ids}):
            rows[RecordKey(entity, row.id)] = row
    return rows


@cache
def _build_rows_query(entity: str) -> Select[AnyRecordRow]:
    row_type = ROW_TYPE_BY_ENTITY[entity]
    return select(row_type).where(
        row_type.business_id == bindparam("business_id"), row_type.id.in_(bindparam("ids"))
    )


def _load_expired_keys(business_id: UUID, keys: Iterable[RecordKey]) -> set[RecordKey]:
    rows = query_columns(TOMBSTONES_QUERY, {"business_id": business_id, "ids": [key.id for key in keys]})
    return {RecordKey(entity, record_id) for entity, record_id in rows}
