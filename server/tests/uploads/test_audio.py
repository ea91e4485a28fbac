import pytest

from tests.support.uploads import post_upload, upload_document, upload_voice_message
from tests.support.videos import build_video, build_voice_recording


@pytest.mark.parametrize(
    ("name", "container_format", "codec"),
    [
        ("voice.m4a", "mp4", "aac"),
        ("voice.m4a", "ipod", "aac"),
        ("voice.webm", "webm", "libopus"),
        ("voice.mp3", "mp3", "libmp3lame"),
        ("voice.wav", "wav", "pcm_s16le"),
    ],
)
def test_sound_upload_returns_its_duration(member, name, container_format, codec):
    upload = post_upload(member, name, build_voice_recording(4, container_format, codec)).json()

    assert upload["durationSeconds"] == pytest.approx(4, abs=0.3)


def test_waveform_follows_the_loudness(member):
    waveform = upload_voice_message(member)["waveform"]

    assert len(waveform) == 32
    assert max(waveform[:12]) < 5 < 80 < min(waveform[20:28])


def test_voice_message_is_served_with_its_type_and_ranges(member):
    response = member.get(upload_voice_message(member)["url"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.headers["content-type"]) == (206, "audio/mp4")


@pytest.mark.parametrize(("seconds", "is_voice"), [(300, True), (310, False)])
def test_sound_over_five_minutes_is_an_ordinary_file(member, seconds, is_voice):
    upload = post_upload(member, "voice.m4a", build_voice_recording(seconds)).json()

    assert (round(upload["durationSeconds"]), bool(upload["waveform"])) == (seconds, is_voice)


def test_sound_sent_as_a_document_has_no_waveform(member):
    assert upload_document(member, build_voice_recording(), "talk.m4a")["waveform"] is None


def test_video_has_a_duration_and_no_waveform(member):
    upload = post_upload(member, "clip.mp4", build_video()).json()

    assert (round(upload["durationSeconds"]), upload["waveform"]) == (1, None)


def test_text_named_as_a_sound_stays_a_download(member):
    upload = post_upload(member, "song.mp3", b"<script>alert(1)</script>").json()

    assert upload["durationSeconds"] is None
    assert member.get(upload["url"]).headers["content-type"] == "application/octet-stream"
