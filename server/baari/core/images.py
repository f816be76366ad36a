"""Validates uploaded images and re-encodes them without their metadata."""

from dataclasses import dataclass
from io import BufferedReader, BytesIO, RawIOBase
from tempfile import TemporaryFile
from threading import BoundedSemaphore
from typing import cast

import gevent
from flask import request
from PIL import Image, ImageOps
from werkzeug.datastructures import FileStorage

from baari.core.database import db
from baari.core.errors import PayloadTooLargeError, UnsupportedImageError
from baari.core.threadpool import run_in_threadpool

MAX_IMAGE_BYTES = 15 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_PIXEL_COUNT = 120_000_000
THUMBNAIL_SIZE = (480, 480)
# The only metadata that is kept: it changes how the pixels look.
RENDERING_INFO_KEYS = ("transparency", "icc_profile")

# MAX_PIXEL_COUNT replaces Pillow's own limit, which warns from 89 megapixels.
Image.MAX_IMAGE_PIXELS = None

# A decoded image takes up to 1 GB, and password hashing shares the thread pool.
decoding_semaphore = BoundedSemaphore(2)


@dataclass(frozen=True)
class SanitizedImage:
    content: bytes
    thumbnail: bytes
    mime_type: str
    pixel_count: int


class YieldingReader(BufferedReader):
    """Lets other requests run between the chunks of a body that arrives without a pause."""

    def read(self, size: int | None = -1) -> bytes:
        gevent.sleep(0.001)
        return super().read(size)


def prepare_multipart_request() -> None:
    """A `before_request` handler: only multipart requests may exceed MAX_CONTENT_LENGTH."""
    if request.mimetype == "multipart/form-data":
        request.max_content_length = MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES
        request.stream = YieldingReader(cast(RawIOBase, request.stream))
        # Authentication took a pooled connection, and the body may take minutes to arrive.
        db.session.close()


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise PayloadTooLargeError(
                f"image must have at most {MAX_PIXEL_COUNT} pixels, "
                f"got {image.width}x{image.height}"
            )
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except (OSError, SyntaxError, ValueError):
        raise UnsupportedImageError("file must be a complete JPEG or PNG image") from None
    return image


def encode_image(image: Image.Image, image_format: str) -> bytes:
    icc_profile = image.info.get("icc_profile")
    # Pillow's JPEG encoder releases the GIL only when it writes to a file descriptor.
    with TemporaryFile() as output:
        image.save(output, image_format, quality=92, compress_level=3, icc_profile=icc_profile)
        output.seek(0)
        return output.read()


def create_thumbnail(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # A plain conversion clips every 16-bit value above 255 to white.
        thumbnail = image.point(lambda value: value / 257).convert("L")
    else:
        thumbnail = image.convert("RGBA" if image.has_transparency_data else "RGB")
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    thumbnail.info = {}
    return thumbnail


def sanitize_image(content: bytes) -> SanitizedImage:
    image = decode_image(content)
    # Pillow reports a phone's multi-picture JPEG as MPO.
    image_format = "PNG" if image.format == "PNG" else "JPEG"
    image.info = {key: image.info[key] for key in RENDERING_INFO_KEYS if key in image.info}
    return SanitizedImage(
        content=encode_image(image, image_format),
        thumbnail=encode_image(create_thumbnail(image), image_format),
        mime_type=Image.MIME[image_format],
        pixel_count=image.width * image.height,
    )


def read_uploaded_image(file: FileStorage) -> SanitizedImage:
    """Call it before the view's first query, so that no connection is held while it waits."""
    with decoding_semaphore:
        content = run_in_threadpool(file.read)
        if len(content) > MAX_IMAGE_BYTES:
            raise PayloadTooLargeError(
                f"file must be at most {MAX_IMAGE_BYTES} bytes, got {len(content)}"
            )
        return run_in_threadpool(sanitize_image, content)
