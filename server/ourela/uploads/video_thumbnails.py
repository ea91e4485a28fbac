"""A video's first frame as its thumbnail. This blocks, so callers run it in a thread."""

from pathlib import Path

import av
from PIL import Image

from ourela.core.errors import NotFoundError
from ourela.uploads.previews import THUMBNAIL_SIZE, write_reduced_copy
from ourela.uploads.videos import CONTAINER_FORMATS

# Above 4K video. The decoder refuses a larger frame before it allocates one.
MAX_FRAME_PIXEL_COUNT = 10_000_000


def _decode_first_frame(path: Path, mime: str) -> Image.Image:
    # A named format keeps FFmpeg from probing for one that refers to other files.
    with av.open(path, "r", CONTAINER_FORMATS[mime]) as container:
        stream = container.streams.video[0]
        if stream.cctx is None:
            raise ValueError(f"no decoder for the video stream of path={path}")
        stream.cctx.options = {"max_pixels": str(MAX_FRAME_PIXEL_COUNT)}
        frame = next(container.decode(stream))
        return frame.to_image().rotate(frame.rotation, expand=True)


def write_video_thumbnail(source_path: Path, path: Path, *, mime: str) -> None:
    """Raise NotFoundError if `source_path` is missing or has no frame that can be decoded."""
    try:
        image = _decode_first_frame(source_path, mime)
    except (av.FFmpegError, ValueError, IndexError, StopIteration) as error:
        raise NotFoundError(source_path=str(source_path), mime=mime) from error
    write_reduced_copy(image, path, THUMBNAIL_SIZE)
