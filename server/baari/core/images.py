"""Validates uploaded images and re-encodes them without their metadata."""

from dataclasses import dataclass
from io import BytesIO

from flask import request
from PIL import Image, ImageOps
from werkzeug.datastructures import FileStorage

from baari.core.errors import PayloadTooLargeError, UnsupportedImageError
from baari.core.threadpool import run_in_threadpool

MAX_IMAGE_BYTES = 15 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_PIXEL_COUNT = 120_000_000
THUMBNAIL_SIZE = (480, 480)

# MAX_PIXEL_COUNT replaces Pillow's own limit, which warns from 89 megapixels.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class SanitizedImage:
    content: bytes
    thumbnail: bytes
    mime_type: str


def raise_multipart_size_limit() -> None:
    """A `before_request` handler: only multipart requests may exceed MAX_CONTENT_LENGTH."""
    if request.mimetype == "multipart/form-data":
        request.max_content_length = MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES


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
    output = BytesIO()
    image.save(output, image_format, quality=92, compress_level=3)
    return output.getvalue()


def convert_for_thumbnail(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # A plain conversion clips every 16-bit value above 255 to white.
        return image.point(lambda value: value / 257).convert("L")
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def sanitize_image(content: bytes) -> SanitizedImage:
    image = decode_image(content)
    # Pillow reports a phone's multi-picture JPEG as MPO.
    image_format = "PNG" if image.format == "PNG" else "JPEG"
    image.info = {key: image.info[key] for key in ["transparency"] if key in image.info}
    thumbnail = convert_for_thumbnail(image)
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return SanitizedImage(
        content=encode_image(image, image_format),
        thumbnail=encode_image(thumbnail, image_format),
        mime_type=Image.MIME[image_format],
    )


def read_uploaded_image(file: FileStorage) -> SanitizedImage:
    content = file.read()
    if len(content) > MAX_IMAGE_BYTES:
        raise PayloadTooLargeError(
            f"file must be at most {MAX_IMAGE_BYTES} bytes, got {len(content)}"
        )
    return run_in_threadpool(sanitize_image, content)
