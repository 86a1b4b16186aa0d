import pytest

from tests.support.factories import build_receipt


@pytest.fixture
def receipt(device):
    record = build_receipt()
    device.push_records("receipt", record)
    return record
