import pytest

from tests.support.clients import get_error
from tests.support.factories import build_image, build_receipt, build_transaction


@pytest.fixture
def revoked_device(shop):
    device = shop.link_device()
    shop.revoke_device(device)
    return device


def test_record_is_held_for_review_and_not_applied(shop, revoked_device):
    sale = build_transaction()

    assert revoked_device.push_records("transaction", sale) == ["held"]

    [review] = shop.device.pull_records("reviewItem")
    assert shop.device.pull_records("transaction") == []
    assert (review["kind"], review["targetId"]) == ("revoked_device_record", sale["id"])
    assert review["details"] == {
        "entity": "transaction",
        "actorId": shop.owner_id,
        "deviceId": revoked_device.id,
        "data": sale,
    }


def test_replayed_record_is_held_once(shop, revoked_device):
    items = [revoked_device.build_item("transaction", build_transaction())]
    revoked_device.push_items(items)

    assert revoked_device.push_items(items) == ["held"]
    assert len(shop.device.pull_records("reviewItem")) == 1


def test_record_applied_before_revocation_is_not_held_on_replay(shop):
    tablet = shop.link_device()
    items = [tablet.build_item("transaction", build_transaction())]
    tablet.push_items(items)
    shop.revoke_device(tablet)

    assert tablet.push_items(items) == ["applied"]
    assert shop.device.pull_records("reviewItem") == []


def test_invalid_record_is_rejected_alone(revoked_device):
    records = [build_transaction(amount=0), build_transaction()]

    assert revoked_device.push_records("transaction", *records) == ["invalid_record", "held"]


def test_owner_accepts_a_held_record_by_pushing_it(shop, staff_id, revoked_device):
    sale = build_transaction(createdBy=staff_id, deviceId=revoked_device.id)
    revoked_device.push_records("transaction", sale, actor_id=staff_id)
    details = shop.device.pull_records("reviewItem")[0]["details"]

    shop.device.push_records(details["entity"], details["data"])

    assert shop.device.pull_records("transaction") == [sale]


def test_image_of_a_held_receipt_reaches_the_owner(shop, revoked_device):
    receipt = build_receipt()
    revoked_device.push_records("receipt", receipt)

    revoked_device.upload_image(receipt, build_image())

    assert shop.device.download_image(receipt).data == build_image()


def test_image_for_another_devices_receipt_is_refused(shop, revoked_device):
    receipt = build_receipt(deviceId=shop.device.id)
    shop.device.push_records("receipt", receipt)

    assert get_error(revoked_device.upload_image(receipt, build_image())) == (404, "not_found")


def test_image_for_a_receipt_pushed_before_revocation_is_stored(shop):
    tablet = shop.link_device()
    receipt = build_receipt(deviceId=tablet.id)
    tablet.push_records("receipt", receipt)
    shop.revoke_device(tablet)

    assert tablet.upload_image(receipt, build_image()).status_code == 204
