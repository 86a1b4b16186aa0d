import pytest

from tests.support.factories import build_customer, build_till_sale, edit_record


@pytest.fixture
def till(shop, connect_socket):
    return connect_socket(shop.pair_till(), "/till")


def test_sale_is_stored_when_it_is_acknowledged(device, till):
    acknowledgement = till.send_sale(build_till_sale())

    [transaction] = device.pull_records("transaction")
    expected_fields = {
        "kind": "sale",
        "source": "till",
        "tillSaleId": "T-1001",
        "amount": 18_000,
        "method": "cash",
        "occurredAt": 1_736_409_900_000,
        "items": [
            {"name": "Red rice", "quantity": 1500, "unit": "kg", "unitPrice": 12_000, "amount": 18_000}
        ],
    }
    assert acknowledgement == {"status": "recorded", "transactionId": transaction["id"]}
    assert {name: transaction[name] for name in expected_fields} == expected_fields


def test_sale_is_announced_to_devices(device, till, connect_socket):
    socket = connect_socket(device.token)

    till.send_sale(build_till_sale())

    assert socket.receive_event() == ("revision", {})


def test_repeated_sale_is_ignored(device, till):
    statuses = [till.send_sale(build_till_sale())["status"] for _ in range(2)]

    assert statuses == ["recorded", "duplicate"]
    assert (len(device.pull_records("transaction")), device.pull_records("reviewItem")) == (1, [])


def test_repeat_in_another_time_zone_is_the_same_sale(till):
    till.send_sale(build_till_sale())

    assert till.send_sale(build_till_sale(occurredAt="2025-01-09T08:05:00Z"))["status"] == "duplicate"


def test_repeat_after_the_owners_edit_is_ignored(device, till):
    till.send_sale(build_till_sale())
    device.push_records("transaction", edit_record(device.pull_records("transaction")[0], amount=100))

    assert till.send_sale(build_till_sale())["status"] == "duplicate"
    assert device.pull_records("transaction")[0]["amount"] == 100


def test_repeat_after_pairing_again_is_ignored(shop, till, connect_socket):
    till.send_sale(build_till_sale())

    assert connect_socket(shop.pair_till(), "/till").send_sale(build_till_sale())["status"] == "duplicate"


def test_repeat_with_different_content_is_listed_once_for_review(device, till):
    till.send_sale(build_till_sale())
    different = build_till_sale(amount=17_000)

    statuses = [till.send_sale(different)["status"] for _ in range(2)]

    [transaction], [review] = device.pull_records("transaction"), device.pull_records("reviewItem")
    assert (statuses, transaction["amount"]) == (["conflict", "conflict"], 18_000)
    assert (review["kind"], review["targetId"]) == ("till_sale_conflict", transaction["id"])
    assert review["details"] == different


def test_businesses_can_use_the_same_till_sale_id(other_shop, till, connect_socket):
    till.send_sale(build_till_sale(amount=100))

    connect_socket(other_shop.pair_till(), "/till").send_sale(build_till_sale(amount=200))

    assert [sale["amount"] for sale in other_shop.device.pull_records("transaction")] == [200]


def test_credit_sale_is_listed_for_review_without_a_customer(device, till):
    till.send_sale(build_till_sale(method="credit"))

    [transaction], [review] = device.pull_records("transaction"), device.pull_records("reviewItem")
    assert (transaction["kind"], transaction["customerId"]) == ("credit_sale", None)
    assert (review["kind"], review["targetId"]) == ("till_credit_sale", transaction["id"])


def test_owner_assigns_the_customer_of_a_credit_sale(device, till):
    customer = build_customer()
    device.push_records("customer", customer)
    till.send_sale(build_till_sale(method="credit"))

    assigned = edit_record(device.pull_records("transaction")[0], customerId=customer["id"])

    assert device.push_records("transaction", assigned) == ["applied"]


def test_amount_below_the_item_total_becomes_a_discount(device, till):
    till.send_sale(build_till_sale(amount=17_500))

    assert device.pull_records("transaction")[0]["discount"] == 500


def test_line_amount_rounds_half_up(device, till):
    till.send_sale(build_till_sale(items=[{"name": "Chilli", "quantity": 0.5, "unitPrice": 5}]))

    assert device.pull_records("transaction")[0]["items"][0]["amount"] == 3


def test_future_sale_time_is_clamped(device, till):
    till.send_sale(build_till_sale(occurredAt="2999-01-01T00:00:00Z"))

    [transaction] = device.pull_records("transaction")
    assert transaction["occurredAt"] == transaction["updatedAt"]


@pytest.mark.parametrize(
    ("message", "expected_field"),
    [
        (None, "body"),
        ("text", "body"),
        (b"\xff", "body"),
        (build_till_sale(tillSaleId=""), "tillSaleId"),
        (build_till_sale(tillSaleId="x" * 65), "tillSaleId"),
        (build_till_sale(amount=0), "amount"),
        (build_till_sale(amount=180.5), "amount"),
        (build_till_sale(method="cheque"), "method"),
        (build_till_sale(occurredAt="2027-01-09T14:05:00"), "occurredAt"),
        (build_till_sale(items=[{"name": "Rice", "quantity": 0.0001, "unitPrice": 1}]), "items.0.quantity"),
        (build_till_sale(items=[{"name": "Rice", "quantity": 2, "unitPrice": 9_999_999_999}]), "body"),
        (build_till_sale(items=build_till_sale()["items"] * 201), "items"),
    ],
)
def test_malformed_sale_is_refused_with_its_field(till, message, expected_field):
    error = till.send_sale(message)["error"]

    assert (error["code"], list(error["details"]["fields"])) == ("invalid_request", [expected_field])
