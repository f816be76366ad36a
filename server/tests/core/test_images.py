from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, PngImagePlugin
from werkzeug.datastructures import FileStorage

from baari.core.errors import PayloadTooLargeError, UnsupportedImageError
from baari.core.images import read_uploaded_image
from tests.support.images import (
    build_image,
    build_jpeg_of_size,
    build_png_without_pixels,
    encode_test_image,
    open_image,
)

HEIC_HEADER = b"\0\0\0\x18ftypheic\0\0\0\0mif1heic"


def read_image(content):
    return read_uploaded_image(FileStorage(BytesIO(content), "scan.jpg", content_type="image/jpeg"))


def build_exif(tags):
    exif = Image.Exif()
    exif.update(tags)
    return exif


def test_file_of_15_mebibytes_is_accepted():
    assert read_image(build_jpeg_of_size(15_728_640)).mime_type == "image/jpeg"


def test_file_one_byte_over_15_mebibytes_is_refused():
    with pytest.raises(PayloadTooLargeError):
        read_image(build_jpeg_of_size(15_728_641))


def test_image_over_120_megapixels_is_refused_before_decoding():
    with pytest.raises(PayloadTooLargeError):
        read_image(build_png_without_pixels(12_000, 10_001))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_image("GIF"), id="gif"),
        pytest.param(b"%PDF-1.7\n%%EOF\n", id="pdf"),
        pytest.param(HEIC_HEADER, id="heic"),
        pytest.param(build_image("JPEG")[:-500], id="truncated jpeg"),
        pytest.param(build_image("PNG")[:-500], id="truncated png"),
        pytest.param(b"", id="empty"),
    ],
)
def test_other_content_named_jpg_is_refused(content):
    with pytest.raises(UnsupportedImageError):
        read_image(content)


def test_png_named_jpg_stays_a_png():
    assert read_image(build_image("PNG")).mime_type == "image/png"


def test_multi_picture_jpeg_becomes_a_plain_jpeg():
    content = build_image("MPO", save_all=True, append_images=[Image.new("RGB", (40, 30))])

    image = open_image(read_image(content).content)

    assert (image.format, image.size) == ("JPEG", (400, 300))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_orientation_is_applied_to_the_pixels(image_format):
    content = build_image(image_format, exif=build_exif({ExifTags.Base.Orientation: 6}))

    sanitized = read_image(content)

    assert open_image(sanitized.content).size == (300, 400)
    assert open_image(sanitized.thumbnail).size == (300, 400)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_gps_position_is_removed(image_format):
    gps_tags = {ExifTags.GPS.GPSLatitude: (18.0, 31.0, 13.0)}
    content = build_image(image_format, exif=build_exif({ExifTags.IFD.GPSInfo: gps_tags}))
    assert ExifTags.IFD.GPSInfo in open_image(content).getexif()

    sanitized = read_image(content)

    assert dict(open_image(sanitized.content).getexif()) == {}
    assert dict(open_image(sanitized.thumbnail).getexif()) == {}


def test_jpeg_comment_and_xmp_are_removed():
    sanitized = read_image(build_image(comment="Asha Kulkarni", xmp=b"Asha Kulkarni"))

    assert b"Asha" not in sanitized.content + sanitized.thumbnail


def test_png_text_is_removed():
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_text("Patient", "Asha Kulkarni")

    sanitized = read_image(build_image("PNG", pnginfo=text_chunks))

    assert b"Asha" not in sanitized.content + sanitized.thumbnail


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_colour_profile_is_kept(image_format):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    sanitized = read_image(build_image(image_format, icc_profile=profile))

    assert open_image(sanitized.content).info["icc_profile"] == profile


def test_16_bit_greyscale_keeps_its_tones():
    sanitized = read_image(encode_test_image(Image.new("I;16", (600, 600), 25_700), "PNG"))

    assert open_image(sanitized.content).getpixel((0, 0)) == 25_700
    assert open_image(sanitized.thumbnail).getpixel((0, 0)) == 100


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [*((mode, "PNG") for mode in ("1", "L", "LA", "P", "RGBA")), ("L", "JPEG"), ("CMYK", "JPEG")],
)
def test_colour_mode_is_kept(mode, image_format):
    sanitized = read_image(encode_test_image(Image.new(mode, (40, 30)), image_format))

    assert open_image(sanitized.content).mode == mode


def test_only_the_thumbnail_is_scaled_down():
    sanitized = read_image(build_image(size=(4000, 3000)))

    assert open_image(sanitized.content).size == (4000, 3000)
    assert open_image(sanitized.thumbnail).size == (480, 360)
