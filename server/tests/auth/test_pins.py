from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.clients import TokenClient, get_error
from tests.support.factories import OWNER_PIN, STAFF_PIN


def submit_wrong_pins(device, member_id, attempt_count):
    return [device.verify_pin(member_id, "0000") for _ in range(attempt_count)][-1]


def test_staff_pin_gives_no_owner_token(device, staff_id):
    assert device.verify_pin(staff_id, STAFF_PIN).json == {"pinVersion": 1, "ownerToken": None}


def test_wrong_pin_reports_remaining_attempts(device, staff_id):
    response = submit_wrong_pins(device, staff_id, 2)

    assert get_error(response) == (401, "wrong_pin")
    assert response.json["error"]["details"]["remainingAttempts"] == 3


def test_correct_pin_resets_the_attempt_count(device, staff_id):
    submit_wrong_pins(device, staff_id, 4)
    device.verify_pin(staff_id, STAFF_PIN)

    assert submit_wrong_pins(device, staff_id, 1).json["error"]["details"]["remainingAttempts"] == 4


def test_fifth_wrong_pin_locks_for_fifteen_minutes(clock, device, staff_id):
    response = submit_wrong_pins(device, staff_id, 5)

    assert get_error(response) == (423, "member_locked")
    assert response.json["error"]["details"]["retryAfterSeconds"] == 900


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 423), (900, 200)])
def test_correct_pin_works_only_after_the_lockout(clock, device, staff_id, elapsed_seconds, expected_status):
    submit_wrong_pins(device, staff_id, 5)
    clock.shift(elapsed_seconds)

    assert device.verify_pin(staff_id, STAFF_PIN).status_code == expected_status


def test_lockout_reaches_other_devices_by_sync(clock, shop, staff_id):
    submit_wrong_pins(shop.device, staff_id, 5)

    assert shop.link_device().pull_record("staffMember", staff_id)["lockedUntil"] == 1_799_482_500_000


def test_lockout_affects_only_one_member(shop, staff_id):
    submit_wrong_pins(shop.device, staff_id, 5)

    assert shop.device.verify_pin(shop.owner_id, OWNER_PIN).status_code == 200


def test_concurrent_wrong_pins_are_all_counted(device, staff_id):
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda _: device.verify_pin(staff_id, "0000"), range(8))

    assert Counter(response.status_code for response in responses) == {401: 4, 423: 4}


def test_deactivated_member_cannot_unlock(shop, staff_id):
    shop.update_member(staff_id, active=False)

    assert get_error(shop.device.verify_pin(staff_id, STAFF_PIN)) == (404, "not_found")


def test_owner_token_expires_after_fifteen_minutes(clock, shop):
    owner = shop.unlock_owner()
    clock.shift(timedelta(minutes=15))

    assert get_error(owner.get("/account")) == (401, "owner_token_required")


@pytest.mark.parametrize("change", [{"role": "staff"}, {"active": False}])
def test_demotion_or_deactivation_invalidates_the_owner_token(app, shop, change):
    partner_id = shop.add_member("owner")
    partner = TokenClient(app, shop.device.verify_pin(partner_id, STAFF_PIN).json["ownerToken"])

    shop.update_member(partner_id, **change)

    assert get_error(partner.get("/account")) == (401, "owner_token_required")


def test_owner_pin_reset_invalidates_earlier_owner_tokens(shop):
    owner = shop.unlock_owner()

    shop.account.request("PUT", "/auth/owner-pin", {"pin": "246810"})

    assert get_error(owner.get("/account")) == (401, "owner_token_required")


def test_owner_pin_reset_clears_the_lockout(shop):
    submit_wrong_pins(shop.device, shop.owner_id, 5)

    shop.account.request("PUT", "/auth/owner-pin", {"pin": "246810"})

    assert shop.device.verify_pin(shop.owner_id, "246810").json["pinVersion"] == 2


def test_owner_pin_reset_restores_the_account_holders_role(shop):
    shop.add_member("owner")
    shop.update_member(shop.owner_id, role="staff", active=False)

    member = shop.account.request("PUT", "/auth/owner-pin", {"pin": "246810"}).json

    assert (member["role"], member["active"]) == ("owner", True)
