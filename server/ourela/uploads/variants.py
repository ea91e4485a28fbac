"""Copies of a photo for public pages, each with a size in pixels and a budget in bytes."""

from io import BytesIO
from math import ceil
from pathlib import Path
from typing import NamedTuple

from PIL import Image, ImageOps

from ourela.uploads.previews import PREVIEW_SIZE, reduce_image

# Quality and scale. The first pair that meets the budget is used, or else the last.
ENCODINGS = ((82, 1), (70, 1), (58, 1), (46, 1), (34, 1), (34, 0.85), (34, 0.7), (34, 0.5))


class Variant(NamedTuple):
    name: str
    width: int
    height: int
    max_kilobytes: int
    is_cropped: bool = True
    image_format: str = "webp"


# A phone with 3 pixels a point loads cover-1200, icon and tile-480. With 12 tiles, their budgets
# leave 80 KB of 500 for the page, its styles and its font.
VARIANTS = {
    variant.name: variant
    for variant in (
        Variant("icon", 216, 216, 10),
        Variant("tile-360", 360, 315, 20),
        Variant("tile-480", 480, 420, 26),
        Variant("cover-800", 800, 424, 60),
        Variant("cover-1200", 1200, 636, 95),
        Variant("cover-1760", 1760, 933, 220),
        Variant("photo-720", 720, 1080, 110, is_cropped=False),
        Variant("photo-1080", 1080, 1620, 220, is_cropped=False),
        # Messengers' link previews take JPEG more reliably than WebP.
        Variant("link-preview", 1200, 1200, 250, is_cropped=False, image_format="jpeg"),
    )
}


def _resize_photo(image: Image.Image, size: tuple[int, int], variant: Variant) -> Image.Image:
    """`size` is the upright size of `image`, which is never enlarged."""
    scales = (variant.width / size[0], variant.height / size[1])
    scale = max(scales) if variant.is_cropped else min(scales)
    copy = reduce_image(image, min(ceil(max(size) * scale), PREVIEW_SIZE))
    if not variant.is_cropped:
        return copy
    crop_scale = min(1, copy.width / variant.width, copy.height / variant.height)
    crop_size = (ceil(variant.width * crop_scale), ceil(variant.height * crop_scale))
    return ImageOps.fit(copy, crop_size, Image.Resampling.LANCZOS)


def write_variant(
    source_path: Path, path: Path, *, size: tuple[int, int], variant: Variant
) -> None:
    """Blocks, so callers run it in a thread. Transparent pixels become white."""
    with Image.open(source_path) as image:
        copy = _resize_photo(image, size, variant)
    opaque = Image.new("RGB", copy.size, "white")
    opaque.paste(copy, mask=copy if copy.mode == "RGBA" else None)
    for quality, scale in ENCODINGS:
        content = BytesIO()
        scaled = opaque.resize((ceil(copy.width * scale), ceil(copy.height * scale)))
        scaled.save(content, variant.image_format, quality=quality)
        if content.tell() <= variant.max_kilobytes * 1000:
            break
    path.write_bytes(content.getvalue())
