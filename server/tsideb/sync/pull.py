"""Reads the records that changed after a cursor."""

import re
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Row, Select, Text, bindparam, func, literal_column, select, union_all

from tsideb.businesses.models import Business
from tsideb.clock import get_time_ms
from tsideb.database import query_columns
from tsideb.errors import ApiError, ErrorCode
from tsideb.sync.entities import ROW_TYPE_BY_ENTITY

PAGE_SIZE = 1000
CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]{32})\.(?P<revision>[0-9]{1,18})")
STATE_QUERY = select(Business.sync_epoch, Business.last_revision_by_entity).filter_by(id=bindparam("id"))


class SyncState(NamedTuple):
    business_id: UUID
    epoch: str
    last_revision: int
    last_revision_by_entity: dict[str, int]


def serialize_page(business_id: UUID, cursor: str | None) -> str:
    """Return a PullResponse as JSON. Payloads are stored as JSON, so they are joined without parsing."""
    state = _load_state(business_id)
    rows = _load_page(state, _parse_cursor(state, cursor) if cursor else 0)
    if len(rows) == PAGE_SIZE:
        revision, remaining_count = rows[-1].revision, _count_changes(state, rows[-1].revision)
    else:
        revision, remaining_count = state.last_revision, 0

    payloads: dict[str, list[str]] = {entity: [] for entity in ROW_TYPE_BY_ENTITY}
    for entity, _, payload in rows:
        payloads[entity].append(payload)
    changes = ",".join(f'"{entity}":[{",".join(records)}]' for entity, records in payloads.items())
    return (
        f'{{"changes":{{{changes}}},"cursor":"{state.epoch}.{revision}",'
        f'"remainingCount":{remaining_count},"serverTime":{get_time_ms()}}}'
    )


def _load_state(business_id: UUID) -> SyncState:
    row = query_columns(STATE_QUERY, {"id": business_id}).first()
    if row is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, f"business {business_id} was deleted")
    epoch, revisions = row
    return SyncState(business_id, epoch.hex, max(revisions.values(), default=0), revisions)


def _parse_cursor(state: SyncState, cursor: str) -> int:
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match and match["epoch"] == state.epoch and int(match["revision"]) <= state.last_revision:
        return int(match["revision"])
    raise ApiError(ErrorCode.CURSOR_INVALID, "since is not a current cursor; upload and pull everything")


def _load_page(state: SyncState, since: int) -> Sequence[Row[str, int, str]]:
    entities = tuple(entity for entity, revision in state.last_revision_by_entity.items() if revision > since)
    if not entities:
        return []
    return query_columns(_build_page_query(entities), _bind_range(state, since)).all()


def _count_changes(state: SyncState, since: int) -> int:
    return query_columns(_build_count_query(), _bind_range(state, since)).scalar_one()


def _bind_range(state: SyncState, since: int) -> dict[str, object]:
    # Every revision up to the business's last one is committed. A later one belongs to the next pull.
    return {"business_id": state.business_id, "first": since + 1, "last": state.last_revision}


@lru_cache
def _build_page_query(entities: tuple[str, ...]) -> Select[str, int, str]:
    # The inner limits let PostgreSQL merge index scans rather than sort every changed row.
    pages = (_select_changes(entity).order_by("revision").limit(PAGE_SIZE) for entity in entities)
    merged = union_all(*pages).subquery()
    return select(merged).order_by("revision").limit(PAGE_SIZE)


@lru_cache
def _build_count_query() -> Select[int]:
    return select(func.count()).select_from(union_all(*map(_select_changes, ROW_TYPE_BY_ENTITY)).subquery())


def _select_changes(entity: str) -> Select[str, int, str]:
    row_type = ROW_TYPE_BY_ENTITY[entity]
    return select(
        literal_column(f"'{entity}'", Text).label("entity"), row_type.revision, row_type.payload
    ).where(
        row_type.business_id == bindparam("business_id"),
        row_type.revision.between(bindparam("first"), bindparam("last")),
    )
