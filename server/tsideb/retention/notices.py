"""Offers the export, by e-mail and in the app, before anything is deleted."""

from uuid import UUID

from flask import render_template
from flask_mail import Message
from sqlalchemy import func, or_, select, union_all

from tsideb.auth.accounts import get_business_owner
from tsideb.businesses.models import Business, BusinessProfileRow
from tsideb.clock import convert_to_local_time, get_time_ms
from tsideb.database import db, release_connection
from tsideb.extensions import mail
from tsideb.retention.models import RetentionNotice
from tsideb.retention.policy import (
    ANNOUNCED_ROW_TYPES,
    DATED_ROW_TYPES,
    NOTICE_INTERVAL_MS,
    NOTICE_PERIOD_MS,
    RETENTION_MONTHS,
    compute_cutoff,
    compute_expiry,
)
from tsideb.retention.schemas import RetentionStatus


def find_latest_notice(business_id: UUID, sent_until: int) -> RetentionNotice | None:
    query = RetentionNotice.select_rows(business_id).where(RetentionNotice.sent_at <= sent_until)
    return db.session.scalar(query.order_by(RetentionNotice.sent_at.desc()).limit(1))


def send_notice_if_due(business_id: UUID) -> None:
    """Records expire every day, so one e-mail covers all that enter the notice period before the next."""
    now = get_time_ms()
    latest = find_latest_notice(business_id, now)
    if latest is not None and now - latest.sent_at < NOTICE_INTERVAL_MS:
        return
    if not _has_uncovered_records(business_id, compute_cutoff(now + NOTICE_PERIOD_MS), latest):
        return
    notice = RetentionNotice(
        business_id=business_id,
        sent_at=now,
        covers_before=compute_cutoff(now + NOTICE_PERIOD_MS + NOTICE_INTERVAL_MS),
        covers_revision=db.session.get_one(Business, business_id).last_revision,
    )
    message = _build_message(notice)
    release_connection()
    # The notice is stored only after the mail server accepts it, because it permits deletion.
    mail.send(message)
    db.session.add(notice)
    db.session.commit()


def get_status(business_id: UUID) -> RetentionStatus:
    expiring_before = compute_cutoff(get_time_ms() + NOTICE_PERIOD_MS)
    queries = (
        select(row_type.dated_at).where(
            row_type.business_id == business_id, row_type.dated_at < expiring_before
        )
        for row_type in DATED_ROW_TYPES
    )
    expiring = union_all(*queries).subquery()
    record_count, oldest_date = db.session.execute(select(func.count(), func.min(expiring.c.dated_at))).one()
    return RetentionStatus(
        retention_months=RETENTION_MONTHS,
        expiring_record_count=record_count,
        expiring_before=expiring_before,
        next_deletion_at=_compute_earliest_deletion(business_id, oldest_date) if record_count else None,
    )


def _compute_earliest_deletion(business_id: UUID, dated_at: int) -> int:
    now = get_time_ms()
    first_notice_at = db.session.scalar(
        select(func.min(RetentionNotice.sent_at)).where(
            RetentionNotice.business_id == business_id, RetentionNotice.covers_before > dated_at
        )
    )
    expires_at = now if dated_at < compute_cutoff(now) else compute_expiry(dated_at)
    return max(expires_at, (first_notice_at or now) + NOTICE_PERIOD_MS)


def _has_uncovered_records(business_id: UUID, dated_before: int, notice: RetentionNotice | None) -> bool:
    for row_type in ANNOUNCED_ROW_TYPES:
        query = row_type.select_rows(business_id).where(row_type.dated_at < dated_before)
        if notice is not None:
            query = query.where(
                or_(row_type.dated_at >= notice.covers_before, row_type.revision > notice.covers_revision)
            )
        if db.session.scalar(select(query.exists())):
            return True
    return False


def _build_message(notice: RetentionNotice) -> Message:
    body = render_template(
        "retention_notice.txt",
        business_name=BusinessProfileRow.get_row(notice.business_id, notice.business_id).record.name,
        months=RETENTION_MONTHS,
        covered_date=_format_date(notice.covers_before),
        deletion_date=_format_date(notice.sent_at + NOTICE_PERIOD_MS),
    )
    recipient = get_business_owner(notice.business_id).email
    return Message("Export your oldest Tsideb records", recipients=[recipient], body=body)


def _format_date(instant: int) -> str:
    local_time = convert_to_local_time(instant)
    return f"{local_time.day} {local_time:%B %Y}"
