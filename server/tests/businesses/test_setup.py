from tests.support.clients import DeviceClient, create_account, get_error
from tests.support.factories import STAFF_PIN, build_business_request, generate_email


def test_setup_returns_the_records_of_the_first_pull(app):
    link = create_account(app, generate_email()).post("/business", build_business_request()).json

    changes = DeviceClient(app, link).pull_page()["changes"]

    assert {entity: records for entity, records in changes.items() if records} == {
        "business": [link["business"]],
        "settings": [link["settings"]],
        "staffMember": link["staffMembers"],
        "device": link["devices"],
    }


def test_setup_stores_the_submitted_values(app):
    link = create_account(app, generate_email()).post("/business", build_business_request()).json

    assert (link["business"]["name"], link["business"]["openingCash"]) == ("Norzin Grocery", 100_000)
    assert (link["settings"]["id"], link["settings"]["saleCategories"]) == (
        link["business"]["id"],
        ["Groceries"],
    )
    assert [(member["name"], member["role"]) for member in link["staffMembers"]] == [("Pema Wangmo", "owner")]


def test_account_has_at_most_one_business(shop):
    assert get_error(shop.account.post("/business", build_business_request())) == (409, "business_exists")


def test_linked_device_gets_the_next_bill_series(shop):
    assert [device["billSeries"] for device in shop.request_link().json["devices"]] == ["A", "B"]


def test_linking_requires_the_owner_pin(shop):
    assert get_error(shop.request_link("0000")) == (401, "wrong_pin")
    assert len(shop.device.pull_records("device")) == 1


def test_linking_shares_the_pin_lockout(shop):
    for _ in range(4):
        shop.device.verify_pin(shop.owner_id, "0000")

    assert get_error(shop.request_link("0000")) == (423, "member_locked")


def test_linking_takes_another_owners_pin_once_the_account_holder_is_staff(shop):
    partner_id = shop.add_member("owner")
    shop.update_member(shop.owner_id, role="staff")

    assert shop.request_link(STAFF_PIN).json["memberId"] == partner_id


def test_linking_without_a_business_is_refused(app):
    body = {"ownerPin": "1234", "device": {"label": "Phone", "kind": "phone"}}

    assert get_error(create_account(app, generate_email()).post("/devices", body)) == (404, "not_found")
