import pytest

from tests.support.clients import get_error
from tests.support.factories import STAFF_PIN


def test_member_is_pulled_without_the_pin_hash(clock, device, staff_id):
    assert device.pull_record("staffMember", staff_id) == {
        "id": staff_id,
        "updatedAt": 1_799_481_600_000,
        "name": "Sonam",
        "role": "staff",
        "active": True,
        "pinVersion": 1,
        "lockedUntil": None,
    }


@pytest.mark.parametrize("pin", ["123", "1234567", "12a4", "༡༢༣༤", "1234\n"])
def test_pin_must_have_four_to_six_digits(shop, pin):
    response = shop.unlock_owner().post("/staff", {"name": "Sonam", "role": "staff", "pin": pin})

    assert get_error(response) == (422, "invalid_request")


def test_rename_keeps_the_other_fields(shop, staff_id):
    member = shop.update_member(staff_id, name="Sonam Choden").json

    assert (member["name"], member["role"], member["pinVersion"]) == ("Sonam Choden", "staff", 1)


def test_deactivation_raises_the_pin_version(shop, staff_id):
    assert shop.update_member(staff_id, active=False).json["pinVersion"] == 2


def test_set_pin_replaces_the_old_one(shop, staff_id):
    shop.unlock_owner().request("PUT", f"/staff/{staff_id}/pin", {"pin": "975310"})

    assert shop.device.verify_pin(staff_id, "975310").json["pinVersion"] == 2
    assert get_error(shop.device.verify_pin(staff_id, STAFF_PIN)) == (401, "wrong_pin")


@pytest.mark.parametrize("change", [{"role": "staff"}, {"active": False}])
def test_last_owner_stays(shop, change):
    original = shop.device.pull_record("staffMember", shop.owner_id)

    assert get_error(shop.update_member(shop.owner_id, **change)) == (409, "last_owner")
    assert shop.device.pull_record("staffMember", shop.owner_id) == original


def test_owner_can_become_staff_when_another_owner_exists(shop):
    shop.add_member("owner")

    assert shop.update_member(shop.owner_id, role="staff").json["role"] == "staff"
