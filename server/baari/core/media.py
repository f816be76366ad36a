"""Encrypted file storage, on a directory or any other fsspec URL such as s3://bucket/prefix."""

from typing import cast
from uuid import uuid4

import fsspec
from flask import current_app

from baari.core.encryption import decrypt_bytes, encrypt_bytes


class MediaStorage:
    def __init__(self, media_url: str) -> None:
        self.objects = fsspec.get_mapper(media_url)

    def create_object(self, prefix: str, content: bytes) -> str:
        """Store `content` and return its generated object key."""
        object_key = f"{prefix}/{uuid4()}"
        self.objects[object_key] = encrypt_bytes(content)
        return object_key

    def read_object(self, object_key: str) -> bytes:
        return decrypt_bytes(self.objects[object_key])

    def delete_object(self, object_key: str) -> None:
        del self.objects[object_key]


def get_media_storage() -> MediaStorage:
    return cast(MediaStorage, current_app.extensions["media_storage"])
