"""Builders of image files."""

import struct
import zlib
from io import BytesIO

from PIL import Image


def encode_test_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(image_format="JPEG", size=(400, 300), **options):
    return encode_test_image(Image.new("RGB", size, "teal"), image_format, **options)


def build_jpeg_of_size(byte_count):
    """Decoders ignore the padding, which follows the end-of-image marker."""
    return build_image().ljust(byte_count, b"\0")


def build_png_without_pixels(width, height):
    """A PNG whose header declares the dimensions, and which fails if it is decoded."""
    png = build_image("PNG", (1, 1))
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def open_image(content):
    return Image.open(BytesIO(content))
