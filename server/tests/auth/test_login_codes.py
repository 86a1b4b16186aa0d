import re
from datetime import timedelta
from types import SimpleNamespace

import pytest
from aiosmtpd.controller import Controller

from tests.support.clients import get_error
from tests.support.factories import generate_email
from tests.support.services import open_listener


@pytest.fixture
def request_code(client, shop, sent_mail):
    def request():
        client.post("/auth/code", {"email": shop.email})
        return re.search(r"\d{6}", sent_mail[-1].body)[0]

    return request


@pytest.fixture
def smtp_envelopes(app, monkeypatch):
    envelopes = []

    async def store_envelope(_server, _session, envelope):
        envelopes.append(envelope)
        return "250 OK"

    with open_listener() as listener:
        port = listener.getsockname()[1]
    controller = Controller(SimpleNamespace(handle_DATA=store_envelope), hostname="127.0.0.1", port=port)
    monkeypatch.setattr(app.extensions["mail"], "port", port)
    monkeypatch.setattr(app.extensions["mail"], "suppress", False)
    controller.start()
    yield envelopes
    controller.stop()


def log_in(client, email, code):
    return client.post("/auth/login", {"email": email, "code": code})


def test_code_sent_over_smtp_signs_in(client, shop, smtp_envelopes):
    client.post("/auth/code", {"email": shop.email})

    [envelope] = smtp_envelopes
    code = re.search(r"code is (\d{6})", envelope.content.decode())[1]
    assert envelope.rcpt_tos == [shop.email]
    assert log_in(client, shop.email, code).json["businessId"] == shop.id


def test_code_works_only_once(client, shop, request_code):
    code = request_code()
    log_in(client, shop.email, code)

    assert get_error(log_in(client, shop.email, code)) == (401, "invalid_code")


def test_code_expires_after_ten_minutes(clock, client, shop, request_code):
    code = request_code()
    clock.shift(timedelta(minutes=10))

    assert get_error(log_in(client, shop.email, code)) == (401, "invalid_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, shop, request_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        log_in(client, shop.email, f"{(int(code) + 1) % 1_000_000:06d}")

    assert log_in(client, shop.email, code).status_code == expected_status


def test_code_does_not_sign_in_another_account(client, other_shop, request_code):
    assert get_error(log_in(client, other_shop.email, request_code())) == (401, "invalid_code")


def test_unknown_address_gets_success_and_no_mail(client, sent_mail):
    response = client.post("/auth/code", {"email": generate_email()})

    assert (response.status_code, sent_mail) == (204, [])


def test_code_requests_are_rate_limited_by_address(client, shop):
    statuses = [client.post("/auth/code", {"email": shop.email}).status_code for _ in range(6)]

    assert statuses == [204, 204, 204, 204, 204, 429]
