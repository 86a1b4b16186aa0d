"""Clients that use the API as the app and a till do."""

from dataclasses import dataclass
from io import BytesIO
from queue import Queue

import socketio

from tests.support.factories import OWNER_PIN, PASSWORD, STAFF_PIN, build_business_request, generate_email
from tests.support.services import TIMEOUT_SECONDS


def get_error(response):
    return response.status_code, response.json["error"]["code"]


class TokenClient:
    def __init__(self, app, token=None):
        self.app = app
        self.token = token

    def request(self, method, path, json=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        headers |= options.pop("headers", {})
        body = {} if json is None else {"json": json}
        return self.app.test_client().open(path, method=method, headers=headers, **body, **options)

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, json=None, **options):
        return self.request("POST", path, json, **options)


class DeviceClient(TokenClient):
    def __init__(self, app, link):
        super().__init__(app, link["deviceToken"])
        self.id = link["deviceId"]
        self.owner_id = link["memberId"]
        self.last_sequence = 0

    def build_item(self, entity, data, actor_id=None):
        self.last_sequence += 1
        actor_id = actor_id or self.owner_id
        return {"sequence": self.last_sequence, "actorId": actor_id, "entity": entity, "data": data}

    def push_items(self, items):
        """Return each item's rejection code or, without one, its outcome."""
        results = self.post("/sync/push", {"records": items}).json["results"]
        return [result["code"] or result["outcome"] for result in results]

    def push_records(self, entity, *records, actor_id=None):
        return self.push_items([self.build_item(entity, record, actor_id) for record in records])

    def pull_page(self, cursor=None):
        return self.get("/sync/pull", query_string={"since": cursor}).json

    def pull_records(self, entity, cursor=None):
        return self.pull_page(cursor)["changes"][entity]

    def pull_record(self, entity, record_id):
        return next(record for record in self.pull_records(entity) if record["id"] == record_id)

    def get_cursor(self):
        return self.pull_page()["cursor"]

    def verify_pin(self, member_id, pin):
        return self.post("/auth/pin", {"memberId": member_id, "pin": pin})

    def upload_image(self, receipt, data):
        return self.post(build_receipt_path(receipt, "image"), data={"image": (BytesIO(data), "photo.jpg")})

    def download_image(self, receipt):
        return self.get(build_receipt_path(receipt, "image"))

    def extract_receipt(self, receipt):
        return self.post(build_receipt_path(receipt, "extract"))


def build_receipt_path(receipt, action):
    return f"/receipts/{receipt['id']}/{action}?imageId={receipt['imageId']}"


@dataclass
class Shop:
    id: str
    email: str
    owner_id: str
    account: TokenClient
    device: DeviceClient

    def unlock_owner(self):
        token = self.device.verify_pin(self.owner_id, OWNER_PIN).json["ownerToken"]
        return TokenClient(self.device.app, token)

    def add_member(self, role="staff"):
        return (
            self.unlock_owner().post("/staff", {"name": "Sonam", "role": role, "pin": STAFF_PIN}).json["id"]
        )

    def update_member(self, member_id, **fields):
        return self.unlock_owner().request("PATCH", f"/staff/{member_id}", fields)

    def request_link(self, pin=OWNER_PIN):
        return self.account.post(
            "/devices", {"ownerPin": pin, "device": {"label": "Tablet", "kind": "tablet"}}
        )

    def link_device(self):
        return DeviceClient(self.device.app, self.request_link().json)

    def revoke_device(self, device):
        self.unlock_owner().post(f"/devices/{device.id}/revoke")

    def create_pairing_code(self):
        return self.unlock_owner().post("/till/pairing-code").json["code"]

    def pair_till(self):
        body = {"code": self.create_pairing_code(), "label": "Front till"}
        return TokenClient(self.device.app).post("/till/pair", body).json["tillToken"]


def create_account(app, email):
    session = TokenClient(app).post("/auth/signup", {"email": email, "password": PASSWORD}).json
    return TokenClient(app, session["sessionToken"])


def create_shop(app):
    email = generate_email()
    account = create_account(app, email)
    link = account.post("/business", build_business_request()).json
    return Shop(link["business"]["id"], email, link["memberId"], account, DeviceClient(app, link))


class SocketClient:
    """Connects to one namespace. `refusal` is the connect_error data, or None once connected."""

    def __init__(self, url, token, namespace="/", origin=None):
        self.namespace = namespace
        self.events = Queue()
        refusals = Queue()
        options = {"origin": origin} if origin else {"suppress_origin": True}
        self.socket = socketio.Client(
            reconnection=False, handle_sigint=False, websocket_extra_options=options
        )
        self.socket.on("*", lambda event, data: self.events.put((event, data)), namespace)
        self.socket.on("connect", lambda: refusals.put(None), namespace)
        self.socket.on("connect_error", refusals.put, namespace)
        self.socket.connect(
            url, auth={"token": token}, namespaces=[namespace], transports=["websocket"], wait=False
        )
        self.refusal = refusals.get(timeout=TIMEOUT_SECONDS)

    def receive_event(self):
        return self.events.get(timeout=TIMEOUT_SECONDS)

    def wait_for_event(self, expected_event):
        while True:
            event, data = self.receive_event()
            if event == expected_event:
                return data

    def send_sale(self, message):
        return self.socket.call("sale", message, self.namespace, timeout=TIMEOUT_SECONDS)

    def close(self):
        self.socket.disconnect()
