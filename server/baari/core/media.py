"""Encrypted file storage, on a directory or any other fsspec URL such as s3://bucket/prefix."""

from contextvars import copy_context
from typing import cast
from uuid import uuid4

import fsspec
from apiflask import FileSchema
from flask import Response, current_app

from baari.core.encryption import decrypt_bytes, encrypt_bytes
from baari.core.threadpool import run_in_threadpool

# For a view that returns `build_image_response`: `output(IMAGE_SCHEMA, content_type="image/*")`.
IMAGE_SCHEMA = FileSchema(type="string", format="binary")


class MediaStorage:
    def __init__(self, media_url: str) -> None:
        self.objects = fsspec.get_mapper(media_url)

    def create_object(self, prefix: str, content: bytes) -> str:
        """Store `content` and return its generated object key."""
        object_key = f"{prefix}/{uuid4()}"
        # The copied context carries the settings, and so the key, to the pool thread.
        run_in_threadpool(copy_context().run, self.write_object, object_key, content)
        return object_key

    def write_object(self, object_key: str, content: bytes) -> None:
        self.objects[object_key] = encrypt_bytes(content)

    def read_object(self, object_key: str) -> bytes:
        return decrypt_bytes(self.objects[object_key])

    def delete_object(self, object_key: str) -> None:
        del self.objects[object_key]


def get_media_storage() -> MediaStorage:
    return cast(MediaStorage, current_app.extensions["media_storage"])


def build_image_response(object_key: str, mime_type: str) -> Response:
    """The caller must already have authorised `object_key`. No cache may keep the response."""
    return Response(
        get_media_storage().read_object(object_key),
        mimetype=mime_type,
        headers={"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"},
    )
