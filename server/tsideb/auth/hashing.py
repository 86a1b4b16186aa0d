"""bcrypt hashes of passwords and PINs."""

import base64
import hashlib

import bcrypt

from tsideb.config import get_config
from tsideb.threads import run_in_thread


def hash_secret(secret: str) -> str:
    salt = bcrypt.gensalt(get_config().bcrypt_rounds)
    return run_in_thread(lambda: bcrypt.hashpw(_prehash_secret(secret), salt)).decode()


def check_secret(secret: str, secret_hash: str) -> bool:
    return run_in_thread(lambda: bcrypt.checkpw(_prehash_secret(secret), secret_hash.encode()))


def _prehash_secret(secret: str) -> bytes:
    # bcrypt refuses more than 72 bytes, which 25 Dzongkha characters exceed.
    return base64.b64encode(hashlib.sha256(secret.encode()).digest())
