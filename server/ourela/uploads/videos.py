"""Copying a video without its metadata. This blocks, so callers run it in a thread."""

from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer, OutputContainer
from av.stream import Disposition, Stream

from ourela.core.errors import RuleError

CONTAINER_FORMATS = {
    "video/mp4": "mp4",
    "video/x-m4v": "mp4",
    "video/quicktime": "mov",
    "video/webm": "webm",
    "video/x-matroska": "matroska",
}
# `faststart` puts an MP4's index first, so that playback starts before the download ends.
# `unofficial` keeps the Dolby Vision configuration of an HDR recording.
MP4_OPTIONS = {"movflags": "+faststart", "strict": "unofficial"}
# An edit list can repeat samples, so the copy may be larger than its source, up to this factor.
MAX_SIZE_RATIO = 2


def _is_playable(stream: Stream) -> bool:
    """Data tracks hold timed GPS positions, and cover art has its own EXIF block."""
    if stream.type not in ("video", "audio", "subtitle"):
        return False
    if Disposition.attached_pic in stream.disposition:
        return False
    # iPhones add a spatial audio track, which has no decoder, beside the default one.
    return stream.cctx is not None or Disposition.default in stream.disposition


def _add_stream(output: OutputContainer, template: Stream) -> Stream:
    stream = output.add_stream_from_template(template, opaque=True)
    stream.disposition = template.disposition
    # FFmpeg labels HEVC `hev1` by default, and iOS plays only `hvc1`.
    if stream.cctx and template.cctx and template.cctx.codec_tag == "hvc1":
        stream.cctx.codec_tag = "hvc1"
    if template.language:
        stream.metadata["language"] = template.language
    return stream


def _copy_streams(source: InputContainer, output: OutputContainer) -> None:
    templates = [stream for stream in source.streams if _is_playable(stream)]
    streams = {template.index: _add_stream(output, template) for template in templates}
    copied_size, max_size = 0, MAX_SIZE_RATIO * (source.size or 0)
    for packet in source.demux(*templates):
        # The demuxer ends each stream with an empty packet.
        if packet.size == 0:
            continue
        copied_size += packet.size
        if packet.is_corrupt or copied_size > max_size:
            raise ValueError(f"invalid packet at pos={packet.pos}, copied_size={copied_size}")
        packet.stream = streams[packet.stream_index]
        output.mux(packet)
    if copied_size == 0:
        raise ValueError("the container has no playable packet")


def write_video(source: BinaryIO, path: Path, mime: str) -> None:
    """Copy the playable streams of `source` into a new container, one packet at a time."""
    # A named format keeps FFmpeg from probing for one that refers to other files.
    container_format = CONTAINER_FORMATS[mime]
    options = MP4_OPTIONS if container_format in ("mp4", "mov") else {}
    try:
        with (
            av.open(source, "r", container_format) as container,
            av.open(path, "w", container_format, container_options=options) as output,
        ):
            _copy_streams(container, output)
    except (av.FFmpegError, ValueError) as error:
        message = "That video is damaged, or in a format we can’t read. Try saving it as MP4."
        raise RuleError("unreadable_video", message, field="file", mime=mime) from error
