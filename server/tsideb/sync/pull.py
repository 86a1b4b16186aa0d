"""Reads the records that changed after a cursor."""

import re
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, Text, bindparam, func, literal_column, select, union_all

from tsideb.businesses.models import Business
from tsideb.clock import get_time_ms
from tsideb.database import db
from tsideb.errors import ApiError, ErrorCode
from tsideb.sync.entities import ROW_TYPE_BY_ENTITY, ROW_TYPES
from tsideb.sync.models import AnyRecordRow

PAGE_SIZE = 1000
CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]{32})\.(?P<revision>[0-9]{1,18})")


def _select_changes(row_type: type[AnyRecordRow]) -> Select[str, int, str]:
    entity = literal_column(f"'{row_type.entity}'", Text).label("entity")
    return select(entity, row_type.revision, row_type.payload).where(
        row_type.business_id == bindparam("business_id"), row_type.revision > bindparam("revision")
    )


def _build_page_query() -> CompoundSelect[str, int, str]:
    # One statement reads all tables from one snapshot. The inner limits let PostgreSQL merge index scans.
    pages = (_select_changes(row_type).order_by(row_type.revision).limit(PAGE_SIZE) for row_type in ROW_TYPES)
    return union_all(*pages).order_by("revision").limit(PAGE_SIZE)


PAGE_QUERY = _build_page_query()
COUNT_QUERY = select(func.count()).select_from(union_all(*map(_select_changes, ROW_TYPES)).subquery())


def serialize_page(business_id: UUID, cursor: str | None) -> str:
    """Return a PullResponse as JSON. Payloads are stored as JSON, so they are joined without parsing."""
    business = db.session.get_one(Business, business_id)
    revision = _parse_cursor(business, cursor) if cursor else 0
    rows = db.session.execute(PAGE_QUERY, {"business_id": business_id, "revision": revision}).all()
    if rows:
        revision = rows[-1].revision
    remaining_count = _count_changes(business_id, revision) if len(rows) == PAGE_SIZE else 0

    payloads: dict[str, list[str]] = {entity: [] for entity in ROW_TYPE_BY_ENTITY}
    for entity, _, payload in rows:
        payloads[entity].append(payload)
    changes = ",".join(f'"{entity}":[{",".join(records)}]' for entity, records in payloads.items())
    return (
        f'{{"changes":{{{changes}}},"cursor":"{business.sync_epoch.hex}.{revision}",'
        f'"remainingCount":{remaining_count},"serverTime":{get_time_ms()}}}'
    )


def _count_changes(business_id: UUID, revision: int) -> int:
    return db.session.execute(COUNT_QUERY, {"business_id": business_id, "revision": revision}).scalar_one()


def _parse_cursor(business: Business, cursor: str) -> int:
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match and match["epoch"] == business.sync_epoch.hex:
        revision = int(match["revision"])
        if revision <= business.last_revision:
            return revision
    raise ApiError(
        ErrorCode.CURSOR_INVALID, "since is not a current cursor; upload again and pull everything"
    )
