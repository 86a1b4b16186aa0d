import pytest
import requests
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.conftest import PREVIEW_ORIGIN
from tests.support.factories import build_transaction
from tsideb.sockets import get_channel_name
from tsideb.sync import live


def emit_marker(app, device):
    """Events arrive in order, so a marker that arrives first shows that no event preceded it."""
    with app.app_context():
        live.emit_event([device.id], "marker", {})


def test_push_in_another_process_is_announced_after_commit(shop, connect_socket):
    socket = connect_socket(shop.device.token)
    sale = build_transaction()

    shop.device.push_records("transaction", sale)

    assert socket.receive_event() == ("revision", {})
    assert shop.device.pull_records("transaction") == [sale]


def test_events_do_not_reach_another_business(app, shop, other_shop, connect_socket):
    socket = connect_socket(other_shop.device.token)

    shop.device.push_records("transaction", build_transaction())
    shop.pair_till()
    shop.device.post("/auth/logout")
    emit_marker(app, other_shop.device)

    assert socket.receive_event() == ("marker", {})


def test_revoked_device_receives_one_last_event(app, shop, connect_socket):
    tablet = shop.link_device()
    socket = connect_socket(tablet.token)

    shop.revoke_device(tablet)
    assert socket.receive_event() == ("revision", {})
    shop.device.push_records("transaction", build_transaction())
    emit_marker(app, tablet)

    assert socket.receive_event() == ("marker", {})


def test_revoked_device_cannot_connect(device, connect_socket):
    device.post("/auth/logout")

    assert connect_socket(device.token).refusal["message"] == "device_revoked"


@pytest.mark.parametrize("token", [None, "text", 5, "\ud83d"])
def test_connection_without_a_valid_token_is_refused(connect_socket, token):
    assert connect_socket(token).refusal["data"]["error"]["code"] == "invalid_token"


def test_till_token_cannot_connect_as_a_device(shop, connect_socket):
    assert connect_socket(shop.pair_till()).refusal["message"] == "invalid_token"


def test_socket_accepts_the_servers_own_origin(device, api_url, connect_socket):
    assert connect_socket(device.token, origin=api_url).refusal is None


def test_socket_accepts_a_configured_origin(device, connect_socket):
    assert connect_socket(device.token, origin=PREVIEW_ORIGIN).refusal is None


def test_socket_refuses_any_other_origin(device, connect_socket):
    with pytest.raises(SocketConnectionError):
        connect_socket(device.token, origin="http://other.test")


@pytest.mark.parametrize(
    ("origin", "expected"), [(PREVIEW_ORIGIN, PREVIEW_ORIGIN), ("http://other.test", None)]
)
def test_preflight_allows_only_configured_origins(api_url, origin, expected):
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}

    response = requests.options(f"{api_url}/sync/push", headers=headers)

    assert (response.status_code, response.headers.get("Access-Control-Allow-Origin")) == (200, expected)


def test_no_origin_is_allowed_by_default(client):
    assert (
        "Access-Control-Allow-Origin" not in client.get("/health", headers={"Origin": PREVIEW_ORIGIN}).headers
    )


def test_channel_name_includes_the_redis_database_number():
    assert get_channel_name("redis://localhost/3") == "tsideb-live-3"
