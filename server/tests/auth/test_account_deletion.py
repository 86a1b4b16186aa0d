from pathlib import Path

import pytest
from sqlalchemy import func, select

from tests.support.clients import get_error
from tests.support.factories import (
    PASSWORD,
    build_bank_confirmation,
    build_credit_sale,
    build_customer,
    build_image,
    build_receipt,
)
from tsideb.database import Base, db


def add_records(device):
    customer, receipt = build_customer(), build_receipt()
    sale = build_credit_sale(customer)
    device.push_records("customer", customer)
    device.push_records("transaction", sale)
    device.push_records("bankConfirmation", build_bank_confirmation(sale))
    device.push_records("receipt", receipt)
    device.upload_image(receipt, build_image())
    return receipt


def delete_account(shop):
    assert shop.unlock_owner().request("DELETE", "/account").status_code == 204


def test_deletion_leaves_only_the_business_id(app, shop):
    add_records(shop.device)

    delete_account(shop)

    with app.app_context():
        tables = Base.metadata.sorted_tables
        remaining = [
            table.name for table in tables if db.session.scalar(select(func.count()).select_from(table))
        ]
    assert remaining == ["deleted_businesses"]


def test_deletion_removes_the_images(environment, shop):
    add_records(shop.device)
    [image_path] = Path(environment["MEDIA_URL"], shop.id).iterdir()

    delete_account(shop)

    assert not image_path.parent.exists()


def test_deletion_keeps_other_businesses(shop, other_shop):
    receipt = add_records(other_shop.device)

    delete_account(shop)

    assert other_shop.device.download_image(receipt).status_code == 200


@pytest.mark.parametrize(("method", "path"), [("GET", "/sync/pull"), ("POST", "/sync/push")])
def test_linked_device_receives_account_deleted(shop, method, path):
    tablet = shop.link_device()

    delete_account(shop)

    assert get_error(tablet.request(method, path)) == (410, "account_deleted")


def test_deletion_is_announced_to_connected_devices(shop, connect_socket):
    socket = connect_socket(shop.device.token)

    delete_account(shop)

    assert socket.receive_event() == ("revision", {})


def test_email_can_sign_up_again_after_deletion(client, shop):
    delete_account(shop)

    assert client.post("/auth/signup", {"email": shop.email, "password": PASSWORD}).status_code == 200
