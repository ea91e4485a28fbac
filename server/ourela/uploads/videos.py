"""Storing video and audio without a position. This blocks, so callers run it in a thread."""

import errno
import re
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer, OutputContainer
from av.stream import Disposition, Stream

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.middleware import MEBIBYTE
from ourela.uploads.metadata.images import POSITION_MARKERS
from ourela.uploads.storage import copy_file

CONTAINER_FORMATS = {
    "video/mp4": "mp4",
    "video/x-m4v": "mp4",
    "video/quicktime": "mov",
    "video/webm": "webm",
    "video/x-matroska": "matroska",
    "video/x-msvideo": "avi",
    "video/x-flv": "flv",
    "video/x-ms-wmv": "asf",
}
# The type of a file in each container that has no video stream.
AUDIO_MIME_TYPES = {
    "mp4": "audio/mp4",
    "mov": "audio/mp4",
    "webm": "audio/webm",
    "matroska": "audio/x-matroska",
}
# A position's tag name, or a pair of coordinates in any tag's value.
POSITION_TAG_PATTERN = re.compile(r"location|gps|\d\.\d{3,}\D{1,6}\d{1,3}\.\d{3}", re.IGNORECASE)
# FFmpeg skips an embedded EXIF block, a dashcam's index, and a camera's AVI chunks.
VIDEO_POSITION_MARKERS = (*POSITION_MARKERS, b"Exif\x00\x00", b"freeGPS ", b"strd", b"nctg")
STORAGE_ERROR_NUMBERS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG, errno.EROFS, errno.EACCES)
# The codecs and pixel formats that both phone platforms decode.
PHONE_VIDEO_FORMATS = {
    ("h264", "yuv420p"),
    ("h264", "yuvj420p"),
    ("hevc", "yuv420p"),
    ("hevc", "yuvj420p"),
    ("hevc", "yuv420p10le"),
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


def contains_position_marker(source: BinaryIO) -> bool:
    source.seek(0)
    previous_end = b""
    while chunk := source.read(MEBIBYTE):
        window = previous_end + chunk
        if any(marker in window for marker in VIDEO_POSITION_MARKERS):
            return True
        previous_end = chunk[-max(map(len, VIDEO_POSITION_MARKERS)) :]
    return False


def _may_hold_position(container: InputContainer) -> bool:
    tags = [container.metadata, *(stream.metadata for stream in container.streams)]
    texts = [f"{key}={value}" for metadata in tags for key, value in metadata.items()]
    return any(map(POSITION_TAG_PATTERN.search, texts)) or not all(
        map(_is_playable, container.streams)
    )


def write_video(source: BinaryIO, path: Path, mime: str, *, is_document: bool) -> str:
    """Copy the playable streams of `source` into a new container, and return its MIME type.

    A document without a position is copied whole.
    """
    # A named format keeps FFmpeg from probing for one that refers to other files.
    container_format = CONTAINER_FORMATS[mime]
    options = MP4_OPTIONS if container_format in ("mp4", "mov") else {}
    can_copy = is_document and not contains_position_marker(source)
    source.seek(0)
    try:
        with av.open(source, "r", container_format) as container:
            if can_copy and not _may_hold_position(container):
                copy_file(source, path)
            else:
                with av.open(path, "w", container_format, container_options=options) as output:
                    _copy_streams(container, output)
            has_video = any(map(_is_playable, container.streams.video))
    except (av.FFmpegError, ValueError) as error:
        if (error_number := getattr(error, "errno", None)) in STORAGE_ERROR_NUMBERS:
            raise OSError(error_number, f"cannot write path={path}: {error}") from error
        message = _("That video is damaged, or in a format we can’t read. Try saving it as MP4.")
        raise RuleError("unreadable_video", message, field="file", mime=mime) from error
    return mime if has_video else AUDIO_MIME_TYPES.get(container_format, mime)


def can_play_on_phones(path: Path, mime: str) -> bool:
    """`path` is a file that `write_video` wrote."""
    with av.open(path, "r", CONTAINER_FORMATS[mime]) as container:
        formats = {
            (stream.cctx.codec.canonical_name, stream.cctx.pix_fmt) if stream.cctx else None
            for stream in container.streams.video
        }
    return formats <= PHONE_VIDEO_FORMATS
