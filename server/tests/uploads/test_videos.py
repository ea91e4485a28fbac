from io import BytesIO

import av
import pytest

from tests.support.academy import VIDEO
from tests.support.uploads import post_upload

POSITION = "+38.7223-009.1393/"
SAMPLE_RATE = 48_000


def build_video(container_format="mp4", codec="libx264", codec_tag=None):
    """A portrait recording with sound and a position, with its index last as a phone writes it."""
    content = BytesIO()
    with av.open(content, "w", container_format) as container:
        container.metadata["location"] = POSITION
        video = container.add_stream(codec, rate=10, width=64, height=64)
        video.set_display_rotation(90)
        if codec_tag:
            video.cctx.codec_tag = codec_tag
        audio_codec = "libopus" if container_format == "webm" else "aac"
        audio = container.add_stream(audio_codec, rate=SAMPLE_RATE)
        silence = av.AudioFrame("s16", "stereo", SAMPLE_RATE)
        silence.sample_rate = SAMPLE_RATE
        silence.planes[0].update(bytes(silence.planes[0].buffer_size))
        for frame in [*(av.VideoFrame(64, 64) for _ in range(10)), None]:
            container.mux(video.encode(frame))
        container.mux([*audio.encode(silence), *audio.encode(None)])
    return content.getvalue()


def upload_and_download(member, content):
    return member.get(post_upload(member, "hem", content).json()["url"]).content


def read_packets(content, stream_type):
    with av.open(BytesIO(content)) as container:
        packets = container.demux(container.streams.best(stream_type))
        return [bytes(packet) for packet in packets]


def find_position(content):
    with av.open(BytesIO(content)) as container:
        return next((value for value in container.metadata.values() if "38.72" in value), None)


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("mp4", "libx264"), ("mov", "libx264"), ("matroska", "libx264"), ("webm", "libvpx")],
)
def test_video_loses_its_position(member, container_format, codec):
    video = build_video(container_format, codec)

    stored = upload_and_download(member, video)

    assert (find_position(video), find_position(stored)) == (POSITION, None)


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
