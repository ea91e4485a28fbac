"""Files sent with `isDocument`."""

from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageSequence

from tests.support.uploads import (
    ROTATE_90_DEGREES,
    build_image,
    build_position_metadata,
    download_image,
    encode_image,
    read_upload_case,
    upload_document,
)

PHOTOSHOP_LAYERS_TAG = 37724
LAYERS = b"Adobe Photoshop Document Data Block"
FRAMES = [Image.effect_noise((40, 30), 64).convert("RGB") for _ in range(3)]
ANIMATION = {"save_all": True, "append_images": FRAMES[1:]}
IMAGES = {
    "JPEG": (FRAMES[0], "JPEG", {}),
    "progressive JPEG": (FRAMES[0], "JPEG", {"progressive": True}),
    "16-bit PNG": (Image.linear_gradient("L").convert("I;16"), "PNG", {}),
    "animated PNG": (FRAMES[0], "PNG", ANIMATION),
    "lossless WebP": (FRAMES[0], "WEBP", {"lossless": True}),
    "animated WebP": (FRAMES[0], "WEBP", ANIMATION),
    "AVIF": (FRAMES[0], "AVIF", {}),
    "transparent HEIC": (FRAMES[0].convert("RGBA"), "HEIF", {}),
    "16-bit TIFF": (Image.linear_gradient("L").convert("I;16"), "TIFF", {}),
    "BigTIFF": (FRAMES[0], "TIFF", {"big_tiff": True}),
    "TIFF with pages": (FRAMES[0], "TIFF", ANIMATION),
}


def build_document(kind, **metadata):
    image, image_format, options = IMAGES[kind]
    return encode_image(image, image_format, **options, **metadata)


def send_document(member, content):
    return member.get(upload_document(member, content)["url"]).content


def read_frames(content):
    return [frame.tobytes() for frame in ImageSequence.Iterator(Image.open(BytesIO(content)))]


@pytest.mark.parametrize(
    "name", ["grey-16-bit.png", "lossless-chart.webp", "transparent.heic", "voice.m4a"]
)
def test_sample_file_is_stored_unchanged(member, name):
    assert send_document(member, read_upload_case(name)) == read_upload_case(name)


@pytest.mark.parametrize("kind", IMAGES)
def test_image_without_a_position_is_stored_unchanged(member, kind):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Marina"
    content = build_document(kind, exif=exif.tobytes())

    assert send_document(member, content) == content


# Pillow writes wrong GPS offsets for the later pages of a TIFF file.
@pytest.mark.parametrize("kind", [kind for kind in IMAGES if kind != "TIFF with pages"])
def test_image_with_a_position_loses_its_metadata(member, kind):
    stored = send_document(member, build_document(kind, **build_position_metadata()))

    assert b"GPS" not in stored
    assert ExifTags.IFD.GPSInfo not in Image.open(BytesIO(stored)).getexif()


@pytest.mark.parametrize("kind", IMAGES)
def test_image_with_a_position_keeps_its_frames(member, kind):
    content = build_document(kind, **build_position_metadata())

    assert read_frames(send_document(member, content)) == read_frames(content)


@pytest.mark.parametrize("field", ["exif", "xmp"])
@pytest.mark.parametrize("kind", ["JPEG", "lossless WebP", "AVIF", "transparent HEIC"])
def test_position_is_found_in_either_kind_of_metadata(member, kind, field):
    content = build_document(kind, **{field: build_position_metadata()[field]})

    assert b"GPS" not in send_document(member, content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_image_with_a_position_keeps_its_orientation(member, image_format):
    content = build_image(image_format=image_format, **build_position_metadata(ROTATE_90_DEGREES))

    stored = download_image(member, upload_document(member, content))

    assert stored.getexif()[ExifTags.Base.Orientation] == ROTATE_90_DEGREES


def test_every_tiff_page_loses_its_position(member):
    stored = send_document(
        member,
        build_document("TIFF with pages", tiffinfo={ExifTags.Base.XMLPacket: b"<GPSLatitude/>"}),
    )

    assert b"GPS" not in stored


def test_tiff_with_a_position_keeps_its_layers(member):
    tags = {PHOTOSHOP_LAYERS_TAG: LAYERS, ExifTags.Base.XMLPacket: b"<GPSLatitude/>"}

    stored = download_image(
        member, upload_document(member, build_document("16-bit TIFF", tiffinfo=tags))
    )

    assert stored.tag_v2[PHOTOSHOP_LAYERS_TAG] == LAYERS


def test_heic_document_keeps_its_name(member):
    upload = upload_document(member, read_upload_case("transparent.heic"), "logo.heic")

    assert upload["name"] == "logo.heic"
