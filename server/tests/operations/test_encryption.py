import struct
from pathlib import Path

import pytest
from cryptography.exceptions import InvalidTag
from sqlalchemy import text

from tests.support.factories import (
    OWNER_PIN,
    PASSWORD,
    build_credit_sale,
    build_customer,
    build_image,
    build_payable,
    build_verified_receipt,
)
from tests.support.services import generate_key
from tsideb.database import Base, db
from tsideb.encryption import KeyRing, MissingKeyError
from tsideb.receipts.storage import ImageStorage

AMOUNT = 7_654_321_987
REFERENCE = "700914482913"


@pytest.fixture
def receipt(device):
    customer = build_customer(name="Karma Dorji", phoneE164="+97517123456")
    record = build_verified_receipt(duplicateKey=REFERENCE, extractedAmount=AMOUNT)
    device.push_records("customer", customer)
    device.push_records("transaction", build_credit_sale(customer, amount=AMOUNT, reference=REFERENCE))
    device.push_records("payable", build_payable(amount=AMOUNT))
    device.push_records("receipt", record)
    device.upload_image(record, build_image())
    return record


@pytest.fixture
def set_keys(app, environment, monkeypatch):
    def replace_key_ring(*keys):
        key_ring = KeyRing(",".join(keys))
        monkeypatch.setitem(app.extensions, "key_ring", key_ring)
        monkeypatch.setitem(app.extensions, "image_storage", ImageStorage(environment["MEDIA_URL"], key_ring))

    return replace_key_ring


def dump_database(app):
    """Return every stored value, with binary columns as raw bytes rather than pg_dump's hex."""
    with app.app_context():
        rows = [row for name in Base.metadata.tables for row in db.session.execute(text(f"TABLE {name}"))]
    values = [value for row in rows for cell in row for value in (cell if isinstance(cell, list) else [cell])]
    return b"\n".join(
        bytes(value) if isinstance(value, memoryview) else str(value).encode() for value in values
    )


def rotate_keys(app):
    return app.test_cli_runner().invoke(args=["rotate-keys"], catch_exceptions=False).output


def test_database_dump_has_no_amount_name_phone_or_reference(app, shop, receipt):
    texts = [str(AMOUNT), REFERENCE, "Karma", "Norzin", "Wangmo", "Wholesale", "97517123456", shop.email]
    secret_texts = [receipt["imageHash"], "$2b$04$"]
    values = [*(value.encode() for value in texts + secret_texts), struct.pack(">q", AMOUNT)]

    dump = dump_database(app)

    assert receipt["id"].encode() in dump
    assert [value for value in values if value in dump] == []


def test_media_directory_has_no_readable_image(environment, shop, receipt):
    [path] = Path(environment["MEDIA_URL"], shop.id).iterdir()
    image, stored = build_image(), path.read_bytes()

    assert [offset for offset in range(len(image) - 8) if image[offset : offset + 8] in stored] == []


def test_old_key_can_be_removed_after_rotation(app, client, environment, shop, receipt, set_keys):
    changes, new_key = shop.device.pull_page()["changes"], generate_key(2)
    set_keys(new_key, environment["ENCRYPTION_KEYS"])

    rotate_keys(app)
    set_keys(new_key)

    assert shop.device.pull_page()["changes"] == changes
    assert shop.device.download_image(receipt).data == build_image()
    assert shop.device.verify_pin(shop.owner_id, OWNER_PIN).status_code == 200
    assert client.post("/auth/login", {"email": shop.email, "password": PASSWORD}).status_code == 200


def test_duplicate_is_detected_after_rotation(app, environment, device, receipt, set_keys):
    new_key = generate_key(2)
    set_keys(new_key, environment["ENCRYPTION_KEYS"])
    rotate_keys(app)
    set_keys(new_key)

    device.push_records("receipt", build_verified_receipt(duplicateKey=REFERENCE))

    assert device.pull_records("receipt")[-1]["duplicateOfId"] == receipt["id"]


def test_email_stays_taken_before_rotation_has_run(client, environment, shop, set_keys):
    set_keys(generate_key(2), environment["ENCRYPTION_KEYS"])

    assert client.post("/auth/signup", {"email": shop.email, "password": PASSWORD}).status_code == 409


def test_repeated_rotation_rewrites_nothing(app, environment, receipt, set_keys):
    set_keys(generate_key(2), environment["ENCRYPTION_KEYS"])
    rotate_keys(app)

    assert rotate_keys(app) == "Re-encrypted 0 rows and 0 images under key version 2.\n"


def test_equal_plaintexts_have_different_ciphertexts():
    key_ring = KeyRing(generate_key(1))

    assert key_ring.encrypt_bytes(b"75000") != key_ring.encrypt_bytes(b"75000")


def test_modified_ciphertext_is_refused():
    key_ring = KeyRing(generate_key(1))
    ciphertext = key_ring.encrypt_bytes(b"75000")

    with pytest.raises(InvalidTag):
        key_ring.decrypt_bytes(ciphertext[:-1] + bytes([ciphertext[-1] ^ 1]))


def test_missing_key_error_names_the_version():
    ciphertext = KeyRing(generate_key(7)).encrypt_bytes(b"75000")

    with pytest.raises(MissingKeyError, match="version 7"):
        KeyRing(generate_key(1)).decrypt_bytes(ciphertext)


@pytest.mark.parametrize(
    "keys",
    ["", "1:c2hvcnQ=", generate_key(0), generate_key(256), f"{generate_key(1)},{generate_key(1)}"],
    ids=["empty", "short key", "version 0", "version 256", "repeated version"],
)
def test_malformed_key_setting_is_refused(keys):
    with pytest.raises(ValueError, match="ENCRYPTION_KEYS"):
        KeyRing(keys)
