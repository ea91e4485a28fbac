from io import BytesIO
from uuid import UUID

import av
import pytest
from PIL import Image

from ourela.uploads import storage, video_thumbnails
from tests.support.uploads import download_image, post_upload
from tests.support.videos import build_video


def build_red_topped_video(rotation):
    """128 by 64 pixels before `rotation`, with a red top half and a black bottom half."""
    image = Image.new("RGB", (128, 64))
    image.paste("red", (0, 0, 128, 32))
    content = BytesIO()
    with av.open(content, "w", "mp4") as container:
        stream = container.add_stream("libx264", rate=10, width=128, height=64)
        stream.set_display_rotation(rotation)
        container.mux([*stream.encode(av.VideoFrame.from_image(image)), *stream.encode(None)])
    return content.getvalue()


def request_thumbnail(member, upload):
    return member.get(f"{upload['url']}/thumbnail")


@pytest.mark.parametrize(
    ("rotation", "expected_size", "red_position"),
    [(0, (128, 64), (64, 8)), (90, (64, 128), (8, 64)), (-90, (64, 128), (56, 64))],
)
def test_thumbnail_is_the_upright_first_frame(member, rotation, expected_size, red_position):
    upload = post_upload(member, "hem.mp4", build_red_topped_video(rotation)).json()

    thumbnail = download_image(member, upload, "/thumbnail")

    assert thumbnail.size == expected_size
    assert thumbnail.getpixel(red_position) == pytest.approx((255, 0, 0), abs=12)


@pytest.mark.parametrize(
    ("container_format", "codec"), [("mov", "libx265"), ("webm", "libvpx")], ids=["hevc", "vp8"]
)
def test_thumbnail_is_served_for_other_codecs(member, container_format, codec):
    upload = post_upload(member, "hem", build_video(container_format, codec)).json()

    assert request_thumbnail(member, upload).headers["content-type"] == "image/webp"


def test_damaged_video_has_no_thumbnail(member):
    upload = post_upload(member, "hem.mp4", build_video()).json()
    storage.get_file_path(UUID(upload["id"])).write_bytes(b"damaged")

    assert request_thumbnail(member, upload).status_code == 404


def test_video_above_the_pixel_limit_has_no_thumbnail(member, monkeypatch):
    monkeypatch.setattr(video_thumbnails, "MAX_FRAME_PIXEL_COUNT", 1000)
    upload = post_upload(member, "hem.mp4", build_video()).json()

    assert request_thumbnail(member, upload).status_code == 404
