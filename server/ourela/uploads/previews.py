"""Reduced sRGB copies of a photo. These functions block, so callers run them in a thread."""

from contextlib import suppress
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageCms, ImageOps
from PIL.ExifTags import Base

SMALL_THUMBNAIL_SIZE = 256
THUMBNAIL_SIZE = 640
PREVIEW_SIZE = 2560
PREVIEW_MIME_TYPE = "image/webp"
BAND_PIXEL_COUNT = 4_000_000


def _convert_mode(image: Image.Image) -> Image.Image:
    """Return `image` with 8 bits a channel, in a mode that can be resampled."""
    if image.mode.startswith("I"):
        # `convert` alone clips 16-bit values at 255.
        return image.convert("I").point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        return image.convert("RGBA")
    return image if image.mode in ("L", "CMYK") else image.convert("RGB")


def _reduce_in_bands(image: Image.Image, factor: int) -> Image.Image:
    """Converting and reducing a whole image at once would hold up to three copies of it."""
    band_height = factor * max(1, BAND_PIXEL_COUNT // (image.width * factor))
    bands = [
        _convert_mode(
            image.crop((0, top, image.width, min(top + band_height, image.height)))
        ).reduce(factor)
        for top in range(0, image.height, band_height)
    ]
    reduced = Image.new(bands[0].mode, (bands[0].width, sum(band.height for band in bands)))
    for index, band in enumerate(bands):
        reduced.paste(band, (0, index * band_height // factor))
    return reduced


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    mode = "RGBA" if image.mode == "RGBA" else "RGB"
    # A damaged profile, or one for another colour space, is ignored, as viewers do.
    with suppress(ImageCms.PyCMSError):
        if icc_profile:
            srgb = ImageCms.createProfile("sRGB")
            converted = ImageCms.profileToProfile(
                image, BytesIO(icc_profile), srgb, outputMode=mode
            )
            return converted or image
    return image.convert(mode)


def reduce_image(image: Image.Image, max_size: int) -> Image.Image:
    """Copy `image` upright, with no side above `max_size`. A JPEG is decoded at a reduced size."""
    scale = min(1, max_size / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    image.draft(None, size)
    factor = max(1, max(image.size) // max_size)
    copy = _reduce_in_bands(image, factor).resize(size, Image.Resampling.LANCZOS)
    copy = _convert_to_srgb(copy, image.info.get("icc_profile"))
    copy.getexif()[Base.Orientation] = image.getexif().get(Base.Orientation, 1)
    return ImageOps.exif_transpose(copy)


def write_reduced_copy(image: Image.Image, path: Path, max_size: int) -> None:
    reduce_image(image, max_size).save(path, "WEBP", quality=82, icc_profile=None)


def write_small_thumbnail(thumbnail_path: Path, path: Path) -> None:
    with Image.open(thumbnail_path) as image:
        write_reduced_copy(image, path, SMALL_THUMBNAIL_SIZE)
