from datetime import timedelta

import pytest

from tests.support.clients import get_error
from tsideb.businesses.devices import format_bill_series


@pytest.mark.parametrize(("index", "expected"), [(0, "A"), (25, "Z"), (26, "AA"), (701, "ZZ"), (702, "AAA")])
def test_bill_series_counts_in_letters(index, expected):
    assert format_bill_series(index) == expected


def test_rename_is_pulled(shop, device):
    shop.unlock_owner().request("PATCH", f"/devices/{device.id}", {"label": "Back office"})

    assert device.pull_record("device", device.id)["label"] == "Back office"


def test_logout_revokes_the_device(device):
    device.post("/auth/logout")

    assert get_error(device.get("/sync/pull")) == (403, "device_revoked")


def test_device_list_has_the_current_last_seen_time(clock, shop):
    clock.shift(timedelta(minutes=1))

    [device] = shop.unlock_owner().get("/devices").json["devices"]

    assert device["lastSeenAt"] == 1_799_481_660_000


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(299, 0), (300, 1)])
def test_last_seen_time_gets_a_revision_every_five_minutes(clock, device, elapsed_seconds, expected_count):
    cursor = device.get_cursor()
    clock.shift(elapsed_seconds)

    assert len(device.pull_records("device", cursor)) == expected_count
