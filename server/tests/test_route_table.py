"""Checks that apply to every route, including those added later."""

import json
import re
from collections import defaultdict
from dataclasses import dataclass
from io import BytesIO

import pytest

from tests.support.clients import TokenClient, get_error
from tests.support.factories import (
    OWNER_PIN,
    build_business_request,
    build_image,
    build_receipt,
    generate_id,
)
from tsideb.api import create_api
from tsideb.auth.access import Access

ACCESS_BY_TOKEN_KIND = {
    "none": (),
    "malformed": (),
    "till": (),
    "session": (Access.SESSION,),
    "device": (Access.DEVICE, Access.DEVICE_OR_REVOKED),
    "owner": (Access.OWNER,),
}


@dataclass(frozen=True)
class Route:
    method: str
    rule: str
    access: Access
    max_body_bytes: int
    body_types: tuple[str, ...]

    def send_request(self, client, ids=None, **options):
        ids = defaultdict(generate_id, ids or {})
        path = re.sub(r"<(\w+)>", lambda match: ids[match[1]], self.rule)
        return client.request(self.method, path, query_string={"imageId": ids["imageId"]}, **options)


def list_routes():
    api = create_api()
    for rule in api.url_map.iter_rules():
        [method] = rule.methods - {"HEAD", "OPTIONS"}
        policy = api.blueprints[rule.endpoint.split(".")[0]].policies[rule.endpoint]
        operation = api.api_doc["paths"][rule.rule.replace("<", "{").replace(">", "}")][method.lower()]
        body_types = tuple(operation.get("requestBody", {}).get("content", ()))
        yield Route(method, rule.rule, policy.access, policy.max_body_bytes, body_types)


ROUTES = list(list_routes())


def parametrize_routes(predicate):
    routes = [route for route in ROUTES if predicate(route)]
    return pytest.mark.parametrize("route", routes, ids=[f"{route.method} {route.rule}" for route in routes])


def get_authorized_client(shop, route):
    if route.access is Access.OWNER:
        return shop.unlock_owner()
    return shop.account if route.access is Access.SESSION else shop.device


def test_only_sign_in_pairing_and_health_are_public():
    public_rules = {route.rule for route in ROUTES if route.access is Access.PUBLIC}

    assert public_rules == {"/auth/signup", "/auth/login", "/auth/code", "/till/pair", "/health"}


def test_revoked_device_can_only_push_and_upload():
    routes = {(route.method, route.rule) for route in ROUTES if route.access is Access.DEVICE_OR_REVOKED}

    assert routes == {("POST", "/sync/push"), ("POST", "/receipts/<receiptId>/image")}


@parametrize_routes(
    lambda route: route.method != "GET" and re.match(r"/(staff|devices|till|account)", route.rule)
)
def test_administration_is_not_open_to_the_device_token(route):
    assert route.access not in ACCESS_BY_TOKEN_KIND["device"]


@parametrize_routes(lambda route: route.access is not Access.PUBLIC)
def test_route_refuses_every_other_kind_of_token(app, shop, route):
    tokens = {
        "none": None,
        "malformed": "a.b.c",
        "till": shop.pair_till(),
        "session": shop.account.token,
        "device": shop.device.token,
        "owner": shop.unlock_owner().token,
    }
    other_tokens = [token for kind, token in tokens.items() if route.access not in ACCESS_BY_TOKEN_KIND[kind]]

    errors = {get_error(route.send_request(TokenClient(app, token))) for token in other_tokens}

    assert errors == {(401, "owner_token_required" if route.access is Access.OWNER else "invalid_token")}


@parametrize_routes(lambda route: route.access in (Access.DEVICE, Access.OWNER))
def test_route_refuses_a_revoked_device(shop, route):
    client = get_authorized_client(shop, route)
    shop.revoke_device(shop.device)

    assert get_error(route.send_request(client)) == (403, "device_revoked")


@parametrize_routes(lambda route: route.access is not Access.PUBLIC)
def test_route_neither_reads_nor_changes_another_business(shop, other_shop, route):
    other_device, receipt = other_shop.device, build_receipt()
    other_device.push_records("receipt", receipt)
    other_device.upload_image(receipt, build_image())
    other_shop.pair_till()
    changes = other_device.pull_page()["changes"]
    ids = {
        "memberId": other_shop.owner_id,
        "deviceId": other_device.id,
        "receiptId": receipt["id"],
        "imageId": receipt["imageId"],
        "businessId": other_shop.id,
    }
    fields = build_business_request(**ids, pin=OWNER_PIN, label="Phone", role="staff", password="12345678")
    is_upload = "multipart/form-data" in route.body_types
    body = {"data": {"image": (BytesIO(build_image()), "photo.jpg")}} if is_upload else {"json": fields}
    assert set(re.findall(r"<(\w+)>", route.rule)) <= ids.keys()

    response = route.send_request(get_authorized_client(shop, route), ids, **body)

    if "<" in route.rule or route.rule == "/auth/pin":
        assert get_error(response) == (404, "not_found")
    else:
        other_ids = [record["id"] for records in changes.values() for record in records]
        assert [record_id for record_id in other_ids if record_id in response.text] == []
    assert other_device.pull_page()["changes"] == changes


@parametrize_routes(lambda route: route.body_types)
def test_route_refuses_malformed_bodies(shop, route):
    client = get_authorized_client(shop, route)
    field_names = ["email", "password", "pin", "ownerPin", "name", "label", "records", "code"]
    objects = [json.dumps(dict.fromkeys(field_names, value)) for value in (1e308, "\ud83d", [[]], {})]
    bodies = ["", "{", "[]", "null", '"text"', '"\\ud83d"', b"\xff\x00", "[" * 100_000, "9" * 5000, *objects]

    errors = {
        get_error(route.send_request(client, data=body, content_type=content_type))
        for body in bodies
        for content_type in ("application/json", "multipart/form-data; boundary=x", "text/plain")
    }

    assert errors == {(422, "invalid_request")}


@parametrize_routes(lambda route: route.body_types)
def test_route_refuses_an_oversized_body(shop, route):
    body = {"data": bytes(route.max_body_bytes + 1), "content_type": f"{route.body_types[0]}; boundary=x"}

    response = route.send_request(get_authorized_client(shop, route), **body)

    assert response.status_code == 413
    assert response.json["error"]["code"].endswith("_too_large")


@parametrize_routes(lambda route: "<" in route.rule)
def test_route_refuses_a_malformed_id(shop, route):
    ids = dict.fromkeys(re.findall(r"<(\w+)>", route.rule), "%00..")

    assert get_error(route.send_request(get_authorized_client(shop, route), ids)) == (422, "invalid_request")


def test_unknown_path_uses_the_error_format(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_uses_the_error_format(client):
    assert get_error(client.post("/health")) == (405, "method_not_allowed")
