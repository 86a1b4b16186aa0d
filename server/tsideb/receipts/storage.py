"""Encrypted files in a directory or an object store."""

import posixpath

import fsspec
from flask import current_app

from tsideb.encryption import KeyRing


class ImageStorage:
    def __init__(self, media_url: str, key_ring: KeyRing) -> None:
        self._file_system, self._root = fsspec.url_to_fs(media_url)
        self._key_ring = key_ring

    def has_file(self, path: str) -> bool:
        return bool(self._file_system.exists(self._resolve_path(path)))

    def read_file(self, path: str) -> bytes:
        return self._key_ring.decrypt_bytes(self._file_system.cat_file(self._resolve_path(path)))

    def read_key_version(self, path: str) -> int:
        return int(self._file_system.cat_file(self._resolve_path(path), start=0, end=1)[0])

    def write_file(self, path: str, data: bytes) -> None:
        """Replace the file in one step. The caller holds the lock of its database row."""
        destination = self._resolve_path(path)
        temporary_path = f"{destination}.partial"
        self._file_system.makedirs(posixpath.dirname(destination), exist_ok=True)
        self._file_system.pipe_file(temporary_path, self._key_ring.encrypt_bytes(data))
        self._file_system.mv(temporary_path, destination)

    def delete_path(self, path: str) -> None:
        """Delete a file or a directory, if it exists."""
        if self.has_file(path):
            self._file_system.rm(self._resolve_path(path), recursive=True)

    def _resolve_path(self, path: str) -> str:
        return f"{self._root}/{path}"


def get_image_storage() -> ImageStorage:
    storage: ImageStorage = current_app.extensions["image_storage"]
    return storage
