from collections import Counter
from pathlib import Path
from unittest.mock import DEFAULT, Mock

import pytest

from tests.support.factories import (
    build_audit_entry,
    build_bank_confirmation,
    build_cash_movement,
    build_credit_sale,
    build_customer,
    build_image,
    build_payable,
    build_receipt,
    build_review_item,
    build_till_sale,
    build_transaction,
    parse_local_time,
    void_record,
)
from tsideb.retention import deletion

EXPIRED = parse_local_time("2024-06-01T12:00")


def build_expired_entry(**fields):
    return build_transaction(occurredAt=EXPIRED, **fields)


def sum_carry_forwards(device):
    totals = Counter()
    for batch in device.pull_records("retentionBatch"):
        for carried in batch["carryForwards"]:
            totals[carried["subjectId"] or carried["subject"]] += carried["amount"]
    return totals


def test_whole_days_expire_after_24_months(device, expire_records):
    expired = build_transaction(occurredAt=parse_local_time("2025-03-09T23:59:59"))
    kept = build_transaction(occurredAt=parse_local_time("2025-03-10T00:00"))
    device.push_records("transaction", expired, kept)

    expire_records()

    assert device.pull_records("transaction") == [kept]


@pytest.mark.parametrize(
    ("entity", "record"),
    [
        ("transaction", build_expired_entry()),
        ("receipt", build_receipt(createdAt=EXPIRED)),
        ("cashMovement", build_cash_movement(occurredAt=EXPIRED)),
        ("reviewItem", build_review_item(createdAt=EXPIRED)),
        ("auditEntry", build_audit_entry(at=EXPIRED)),
        ("payable", build_payable(createdAt=EXPIRED, cancelled=True)),
    ],
)
def test_device_offline_during_the_run_pulls_the_deletion(device, expire_records, entity, record):
    device.push_records(entity, record)
    cursor = device.get_cursor()

    expire_records()

    [batch] = device.pull_records("retentionBatch", cursor)
    assert batch["deletedIds"][entity] == [record["id"]]
    assert device.pull_records(entity) == []


def test_cash_effect_is_carried_forward(device, expire_records):
    device.push_records(
        "transaction",
        build_expired_entry(amount=50_000),
        build_expired_entry(amount=7_000, kind="expense"),
        build_expired_entry(amount=600, kind="supplier_payment"),
        build_expired_entry(amount=1, method="bank"),
        build_expired_entry(amount=2, kind="expense", method="credit"),
        void_record(build_expired_entry(amount=4)),
    )
    movement, voided = (build_cash_movement(amount=-50, occurredAt=EXPIRED) for _ in range(2))
    device.push_records("cashMovement", movement, void_record(voided))

    expire_records()

    assert sum_carry_forwards(device) == {"cash": 42_350}


def test_customer_stays_with_the_balance_carried_forward(device, expire_records):
    customer = build_customer(createdAt=EXPIRED, openingBalance=7)
    device.push_records("customer", customer)
    device.push_records(
        "transaction",
        build_credit_sale(customer, amount=90_000, occurredAt=EXPIRED),
        build_expired_entry(amount=40_000, kind="repayment", customerId=customer["id"]),
        build_expired_entry(amount=500, kind="write_off", method="credit", customerId=customer["id"]),
        build_expired_entry(amount=30, customerId=customer["id"]),
    )

    expire_records()

    assert sum_carry_forwards(device) == {customer["id"]: 49_500, "cash": 40_030}
    assert device.pull_records("customer") == [customer]


def test_credit_limit_counts_the_carried_balance(device, expire_records):
    customer = build_customer(creditLimit=100_000)
    device.push_records("customer", customer)
    device.push_records("transaction", build_credit_sale(customer, amount=90_000, occurredAt=EXPIRED))
    expire_records()

    device.push_records("transaction", build_credit_sale(customer, amount=20_000))

    assert device.pull_records("reviewItem")[0]["details"] == {"limit": 100_000, "balance": 110_000}


@pytest.mark.parametrize(("paid_amount", "expected_payable_count"), [(89_999, 1), (90_000, 0)])
def test_payable_stays_until_it_is_paid(device, expire_records, paid_amount, expected_payable_count):
    payable = build_payable(amount=90_000, createdAt=EXPIRED)
    payment = build_expired_entry(kind="expense", method="bank", amount=paid_amount, payableId=payable["id"])
    device.push_records("payable", payable)
    device.push_records("transaction", payment)

    expire_records()

    assert sum_carry_forwards(device) == {payable["id"]: paid_amount}
    assert len(device.pull_records("payable")) == expected_payable_count


def test_closed_payable_stays_as_long_as_its_payment(device, expire_records):
    payable = build_payable(createdAt=EXPIRED, cancelled=True)
    device.push_records("payable", payable)
    device.push_records("transaction", build_expired_entry(), build_transaction(payableId=payable["id"]))

    expire_records()

    assert device.pull_records("payable") == [payable]


def test_bank_confirmation_is_deleted_with_its_transaction(device, expire_records):
    sale = build_expired_entry(method="bank")
    device.push_records("transaction", sale)
    device.push_records("bankConfirmation", build_bank_confirmation(sale))

    expire_records()

    assert device.pull_records("retentionBatch")[0]["deletedIds"]["bankConfirmation"] == [sale["id"]]


def test_only_images_of_expired_receipts_are_deleted(environment, shop, device, expire_records):
    expired, kept = build_receipt(createdAt=EXPIRED), build_receipt()
    device.push_records("receipt", expired, kept)
    device.push_records("reviewItem", build_review_item(targetId=expired["id"]))
    for receipt in (expired, kept):
        device.upload_image(receipt, build_image())

    expire_records()

    assert [path.stem for path in Path(environment["MEDIA_URL"], shop.id).iterdir()] == [kept["id"]]


def test_image_of_a_held_receipt_is_kept(shop, expire_records):
    tablet, receipt = shop.link_device(), build_receipt()
    shop.revoke_device(tablet)
    tablet.push_records("receipt", receipt)
    tablet.upload_image(receipt, build_image())

    expire_records()

    assert shop.device.download_image(receipt).status_code == 200


def test_expired_record_cannot_return(device, expire_records):
    sale = build_expired_entry()
    device.push_records("transaction", sale)
    expire_records()

    assert device.push_records("transaction", sale, void_record(sale)) == ["record_expired", "record_expired"]


def test_expired_till_sale_cannot_return(shop, expire_records, connect_socket):
    till = connect_socket(shop.pair_till(), "/till")
    till.send_sale(build_till_sale())
    expire_records()

    assert till.send_sale(build_till_sale())["status"] == "duplicate"
    assert shop.device.pull_records("transaction") == []


def test_interrupted_run_counts_each_record_once(device, expire_records, run_daily_job, monkeypatch):
    device.push_records("transaction", *(build_expired_entry(amount=100) for _ in range(5)))
    failures = [DEFAULT, RuntimeError("interrupted"), DEFAULT, DEFAULT]
    monkeypatch.setattr(deletion, "BATCH_SIZE", 2)
    monkeypatch.setattr(deletion, "add_to_carried_totals", Mock(side_effect=failures))

    expire_records()
    assert (sum_carry_forwards(device)["cash"], len(device.pull_records("transaction"))) == (200, 3)
    run_daily_job(after_days=1)
    assert (sum_carry_forwards(device)["cash"], len(device.pull_records("transaction"))) == (500, 0)
