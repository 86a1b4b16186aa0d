from unittest.mock import Mock

from tests.support.factories import build_transaction, parse_local_time
from tsideb.extensions import mail


def push_sale(device, local_time):
    device.push_records("transaction", build_transaction(occurredAt=parse_local_time(local_time)))


def test_no_notice_is_sent_more_than_60_days_before_expiry(device, run_daily_job, sent_mail):
    push_sale(device, "2025-03-10T00:00")

    run_daily_job()

    assert sent_mail == []


def test_notice_names_the_business_and_the_first_deletion_date(shop, run_daily_job, sent_mail):
    push_sale(shop.device, "2025-03-09T23:59")

    run_daily_job()

    [message] = sent_mail
    assert message.recipients == [shop.email]
    assert "Norzin Grocery" in message.body
    assert "10 March 2027" in message.body


def test_announced_records_get_no_second_notice(device, run_daily_job, sent_mail):
    push_sale(device, "2025-03-01T12:00")

    run_daily_job()
    run_daily_job(after_days=45)

    assert len(sent_mail) == 1


def test_next_months_records_get_a_notice_after_30_days(device, run_daily_job, sent_mail):
    push_sale(device, "2025-03-01T12:00")
    push_sale(device, "2025-04-09T12:00")

    run_daily_job()
    run_daily_job(after_days=30)
    assert len(sent_mail) == 1
    run_daily_job(after_days=1)
    assert len(sent_mail) == 2


def test_nothing_is_deleted_within_60_days_of_the_notice(device, run_daily_job):
    push_sale(device, "2024-01-01T12:00")

    run_daily_job()
    run_daily_job(after_days=59)

    assert len(device.pull_records("transaction")) == 1


def test_nothing_is_deleted_while_the_notice_cannot_be_sent(device, expire_records, monkeypatch):
    monkeypatch.setattr(mail, "send", Mock(side_effect=ConnectionRefusedError))
    push_sale(device, "2024-01-01T12:00")

    expire_records()

    assert len(device.pull_records("transaction")) == 1


def test_record_backdated_after_a_notice_waits_for_its_own_notice(device, run_daily_job):
    push_sale(device, "2024-01-01T12:00")
    run_daily_job()
    push_sale(device, "2023-01-01T12:00")

    run_daily_job(after_days=60)

    [remaining] = device.pull_records("transaction")
    assert remaining["occurredAt"] == parse_local_time("2023-01-01T12:00")


def test_status_reports_nothing_for_recent_records(device):
    push_sale(device, "2026-12-01T12:00")

    status = device.get("/retention").json

    assert (status["expiringRecordCount"], status["nextDeletionAt"]) == (0, None)


def test_status_counts_the_records_that_expire_within_60_days(device, run_daily_job):
    for local_time in ("2025-01-01T12:00", "2025-03-19T23:59", "2025-03-20T00:00"):
        push_sale(device, local_time)
    run_daily_job()
    run_daily_job(after_days=10)

    assert device.get("/retention").json == {
        "retentionMonths": 24,
        "expiringRecordCount": 2,
        "expiringBefore": parse_local_time("2025-03-20T00:00"),
        "nextDeletionAt": parse_local_time("2027-03-10T14:00"),
    }
