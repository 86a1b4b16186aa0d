import pytest

from tests.support.factories import build_credit_sale, build_customer, build_transaction, void_record


@pytest.fixture
def customer(device):
    record = build_customer(creditLimit=100_000, openingBalance=10_000)
    device.push_records("customer", record)
    return record


def list_review_items(device):
    return [(item["kind"], item["targetId"], item["details"]) for item in device.pull_records("reviewItem")]


def test_sales_that_pass_the_limit_together_are_applied_and_reviewed(shop, customer):
    second_sale = build_credit_sale(customer, amount=60_000)
    shop.device.push_records("transaction", build_credit_sale(customer, amount=60_000))

    assert shop.link_device().push_records("transaction", second_sale) == ["applied"]
    assert list_review_items(shop.device) == [
        ("credit_limit_exceeded", second_sale["id"], {"limit": 100_000, "balance": 130_000})
    ]


def test_balance_equal_to_the_limit_needs_no_review(device, customer):
    device.push_records("transaction", build_credit_sale(customer, amount=90_000))

    assert list_review_items(device) == []


def test_sale_approved_by_an_owner_needs_no_review(shop, device, customer):
    device.push_records(
        "transaction", build_credit_sale(customer, amount=95_000, limitApprovedBy=shop.owner_id)
    )

    assert list_review_items(device) == []


def test_sale_approved_by_staff_is_reviewed(device, staff_id, customer):
    device.push_records("transaction", build_credit_sale(customer, amount=95_000, limitApprovedBy=staff_id))

    assert len(list_review_items(device)) == 1


def test_repayment_in_the_same_batch_lowers_the_balance(device, customer):
    repayment = build_transaction(kind="repayment", customerId=customer["id"], amount=10_000)

    device.push_records("transaction", repayment, build_credit_sale(customer, amount=100_000))

    assert list_review_items(device) == []


def test_void_in_the_same_batch_lowers_the_balance(device, customer):
    sale = build_credit_sale(customer, amount=90_000)
    device.push_records("transaction", sale)

    device.push_records("transaction", void_record(sale), build_credit_sale(customer, amount=90_000))

    assert list_review_items(device) == []


def test_limit_of_a_customer_created_in_the_same_batch_applies(device):
    customer = build_customer(creditLimit=100)
    sale = build_credit_sale(customer, amount=101)

    device.push_items([device.build_item("customer", customer), device.build_item("transaction", sale)])

    assert list_review_items(device) == [
        ("credit_limit_exceeded", sale["id"], {"limit": 100, "balance": 101})
    ]
