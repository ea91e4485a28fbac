import struct
from uuid import UUID

import pytest
from PIL import Image, ImageCms

from ourela.uploads import storage
from tests.support.uploads import (
    ROTATE_90_DEGREES,
    build_image,
    build_position_metadata,
    download_image,
    encode_image,
    post_upload,
    read_upload_case,
    upload_document,
)


def build_swapped_profile():
    """sRGB with its red and blue primaries exchanged, so that ignoring it is obvious."""
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")


def build_grey_cmyk_profile():
    """A printer profile in which cyan is a neutral grey, L* = 50."""
    identity_matrix = struct.pack(">9i", 65536, 0, 0, 0, 65536, 0, 0, 0, 65536)
    curve = bytes(range(256))
    table = b"mft1" + bytes(4) + bytes([4, 3, 2, 0]) + identity_matrix
    table += curve * 4 + bytes([255, 128, 128] + [128, 128, 128] * 14 + [0, 128, 128]) + curve * 3
    header = struct.pack(
        ">I4xI4s4s4s12x4s", 144 + len(table), 0x02000000, b"prtr", b"CMYK", b"Lab ", b"acsp"
    )
    return header.ljust(128, b"\x00") + struct.pack(">I4sII", 1, b"A2B0", 144, len(table)) + table


def upload_and_get_thumbnail(member, content):
    return download_image(member, post_upload(member, "swatch", content).json(), "/thumbnail")


@pytest.mark.parametrize(
    ("image", "profile", "expected_colour"),
    [
        (Image.new("RGB", (40, 30), "red"), build_swapped_profile(), (0, 0, 255)),
        (Image.new("CMYK", (40, 30), (255, 0, 0, 0)), build_grey_cmyk_profile(), (119, 119, 119)),
        (Image.new("RGB", (40, 30), "red"), b"damaged", (255, 0, 0)),
    ],
    ids=["RGB", "CMYK", "damaged profile"],
)
def test_thumbnail_is_converted_to_srgb(member, image, profile, expected_colour):
    thumbnail = upload_and_get_thumbnail(member, encode_image(image, "JPEG", icc_profile=profile))

    assert thumbnail.getpixel((20, 15)) == pytest.approx(expected_colour, abs=15)


def test_thumbnail_of_a_16_bit_image_is_scaled_to_8_bits(member):
    content = encode_image(Image.new("I;16", (40, 30), 0x8000), "PNG")

    assert upload_and_get_thumbnail(member, content).getpixel((0, 0))[0] == pytest.approx(
        128, abs=3
    )


@pytest.mark.parametrize(("size", "expected_size"), [((2000, 1), (640, 1)), ((1, 2000), (1, 640))])
def test_thumbnail_of_a_line_is_one_pixel_thick(member, size, expected_size):
    assert upload_and_get_thumbnail(member, build_image(size)).size == expected_size


def test_small_thumbnail_fits_256_pixels(member):
    upload = post_upload(member, "swatch", build_image((1600, 1200))).json()

    assert download_image(member, upload, "/small-thumbnail").size == (256, 192)


def test_file_that_is_no_photo_has_no_small_thumbnail(member):
    upload = post_upload(member, "notes.txt", b"2 m of linen").json()

    assert member.get(f"{upload['url']}/small-thumbnail").status_code == 404


def test_small_thumbnail_is_deleted_with_its_upload(member):
    upload = post_upload(member, "swatch", build_image()).json()
    upload_id = UUID(upload["id"])
    download_image(member, upload, "/small-thumbnail")

    storage.delete_files(upload_id)

    assert list(storage.get_file_path(upload_id).parent.glob(f"{upload_id.hex}*")) == []


@pytest.mark.parametrize("path_suffix", ["/thumbnail", "/small-thumbnail", "/preview"])
def test_reduced_copy_keeps_transparency(member, path_suffix):
    upload = upload_document(member, read_upload_case("transparent.heic"))

    assert download_image(member, upload, path_suffix).getchannel("A").getextrema()[0] == 0


def test_transparent_heic_photo_gets_a_white_background(member):
    content = encode_image(Image.new("RGBA", (64, 64)), "HEIF")

    upload = post_upload(member, "logo.heic", content).json()

    assert download_image(member, upload).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("size", "expected_size"), [((5120, 1000), (2560, 500)), ((40, 30), (40, 30))]
)
def test_preview_has_no_side_above_2560_pixels(member, size, expected_size):
    upload = post_upload(member, "veil", build_image(size, "JPEG")).json()

    assert download_image(member, upload, "/preview").size == expected_size


def test_preview_of_a_document_is_upright(member):
    content = build_image((5120, 1000), "JPEG", **build_position_metadata(ROTATE_90_DEGREES))

    assert download_image(member, upload_document(member, content), "/preview").size == (500, 2560)


def test_tall_image_is_reduced_without_gaps_between_bands(member):
    thumbnail = upload_and_get_thumbnail(
        member, encode_image(Image.new("L", (2001, 5003), 255), "PNG")
    )

    assert thumbnail.convert("L").getextrema() == (255, 255)


def test_file_that_is_no_photo_has_no_preview(member):
    upload = post_upload(member, "notes.txt", b"notes").json()

    assert member.get(f"{upload['url']}/preview").status_code == 404
