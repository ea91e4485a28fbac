"""Copying JPEG, PNG and WebP files without their metadata segments.

Each function takes the file and the EXIF block to put in place of the old one. Pillow can write
these formats only by encoding the pixels again.
"""

import re
import struct
import zlib

# A marker is 0xFF before anything but a stuffed zero, a restart marker or padding.
JPEG_MARKER_PATTERN = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")
JPEG_END_MARKER = b"\xff\xd9"
JPEG_RENDERING_SEGMENTS = (b"JFIF\x00", b"ICC_PROFILE\x00", b"Adobe")
PNG_RENDERING_CHUNKS = {
    b"IHDR", b"PLTE", b"IDAT", b"tRNS", b"bKGD", b"pHYs", b"sBIT", b"acTL", b"fcTL", b"fdAT",
    b"cHRM", b"gAMA", b"iCCP", b"sRGB", b"cICP", b"mDCV", b"cLLI",
}  # fmt: skip
WEBP_RENDERING_CHUNKS = {b"VP8X", b"VP8 ", b"VP8L", b"ALPH", b"ANIM", b"ANMF", b"ICCP"}
WEBP_FLAGS_OFFSET = 20
WEBP_EXIF_FLAG = 0x08
WEBP_XMP_FLAG = 0x04
EXIF_PREFIX = b"Exif\x00\x00"


def strip_jpeg(content: bytes, exif: bytes) -> bytes:
    """Data after the first image goes too: an HDR gain map or a motion photo's video."""
    segments: list[bytes] = []
    offset = 2
    while (marker := JPEG_MARKER_PATTERN.search(content, offset)) and marker[0] != JPEG_END_MARKER:
        (length,) = struct.unpack_from(">H", content, marker.end())
        end = marker.end() + length
        is_application_data = 0xE0 <= marker[0][1] <= 0xEF or marker[0][1] == 0xFE
        if not is_application_data or content.startswith(JPEG_RENDERING_SEGMENTS, marker.end() + 2):
            segments.append(content[offset:end])
        else:
            segments.append(content[offset : marker.start()])
        offset = end
    segments.append(content[offset : marker.start() if marker else None])
    if exif:
        # A JFIF segment must stay first.
        index = 1 if segments[0].startswith(b"\xff\xe0") else 0
        segments.insert(index, b"\xff\xe1" + struct.pack(">H", len(exif) + 2) + exif)
    return b"".join([content[:2], *segments, JPEG_END_MARKER])


def _build_png_chunk(chunk_type: bytes, data: bytes) -> bytes:
    body = chunk_type + data
    return struct.pack(">I", len(data)) + body + struct.pack(">I", zlib.crc32(body))


def strip_png(content: bytes, exif: bytes) -> bytes:
    chunks = []
    offset, chunk_type = 8, b""
    while chunk_type != b"IEND" and offset < len(content):
        length, chunk_type = struct.unpack_from(">I4s", content, offset)
        if chunk_type in PNG_RENDERING_CHUNKS:
            chunks.append(content[offset : offset + length + 12])
        offset += length + 12
    if exif:
        chunks.insert(1, _build_png_chunk(b"eXIf", exif.removeprefix(EXIF_PREFIX)))
    return b"".join([content[:8], *chunks, _build_png_chunk(b"IEND", b"")])


def strip_webp(content: bytes, exif: bytes) -> bytes:
    output = bytearray(content[:12])
    offset = 12
    while offset + 8 <= len(content):
        chunk_type, length = struct.unpack_from("<4sI", content, offset)
        end = offset + 8 + length + length % 2
        if chunk_type in WEBP_RENDERING_CHUNKS:
            output += content[offset:end]
        offset = end
    if output[12:16] == b"VP8X":
        output[WEBP_FLAGS_OFFSET] &= ~(WEBP_EXIF_FLAG | WEBP_XMP_FLAG)
        if data := exif.removeprefix(EXIF_PREFIX):
            output[WEBP_FLAGS_OFFSET] |= WEBP_EXIF_FLAG
            output += b"EXIF" + struct.pack("<I", len(data)) + data + bytes(len(data) % 2)
    struct.pack_into("<I", output, 4, len(output) - 8)
    return bytes(output)
