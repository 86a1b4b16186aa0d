from datetime import UTC, datetime, timedelta

from tests.support.clients import get_error
from tests.support.factories import build_till_sale


def submit_code(client, code):
    return client.post("/till/pair", {"code": code, "label": "Front till"})


def test_business_starts_without_a_till(device):
    expected = {"paired": False, "connected": False, "deviceId": None, "label": None, "lastSeenAt": None}

    assert device.get("/till").json == expected


def test_paired_till_is_disconnected_until_it_opens_a_socket(shop):
    shop.pair_till()

    status = shop.device.get("/till").json

    assert (status["paired"], status["connected"], status["label"]) == (True, False, "Front till")


def test_code_works_only_once(client, shop):
    code = shop.create_pairing_code()
    submit_code(client, code)

    assert get_error(submit_code(client, code)) == (401, "invalid_code")


def test_code_expires_after_ten_minutes(clock, client, shop):
    code = shop.create_pairing_code()
    clock.shift(timedelta(minutes=10))

    assert get_error(submit_code(client, code)) == (401, "invalid_code")


def test_new_code_replaces_the_previous_one(client, shop):
    codes = [shop.create_pairing_code() for _ in range(2)]

    assert [submit_code(client, code).status_code for code in codes] == [401, 200]


def test_pairing_revokes_the_previous_till(shop, connect_socket):
    previous_token = shop.pair_till()

    shop.pair_till()

    assert connect_socket(previous_token, "/till").refusal["message"] == "device_revoked"


def test_unpairing_stops_a_connected_till(shop, connect_socket):
    till = connect_socket(shop.pair_till(), "/till")

    shop.unlock_owner().request("DELETE", "/till")

    assert till.send_sale(build_till_sale())["error"]["code"] == "device_revoked"
    assert shop.device.get("/till").json["paired"] is False


def test_device_token_cannot_connect_as_a_till(device, connect_socket):
    assert connect_socket(device.token, "/till").refusal["message"] == "invalid_token"


def test_devices_are_notified_when_the_till_connects_and_disconnects(shop, connect_socket):
    till_token = shop.pair_till()
    socket = connect_socket(shop.device.token)

    till = connect_socket(till_token, "/till")
    assert socket.wait_for_event("till_status")["connected"] is True
    till.close()
    assert socket.wait_for_event("till_status")["connected"] is False


def test_closing_an_old_socket_leaves_the_till_connected(shop, connect_socket):
    till_token = shop.pair_till()
    old_socket, _ = (connect_socket(till_token, "/till") for _ in range(2))
    socket = connect_socket(shop.device.token)

    old_socket.close()

    assert socket.wait_for_event("till_status")["connected"] is True


def test_till_is_disconnected_once_its_heartbeats_stop(shop, connect_socket, time_machine):
    connect_socket(shop.pair_till(), "/till")

    time_machine.move_to(datetime.now(UTC) + timedelta(seconds=91))

    assert shop.device.get("/till").json["connected"] is False
