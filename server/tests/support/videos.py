from array import array
from io import BytesIO
from math import sin

import av

POSITION = "+38.7223-009.1393/"
SAMPLE_RATE = 48_000


def build_video(
    container_format="mp4", codec="libx264", codec_tag=None, *, tag="location", pix_fmt="yuv420p"
):
    """A portrait recording with sound and a position in `tag`, whose index is last."""
    content = BytesIO()
    with av.open(content, "w", container_format) as container:
        if tag:
            container.metadata[tag] = POSITION
        video = container.add_stream(codec, rate=10, width=64, height=64, pix_fmt=pix_fmt)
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


def find_position(content):
    with av.open(BytesIO(content)) as container:
        return next((value for value in container.metadata.values() if "38.72" in value), None)


def build_voice_recording(seconds=2, container_format="mp4", codec="aac"):
    """A recording whose first half is silent, and whose second half is a tone."""
    sample_rate, content = 8000, BytesIO()
    tone = array("h", (round(9000 * sin(index / 3)) for index in range(sample_rate)))
    with av.open(content, "w", container_format) as container:
        stream = container.add_stream(codec, rate=sample_rate, layout="mono")
        for second in range(seconds):
            frame = av.AudioFrame("s16", "mono", sample_rate)
            frame.sample_rate = sample_rate
            frame.planes[0].update(
                tone.tobytes() if second >= seconds / 2 else bytes(2 * len(tone))
            )
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return content.getvalue()
