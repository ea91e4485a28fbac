from io import BytesIO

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
