import logging
from unittest.mock import Mock

import pytest

from tests.support.clients import get_error
from tests.support.factories import PASSWORD, build_customer, build_transaction
from tsideb.logs import RedactingFormatter
from tsideb.sync import sequences


@pytest.fixture(autouse=True)
def capture_logs(caplog, monkeypatch):
    caplog.set_level(logging.INFO)
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


def test_requests_log_no_sensitive_value(client, shop, caplog):
    client.post("/auth/login", {"email": shop.email, "password": PASSWORD})
    client.post("/auth/code", {"email": shop.email})
    shop.device.push_records("transaction", build_transaction(amount=7_654_321_987))
    shop.device.push_records("customer", build_customer(phoneE164="97517123456"))

    values = [shop.email, PASSWORD, shop.device.token, "7654321987", "97517123456", "Karma"]
    assert [value for value in values if value in caplog.text] == []


def test_unhandled_exception_is_reported_without_its_message(device, caplog, monkeypatch):
    monkeypatch.setattr(sequences, "save_results", Mock(side_effect=KeyError("Karma Dorji")))

    response = device.post("/sync/push", {"records": [device.build_item("customer", build_customer())]})

    assert get_error(response) == (500, "internal_error")
    assert "KeyError" in caplog.text
    assert "Karma" not in caplog.text + response.text
