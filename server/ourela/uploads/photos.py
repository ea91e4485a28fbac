"""Photo processing. These functions block, so callers run them in a thread."""

from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps

from ourela.core.errors import RuleError

MAX_PIXEL_COUNT = 100_000_000
THUMBNAIL_SIZE = (640, 640)
THUMBNAIL_MIME_TYPE = "image/webp"
# Keys of `Image.info` that affect rendering. Every other key is metadata.
RENDERING_INFO_KEYS = {"icc_profile", "transparency", "duration", "loop", "background"}

Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


def _build_too_large_error() -> RuleError:
    return RuleError("image_too_large", "That photo is over 100 megapixels.", field="file")


def _encode_clean_copies(path: Path) -> tuple[bytes, bytes, tuple[int, int]]:
    with Image.open(path) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise _build_too_large_error()
        # Phones save portrait and HDR shots as MPO: a JPEG with extra frames.
        image_format = "JPEG" if image.format == "MPO" else image.format
        is_animated_gif = image_format == "GIF" and getattr(image, "is_animated", False)
        photo = ImageOps.exif_transpose(image)
    photo.info = {key: value for key, value in photo.info.items() if key in RENDERING_INFO_KEYS}
    size = photo.size
    original, thumbnail = BytesIO(), BytesIO()
    if is_animated_gif:
        # GIF has no EXIF block, and re-encoding would drop the animation.
        original.write(path.read_bytes())
    else:
        photo.save(original, image_format, quality=88, icc_profile=photo.info.get("icc_profile"))
    preview = photo if photo.mode == "RGB" else photo.convert("RGBA")
    preview.thumbnail(THUMBNAIL_SIZE)
    preview.save(thumbnail, "WEBP", quality=82)
    return original.getvalue(), thumbnail.getvalue(), size


def process_photo(path: Path, thumbnail_path: Path) -> tuple[int, int]:
    """Rewrite `path` upright and without metadata, add its thumbnail, and return its size."""
    try:
        original, thumbnail, size = _encode_clean_copies(path)
    except Image.DecompressionBombError as error:
        raise _build_too_large_error() from error
    except (OSError, ValueError, SyntaxError) as error:
        raise RuleError(
            "unreadable_image", "That photo is damaged. Try another one.", field="file"
        ) from error
    path.write_bytes(original)
    thumbnail_path.write_bytes(thumbnail)
    return size
