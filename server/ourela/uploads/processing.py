"""Writing an upload's files, in threads whose number bounds the memory of a process."""

from collections.abc import Callable
from functools import partial
from pathlib import Path, PurePosixPath
from typing import BinaryIO

from anyio import CapacityLimiter, to_thread

from ourela.uploads import audio, file_types, photos, previews, storage, videos
from ourela.uploads.metadata.tiff import METADATA_TAGS, POSITION_TAGS
from ourela.uploads.models import Upload

# Above a phone camera's default of 12 megapixels.
LARGE_PIXEL_COUNT = 13_000_000

# A large image takes up to 600 MB and several seconds, so ordinary photos have their own thread.
_large_image_limiter = CapacityLimiter(1)
_image_limiter = CapacityLimiter(1)
# Visitors of public pages must not delay members' photos.
_public_image_limiter = CapacityLimiter(1)
# A list's pictures must not wait for an upload.
_thumbnail_limiter = CapacityLimiter(1)
_file_limiter = CapacityLimiter(2)


def _select_image_limiter(pixel_count: int, *, is_public: bool = False) -> CapacityLimiter:
    if pixel_count > LARGE_PIXEL_COUNT:
        return _large_image_limiter
    return _public_image_limiter if is_public else _image_limiter


async def _write_photo(upload: Upload, source: BinaryIO, path: Path, *, is_document: bool) -> None:
    pixel_count = await to_thread.run_sync(photos.count_pixels, source, limiter=_image_limiter)
    thumbnail_path = storage.get_thumbnail_path(upload.id)
    write = partial(photos.write_photo, source, path, thumbnail_path, is_document=is_document)
    photo = await to_thread.run_sync(write, limiter=_select_image_limiter(pixel_count))
    upload.width, upload.height = photo.size or (None, None)
    if photo.is_converted_to_jpeg:
        upload.name = PurePosixPath(upload.name).with_suffix(".jpg").name
        upload.mime = "image/jpeg"


async def write_files(upload: Upload, source: BinaryIO, *, is_document: bool) -> None:
    """Store `source` without a position, and set the fields of `upload` that describe the result.

    A home atelier's GPS position is a home address. A document is changed only if it holds one.
    """
    with storage.replace_atomically(storage.get_file_path(upload.id)) as path:
        if upload.mime in (*file_types.PHOTO_MIME_TYPES, file_types.HEIC_MIME_TYPE):
            await _write_photo(upload, source, path, is_document=is_document)
        elif upload.mime == file_types.TIFF_MIME_TYPE:
            # Earlier releases accepted RAW files, which need their EXIF data to be developed.
            tags = POSITION_TAGS if file_types.is_camera_raw(upload.name) else METADATA_TAGS
            write_tiff = partial(
                photos.write_tiff, source, path, is_document=is_document, tags=tags
            )
            await to_thread.run_sync(write_tiff, limiter=_image_limiter)
        elif upload.mime in file_types.VIDEO_MIME_TYPES:
            write = partial(videos.write_video, source, path, upload.mime, is_document=is_document)
            upload.mime = await to_thread.run_sync(write, limiter=_file_limiter)
        else:
            await to_thread.run_sync(storage.copy_file, source, path, limiter=_file_limiter)
        if upload.mime in audio.MEASURED_FORMATS:
            measure = partial(audio.measure_media, path, upload.mime, is_document=is_document)
            measurement = await to_thread.run_sync(measure, limiter=_file_limiter)
            upload.duration_seconds, upload.waveform = measurement
        upload.size = path.stat().st_size
    upload.is_sanitized = True


async def _write_once(path: Path, write: Callable[[Path], None], limiter: CapacityLimiter) -> None:
    def write_unless_present() -> None:
        # Another request may have written it while this one waited for the limiter.
        if not path.exists():
            with storage.replace_atomically(path) as temporary_path:
                write(temporary_path)

    if not await to_thread.run_sync(path.exists):
        await to_thread.run_sync(write_unless_present, limiter=limiter)


async def write_missing_copy(
    upload: Upload, path: Path, write_copy: Callable[[Path, Path], None], *, is_public: bool = False
) -> None:
    """Create `path` with `write_copy(source_path, destination_path)`, unless it exists."""
    pixel_count = (upload.width or 0) * (upload.height or 0)
    limiter = _select_image_limiter(pixel_count, is_public=is_public)
    await _write_once(path, partial(write_copy, storage.get_file_path(upload.id)), limiter)


async def write_missing_small_thumbnail(thumbnail_path: Path, path: Path) -> None:
    write = partial(previews.write_small_thumbnail, thumbnail_path)
    await _write_once(path, write, _thumbnail_limiter)
