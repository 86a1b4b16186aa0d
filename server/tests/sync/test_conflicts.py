import pytest

from tests.support.factories import (
    build_cash_movement,
    build_payable,
    build_transaction,
    edit_record,
    void_record,
)
from tsideb.clock import DAY_MS

NOW = 1_799_481_600_000

pytestmark = pytest.mark.usefixtures("clock")
parametrize_arrival_order = pytest.mark.parametrize("order", [list, reversed])


def push_from_separate_devices(shop, entity, records):
    return [shop.link_device().push_records(entity, record)[0] for record in records]


@parametrize_arrival_order
def test_later_edit_wins(shop, order):
    earlier = build_transaction(amount=100)
    later = edit_record(earlier, amount=200)

    push_from_separate_devices(shop, "transaction", order([earlier, later]))

    assert shop.device.pull_records("transaction") == [later]


def test_stored_version_stays_when_timestamps_are_equal(shop):
    sale = build_transaction(amount=100)

    outcomes = push_from_separate_devices(shop, "transaction", [sale, sale | {"amount": 200}])

    assert outcomes == ["applied", "superseded"]
    assert shop.device.pull_records("transaction") == [sale]


@parametrize_arrival_order
@pytest.mark.parametrize(
    ("entity", "build_record"), [("transaction", build_transaction), ("cashMovement", build_cash_movement)]
)
def test_void_wins_over_a_later_edit(shop, order, entity, build_record):
    original = build_record(updatedAt=NOW - 3000)
    shop.device.push_records(entity, original)
    void = void_record(original, updatedAt=NOW - 2000)
    later_edit = edit_record(original, updatedAt=NOW - 1000, note="Edited")

    push_from_separate_devices(shop, entity, order([void, later_edit]))

    [stored] = shop.device.pull_records(entity)
    assert (stored["voided"], stored["note"]) == (True, None)


@parametrize_arrival_order
def test_cancellation_of_a_payable_wins_over_a_later_edit(shop, order):
    original = build_payable(updatedAt=NOW - 3000)
    cancellation = edit_record(original, updatedAt=NOW - 2000, cancelled=True, cancelReason="Returned")
    later_edit = edit_record(original, updatedAt=NOW - 1000, amount=1)

    push_from_separate_devices(shop, "payable", order([cancellation, later_edit]))

    assert shop.device.pull_records("payable")[0]["cancelled"] is True


def test_voided_record_cannot_be_edited(device):
    void = void_record(build_transaction())

    assert device.push_records("transaction", void, edit_record(void, amount=1)) == ["applied", "superseded"]


def test_future_timestamp_is_clamped(device):
    device.push_records("transaction", build_transaction(updatedAt=NOW + DAY_MS))

    assert device.pull_records("transaction")[0]["updatedAt"] == NOW


def test_fast_clock_does_not_win_over_a_later_edit(clock, shop):
    sale = build_transaction(updatedAt=NOW + DAY_MS)
    shop.device.push_records("transaction", sale)
    clock.shift(1)

    edit = edit_record(sale, updatedAt=NOW + 1000, amount=200)

    assert shop.link_device().push_records("transaction", edit) == ["applied"]


def test_fast_clock_keeps_the_order_of_its_own_edits(device):
    sale = build_transaction(updatedAt=NOW + DAY_MS, amount=100)

    device.push_records("transaction", sale, edit_record(sale, amount=200))

    assert device.pull_records("transaction")[0]["amount"] == 200


def test_staff_sale_from_a_fast_clock_is_not_rejected_when_queued_again(device, staff_id):
    sale = build_transaction(updatedAt=NOW + DAY_MS, createdBy=staff_id)

    assert device.push_records("transaction", sale, sale, actor_id=staff_id) == ["applied", "superseded"]


def test_record_from_a_slow_clock_is_pulled_after_a_newer_cursor(shop):
    shop.device.push_records("transaction", build_transaction())
    cursor = shop.device.get_cursor()
    sale = build_transaction(updatedAt=NOW - DAY_MS)

    shop.link_device().push_records("transaction", sale)

    assert shop.device.pull_records("transaction", cursor) == [sale]


def test_push_and_pull_report_the_server_time(device):
    assert device.post("/sync/push", {"records": []}).json["serverTime"] == NOW
    assert device.pull_page()["serverTime"] == NOW
