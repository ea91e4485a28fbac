"""Copying images without their metadata. These functions block, so callers run them in a thread."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any, BinaryIO

from PIL import Image, ImageOps, ImageSequence
from PIL.TiffImagePlugin import AppendingTiffWriter
from pillow_heif import register_heif_opener

from ourela.core.errors import RuleError

MAX_PIXEL_COUNT = 100_000_000
MAX_PAGE_COUNT = 100
THUMBNAIL_SIZE = (640, 640)
THUMBNAIL_MIME_TYPE = "image/webp"
# Keys of `Image.info` that affect rendering, or the scale of a printed pattern.
RENDERING_INFO_KEYS = {"icc_profile", "transparency", "dpi"}
# Phones save portrait and HDR shots as MPO, a JPEG with extra frames. Few browsers display HEIF.
OUTPUT_FORMATS = {"MPO": "JPEG", "HEIF": "JPEG"}

Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT
register_heif_opener()


def _build_too_large_error() -> RuleError:
    return RuleError("image_too_large", "That photo is over 100 megapixels.", field="file")


@contextmanager
def _open_image(source: BinaryIO) -> Iterator[Image.Image]:
    """Open `source`, and turn a decoder's failure inside the block into a RuleError."""
    try:
        with Image.open(source) as image:
            yield image
    except Image.DecompressionBombError as error:
        raise _build_too_large_error() from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError, TypeError) as error:
        # A decoder's OSError has no `errno`; one from the upload directory does.
        if getattr(error, "errno", None):
            raise
        message = "That photo is damaged. Try another one."
        raise RuleError("unreadable_image", message, field="file") from error


def _decode_frame(image: Image.Image) -> tuple[Image.Image, dict[str, Any]]:
    """Return the current frame upright and without metadata, and the options to save it with."""
    frame = ImageOps.exif_transpose(image)
    options = {key: frame.info[key] for key in RENDERING_INFO_KEYS if key in frame.info}
    frame.info = dict(options.items())
    return frame, options


def write_photo(source: BinaryIO, path: Path, thumbnail_path: Path) -> tuple[int, int]:
    """Write `source` upright, and its thumbnail. Return its width and height."""
    with _open_image(source) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise _build_too_large_error()
        photo, options = _decode_frame(image)
        if image.format == "GIF" and getattr(image, "is_animated", False):
            # GIF has no EXIF block, and re-encoding would drop the animation.
            source.seek(0)
            path.write_bytes(source.read())
        else:
            if image.format == "HEIF":
                photo = photo.convert("RGB")
            output_format = OUTPUT_FORMATS.get(image.format or "", image.format)
            photo.save(path, output_format, quality=88, **options)
        size = photo.size
        thumbnail = photo if photo.mode == "RGB" else photo.convert("RGBA")
        thumbnail.thumbnail(THUMBNAIL_SIZE)
        thumbnail.save(thumbnail_path, "WEBP", quality=82)
    return size


def write_tiff(source: BinaryIO, path: Path) -> None:
    """Write every page of `source` upright. The pixel limit applies to their sum."""
    pixel_count = 0
    with _open_image(source) as image, AppendingTiffWriter(path, new=True) as writer:
        for page_number, page in enumerate(ImageSequence.Iterator(image), start=1):
            if page_number > MAX_PAGE_COUNT:
                message = f"That file has over {MAX_PAGE_COUNT} pages."
                raise RuleError("too_many_pages", message, field="file")
            pixel_count += page.width * page.height
            if pixel_count > MAX_PIXEL_COUNT:
                raise _build_too_large_error()
            frame, options = _decode_frame(page)
            frame.save(writer, "TIFF", compression="tiff_adobe_deflate", **options)
            writer.newFrame()
