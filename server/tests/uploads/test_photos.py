from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageSequence

from ourela.uploads import photos
from tests.support.uploads import (
    ROTATE_90_DEGREES,
    build_image,
    build_position_metadata,
    download_image,
    encode_image,
    post_upload,
)


def build_rotated_photo_with_position(image_format):
    return build_image((400, 300), image_format, **build_position_metadata(ROTATE_90_DEGREES))


def build_blank_png(size):
    return encode_image(Image.new("1", size), "PNG")


def build_tiff(pages):
    return encode_image(pages[0], "TIFF", save_all=True, append_images=pages[1:])


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "HEIF", "TIFF"])
def test_image_loses_its_metadata(member, image_format):
    upload = post_upload(member, "veil", build_rotated_photo_with_position(image_format)).json()

    content = member.get(upload["url"]).content

    assert b"GPS" not in content
    assert ExifTags.IFD.GPSInfo not in Image.open(BytesIO(content)).getexif()


def test_big_tiff_loses_its_metadata(member):
    scan = build_image(image_format="TIFF", big_tiff=True, description="GPS")

    upload = post_upload(member, "bodice.tif", scan).json()

    assert b"GPS" not in member.get(upload["url"]).content


def test_thumbnail_has_no_metadata(member):
    upload = post_upload(member, "veil.jpg", build_rotated_photo_with_position("JPEG")).json()

    thumbnail = download_image(member, upload, "/thumbnail")

    assert thumbnail.info.keys().isdisjoint({"exif", "xmp"})


@pytest.mark.parametrize(
    ("image_format", "path_suffix"),
    [("JPEG", ""), ("JPEG", "/thumbnail"), ("HEIF", ""), ("TIFF", "")],
)
def test_image_is_turned_upright(member, image_format, path_suffix):
    upload = post_upload(member, "veil", build_rotated_photo_with_position(image_format)).json()

    assert download_image(member, upload, path_suffix).size == (300, 400)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "TIFF"])
def test_scanned_pattern_keeps_its_print_scale(member, image_format):
    scan = build_image(image_format=image_format, dpi=(300, 300))

    upload = post_upload(member, "bodice", scan).json()

    assert download_image(member, upload).info["dpi"] == pytest.approx((300, 300), abs=0.01)


@pytest.mark.parametrize("brand", [b"heic", b"heix"])
def test_heic_file_is_stored_as_a_jpeg_photo(member, brand):
    content = build_image(image_format="HEIF").replace(b"ftypheic", b"ftyp" + brand)

    upload = post_upload(member, "IMG_0042.HEIC", content).json()

    assert upload["name"] == "IMG_0042.jpg"
    assert upload["mime"] == "image/jpeg"
    assert download_image(member, upload).format == "JPEG"


def test_tiff_keeps_the_pixels_of_every_page(member):
    pages = [Image.effect_noise((40, 30), 64).convert(mode) for mode in ("1", "RGB", "CMYK")]

    upload = post_upload(member, "bodice.tif", build_tiff(pages)).json()

    stored_pages = ImageSequence.Iterator(download_image(member, upload))
    assert [page.tobytes() for page in stored_pages] == [page.tobytes() for page in pages]


def test_tiff_whose_directories_form_a_loop_is_refused(member):
    content = b"II*\x00" + bytes([8, 0, 0, 0, 0, 0, 8, 0, 0, 0])

    assert post_upload(member, "bodice.tif", content).json()["code"] == "unreadable_image"


def test_photo_too_large_to_rotate_keeps_its_orientation_tag(member, monkeypatch):
    monkeypatch.setattr(photos, "MAX_ROTATED_PIXEL_COUNT", 100)

    upload = post_upload(member, "veil", build_rotated_photo_with_position("JPEG")).json()

    assert dict(download_image(member, upload).getexif()) == {
        ExifTags.Base.Orientation: ROTATE_90_DEGREES
    }


def test_image_too_large_to_decode_is_stored_as_a_plain_file(member, monkeypatch):
    monkeypatch.setitem(photos.MAX_DECODED_PIXEL_COUNTS, "WEBP", 100)

    upload = post_upload(member, "veil.webp", build_image(image_format="WEBP")).json()

    assert upload["width"] is None


def test_data_after_a_jpeg_image_is_removed(member):
    motion_photo = build_image(image_format="JPEG") + b"ftypmp42 GPS"

    upload = post_upload(member, "veil.jpg", motion_photo).json()

    assert b"GPS" not in member.get(upload["url"]).content


def test_camera_raw_file_is_refused(member):
    response = post_upload(member, "IMG_0042.DNG", build_image(image_format="TIFF"))

    assert response.json()["code"] == "camera_raw_file"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize(
    ("width", "expected_status"), [(10_000, 201), (10_001, 422), (30_000, 422)]
)
def test_photo_is_limited_to_100_megapixels(member, width, expected_status):
    response = post_upload(member, "scan.png", build_blank_png((width, 10_000)))

    assert response.status_code == expected_status


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "TIFF"])
def test_damaged_image_is_refused(member, image_format):
    truncated = build_image((400, 300), image_format)[:100]

    assert post_upload(member, "veil", truncated).json()["code"] == "unreadable_image"
