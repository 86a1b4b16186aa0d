"""A gunicorn process whose connections to PostgreSQL and Redis pass through proxies."""

import json
import socket
from contextlib import closing
from urllib.parse import urlsplit

import pytest
import requests

from tests.support.clients import SocketClient, build_receipt_path
from tests.support.factories import PASSWORD, build_image, build_receipt, build_till_sale, build_transaction
from tests.support.services import TIMEOUT_SECONDS, run_api_process
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture(scope="module")
def postgres_proxy(environment):
    with closing(TcpProxy(environment["DATABASE_URL"], 5432)) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def redis_proxy(environment):
    with closing(TcpProxy(environment["REDIS_URL"], 6379)) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def url(migrated_app, environment, postgres_proxy, redis_proxy):
    with run_api_process(
        environment | {"DATABASE_URL": postgres_proxy.url, "REDIS_URL": redis_proxy.url}
    ) as url:
        yield url


def post_json(url, device, body=None):
    headers = {"Authorization": f"Bearer {device.token}"}
    return requests.post(url, json=body, headers=headers, timeout=TIMEOUT_SECONDS)


def build_push(device):
    return {"records": [device.build_item("transaction", build_transaction())]}


def test_push_refused_while_postgres_is_down_succeeds_on_retry(url, device, postgres_proxy):
    body = build_push(device)

    with postgres_proxy.simulate_outage():
        refused = post_json(f"{url}/sync/push", device, body)
    post_json(f"{url}/sync/push", device, body)

    assert (refused.status_code, refused.json()["error"]["code"]) == (503, "service_unavailable")
    assert len(device.pull_records("transaction")) == 1


def test_first_request_after_a_postgres_restart_succeeds(url, device, postgres_proxy):
    post_json(f"{url}/sync/push", device, build_push(device))

    postgres_proxy.drop_connections()

    assert post_json(f"{url}/sync/push", device, build_push(device)).status_code == 200


def test_till_sale_is_not_acknowledged_while_postgres_is_down(url, shop, postgres_proxy):
    with closing(SocketClient(url, shop.pair_till(), "/till")) as till:
        with postgres_proxy.simulate_outage():
            assert till.send_sale(build_till_sale())["error"]["code"] == "service_unavailable"

        assert till.send_sale(build_till_sale())["status"] == "recorded"


def test_push_succeeds_while_redis_is_down(url, device, redis_proxy):
    with redis_proxy.simulate_outage():
        response = post_json(f"{url}/sync/push", device, build_push(device))

    assert response.json()["results"][0]["outcome"] == "applied"


def test_extraction_is_unavailable_while_redis_is_down(url, device, redis_proxy):
    receipt = build_receipt()
    device.push_records("receipt", receipt)
    device.upload_image(receipt, build_image())

    with redis_proxy.simulate_outage():
        response = post_json(url + build_receipt_path(receipt, "extract"), device)

    assert (response.status_code, response.json()["error"]["code"]) == (503, "extraction_unavailable")


def test_login_is_unavailable_while_redis_cannot_enforce_its_rate_limit(url, shop, redis_proxy):
    body = {"email": shop.email, "password": PASSWORD}

    with redis_proxy.simulate_outage():
        assert post_json(f"{url}/auth/login", shop.device, body).status_code == 503

    assert post_json(f"{url}/auth/login", shop.device, body).status_code == 200


def test_replay_to_a_restarted_api_changes_nothing(environment, url, device):
    body = build_push(device)
    with run_api_process(environment) as first_url:
        post_json(f"{first_url}/sync/push", device, body)
    cursor = device.get_cursor()

    response = post_json(f"{url}/sync/push", device, body)

    assert (response.json()["results"][0]["outcome"], device.get_cursor()) == ("applied", cursor)


def test_truncated_push_is_applied_on_retry(url, device):
    body = build_push(device)
    content, address = json.dumps(body), urlsplit(url)
    head = (
        f"POST /sync/push HTTP/1.1\r\nHost: {address.netloc}\r\nAuthorization: Bearer {device.token}\r\n"
        f"Content-Type: application/json\r\nContent-Length: {len(content)}\r\n\r\n"
    )
    with socket.create_connection((address.hostname, address.port), TIMEOUT_SECONDS) as connection:
        connection.sendall((head + content[:-10]).encode())
        connection.shutdown(socket.SHUT_WR)
        connection.recv(1)

    assert device.pull_records("transaction") == []
    assert device.push_items(body["records"]) == ["applied"]
