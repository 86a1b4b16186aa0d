"""Encryption at rest with AES-256-GCM under versioned keys, and keyed digests for equality lookups."""

import base64
import hmac
import os
import re

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from flask import current_app

NONCE_BYTE_COUNT = 12
KEY_PATTERN = re.compile(r"(?P<version>[0-9]{1,3}):(?P<key>[A-Za-z0-9+/]{43}=)")


class MissingKeyError(LookupError):
    """A ciphertext names a key version that ENCRYPTION_KEYS does not have."""


class KeyRing:
    """A ciphertext is the key's version (one byte), the nonce, and the encrypted data with its tag."""

    def __init__(self, encryption_keys: str) -> None:
        keys = _parse_keys(encryption_keys)
        self.current_version = next(iter(keys))
        self._ciphers = {version: AESGCM(_derive_key(key, b"encryption")) for version, key in keys.items()}
        self._digest_keys = [_derive_key(key, b"digest") for key in keys.values()]

    def encrypt_bytes(self, plaintext: bytes) -> bytes:
        nonce = os.urandom(NONCE_BYTE_COUNT)
        encrypted = self._ciphers[self.current_version].encrypt(nonce, plaintext, None)
        return bytes([self.current_version]) + nonce + encrypted

    def decrypt_bytes(self, ciphertext: bytes) -> bytes:
        version, body = ciphertext[0], ciphertext[1:]
        if version not in self._ciphers:
            raise MissingKeyError(f"ENCRYPTION_KEYS has no key of version {version}")
        return self._ciphers[version].decrypt(body[:NONCE_BYTE_COUNT], body[NONCE_BYTE_COUNT:], None)

    def compute_digest(self, value: str) -> bytes:
        """Return the digest to store."""
        return self.compute_lookup_digests(value)[0]

    def compute_lookup_digests(self, value: str) -> list[bytes]:
        """Return the digest under every key, so that a lookup also finds rows that await rotation."""
        return [hmac.digest(key, value.encode(), "sha256") for key in self._digest_keys]


def get_key_ring() -> KeyRing:
    key_ring: KeyRing = current_app.extensions["key_ring"]
    return key_ring


def _parse_keys(encryption_keys: str) -> dict[int, bytes]:
    keys: dict[int, bytes] = {}
    for index, entry in enumerate(encryption_keys.split(",")):
        match = KEY_PATTERN.fullmatch(entry.strip())
        if match is None:
            raise ValueError(f"ENCRYPTION_KEYS entry {index} must be <version>:<32 bytes in base64>")
        version = int(match["version"])
        if not 1 <= version <= 255 or version in keys:
            raise ValueError(f"ENCRYPTION_KEYS versions must be distinct and from 1 to 255, got {version}")
        keys[version] = base64.b64decode(match["key"])
    return keys


def _derive_key(key: bytes, purpose: bytes) -> bytes:
    return hmac.digest(key, purpose, "sha256")
