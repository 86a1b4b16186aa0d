import pytest

from tests.support.clients import get_error
from tests.support.factories import (
    build_audit_entry,
    build_bank_confirmation,
    build_cash_movement,
    build_catalog_item,
    build_credit_sale,
    build_customer,
    build_payable,
    build_receipt,
    build_review_item,
    build_transaction,
    edit_record,
    generate_id,
)

LINE_ITEM = {"name": "ཆུམ།", "quantity": 1500, "unit": "kg", "unitPrice": 12_000, "amount": 18_000}


def build_nested_object(depth):
    return {"child": build_nested_object(depth - 1)} if depth else {}


@pytest.mark.parametrize(
    ("entity", "record"),
    [
        ("transaction", build_transaction(items=[LINE_ITEM], dueDate="2027-02-01", note='"\\\u0000')),
        ("customer", build_customer(phoneE164="+97517123456", openingBalance=-500)),
        ("receipt", build_receipt()),
        ("payable", build_payable()),
        ("catalogItem", build_catalog_item()),
        ("cashMovement", build_cash_movement(kind="count_difference", amount=0)),
        ("reviewItem", build_review_item()),
        ("auditEntry", build_audit_entry(details={"before": {"amount": 100}, "tags": [None]})),
    ],
)
def test_pushed_record_reaches_another_device_unchanged(shop, entity, record):
    assert shop.device.push_records(entity, record) == ["applied"]
    assert shop.link_device().pull_records(entity) == [record]


def test_replay_after_a_lost_response_changes_nothing(device):
    items = [device.build_item("transaction", build_transaction())]
    device.push_items(items)
    cursor = device.get_cursor()

    assert device.push_items(items) == ["applied"]
    assert device.get_cursor() == cursor
    assert len(device.pull_records("transaction")) == 1


def test_replay_repeats_its_rejection(device):
    customer = build_customer()
    items = [device.build_item("transaction", build_credit_sale(customer))]
    device.push_items(items)
    device.push_records("customer", customer)

    assert device.push_items(items) == ["unknown_reference"]


def test_partly_replayed_batch_applies_its_new_records(device):
    first, second = (device.build_item("transaction", build_transaction()) for _ in range(2))
    device.push_items([first])

    device.push_items([first, second])

    assert device.pull_records("transaction") == [first["data"], second["data"]]


def test_delayed_lower_sequence_is_still_applied(device):
    first, second = (device.build_item("transaction", build_transaction()) for _ in range(2))
    device.push_items([second])

    device.push_items([first])

    assert device.pull_records("transaction") == [second["data"], first["data"]]


def test_devices_have_independent_sequences(shop):
    shop.device.push_records("transaction", build_transaction())
    shop.link_device().push_records("transaction", build_transaction())

    assert len(shop.device.pull_records("transaction")) == 2


def test_rejected_record_does_not_block_later_records(device):
    valid = build_transaction()
    records = [build_transaction(amount=0), build_transaction(customerId=generate_id()), valid]

    assert device.push_records("transaction", *records) == ["invalid_record", "unknown_reference", "applied"]
    assert device.pull_records("transaction") == [valid]


def test_record_can_reference_an_earlier_record_of_its_batch(device):
    payable = build_payable()
    payment = build_transaction(kind="supplier_payment", category="", payableId=payable["id"])
    items = [
        device.build_item("payable", payable),
        device.build_item("transaction", payment),
        device.build_item("bankConfirmation", build_bank_confirmation(payment)),
    ]

    assert device.push_items(items) == ["applied", "applied", "applied"]


@pytest.mark.parametrize(
    ("entity", "record"),
    [
        ("transaction", build_transaction(payableId=generate_id())),
        ("bankConfirmation", build_bank_confirmation(build_transaction())),
    ],
)
def test_missing_reference_is_rejected(device, entity, record):
    assert device.push_records(entity, record) == ["unknown_reference"]


@pytest.mark.parametrize(
    "fields",
    [
        {"amount": -5},
        {"amount": 10_000_000_000},
        {"amount": 1.5},
        {"amount": "500"},
        {"id": "1"},
        {"category": ""},
        {"note": "x" * 501},
        {"note": "\ud83d"},
        {"method": "credit"},
        {"kind": "credit_sale", "method": "credit"},
        {"kind": "repayment"},
        {"voided": True},
        {"dueDate": "2027-02-30"},
        {"occurredAt": 10**19},
        {"items": [LINE_ITEM] * 201},
    ],
)
def test_invalid_transaction_is_rejected(device, fields):
    assert device.push_records("transaction", build_transaction(**fields)) == ["invalid_record"]


@pytest.mark.parametrize(
    ("entity", "data"),
    [
        ("customer", build_customer(phoneE164="17123456")),
        ("cashMovement", build_cash_movement(kind="cash_out", amount=500)),
        ("auditEntry", build_audit_entry(details=build_nested_object(220))),
        ("auditEntry", build_audit_entry(details={"note": "\ud83d"})),
        ("auditEntry", build_audit_entry(details={"note": "x" * 1_100_000})),
        ("staffMember", build_customer()),
        (["customer"], build_customer()),
        ("customer", None),
    ],
)
def test_invalid_item_is_rejected(device, entity, data):
    assert device.push_records(entity, data) == ["invalid_record"]


@pytest.mark.parametrize("fields", [{"amount": 0}, {"customerId": generate_id()}, {"updatedAt": 1}])
def test_unapplied_edit_puts_the_stored_version_in_the_next_pull(device, fields):
    sale = build_transaction()
    device.push_records("transaction", sale)
    cursor = device.get_cursor()

    device.push_records("transaction", edit_record(sale, **fields))

    assert device.pull_records("transaction", cursor) == [sale]


def test_identical_record_under_a_new_sequence_gets_no_revision(device):
    sale = build_transaction()
    device.push_records("transaction", sale)
    cursor = device.get_cursor()

    assert device.push_records("transaction", sale) == ["superseded"]
    assert device.get_cursor() == cursor


def test_batch_over_500_records_is_refused(device):
    items = [device.build_item("catalogItem", build_catalog_item()) for _ in range(501)]

    assert get_error(device.post("/sync/push", {"records": items})) == (422, "invalid_request")


def test_batch_with_a_repeated_sequence_is_refused(device):
    item = device.build_item("transaction", build_transaction())

    assert get_error(device.post("/sync/push", {"records": [item, item]})) == (422, "invalid_request")
