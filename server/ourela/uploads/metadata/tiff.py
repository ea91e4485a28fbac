"""Erasing tags of a TIFF or BigTIFF file in place, which keeps its layers and bit depth."""

import struct
from collections.abc import Collection, Iterator
from typing import NamedTuple

from PIL.ExifTags import IFD, Base

MAX_DIRECTORY_COUNT = 1000
MAX_ENTRY_COUNT = 1000
# The size of a value of each field type.
TYPE_SIZES = {
    1: 1, 2: 1, 3: 2, 4: 4, 5: 8, 6: 1, 7: 1, 8: 2, 9: 4, 10: 8, 11: 4, 12: 8,
    13: 4, 16: 8, 17: 8, 18: 8,
}  # fmt: skip
POSITION_TAGS = frozenset({IFD.GPSInfo, Base.XMLPacket})
# Photoshop's ImageResources repeat the EXIF and XMP data. Its layers are in another tag.
METADATA_TAGS = POSITION_TAGS | {
    IFD.Exif, Base.IPTCNAA, Base.ImageResources, Base.ImageDescription, Base.Artist, Base.Make,
    Base.Model, Base.DateTime, Base.HostComputer, Base.XPComment,
}  # fmt: skip


class Entry(NamedTuple):
    tag: int
    field_type: int
    value_count: int
    # The value itself if it fits, else its offset.
    value: bytes


class TiffFile:
    """Raises ValueError or struct.error for a damaged file."""

    def __init__(self, content: bytes) -> None:
        self.content = bytearray(content)
        order = "<" if content.startswith(b"II") else ">"
        is_big_tiff = b"+" in content[2:4]
        self._byte_order = order
        self._offset = struct.Struct(order + ("Q" if is_big_tiff else "I"))
        self._count = struct.Struct(order + ("Q" if is_big_tiff else "H"))
        self._entry = struct.Struct(order + ("HHQ8s" if is_big_tiff else "HHI4s"))
        self._erased_size = 0

    def has_position(self) -> bool:
        return any(
            entry.tag == IFD.GPSInfo
            for _, entries, _ in self._iterate_images()
            for entry in entries
        )

    def erase_tags(self, tags: Collection[int]) -> None:
        for offset, entries, next_offset in list(self._iterate_images()):
            for entry in {entry.tag: entry for entry in entries if entry.tag in tags}.values():
                self._erase_entry(entry)
            kept = [self._entry.pack(*entry) for entry in entries if entry.tag not in tags]
            table = self._count.pack(len(kept)) + b"".join(kept) + self._offset.pack(next_offset)
            table += bytes((len(entries) - len(kept)) * self._entry.size)
            self.content[offset : offset + len(table)] = table

    def _read_directory(self, offset: int) -> tuple[list[Entry], int]:
        """Return the entries, and the offset that follows the last of them."""
        (count,) = self._count.unpack_from(self.content, offset)
        if count > MAX_ENTRY_COUNT:
            raise ValueError(f"directory at offset={offset} has count={count}")
        start = offset + self._count.size
        end = start + count * self._entry.size
        offsets = range(start, end, self._entry.size)
        return [Entry(*self._entry.unpack_from(self.content, start)) for start in offsets], end

    def _iterate_images(self) -> Iterator[tuple[int, list[Entry], int]]:
        """Yield the offset, the entries and the next offset of each page and sub-image."""
        offsets = list(self._offset.unpack_from(self.content, self._offset.size))
        # The loop also visits the offsets that it appends.
        for offset in offsets:
            entries, end = self._read_directory(offset)
            (next_offset,) = self._offset.unpack_from(self.content, end)
            yield offset, entries, next_offset
            offsets += filter(None, [next_offset])
            if sub_images := next((entry for entry in entries if entry.tag == Base.SubIFDs), None):
                offsets += self._read_offsets(sub_images)
            if len(offsets) > MAX_DIRECTORY_COUNT:
                raise ValueError(f"the file has over {MAX_DIRECTORY_COUNT} directories")

    def _read_offsets(self, entry: Entry) -> tuple[int, ...]:
        if entry.value_count > MAX_DIRECTORY_COUNT:
            raise ValueError(f"tag={entry.tag} has value_count={entry.value_count}")
        code = "Q" if TYPE_SIZES.get(entry.field_type) == 8 else "I"
        values = struct.Struct(f"{self._byte_order}{entry.value_count}{code}")
        if values.size <= self._offset.size:
            return values.unpack_from(entry.value)
        return values.unpack_from(self.content, *self._offset.unpack(entry.value))

    def _erase_entry(self, entry: Entry) -> None:
        if entry.tag not in (IFD.GPSInfo, IFD.Exif):
            self._erase_value(entry)
            return
        for offset in filter(None, self._read_offsets(entry)[:1]):
            entries, end = self._read_directory(offset)
            for child in entries:
                self._erase_value(child)
            self._erase_range(offset, end - offset)

    def _erase_value(self, entry: Entry) -> None:
        size = TYPE_SIZES.get(entry.field_type, 0) * entry.value_count
        if size > self._offset.size:
            self._erase_range(self._offset.unpack(entry.value)[0], size)

    def _erase_range(self, offset: int, size: int) -> None:
        # Pages can share a value, so the total may exceed the file's size, though not by much.
        self._erased_size += size
        if offset + size > len(self.content) or self._erased_size > 10 * len(self.content):
            raise ValueError(f"offset={offset} size={size} exceeds the file")
        self.content[offset : offset + size] = bytes(size)
