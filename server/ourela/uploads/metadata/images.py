"""Finding a GPS position in an image, and removing metadata without touching the image data."""

import re

from PIL import Image
from PIL.ExifTags import GPS, IFD, Base

from ourela.uploads.metadata import segments
from ourela.uploads.metadata.heif import strip_heif

# As XMP properties, and as the QuickTime keys of a video, which a motion photo embeds.
POSITION_MARKERS = (b"GPSLatitude", b"GpsLatitude", b"location.ISO6709", b"\xa9xyz\x00")
RENDERING_EXIF_TAGS = (Base.Orientation, Base.XResolution, Base.YResolution, Base.ResolutionUnit)
# In a GIF, the packet is raw text that a trailer makes skippable, so spaces can replace it.
GIF_XMP_PATTERN = re.compile(rb"(?<=XMP DataXMP)[^\x00\x01]*")


def has_position(image: Image.Image, content: bytes) -> bool:
    # XMP can be compressed in `content`.
    sources = (content, image.info.get("xmp") or b"")
    return GPS.GPSLatitude in image.getexif().get_ifd(IFD.GPSInfo) or any(
        marker in source for marker in POSITION_MARKERS for source in sources
    )


def build_rendering_exif(image: Image.Image) -> bytes:
    """Return an EXIF block with only the orientation and the print scale, or no bytes."""
    source, exif = image.getexif(), Image.Exif()
    exif.update({tag: source[tag] for tag in RENDERING_EXIF_TAGS if tag in source})
    return exif.tobytes() if exif else b""


def strip_metadata(image: Image.Image, content: bytes) -> bytes:
    """Return `content`, the file that `image` was opened from, without its metadata."""
    match image.format:
        case "JPEG" | "MPO":
            return segments.strip_jpeg(content, build_rendering_exif(image))
        case "PNG":
            return segments.strip_png(content, build_rendering_exif(image))
        case "WEBP":
            return segments.strip_webp(content, build_rendering_exif(image))
        case "HEIF" | "AVIF":
            return strip_heif(content)
        case "GIF":
            return GIF_XMP_PATTERN.sub(lambda packet: b" " * len(packet[0]), content)
    raise ValueError(f"unsupported format={image.format}")
