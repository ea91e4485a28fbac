"""Storing images without a position. These functions block, so callers run them in a thread."""

import struct
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO, NamedTuple

from PIL import Image, ImageOps
from PIL.ExifTags import Base
from pillow_heif import register_heif_opener

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.uploads.metadata.images import POSITION_MARKERS, has_position, strip_metadata
from ourela.uploads.metadata.tiff import METADATA_TAGS, TiffFile
from ourela.uploads.previews import PREVIEW_SIZE, THUMBNAIL_SIZE, write_reduced_copy

MAX_PIXEL_COUNT = 100_000_000
# These decoders hold several copies of the pixels. A larger image is stored as a plain file.
MAX_DECODED_PIXEL_COUNTS = {"WEBP": 32_000_000, "AVIF": 50_000_000, "HEIF": 50_000_000}
# Rotating holds two copies. A larger photo keeps its orientation tag instead.
MAX_ROTATED_PIXEL_COUNT = 50_000_000
DECODER_ERRORS = (
    OSError, ValueError, SyntaxError, EOFError, RuntimeError, TypeError, LookupError, OverflowError,
    struct.error,
)  # fmt: skip

Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT
register_heif_opener()


class StoredPhoto(NamedTuple):
    """`size` is the upright width and height, and None for an image that has no thumbnail."""

    size: tuple[int, int] | None
    is_converted_to_jpeg: bool = False


def _build_too_large_error() -> RuleError:
    return RuleError("image_too_large", _("That photo is over 100 megapixels."), field="file")


@contextmanager
def _refuse_damaged_image() -> Iterator[None]:
    """Turn a decoder's failure inside the block into a RuleError."""
    try:
        yield
    except Image.DecompressionBombError as error:
        raise _build_too_large_error() from error
    except DECODER_ERRORS as error:
        # A decoder's OSError has no `errno`; one from the upload directory does.
        if getattr(error, "errno", None):
            raise
        message = _("That photo is damaged. Try another one.")
        raise RuleError("unreadable_image", message, field="file") from error


def count_pixels(source: BinaryIO) -> int:
    """Read the header of `source`, and refuse an image above MAX_PIXEL_COUNT."""
    with _refuse_damaged_image(), Image.open(source) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise _build_too_large_error()
        return image.width * image.height


def _get_orientation(image: Image.Image) -> int:
    orientation: int = image.getexif().get(Base.Orientation, 1)
    return orientation


def _needs_encoding(image: Image.Image) -> bool:
    """Few browsers display HEIF, and some programs ignore the orientation tag."""
    is_still = image.format == "MPO" or not getattr(image, "is_animated", False)
    return image.format == "HEIF" or (
        image.format in ("JPEG", "MPO", "PNG")
        and is_still
        and image.width * image.height <= MAX_ROTATED_PIXEL_COUNT
        and _get_orientation(image) in range(2, 9)
    )


def _write_upright(image: Image.Image, path: Path) -> None:
    """Write a PNG as PNG, and any other format as JPEG, on white where it is transparent."""
    ImageOps.exif_transpose(image, in_place=True)
    # These affect rendering, or the scale of a printed pattern.
    image.info = {
        key: image.info[key] for key in ("icc_profile", "transparency", "dpi") if key in image.info
    }
    if image.format == "PNG":
        image.save(path, "PNG", **image.info)  # type: ignore[arg-type]
        return
    opaque = image
    if image.has_transparency_data:
        opaque = Image.new("RGB", image.size, "white")
        opaque.paste(image, mask=image)
    opaque.save(path, "JPEG", quality=88, **image.info)  # type: ignore[arg-type]


def write_photo(
    source: BinaryIO, path: Path, thumbnail_path: Path, *, is_document: bool
) -> StoredPhoto:
    """Write `source` and its thumbnail. Only a document without a position keeps its metadata."""
    source.seek(0)
    content = source.read()
    with _refuse_damaged_image(), Image.open(source) as image:
        max_pixel_count = MAX_DECODED_PIXEL_COUNTS.get(image.format or "", MAX_PIXEL_COUNT)
        can_decode = image.width * image.height <= max_pixel_count
        is_encoded = can_decode and not is_document and _needs_encoding(image)
        if is_encoded:
            _write_upright(image, path)
        elif is_document and not has_position(image, content):
            path.write_bytes(content)
        else:
            path.write_bytes(strip_metadata(image, content))
        if not can_decode:
            return StoredPhoto(None)
        is_sideways = _get_orientation(image) in range(5, 9)
        size = (image.height, image.width) if is_sideways else image.size
        write_reduced_copy(image, thumbnail_path, THUMBNAIL_SIZE)
        return StoredPhoto(size, is_converted_to_jpeg=is_encoded and image.format == "HEIF")


def write_preview(source_path: Path, path: Path) -> None:
    with _refuse_damaged_image(), Image.open(source_path) as image:
        write_reduced_copy(image, path, PREVIEW_SIZE)


def write_tiff(
    source: BinaryIO, path: Path, *, is_document: bool, tags: frozenset[int] = METADATA_TAGS
) -> None:
    """Write `source` without `tags`. A document without a position is copied."""
    source.seek(0)
    with _refuse_damaged_image():
        tiff = TiffFile(source.read())
        has_marker = any(marker in tiff.content for marker in POSITION_MARKERS)
        if not is_document or has_marker or tiff.has_position():
            tiff.erase_tags(tags)
    path.write_bytes(tiff.content)
