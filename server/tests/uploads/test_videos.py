from contextlib import nullcontext
from io import BytesIO
from pathlib import Path

import av
import pytest

from ourela.uploads import storage
from tests.support.academy import VIDEO
from tests.support.uploads import post_upload, read_upload_case, upload_document
from tests.support.videos import POSITION, build_video, find_position


def upload_and_download(member, content):
    return member.get(post_upload(member, "hem", content).json()["url"]).content


def read_packets(content, stream_type):
    with av.open(BytesIO(content)) as container:
        packets = container.demux(container.streams.best(stream_type))
        return [bytes(packet) for packet in packets]


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("mp4", "libx264"), ("mov", "libx264"), ("matroska", "libx264"), ("webm", "libvpx")],
)
def test_video_loses_its_position(member, container_format, codec):
    video = build_video(container_format, codec)

    stored = upload_and_download(member, video)

    assert find_position(video) == POSITION
    assert find_position(stored) is None


@pytest.mark.parametrize("stream_type", ["video", "audio"])
def test_stream_is_copied_without_encoding(member, stream_type):
    video = build_video()

    stored = upload_and_download(member, video)

    assert read_packets(stored, stream_type) == read_packets(video, stream_type)


def test_portrait_video_keeps_its_rotation(member):
    stored = upload_and_download(member, build_video("mov"))

    with av.open(BytesIO(stored)) as container:
        assert next(container.decode(video=0)).rotation == 90


def test_hevc_video_keeps_the_codec_tag_that_ios_plays(member):
    stored = upload_and_download(member, build_video("mov", "libx265", codec_tag="hvc1"))

    with av.open(BytesIO(stored)) as container:
        assert container.streams.video[0].cctx.codec_tag == "hvc1"


def test_index_precedes_the_media_data(member):
    stored = upload_and_download(member, build_video())

    assert stored.index(b"moov") < stored.index(b"mdat")


def test_range_request_gets_part_of_the_stored_video(member):
    upload = post_upload(member, "hem.mp4", build_video()).json()

    response = member.get(upload["url"], headers={"Range": "bytes=4-7"})

    assert response.content == b"ftyp"
    assert response.headers["content-range"] == f"bytes 4-7/{upload['size']}"


@pytest.mark.parametrize("size", [100, len(VIDEO) // 2])
def test_truncated_video_is_refused(member, size):
    assert post_upload(member, "hem.mp4", VIDEO[:size]).json()["code"] == "unreadable_video"


@pytest.mark.parametrize("fields", [{}, {"isDocument": "true"}])
def test_avi_loses_its_position(member, fields):
    video = build_video("avi", "mpeg4", tag="comment")

    upload = post_upload(member, "hem.avi", video, **fields).json()

    assert find_position(video) == POSITION
    assert find_position(member.get(upload["url"]).content) is None


@pytest.mark.parametrize("container_format", ["mp4", "mov", "matroska"])
def test_video_document_loses_its_position(member, container_format):
    upload = upload_document(member, build_video(container_format))

    assert find_position(member.get(upload["url"]).content) is None


def test_video_document_without_a_position_is_stored_unchanged(member):
    video = build_video(tag=None)

    assert member.get(upload_document(member, video)["url"]).content == video


@pytest.mark.parametrize("fields", [{}, {"isDocument": "true"}])
def test_voice_note_is_stored_as_audio(member, fields):
    upload = post_upload(member, "voice.m4a", read_upload_case("voice.m4a"), **fields).json()

    assert upload["mime"] == "audio/mp4"


@pytest.mark.skipif(not Path("/dev/full").exists(), reason="needs a device that is always full")
def test_full_disk_gives_503_instead_of_blaming_the_video(member, monkeypatch):
    monkeypatch.setattr(storage, "replace_atomically", lambda path: nullcontext(Path("/dev/full")))

    assert post_upload(member, "hem.mp4", VIDEO).status_code == 503
