import pytest

from tests.support.factories import (
    build_audit_entry,
    build_bank_confirmation,
    build_cash_movement,
    build_catalog_item,
    build_customer,
    build_payable,
    build_receipt,
    build_review_item,
    build_transaction,
    edit_record,
    generate_id,
    void_record,
)


@pytest.fixture
def push_as_staff(device, staff_id):
    return lambda entity, record: device.push_records(entity, record, actor_id=staff_id)[0]


@pytest.fixture
def customer(device):
    record = build_customer()
    device.push_records("customer", record)
    return record


@pytest.mark.parametrize(
    ("kind", "method", "expected"),
    [
        ("sale", "cash", "applied"),
        ("credit_sale", "credit", "applied"),
        ("repayment", "bank", "applied"),
        ("expense", "cash", "applied"),
        ("write_off", "credit", "forbidden"),
        ("supplier_payment", "cash", "forbidden"),
    ],
)
def test_staff_create_only_counter_transactions(push_as_staff, staff_id, customer, kind, method, expected):
    record = build_transaction(kind=kind, method=method, customerId=customer["id"], createdBy=staff_id)

    assert push_as_staff("transaction", record) == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"createdBy": generate_id()},
        {"source": "till"},
        {"payableId": generate_id()},
        {"voided": True, "voidReason": "Mistake"},
    ],
)
def test_staff_cannot_set_restricted_transaction_fields(push_as_staff, staff_id, fields):
    assert push_as_staff("transaction", build_transaction(createdBy=staff_id) | fields) == "forbidden"


@pytest.mark.parametrize("change_record", [edit_record, void_record])
def test_staff_cannot_change_their_own_transaction(device, push_as_staff, staff_id, change_record):
    sale = build_transaction(createdBy=staff_id)
    push_as_staff("transaction", sale)

    assert push_as_staff("transaction", change_record(sale, amount=1)) == "forbidden"
    assert device.pull_records("transaction") == [sale]


@pytest.mark.parametrize(
    ("entity", "record", "expected"),
    [
        ("customer", build_customer(), "applied"),
        ("customer", build_customer(creditLimit=100), "forbidden"),
        ("customer", build_customer(openingBalance=-100), "forbidden"),
        ("receipt", build_receipt(), "applied"),
        ("receipt", build_receipt(duplicateClearedBy=generate_id()), "forbidden"),
        ("reviewItem", build_review_item(), "applied"),
        ("reviewItem", build_review_item(resolvedAt=1), "forbidden"),
        ("reviewItem", build_review_item(kind="revoked_device_record"), "forbidden"),
        ("auditEntry", build_audit_entry(), "forbidden"),
        ("payable", build_payable(), "forbidden"),
        ("catalogItem", build_catalog_item(), "forbidden"),
        ("cashMovement", build_cash_movement(kind="count_difference"), "forbidden"),
        ("bankConfirmation", build_bank_confirmation(build_transaction()), "forbidden"),
    ],
)
def test_staff_create_only_permitted_records(push_as_staff, entity, record, expected):
    assert push_as_staff(entity, record) == expected


@pytest.mark.parametrize(
    ("entity", "record", "fields", "expected"),
    [
        ("customer", build_customer(creditLimit=5), {"name": "Dawa", "note": "Teacher"}, "applied"),
        ("customer", build_customer(), {"phoneE164": "+97517123456"}, "applied"),
        ("customer", build_customer(creditLimit=5), {"creditLimit": None}, "forbidden"),
        ("customer", build_customer(), {"paymentTermDays": 90}, "forbidden"),
        ("customer", build_customer(), {"openingBalance": -100}, "forbidden"),
        ("customer", build_customer(), {"archived": True}, "forbidden"),
        ("receipt", build_receipt(duplicateClearedBy=generate_id()), {"status": "mismatch"}, "applied"),
        ("receipt", build_receipt(), {"duplicateClearedBy": generate_id()}, "forbidden"),
        ("reviewItem", build_review_item(), {"resolvedAt": 1}, "forbidden"),
        ("payable", build_payable(), {"amount": 1}, "forbidden"),
    ],
)
def test_staff_edit_only_permitted_fields(device, push_as_staff, entity, record, fields, expected):
    device.push_records(entity, record)

    assert push_as_staff(entity, edit_record(record, **fields)) == expected


@pytest.mark.parametrize(
    ("entity", "record", "owner_fields", "staff_fields"),
    [
        ("customer", build_customer(), {"creditLimit": 500}, {"phoneE164": "+97517123456"}),
        ("receipt", build_receipt(), {"duplicateClearedBy": generate_id()}, {"extractedSender": "Dawa"}),
    ],
)
def test_offline_staff_edit_keeps_the_owners_concurrent_change(
    device, push_as_staff, entity, record, owner_fields, staff_fields
):
    device.push_records(entity, record | owner_fields)
    staff_edit = edit_record(record, **staff_fields)

    assert push_as_staff(entity, staff_edit) == "applied"
    assert device.pull_records(entity) == [staff_edit | owner_fields]


def test_owner_uploads_a_sale_of_a_member_and_device_that_a_backup_lacks(device):
    sale = build_transaction(createdBy=generate_id(), deviceId=generate_id())

    assert device.push_records("transaction", sale) == ["applied"]


def test_staff_create_their_own_audit_entries(push_as_staff, staff_id):
    assert push_as_staff("auditEntry", build_audit_entry(actorId=staff_id)) == "applied"


@pytest.mark.parametrize(("method", "expected"), [("credit", "applied"), ("cash", "forbidden")])
def test_staff_open_a_payable_only_for_an_expense_on_credit(push_as_staff, staff_id, method, expected):
    expense = build_transaction(kind="expense", method=method, createdBy=staff_id)
    push_as_staff("transaction", expense)

    assert push_as_staff("payable", build_payable(expenseTransactionId=expense["id"])) == expected


@pytest.mark.parametrize(
    ("entity", "fields"), [("business", {"openingCash": 1}), ("settings", {"payeeAccountEndings": ["9999"]})]
)
def test_only_owners_change_the_business_and_its_settings(device, push_as_staff, entity, fields):
    edited = edit_record(device.pull_records(entity)[0], **fields)

    assert push_as_staff(entity, edited) == "forbidden"
    assert device.push_records(entity, edited) == ["applied"]


@pytest.mark.parametrize(
    ("entity", "field"), [("business", "ownerUserId"), ("business", "id"), ("settings", "id")]
)
def test_owner_cannot_change_identifying_fields(device, entity, field):
    edited = edit_record(device.pull_records(entity)[0], **{field: generate_id()})

    assert device.push_records(entity, edited) == ["forbidden"]


def test_owner_cannot_edit_an_audit_entry(device):
    entry = build_audit_entry()

    assert device.push_records("auditEntry", entry, edit_record(entry, at=1)) == ["applied", "forbidden"]


def test_offline_sale_of_a_deactivated_member_is_applied(shop, push_as_staff, staff_id):
    shop.update_member(staff_id, active=False)

    assert push_as_staff("transaction", build_transaction(createdBy=staff_id)) == "applied"


def test_deactivated_owner_loses_the_owners_rights(shop, device):
    partner_id = shop.add_member("owner")
    shop.update_member(partner_id, active=False)

    assert device.push_records("cashMovement", build_cash_movement(), actor_id=partner_id) == ["forbidden"]
