"""Classification of an upload by its name and its first bytes."""

import mimetypes
import unicodedata
from pathlib import PurePosixPath, PureWindowsPath

import filetype

from ourela.core.errors import RuleError

MAX_NAME_LENGTH = 200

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
PHOTO_MIME_TYPES = frozenset(
    {"image/jpeg", "image/png", "image/apng", "image/webp", "image/gif", "image/avif"}
)
VIDEO_MIME_TYPES = frozenset({"video/mp4", "video/x-m4v", "video/quicktime", "video/webm"})


def clean_file_name(name: str) -> str:
    """Drop directories and control characters, and keep the extension when truncating."""
    base_name = PureWindowsPath(unicodedata.normalize("NFC", name)).name
    printable = "".join(char for char in base_name if unicodedata.category(char)[0] != "C")
    return printable.strip(" .")[-MAX_NAME_LENGTH:] or "file"


def reject_executable(name: str, header: bytes) -> None:
    extension = PurePosixPath(name).suffix.lower().removeprefix(".")
    if extension in EXECUTABLE_EXTENSIONS or header.startswith(EXECUTABLE_SIGNATURES):
        raise RuleError(
            "executable_file", "Programs can’t be shared here.", field="file", extension=extension
        )


def reject_heic_photo(header: bytes) -> None:
    """Pillow cannot decode HEIC, so its GPS position could not be removed."""
    if filetype.guess_mime(header) == "image/heic":
        message = "A HEIC file can reveal where it was taken. Add it as a photo, or as a JPEG."
        raise RuleError("heic_photo", message, field="file")


def detect_mime_type(name: str, header: bytes) -> str:
    """Trust the content for anything served inline, and the extension for the rest."""
    content_type: str | None = filetype.guess_mime(header)
    if content_type in PHOTO_MIME_TYPES or content_type in VIDEO_MIME_TYPES:
        return content_type
    extension_type, _ = mimetypes.guess_type(name)
    if extension_type in PHOTO_MIME_TYPES or extension_type in VIDEO_MIME_TYPES:
        extension_type = None
    return extension_type or content_type or "application/octet-stream"
