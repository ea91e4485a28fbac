"""Measuring a stored sound or video. This blocks, so callers run it in a thread."""

from array import array
from math import hypot
from pathlib import Path
from typing import NamedTuple

import av
from av.container import InputContainer

from ourela.uploads.videos import AUDIO_MIME_TYPES, CONTAINER_FORMATS

# A named format keeps FFmpeg from probing for one that refers to other files.
MEASURED_FORMATS = {
    **CONTAINER_FORMATS,
    **{mime: container_format for container_format, mime in AUDIO_MIME_TYPES.items()},
    "audio/aac": "aac",
    "audio/mpeg": "mp3",
    "audio/ogg": "ogg",
    "audio/x-wav": "wav",
}
# The app stops a recording after 300 seconds, and its encoder can add a few.
MAX_VOICE_SECONDS = 305
WAVEFORM_LENGTH = 32
SAMPLE_RATE = 8000
SAMPLES_PER_LEVEL = 160
MAX_LEVEL_COUNT = MAX_VOICE_SECONDS * SAMPLE_RATE // SAMPLES_PER_LEVEL


class Measurement(NamedTuple):
    duration_seconds: float | None = None
    waveform: list[int] | None = None


def _decode_levels(container: InputContainer) -> list[float]:
    """Return the loudness of each 20 ms, or nothing if the sound exceeds MAX_VOICE_SECONDS."""
    resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE, frame_size=SAMPLES_PER_LEVEL)
    levels: list[float] = []
    for decoded_frame in container.decode(audio=0):
        for frame in resampler.resample(decoded_frame):
            levels.append(hypot(*array("h", bytes(frame.planes[0]))[: frame.samples]))
        if len(levels) > MAX_LEVEL_COUNT:
            return []
    return levels


def _build_waveform(levels: list[float]) -> list[int]:
    parts = [
        levels[
            len(levels) * index // WAVEFORM_LENGTH : len(levels) * (index + 1) // WAVEFORM_LENGTH
        ]
        for index in range(WAVEFORM_LENGTH)
    ]
    means = [sum(part) / len(part) if part else 0 for part in parts]
    peak = max(means) or 1
    return [round(100 * mean / peak) for mean in means]


def measure_media(path: Path, mime: str, *, is_document: bool) -> Measurement:
    """A short sound that is not a document gets a waveform. An unreadable file gets nothing."""
    try:
        with av.open(path, "r", MEASURED_FORMATS[mime]) as container:
            duration = round(container.duration / av.time_base, 2) if container.duration else None
            is_short = (duration or 0) <= MAX_VOICE_SECONDS
            can_be_voice = mime.startswith("audio/") and container.streams.audio and not is_document
            levels = _decode_levels(container) if can_be_voice and is_short else []
    except (av.FFmpegError, ValueError):
        return Measurement()
    if not levels:
        return Measurement(duration)
    decoded_seconds = len(levels) * SAMPLES_PER_LEVEL / SAMPLE_RATE
    return Measurement(duration or decoded_seconds, _build_waveform(levels))
