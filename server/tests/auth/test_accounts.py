from datetime import timedelta

import pytest

from tests.support.clients import get_error
from tests.support.factories import PASSWORD, generate_email


def log_in(client, email, password):
    return client.post("/auth/login", {"email": email, "password": password})


def test_new_account_has_no_business(client):
    response = client.post("/auth/signup", {"email": generate_email(), "password": PASSWORD})

    assert response.json["businessId"] is None


def test_sign_up_refuses_taken_email_in_any_letter_case(client, shop):
    response = client.post("/auth/signup", {"email": shop.email.upper(), "password": PASSWORD})

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize(("field", "value"), [("email", "pema"), ("password", "1234567")])
def test_sign_up_names_the_invalid_field(client, field, value):
    response = client.post("/auth/signup", {"email": generate_email(), "password": PASSWORD, field: value})

    assert get_error(response) == (422, "invalid_request")
    assert list(response.json["error"]["details"]["fields"]) == [field]


def test_login_returns_the_business(client, shop):
    assert log_in(client, shop.email, PASSWORD).json["businessId"] == shop.id


def test_wrong_password_and_unknown_email_get_the_same_answer(client, shop):
    wrong_password = log_in(client, shop.email, "incorrect")
    unknown_email = log_in(client, generate_email(), PASSWORD)

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json == wrong_password.json


def test_login_requires_a_password_or_a_code(client, shop):
    assert get_error(client.post("/auth/login", {"email": shop.email})) == (422, "invalid_request")


def test_password_over_72_bytes_is_compared_in_full(client):
    email, prefix = generate_email(), "ཀ" * 30
    client.post("/auth/signup", {"email": email, "password": f"{prefix}1"})

    assert log_in(client, email, f"{prefix}1").status_code == 200
    assert log_in(client, email, f"{prefix}2").status_code == 401


def test_set_password_replaces_the_old_one(client, shop):
    shop.account.request("PUT", "/auth/password", {"password": "a new password"})

    assert log_in(client, shop.email, "a new password").status_code == 200
    assert log_in(client, shop.email, PASSWORD).status_code == 401


def test_session_token_expires_after_one_hour(clock, shop):
    clock.shift(timedelta(hours=1))

    assert get_error(shop.request_link()) == (401, "invalid_token")


def test_get_account_returns_the_email(shop):
    assert shop.unlock_owner().get("/account").json == {"email": shop.email}


def test_login_is_rate_limited_after_ten_failures(client, shop):
    for _ in range(10):
        log_in(client, shop.email, "incorrect")

    response = log_in(client, shop.email, PASSWORD)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < response.json["error"]["details"]["retryAfterSeconds"] <= 900


def test_successful_logins_are_not_rate_limited(client, shop):
    assert {log_in(client, shop.email, PASSWORD).status_code for _ in range(12)} == {200}


def test_sign_up_is_rate_limited_for_each_ip_address(app, client, monkeypatch):
    monkeypatch.setattr(app.extensions["config"], "rate_limit_per_ip", "1/hour")

    def sign_up_from(address):
        body = {"email": generate_email(), "password": PASSWORD}
        return client.post("/auth/signup", body, environ_base={"REMOTE_ADDR": address}).status_code

    assert [sign_up_from(address) for address in ("192.0.2.1", "192.0.2.1", "192.0.2.2")] == [200, 429, 200]
