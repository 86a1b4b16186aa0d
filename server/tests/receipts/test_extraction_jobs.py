from unittest.mock import Mock, patch

import pytest

from tests.support.clients import get_error
from tests.support.factories import build_image, edit_record
from tsideb.extraction.schemas import ExtractedFields, Extraction
from tsideb.receipts import tasks

EMPTY_EXTRACTION = Extraction(
    kind="paper", payment_state=None, fields=dict.fromkeys(ExtractedFields.model_fields)
)


@pytest.fixture
def extractor(monkeypatch, device, receipt):
    device.upload_image(receipt, build_image())
    mock = Mock(return_value=EMPTY_EXTRACTION)
    monkeypatch.setattr(tasks, "extract_receipt", mock)
    return mock


def test_request_returns_the_extraction_of_the_uploaded_image(device, receipt, extractor):
    response = device.extract_receipt(receipt)

    assert response.json == EMPTY_EXTRACTION.model_dump(mode="json")
    extractor.assert_called_once_with(build_image())


def test_repeated_request_uses_the_stored_result(device, receipt, extractor):
    responses = [device.extract_receipt(receipt) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert extractor.call_count == 1


def test_extraction_can_be_pushed_on_the_receipt(device, receipt, extractor):
    extracted = edit_record(receipt, extraction=device.extract_receipt(receipt).json)

    device.push_records("receipt", extracted)

    assert device.pull_records("receipt") == [extracted]


def test_failed_extraction_can_be_retried(device, receipt, extractor):
    extractor.side_effect = [RuntimeError("inference failed"), EMPTY_EXTRACTION]

    assert get_error(device.extract_receipt(receipt)) == (503, "extraction_unavailable")
    assert device.extract_receipt(receipt).status_code == 200


def test_task_lost_in_a_worker_restart_times_out_and_can_be_retried(
    app, device, receipt, extractor, monkeypatch
):
    monkeypatch.setattr(app.extensions["config"], "extraction_timeout_seconds", 0.01)

    with patch.object(tasks.extract_image, "apply_async"):
        assert get_error(device.extract_receipt(receipt)) == (503, "extraction_unavailable")

    assert device.extract_receipt(receipt).status_code == 200


def test_extraction_before_the_upload_is_refused(device, receipt):
    assert get_error(device.extract_receipt(receipt)) == (404, "not_found")
