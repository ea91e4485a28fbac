"""Blanking the EXIF and XMP items of a HEIC or AVIF file in place (ISO 14496-12, 8.11)."""

import struct
from collections.abc import Iterator
from io import BytesIO

EMPTY_ITEMS = {
    # The offset of the TIFF header, the header, and a directory without entries.
    b"Exif": bytes(4) + b"MM\x00*\x00\x00\x00\x08" + bytes(6),
    b"mime": b'<x:xmpmeta xmlns:x="adobe:ns:meta/"/>',
}
PADDING = {b"Exif": b"\x00", b"mime": b" "}
MAX_EXTENT_COUNT = 100_000


def _iterate_boxes(content: bytes, start: int, end: int) -> Iterator[tuple[bytes, range]]:
    """Yield the type and the payload's offsets of each box from `start` to `end`."""
    while start + 8 <= end:
        size, box_type = struct.unpack_from(">I4s", content, start)
        header_size = 16 if size == 1 else 8
        if size == 1:
            (size,) = struct.unpack_from(">Q", content, start + 8)
        size = size or end - start
        if size < header_size:
            raise ValueError(f"box at offset={start} has size={size}")
        yield box_type, range(start + header_size, start + size)
        start += size


def _read_item_types(content: bytes, iinf: range) -> dict[int, bytes]:
    first_entry = iinf.start + (6 if content[iinf.start] == 0 else 8)
    return dict(
        struct.unpack_from(
            ">H2x4s" if content[infe.start] == 2 else ">I2x4s", content, infe.start + 4
        )
        for _, infe in _iterate_boxes(content, first_entry, iinf.stop)
    )


def _iterate_extents(content: bytes, iloc: range, idat_offset: int) -> Iterator[tuple[int, range]]:
    """Yield the item id and the file offsets of each extent."""
    stream = BytesIO(content[iloc.start : iloc.stop])

    def read_integer(size: int) -> int:
        data = stream.read(size)
        if len(data) < size:
            raise ValueError("the iloc box is truncated")
        return int.from_bytes(data)

    version = read_integer(4) >> 24
    offset_size, length_size = divmod(read_integer(1), 16)
    base_offset_size, index_size = divmod(read_integer(1), 16)
    id_size = 4 if version == 2 else 2
    for _ in range(read_integer(id_size)):
        item_id = read_integer(id_size)
        is_in_idat = version > 0 and read_integer(2) & 0xF == 1
        read_integer(2)  # data_reference_index
        base_offset = read_integer(base_offset_size) + (idat_offset if is_in_idat else 0)
        for _ in range(read_integer(2)):
            read_integer(index_size if version > 0 else 0)  # extent_index
            start = base_offset + read_integer(offset_size)
            yield item_id, range(start, start + read_integer(length_size))


def strip_heif(content: bytes) -> bytes:
    """The rotation is a property of the image item, and so stays."""
    top_level_boxes = dict(_iterate_boxes(content, 0, len(content)))
    meta = top_level_boxes[b"meta"]
    boxes = dict(_iterate_boxes(content, meta.start + 4, meta.stop))
    item_types = _read_item_types(content, boxes[b"iinf"])
    extents = _iterate_extents(content, boxes[b"iloc"], boxes.get(b"idat", range(0)).start)
    output = bytearray(content)
    erased_size = 0
    for index, (item_id, extent) in enumerate(extents):
        item_type = item_types.get(item_id, b"")
        if index > MAX_EXTENT_COUNT:
            raise ValueError(f"the file has over {MAX_EXTENT_COUNT} extents")
        if item_type not in EMPTY_ITEMS:
            continue
        erased_size += len(extent)
        if max(erased_size, extent.stop) > len(content):
            raise ValueError(f"item_id={item_id} exceeds the file")
        blank = EMPTY_ITEMS[item_type].ljust(len(extent), PADDING[item_type])
        output[extent.start : extent.stop] = blank[: len(extent)]
    # A motion photo keeps its video, which has its own position, in one of these.
    for box_type in (b"mpvd", b"sefd"):
        if box := top_level_boxes.get(box_type):
            output[box.start : box.stop] = bytes(len(output[box.start : box.stop]))
    return bytes(output)
