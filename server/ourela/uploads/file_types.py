"""Classification of an upload by its name and its first bytes."""

import mimetypes
import unicodedata
from pathlib import PurePosixPath, PureWindowsPath

import filetype
from pillow_heif import get_file_mimetype

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.uploads.videos import CONTAINER_FORMATS

MAX_NAME_LENGTH = 200
HEADER_SIZE = 8192

# The app checks the same list before it uploads; `cases/file-names.json` tests both.
EXECUTABLE_EXTENSIONS = {
    "aab", "apk", "app", "appimage", "bat", "bash", "cmd", "com", "command", "cpl", "deb", "dex",
    "dll", "dmg", "exe", "hta", "ipa", "jar", "js", "jse", "lnk", "msi", "msix", "pif",
    "pkg", "ps1", "reg", "rpm", "run", "scr", "sh", "so", "vbe", "vbs", "wsf",
}  # fmt: skip
# Windows PE, ELF, Mach-O (32-bit, 64-bit, universal), Dalvik and interpreter scripts.
EXECUTABLE_SIGNATURES = (
    b"MZ",
    b"\x7fELF",
    b"\xce\xfa\xed\xfe",
    b"\xcf\xfa\xed\xfe",
    b"\xca\xfe\xba\xbe",
    b"dex\n",
    b"#!",
)
# These can hold a position in vendor-specific data that is also needed to develop the photo.
CAMERA_RAW_EXTENSIONS = {
    "arw", "cr2", "cr3", "dng", "nef", "nrw", "orf", "pef", "raf", "rw2", "srw",
}  # fmt: skip
TIFF_MIME_TYPE = "image/tiff"
HEIC_MIME_TYPE = "image/heic"
# Classic TIFF and BigTIFF, each little-endian and big-endian.
TIFF_SIGNATURES = (b"II*\x00", b"MM\x00*", b"II+\x00", b"MM\x00+")
# The images that browsers display.
PHOTO_MIME_TYPES = frozenset(
    {"image/jpeg", "image/png", "image/apng", "image/webp", "image/gif", "image/avif"}
)
VIDEO_MIME_TYPES = frozenset(CONTAINER_FORMATS)
# The types whose files are rewritten without their metadata.
CLEANED_MIME_TYPES = PHOTO_MIME_TYPES | VIDEO_MIME_TYPES | {HEIC_MIME_TYPE, TIFF_MIME_TYPE}


def clean_file_name(name: str) -> str:
    """Drop directories and control characters, and keep the extension when truncating."""
    base_name = PureWindowsPath(unicodedata.normalize("NFC", name)).name
    printable = "".join(char for char in base_name if unicodedata.category(char)[0] != "C")
    return printable.strip(" .")[-MAX_NAME_LENGTH:] or "file"


def _get_extension(name: str) -> str:
    return PurePosixPath(name).suffix.lower().removeprefix(".")


def reject_executable(name: str, header: bytes) -> None:
    extension = _get_extension(name)
    if extension in EXECUTABLE_EXTENSIONS or header.startswith(EXECUTABLE_SIGNATURES):
        raise RuleError(
            "executable_file",
            _("Programs can’t be shared here."),
            field="file",
            extension=extension,
        )


def is_camera_raw(name: str) -> bool:
    return _get_extension(name) in CAMERA_RAW_EXTENSIONS


def reject_camera_raw(name: str) -> None:
    if is_camera_raw(name):
        message = _("A RAW photo can reveal where it was taken. Save it as a JPEG first.")
        raise RuleError("camera_raw_file", message, field="file", extension=_get_extension(name))


def _detect_content_type(header: bytes) -> str | None:
    if header.startswith(TIFF_SIGNATURES):
        return TIFF_MIME_TYPE
    content_type: str | None = filetype.guess_mime(header)
    if header[4:8] != b"ftyp" or content_type in CLEANED_MIME_TYPES:
        return content_type
    # HEIF and MP4 share one container, with more brands than `filetype` knows.
    return HEIC_MIME_TYPE if get_file_mimetype(header) else "video/mp4"


def detect_mime_type(name: str, header: bytes) -> str:
    """The content decides for anything that is cleaned or served inline, else the extension."""
    content_type = _detect_content_type(header)
    if content_type in CLEANED_MIME_TYPES:
        return content_type
    extension_type, _ = mimetypes.guess_type(name)
    if extension_type in CLEANED_MIME_TYPES:
        extension_type = None
    return extension_type or content_type or "application/octet-stream"
