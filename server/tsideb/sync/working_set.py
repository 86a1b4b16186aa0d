"""The stored rows that one push needs, loaded with one query an entity."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from tsideb.database import db
from tsideb.schemas import Record
from tsideb.sync.changes import ChangeSet
from tsideb.sync.entities import ROW_TYPE_BY_ENTITY
from tsideb.sync.models import AnyRecordRow, Tombstone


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
        row_type = ROW_TYPE_BY_ENTITY[entity]
        for row in db.session.scalars(row_type.select_rows(business_id).where(row_type.id.in_(ids))):
            rows[RecordKey(entity, row.id)] = row
    return rows


def _load_expired_keys(business_id: UUID, keys: Iterable[RecordKey]) -> set[RecordKey]:
    query = Tombstone.select_rows(business_id).where(Tombstone.record_id.in_([key.id for key in keys]))
    return {RecordKey(tombstone.entity, tombstone.record_id) for tombstone in db.session.scalars(query)}
