import gzip
import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.clients import get_error
from tests.support.factories import build_catalog_item, build_transaction
from tsideb.sync.schemas import PullResponse


def test_response_matches_its_schema(device):
    device.push_records("transaction", build_transaction())

    page = device.pull_page()

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_pull_without_changes_keeps_the_cursor(device):
    cursor = device.get_cursor()

    page = device.pull_page(cursor)

    assert (page["cursor"], any(page["changes"].values())) == (cursor, False)


def test_pages_hold_1000_records_across_entities(device):
    cursor = device.get_cursor()
    for _ in range(2):
        device.push_records("transaction", *(build_transaction() for _ in range(300)))
        device.push_records("catalogItem", *(build_catalog_item() for _ in range(300)))

    first = device.pull_page(cursor)
    second = device.pull_page(first["cursor"])

    assert [
        (len(page["changes"]["transaction"]), len(page["changes"]["catalogItem"]), page["remainingCount"])
        for page in (first, second)
    ] == [(600, 400, 200), (0, 200, 0)]


def test_page_larger_than_one_packet_is_compressed(device):
    device.push_records("transaction", build_transaction(), build_transaction())

    response = device.get("/sync/pull", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data))["changes"] == device.pull_page()["changes"]


@pytest.mark.parametrize("cursor", ["5", "text", "0" * 32 + ".1", "\x00"])
def test_malformed_cursor_is_refused(device, cursor):
    assert get_error(device.get("/sync/pull", query_string={"since": cursor})) == (409, "cursor_invalid")


def test_cursor_ahead_of_the_server_is_refused(device):
    assert get_error(device.get(f"/sync/pull?since={device.get_cursor()}0")) == (409, "cursor_invalid")


def test_concurrent_writers_never_make_a_pull_skip_a_row(shop):
    writers = [shop.link_device() for _ in range(8)]
    pulled_ids, cursor = [], None

    def push_sales(writer):
        return [writer.push_records("transaction", build_transaction()) for _ in range(25)]

    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(push_sales, writer) for writer in writers]
        is_finished = False
        while not is_finished:
            is_finished = all(future.done() for future in futures)
            page = shop.device.pull_page(cursor)
            pulled_ids += [record["id"] for record in page["changes"]["transaction"]]
            cursor = page["cursor"]

    assert (len(pulled_ids), len(set(pulled_ids))) == (200, 200)


def test_concurrent_replays_store_one_sale(device):
    items = [device.build_item("transaction", build_transaction())]

    with ThreadPoolExecutor(4) as executor:
        outcomes = list(executor.map(device.push_items, [items] * 4))

    assert outcomes == [["applied"]] * 4
    assert len(device.pull_records("transaction")) == 1
